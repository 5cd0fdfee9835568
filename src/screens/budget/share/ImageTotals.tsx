import styled, { useTheme } from 'styled-components/native';
import ColorDot from '../../../components/display/ColorDot';
import ConcentricRings from '../../../components/rings/ConcentricRings';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { ProjectOverview } from '../../../domain/budget/overview';
import { spacing } from '../../../theme/tokens';
import { getExcess } from '../../../utils/excess';
import { formatPercent } from '../../../utils/money';
import { listProjectRings } from '../summary/projectRings';
import { getRemainingColor } from '../summary/remainingColor';
import ImageText from './ImageText';

const RING_SIZE = 132;
const CENTER_WIDTH = 54;
const VALUE_WIDTH = 96;

/** The rings and the five figures of the shared image. */
export default function ImageTotals({
  overview,
}: {
  overview: ProjectOverview;
}) {
  const theme = useTheme();
  const moneyFormat = useMoneyFormat();
  const { format, decimalSeparator } = moneyFormat;
  const { totalBudget, spent, remaining } = overview;
  const rings = listProjectRings(overview, theme, moneyFormat);
  const excess = getExcess(spent, totalBudget);
  const rows: { label: string; valueText: string; color?: string }[] = [
    { label: 'Total budget', valueText: format(totalBudget) },
    ...rings,
    excess > 0
      ? { label: 'Over by', valueText: format(excess) }
      : { label: 'Remaining', valueText: format(remaining) },
  ];

  return (
    <Container>
      <ConcentricRings rings={rings} size={RING_SIZE} isAnimated={false}>
        <ImageText
          variant="itemTitle"
          font="bold"
          color={excess > 0 ? 'error' : 'onSurface'}
          maxWidth={CENTER_WIDTH}
        >
          {totalBudget > 0
            ? formatPercent(spent / totalBudget, decimalSeparator)
            : format(spent)}
        </ImageText>
        <ImageText variant="dock" color="onSurfaceVariant">
          spent
        </ImageText>
      </ConcentricRings>
      <Rows>
        {rows.map(({ label, valueText, color }, index) => (
          <Row key={label}>
            <Label>
              {color !== undefined && <ColorDot color={color} />}
              <ImageText variant="dock" font="regular" color="onSurfaceVariant">
                {label}
              </ImageText>
            </Label>
            <ImageText
              variant="control"
              font="semibold"
              color={
                index === rows.length - 1
                  ? getRemainingColor(remaining)
                  : 'onSurface'
              }
              maxWidth={VALUE_WIDTH}
            >
              {valueText}
            </ImageText>
          </Row>
        ))}
      </Rows>
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: ${spacing.lg}px;
`;

const Rows = styled.View`
  flex: 1;
  justify-content: space-around;
`;

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

const Label = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;
