import { useMemo } from 'react';
import ChartCard from '../../../components/charts/ChartCard';
import DonutChart from '../../../components/charts/DonutChart';
import PairedBarChart from '../../../components/charts/PairedBarChart';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import { compareCategoryTotals } from '../../../domain/expenses/insights';
import { addMonths, formatDate, type MonthKey } from '../../../utils/dates';
import { useStyledCategories } from '../categories/useStyledCategories';
import { describeChange } from './describeChange';

/** The share of each category in `month`, and its amount beside that of the previous month. */
export default function CategoryCards({ month }: { month: MonthKey }) {
  const moneyFormat = useMoneyFormat();
  const categories = useStyledCategories();
  const expenses = useAppStore(state => state.expenses);
  const totals = useMemo(
    () => compareCategoryTotals(expenses, categories, month),
    [expenses, categories, month],
  );
  const previousMonth = addMonths(month, -1);
  const pairs = totals.map(({ category, total, previousTotal }) => ({
    key: category.id,
    label: category.name,
    color: category.color,
    amount: total,
    referenceAmount: previousTotal,
    detailText: describeChange(
      total,
      previousTotal,
      `in ${formatDate(previousMonth, 'MMMM')}`,
      moneyFormat,
    ),
  }));
  return (
    <>
      <ChartCard title="By category">
        <DonutChart label="Spending by category" slices={pairs} />
      </ChartCard>
      <ChartCard>
        <PairedBarChart
          title="Month on month"
          pairs={pairs}
          amountLabel={formatDate(month, 'MMM')}
          referenceLabel={formatDate(previousMonth, 'MMM')}
        />
      </ChartCard>
    </>
  );
}
