import Svg, { Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { CategoryOverview } from '../../../domain/budget/overview';
import { getSeriesColor } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../theme/typography';
import { getExcess } from '../../../utils/excess';
import ImageText from './ImageText';

const BAR_HEIGHT = 5;
const TEXT_HEIGHT = 20;
const MAX_AMOUNT_WIDTH = 76;

interface ImageCategoryRowProps {
  category: CategoryOverview;
  width: number;
}

function estimateAmountWidth(text: string): number {
  const width = estimateFigureWidth(text) * typography.caption.fontSize;
  return Math.min(width, MAX_AMOUNT_WIDTH);
}

export default function ImageCategoryRow({
  category: { name, spent, planned, colorIndex },
  width,
}: ImageCategoryRowProps) {
  const theme = useTheme();
  const { format } = useMoneyFormat();
  const spentText = format(spent);
  const plannedText = `/ ${format(planned)}`;
  const nameWidth =
    width -
    estimateAmountWidth(spentText) -
    estimateAmountWidth(plannedText) -
    2 * spacing.xs;
  const isOver = getExcess(spent, planned) > 0;
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Container>
      <Line>
        <ImageText maxWidth={nameWidth} maxHeight={TEXT_HEIGHT}>
          {name}
        </ImageText>
        <Amounts>
          <ImageText
            font="semibold"
            color={isOver ? 'error' : 'onSurface'}
            maxWidth={MAX_AMOUNT_WIDTH}
          >
            {spentText}
          </ImageText>
          <ImageText
            font="regular"
            color="onSurfaceVariant"
            maxWidth={MAX_AMOUNT_WIDTH}
          >
            {plannedText}
          </ImageText>
        </Amounts>
      </Line>
      <Svg width={width} height={BAR_HEIGHT}>
        <Rect {...bar} width={width} fill={theme.colors.surfaceHigh} />
        {spent > 0 && (
          <Rect
            {...bar}
            width={Math.max(
              BAR_HEIGHT,
              (width * spent) / Math.max(spent, planned),
            )}
            fill={
              isOver ? theme.colors.error : getSeriesColor(theme, colorIndex)
            }
          />
        )}
      </Svg>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.xxs}px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.xs}px;
  min-height: ${TEXT_HEIGHT}px;
`;

const Amounts = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: ${spacing.xs}px;
`;
