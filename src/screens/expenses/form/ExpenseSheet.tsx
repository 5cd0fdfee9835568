import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import Button from '../../../components/controls/Button';
import Callout from '../../../components/display/Callout';
import DateField from '../../../components/fields/DateField';
import FormActions from '../../../components/overlays/FormActions';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useAppStore, useStoreApi } from '../../../context/StoreContext';
import { getDefaultCategoryId } from '../../../domain/expenses/categories';
import { findRuleOfExpense } from '../../../domain/expenses/recurrence';
import type { Expense, Frequency } from '../../../domain/expenses/schemas';
import {
  addToDate,
  getCurrentTimestamp,
  type IsoDate,
} from '../../../utils/dates';
import { createId } from '../../../utils/id';
import { useDeleteExpense } from '../list/useDeleteExpense';
import { useStartRepeating } from '../recurring/useStartRepeating';
import RepeatField from './RepeatField';
import SpendingFields from './SpendingFields';
import { useSpendingForm } from './useSpendingForm';

interface ExpenseSheetProps {
  /** Undefined when creating. */
  expense?: Expense;
  initialFrequency?: Frequency | null;
}

export default function ExpenseSheet({
  expense,
  initialFrequency = null,
}: ExpenseSheetProps) {
  const store = useStoreApi();
  const today = useAppStore(state => state.today);
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const deleteExpense = useDeleteExpense();
  const startRepeating = useStartRepeating();

  const [newId] = useState(createId);
  const [rule] = useState(
    () =>
      expense &&
      findRuleOfExpense(store.getState().recurringExpenses, expense.id),
  );
  const form = useSpendingForm(
    () =>
      expense ?? {
        amount: 0,
        categoryId: getDefaultCategoryId(store.getState()),
        note: '',
      },
  );
  const [pickedDate, setPickedDate] = useState<IsoDate>();
  const [frequency, setFrequency] = useState(initialFrequency);
  const initialDate = expense?.date ?? today;
  const date = pickedDate ?? initialDate;

  /** Saves the form as an update of `original`, or as a new expense. */
  function saveExpense(savedDate: IsoDate, original?: Expense) {
    if (!form.spending) {
      return;
    }
    const savedExpense = {
      ...form.spending,
      id: original?.id ?? newId,
      date: savedDate,
      createdAt: original?.createdAt ?? getCurrentTimestamp(),
    };
    closeSheet();
    store.getState().saveExpense(savedExpense);
    if (frequency) {
      void startRepeating(savedExpense, frequency);
    }
  }

  function addAgainToday() {
    saveExpense(today);
    showToast('Added for today');
  }

  function deleteAndClose(expenseId: string) {
    closeSheet();
    deleteExpense(expenseId);
  }

  return (
    <Sheet
      title={expense ? 'Edit expense' : 'New expense'}
      isDirty={
        form.isDirty || date !== initialDate || frequency !== initialFrequency
      }
      footer={
        <FormActions
          canSave={form.spending !== undefined}
          onSave={() => saveExpense(date, expense)}
          onDelete={expense && (() => deleteAndClose(expense.id))}
        />
      }
    >
      <SpendingFields form={form} autoFocus={!expense}>
        <DateField
          label="Date"
          value={date}
          onChange={setPickedDate}
          today={today}
          presets={[
            { label: 'Today', date: today },
            { label: 'Yesterday', date: addToDate(today, -1, 'day') },
          ]}
        />
      </SpendingFields>
      {rule ? (
        <Callout icon={Repeat}>
          {`Repeats ${rule.frequency}. Changes here apply to this expense only.`}
        </Callout>
      ) : (
        <RepeatField
          frequency={frequency}
          onChange={setFrequency}
          onClear={() => setFrequency(null)}
        />
      )}
      {expense && (
        <Button
          label="Add again for today"
          variant="neutral"
          icon={CopyPlus}
          isCompact
          isDisabled={form.spending === undefined}
          onPress={addAgainToday}
        />
      )}
    </Sheet>
  );
}
