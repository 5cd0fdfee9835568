import Gauge from 'lucide-react-native/icons/gauge';
import AppText from '../../../components/display/AppText';
import Callout from '../../../components/display/Callout';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import { getDailyAllowance } from '../../../domain/expenses/goalProgress';
import { sumUpcomingOccurrences } from '../../../domain/expenses/recurrence';
import type { MinorUnits } from '../../../utils/money';

/** `remaining` is the overall goal of the current month minus its expenses. */
export default function DailyAllowance({
  remaining,
}: {
  remaining: MinorUnits;
}) {
  const { format } = useMoneyFormat();
  const today = useAppStore(state => state.today);
  const rules = useAppStore(state => state.recurringExpenses);
  const upcoming = sumUpcomingOccurrences(rules, today);
  const { amount, dayCount } = getDailyAllowance(remaining - upcoming, today);
  const upcomingText =
    upcoming > 0 && remaining > 0
      ? `, after ${format(upcoming)} of repeating expenses`
      : '';

  if (remaining <= upcoming) {
    return (
      <Callout icon={Gauge} isWarning={remaining < upcoming}>
        {`Nothing left to spend this month${upcomingText}`}
      </Callout>
    );
  }
  const isLastDay = dayCount === 1;
  return (
    <Callout icon={Gauge}>
      <AppText variant="secondary" font="semibold">
        {`${format(amount)} ${isLastDay ? 'left' : 'a day'}`}
      </AppText>
      {isLastDay ? ' for today' : ` for the ${dayCount} days left`}
      {upcomingText}
    </Callout>
  );
}
