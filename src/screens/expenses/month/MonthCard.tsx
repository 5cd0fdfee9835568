import styled, { useTheme } from 'styled-components/native';
import FittedText from '../../../components/display/FittedText';
import Card from '../../../components/layout/Card';
import RingSummary from '../../../components/rings/RingSummary';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import {
  getCategoryProgress,
  type CategoryProgress,
} from '../../../domain/expenses/goalProgress';
import { findGoalAmount } from '../../../domain/expenses/goals';
import type { Expense } from '../../../domain/expenses/schemas';
import { sumExpenses } from '../../../domain/expenses/totals';
import { getSeriesColor } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { getMonthKey, type MonthKey } from '../../../utils/dates';
import { formatPercent } from '../../../utils/money';
import {
  OVERALL_SERIES_INDEX,
  useStyledCategories,
  type StyledCategory,
} from '../categories/useStyledCategories';
import MonthSwitcher from '../MonthSwitcher';
import DailyAllowance from './DailyAllowance';
import GoalBars from './GoalBars';
import { describeGoal } from './goalRings';
import NoGoalSummary from './NoGoalSummary';
import SetGoalButton from './SetGoalButton';

/** A larger percentage would not be legible in the centre of the rings. */
const MAX_SHOWN_RATIO = 9.99;

interface MonthCardProps {
  month: MonthKey;
  monthExpenses: readonly Expense[];
}

export default function MonthCard({ month, monthExpenses }: MonthCardProps) {
  const theme = useTheme();
  const moneyFormat = useMoneyFormat();
  const categories = useStyledCategories();
  const goals = useAppStore(state => state.goals);
  const currentMonth = useAppStore(state => getMonthKey(state.today));

  const spent = sumExpenses(monthExpenses);
  const goal = findGoalAmount(goals, month, null);
  const color = getSeriesColor(theme, OVERALL_SERIES_INDEX);
  // A stored id is never empty, so the key differs from that of every category.
  const overall = describeGoal(
    { id: '', name: 'All spending', color },
    { spent, goal },
    moneyFormat,
  );
  const { rings, bars } = getCategoryProgress(
    monthExpenses,
    categories,
    goals,
    month,
  );
  const describeCategory = (progress: CategoryProgress<StyledCategory>) =>
    describeGoal(progress.category, progress, moneyFormat);
  const isCenterSmall = rings.length > 1;

  return (
    <Container>
      <MonthSwitcher />
      {goal === undefined && rings.length === 0 ? (
        <NoGoalSummary overall={overall} expenseCount={monthExpenses.length} />
      ) : (
        <RingSummary rings={[overall, ...rings.map(describeCategory)]}>
          {goal === undefined ? (
            <SetGoalButton variant={isCenterSmall ? 'caption' : 'control'} />
          ) : (
            <FittedText
              variant={isCenterSmall ? 'itemTitle' : 'figure'}
              color={spent > goal ? 'error' : 'onSurface'}
              align="center"
            >
              {overall.ratio > MAX_SHOWN_RATIO
                ? `>${formatPercent(MAX_SHOWN_RATIO)}`
                : formatPercent(overall.ratio, moneyFormat.decimalSeparator)}
            </FittedText>
          )}
        </RingSummary>
      )}
      {bars.length > 0 && <GoalBars bars={bars.map(describeCategory)} />}
      {goal !== undefined && month === currentMonth && (
        <DailyAllowance remaining={goal - spent} />
      )}
    </Container>
  );
}

const Container = styled(Card)`
  gap: ${spacing.md}px;
`;
