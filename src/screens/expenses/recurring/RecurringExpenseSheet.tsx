import CircleStop from 'lucide-react-native/icons/circle-stop';
import Info from 'lucide-react-native/icons/info';
import Button from '../../../components/controls/Button';
import Callout from '../../../components/display/Callout';
import DateField from '../../../components/fields/DateField';
import Field from '../../../components/fields/Field';
import { useFormValues } from '../../../components/fields/useFormValues';
import FormActions from '../../../components/overlays/FormActions';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useAppStore, useStoreApi } from '../../../context/StoreContext';
import {
  getNextDate,
  getSettledDate,
} from '../../../domain/expenses/recurrence';
import type { RecurringExpense } from '../../../domain/expenses/schemas';
import { formatShortDate } from '../../../utils/dates';
import RepeatField from '../form/RepeatField';
import SpendingFields from '../form/SpendingFields';
import { useSpendingForm } from '../form/useSpendingForm';

interface RecurringExpenseSheetProps {
  rule: RecurringExpense;
  /** Names the rule in the confirmation of stopping it. */
  name: string;
}

export default function RecurringExpenseSheet({
  rule,
  name,
}: RecurringExpenseSheetProps) {
  const store = useStoreApi();
  const today = useAppStore(state => state.today);
  const { showDialog } = useOverlays();
  const closeSheet = useCloseSheet();
  const form = useSpendingForm(() => rule);
  const schedule = useFormValues(() => ({
    frequency: rule.frequency,
    nextDate: getNextDate(rule),
  }));
  const settledDate = getSettledDate(rule, today);
  const dateError =
    schedule.values.nextDate > settledDate
      ? undefined
      : `Pick a date after ${formatShortDate(settledDate, today)}`;

  function saveRule() {
    if (form.spending) {
      closeSheet();
      store.getState().updateRecurringExpense(rule.id, {
        ...form.spending,
        ...schedule.values,
      });
    }
  }

  async function stopRule() {
    const isConfirmed = await showDialog({
      title: `Stop repeating “${name}”?`,
      message: 'The expenses that were already added stay.',
      confirmLabel: 'Stop',
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
      store.getState().removeRecurringExpense(rule.id);
    }
  }

  return (
    <Sheet
      title="Repeating expense"
      isDirty={form.isDirty || schedule.isDirty}
      footer={
        <FormActions
          canSave={form.spending !== undefined && dateError === undefined}
          onSave={saveRule}
        />
      }
    >
      <SpendingFields form={form}>
        <RepeatField
          frequency={schedule.values.frequency}
          onChange={frequency => schedule.setValue('frequency', frequency)}
        />
        <Field error={dateError}>
          <DateField
            label="Next date"
            value={schedule.values.nextDate}
            onChange={nextDate => schedule.setValue('nextDate', nextDate)}
            today={today}
            presets={[]}
          />
        </Field>
      </SpendingFields>
      <Callout icon={Info}>
        Changes apply from the next date. Past expenses stay as they are.
      </Callout>
      <Button
        label="Stop repeating"
        variant="danger"
        icon={CircleStop}
        isCompact
        onPress={() => void stopRule()}
      />
    </Sheet>
  );
}
