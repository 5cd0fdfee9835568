import Check from 'lucide-react-native/icons/check';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import type { Currency } from '../../../domain/settings/currencies';
import { radius, sizes, spacing } from '../../../theme/tokens';

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onPress: () => void;
}

export default function CurrencyRow({
  currency,
  isSelected,
  onPress,
}: CurrencyRowProps) {
  const { colors } = useTheme();
  const { code, symbol, name } = currency;
  return (
    <Row
      label={`${name}, ${code}, ${symbol}`}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <SymbolTile>
        <AppText font="semibold" maxScale={1}>
          {symbol}
        </AppText>
      </SymbolTile>
      <Names>
        <AppText font="medium">{name}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {code}
        </AppText>
      </Names>
      {isSelected && <AppIcon icon={Check} color={colors.primary} />}
    </Row>
  );
}

const Row = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.xs}px 0;
`;

const SymbolTile = styled.View`
  width: ${sizes.row}px;
  height: ${sizes.tile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Names = styled.View`
  flex: 1;
`;
