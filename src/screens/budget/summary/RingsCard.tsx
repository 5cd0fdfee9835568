import { useTheme } from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import Card from '../../../components/layout/Card';
import RingSummary from '../../../components/rings/RingSummary';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { ProjectOverview } from '../../../domain/budget/overview';
import { getExcess } from '../../../utils/excess';
import { listProjectRings } from './projectRings';

const MAX_CAPTION_SCALE = 1.3;

export default function RingsCard({ overview }: { overview: ProjectOverview }) {
  const theme = useTheme();
  const moneyFormat = useMoneyFormat();
  const { totalBudget, spent, remaining } = overview;
  const isOver = getExcess(spent, totalBudget) > 0;
  const remainingCaption = isOver ? 'over' : 'left';
  return (
    <Card>
      <RingSummary rings={listProjectRings(overview, theme, moneyFormat)}>
        <FittedText
          variant="itemTitle"
          font="bold"
          align="center"
          color={isOver ? 'error' : 'onSurface'}
        >
          {moneyFormat.format(totalBudget > 0 ? Math.abs(remaining) : spent)}
        </FittedText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          maxScale={MAX_CAPTION_SCALE}
        >
          {totalBudget > 0 ? remainingCaption : 'spent'}
        </AppText>
      </RingSummary>
    </Card>
  );
}
