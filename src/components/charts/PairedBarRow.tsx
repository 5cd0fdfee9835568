import Svg, { Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { opacities, sizes, spacing } from '../../theme/tokens';
import { getRatio, type MinorUnits } from '../../utils/money';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import FittedText from '../display/FittedText';

const BAR_HEIGHT = sizes.dot;
const BAR_PITCH = BAR_HEIGHT + spacing.xxs;

export interface BarPair {
  key: string;
  label: string;
  color: string;
  amount: MinorUnits;
  /** The amount of the grey bar, which `amount` is compared with. */
  referenceAmount: MinorUnits;
  /** Shown while the pair is selected: "94.4% of planned · $500 left". */
  detailText: string;
  /** Always shown, in the error colour: "Over by $300". */
  warningText?: string;
}

interface PairedBarRowProps {
  pair: BarPair;
  accessibilityLabel: string;
  /** The amount of a bar that is `width` long. */
  maxAmount: MinorUnits;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export default function PairedBarRow({
  pair,
  accessibilityLabel,
  maxAmount,
  width,
  isSelected,
  onPress,
}: PairedBarRowProps) {
  const { colors } = useTheme();
  const { format } = useMoneyFormat();
  const hasWarning = pair.warningText !== undefined;

  function getBarShape(amount: MinorUnits) {
    const length = Math.max(getRatio(amount, maxAmount) * width, BAR_HEIGHT);
    return {
      width: amount > 0 ? length : 0,
      height: BAR_HEIGHT,
      rx: BAR_HEIGHT / 2,
    };
  }

  return (
    <Target
      label={accessibilityLabel}
      aria-expanded={isSelected}
      onPress={onPress}
    >
      <Line>
        <Name variant="secondary" font={isSelected ? 'semibold' : 'medium'}>
          {pair.label}
        </Name>
        <Figures>
          <FittedText
            variant="secondary"
            font="semibold"
            color={hasWarning ? 'error' : 'onSurface'}
            width={width}
          >
            {format(pair.amount)}
          </FittedText>
          <FittedText
            variant="secondary"
            color="onSurfaceVariant"
            width={width}
          >
            {`/ ${format(pair.referenceAmount)}`}
          </FittedText>
        </Figures>
      </Line>
      <Svg width={width} height={BAR_PITCH + BAR_HEIGHT}>
        <Rect
          {...getBarShape(pair.referenceAmount)}
          fill={colors.onSurfaceVariant}
          fillOpacity={opacities.disabled}
        />
        <Rect {...getBarShape(pair.amount)} y={BAR_PITCH} fill={pair.color} />
      </Svg>
      {pair.warningText !== undefined && (
        <FittedText variant="caption" color="error" width={width}>
          {pair.warningText}
        </FittedText>
      )}
      {isSelected && (
        <AppText variant="caption" color="onSurfaceVariant">
          {pair.detailText}
        </AppText>
      )}
    </Target>
  );
}

const Target = styled(Touchable)`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm - spacing.xxs}px 0;
`;

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;

const Name = styled(AppText)`
  flex-shrink: 1;
`;

const Figures = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  flex-shrink: 1;
  align-items: baseline;
  column-gap: ${spacing.xs}px;
`;
