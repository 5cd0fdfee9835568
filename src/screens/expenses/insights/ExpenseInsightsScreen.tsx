import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import ChartCard from '../../../components/charts/ChartCard';
import CumulativeLineChart from '../../../components/charts/CumulativeLineChart';
import MonthlyColumnChart from '../../../components/charts/MonthlyColumnChart';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/display/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import StackHeader from '../../../components/layout/StackHeader';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { findGoalAmount } from '../../../domain/expenses/goals';
import {
  getMonthlyAverage,
  getSpendingTrend,
  listMonthTotals,
} from '../../../domain/expenses/insights';
import { selectShownMonth } from '../../../store/expensesSlice';
import { getSeriesColor } from '../../../theme/theme';
import { CARD_GAP } from '../../../theme/tokens';
import { addMonths, formatDate, getDayCount } from '../../../utils/dates';
import { OVERALL_SERIES_INDEX } from '../categories/useStyledCategories';
import ExpenseSheet from '../form/ExpenseSheet';
import CategoryCards from './CategoryCards';
import OverviewCard from './OverviewCard';

export default function ExpenseInsightsScreen() {
  const color = getSeriesColor(useTheme(), OVERALL_SERIES_INDEX);
  const { openSheet } = useOverlays();
  const month = useAppStore(selectShownMonth);
  const today = useAppStore(state => state.today);
  const expenses = useAppStore(state => state.expenses);
  const goals = useAppStore(state => state.goals);
  const trend = useMemo(
    () => getSpendingTrend(expenses, month, today),
    [expenses, month, today],
  );
  const monthTotals = useMemo(
    () => listMonthTotals(expenses, month),
    [expenses, month],
  );
  const monthTotal = monthTotals.at(-1)?.total ?? 0;

  return (
    <Screen>
      <StackHeader title="Insights" />
      <ScrollBody gap={CARD_GAP}>
        <OverviewCard month={month} total={monthTotal} trend={trend} />
        {monthTotal > 0 ? (
          <>
            <ChartCard title="Through the month">
              <CumulativeLineChart
                current={{
                  label: formatDate(month, 'MMM'),
                  totals: trend.totals,
                }}
                previous={{
                  label: formatDate(addMonths(month, -1), 'MMM'),
                  totals: trend.previousTotals,
                }}
                dayCount={getDayCount(month)}
                goal={findGoalAmount(goals, month, null)}
                color={color}
              />
            </ChartCard>
            <CategoryCards month={month} />
          </>
        ) : (
          <EmptyState
            icon={ChartColumn}
            title="Nothing to chart this month"
            message="Charts appear once there are expenses."
            isCompact
          >
            <Button
              label="Log an expense"
              onPress={() => openSheet(<ExpenseSheet />)}
            />
          </EmptyState>
        )}
        {monthTotals.some(({ total }) => total > 0) && (
          <ChartCard title="Last 12 months">
            <MonthlyColumnChart
              columns={monthTotals}
              average={getMonthlyAverage(monthTotals, today)}
              color={color}
            />
          </ChartCard>
        )}
      </ScrollBody>
    </Screen>
  );
}
