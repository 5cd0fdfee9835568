import { useFormValues } from '../../../components/fields/useFormValues';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { expenseSchema, type Expense } from '../../../domain/expenses/schemas';
import { getFieldError } from '../../../domain/fieldSchemas';
import { formatAmountInput, parseAmount } from '../../../utils/amountInput';

/** The fields that an expense and a repeating expense share. */
export type Spending = Pick<Expense, 'amount' | 'categoryId' | 'note'>;

export type SpendingForm = ReturnType<typeof useSpendingForm>;

/** Holds and validates the amount, category and note. `spending` is undefined while they are invalid. */
export function useSpendingForm(createInitialSpending: () => Spending) {
  const { decimalSeparator } = useMoneyFormat();
  const form = useFormValues(() => {
    const { amount, categoryId, note } = createInitialSpending();
    const amountText = formatAmountInput(amount, decimalSeparator);
    return { amountText, categoryId, note };
  });
  const { amountText, categoryId } = form.values;
  const note = form.values.note.trim();
  const { amount = 0, error: amountError } = parseAmount(
    amountText,
    decimalSeparator,
  );
  const noteError = getFieldError(expenseSchema.entries.note, note);
  const spending: Spending | undefined =
    amount > 0 && noteError === undefined
      ? { amount, categoryId, note }
      : undefined;
  return { ...form, amountError, noteError, spending };
}
