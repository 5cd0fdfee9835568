import styled from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { addToAmountInput } from '../../utils/amountInput';
import { MINOR_UNITS_PER_UNIT } from '../../utils/money';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';

const INCREMENTS = [5, 10, 20, 50, 100];
/** The width of "+100" at a font scale of 1. */
const LABEL_WIDTH = 40;

interface QuickAddChipsProps {
  /** The text of the amount field that the chips add to. */
  value: string;
  onChangeText: (text: string) => void;
}

export default function QuickAddChips({
  value,
  onChangeText,
}: QuickAddChipsProps) {
  const { decimalSeparator } = useMoneyFormat();
  return (
    <Row>
      {INCREMENTS.map(increment => {
        const label = `+${increment}`;
        const sumText = addToAmountInput(
          value,
          increment * MINOR_UNITS_PER_UNIT,
          decimalSeparator,
        );
        return (
          <Key
            key={increment}
            label={label}
            disabled={sumText === undefined}
            onPress={() => onChangeText(sumText ?? value)}
          >
            <AppText font="semibold" color="onPrimaryContainer" isTabular>
              {label}
            </AppText>
          </Key>
        );
      })}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
`;

const Key = styled(Touchable)`
  flex-grow: 1;
  flex-basis: ${({ theme }) => Math.max(sizes.touchTarget, LABEL_WIDTH * theme.fontScale + 2 * spacing.xs)}px;
  align-items: center;
  justify-content: center;
  padding: ${spacing.xs}px;
  border-radius: ${radius.field}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;
