import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import ChartCard from '../../../components/charts/ChartCard';
import Callout from '../../../components/display/Callout';
import FigurePair from '../../../components/display/FigurePair';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import type { SpendingTrend } from '../../../domain/expenses/insights';
import {
  addMonths,
  formatDate,
  getMonthKey,
  type MonthKey,
} from '../../../utils/dates';
import type { MinorUnits } from '../../../utils/money';
import MonthSwitcher from '../MonthSwitcher';
import { describeChange } from './describeChange';

interface OverviewCardProps {
  month: MonthKey;
  /** All expenses of `month`, those dated after today included. */
  total: MinorUnits;
  trend: SpendingTrend;
}

export default function OverviewCard({
  month,
  total,
  trend: { spent, previousSpent, dailyAverage },
}: OverviewCardProps) {
  const moneyFormat = useMoneyFormat();
  const isCurrent = useAppStore(state => getMonthKey(state.today) === month);
  const previousName = formatDate(addMonths(month, -1), 'MMMM');
  const periodText = `${isCurrent ? 'by this day in' : 'in'} ${previousName}`;
  return (
    <ChartCard>
      <MonthSwitcher />
      <FigurePair
        figures={[
          { label: 'Spent', amount: total },
          { label: 'Daily average', amount: dailyAverage },
        ]}
      />
      {total > 0 && previousSpent > 0 && (
        <Callout icon={spent > previousSpent ? TrendingUp : TrendingDown}>
          {describeChange(spent, previousSpent, periodText, moneyFormat)}
        </Callout>
      )}
    </ChartCard>
  );
}
