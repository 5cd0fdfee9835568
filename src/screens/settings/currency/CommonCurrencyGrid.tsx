import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import { COMMON_CURRENCIES } from '../../../domain/settings/currencies';
import { radius, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';

interface CommonCurrencyGridProps {
  selectedSymbol: string;
  onSelect: (symbol: string) => void;
}

export default function CommonCurrencyGrid({
  selectedSymbol,
  onSelect,
}: CommonCurrencyGridProps) {
  const { isSingleColumn } = useLayout();
  return (
    <Grid>
      {COMMON_CURRENCIES.map(({ code, symbol, shortName }) => {
        const isSelected = symbol === selectedSymbol;
        return (
          <Tile
            key={code}
            label={`${symbol} ${shortName}`}
            aria-selected={isSelected}
            onPress={() => onSelect(symbol)}
            $isSelected={isSelected}
            $isWide={isSingleColumn}
          >
            <AppText
              variant="section"
              color={isSelected ? 'onPrimary' : 'onSurface'}
            >
              {symbol}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
            >
              {shortName}
            </AppText>
          </Tile>
        );
      })}
    </Grid>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
`;

// The widths leave room for the gaps of two or four columns.
const Tile = styled(Touchable)<{ $isSelected: boolean; $isWide: boolean }>`
  flex-grow: 1;
  width: ${({ $isWide }) => ($isWide ? 45 : 21)}%;
  align-items: center;
  padding: ${spacing.md}px 0;
  border-radius: ${radius.field}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.surfaceHigh};
`;
