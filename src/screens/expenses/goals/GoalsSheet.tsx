import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import Button from '../../../components/controls/Button';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import Callout from '../../../components/display/Callout';
import FormActions from '../../../components/overlays/FormActions';
import { useCloseSheet } from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useStoreApi } from '../../../context/StoreContext';
import { DEFAULT_MONTH } from '../../../domain/expenses/goals';
import { selectShownMonth } from '../../../store/expensesSlice';
import { formatDate, formatMonth } from '../../../utils/dates';
import { useStyledCategories } from '../categories/useStyledCategories';
import GoalFields from './GoalFields';
import { useGoalsForm } from './useGoalsForm';

export default function GoalsSheet() {
  const store = useStoreApi();
  const closeSheet = useCloseSheet();
  const categories = useStyledCategories();
  const form = useGoalsForm();
  const [shownMonth] = useState(() => selectShownMonth(store.getState()));
  const [hasNoGoals] = useState(() => store.getState().goals.length === 0);

  const categoryIds = [null, ...categories.map(({ id }) => id)];
  const hasGoals = (month: string) =>
    categoryIds.some(categoryId => form.getText({ month, categoryId }) !== '');
  const [month, setMonth] = useState(() =>
    hasGoals(shownMonth) ? shownMonth : DEFAULT_MONTH,
  );
  const segments = [
    { value: DEFAULT_MONTH, label: 'Every month' },
    { value: shownMonth, label: `Only ${formatDate(shownMonth, 'MMMM')}` },
  ];
  const invalidSegment = segments.find(
    ({ value }) => value !== month && form.invalidMonths.includes(value),
  );

  function getHintText(): string {
    if (invalidSegment) {
      return `An amount under “${invalidSegment.label}” needs correcting.`;
    }
    if (month === shownMonth) {
      return `For ${formatMonth(shownMonth)}, these replace your usual goals. An empty field keeps the usual one.`;
    }
    return hasGoals(shownMonth)
      ? `${formatMonth(shownMonth)} has goals of its own, which replace these.`
      : 'Leave a field empty for no goal.';
  }

  function clearGoals() {
    categoryIds.forEach(categoryId => form.setText({ month, categoryId }, ''));
  }

  function saveGoals() {
    closeSheet();
    store.getState().saveGoals(form.changes);
  }

  return (
    <Sheet
      title="Monthly goals"
      isDirty={form.isDirty}
      footer={
        <FormActions
          canSave={form.invalidMonths.length === 0}
          onSave={saveGoals}
        />
      }
    >
      <SegmentedControl
        label="Goals apply to"
        segments={segments}
        value={month}
        onChange={setMonth}
      />
      <Callout icon={Info} isWarning={invalidSegment !== undefined}>
        {getHintText()}
      </Callout>
      <GoalFields
        form={form}
        month={month}
        categories={categories}
        autoFocus={hasNoGoals}
      />
      {hasGoals(month) && (
        <Button
          label="Clear these goals"
          variant="danger"
          isCompact
          onPress={clearGoals}
        />
      )}
    </Sheet>
  );
}
