import { formatAmountInput, parseAmount } from '../../utils/amountInput';
import { createId } from '../../utils/id';
import { findRecord, sumBy } from '../../utils/records';
import { getFieldError, positiveAmountSchema } from '../fieldSchemas';
import type { ItemDraft } from './edits';
import { setItemPaid } from './payments';
import { budgetItemSchema, type BudgetItem, type Payment } from './schemas';
import { toSingleLine } from './singleLine';

/** `id` is null for a category that is created when the item is saved. */
export interface CategoryChoice {
  id: string | null;
  name: string;
}

export interface PaymentValues extends Omit<Payment, 'amount'> {
  amountText: string;
}

export interface ItemValues {
  id: string;
  projectId: string;
  name: string;
  category: CategoryChoice | null;
  plannedText: string;
  actualText: string;
  paid: boolean;
  note: string;
  payments: PaymentValues[];
}

function toPaymentValues(
  { amount, ...payment }: Payment,
  decimalSeparator: string,
): PaymentValues {
  return {
    ...payment,
    amountText: formatAmountInput(amount, decimalSeparator),
  };
}

export function createEmptyItemValues(
  projectId: string,
  category: CategoryChoice | null,
): ItemValues {
  return {
    id: createId(),
    projectId,
    name: '',
    category,
    plannedText: '',
    actualText: '',
    paid: false,
    note: '',
    payments: [],
  };
}

export function toItemValues(
  item: BudgetItem,
  category: CategoryChoice | null,
  decimalSeparator: string,
): ItemValues {
  return {
    id: item.id,
    projectId: item.projectId,
    name: item.name,
    category,
    plannedText: formatAmountInput(item.planned, decimalSeparator),
    actualText: formatAmountInput(item.actual, decimalSeparator),
    paid: item.paid,
    note: item.note,
    payments: item.payments.map(payment =>
      toPaymentValues(payment, decimalSeparator),
    ),
  };
}

/** Converts the form to an item, reading an invalid amount as 0. Check `canSaveItem` before saving. */
export function toItemDraft(
  { category, plannedText, actualText, ...values }: ItemValues,
  decimalSeparator: string,
): ItemDraft {
  const readAmount = (text: string) =>
    parseAmount(text, decimalSeparator).amount ?? 0;
  return {
    ...values,
    categoryId: category?.id ?? null,
    name: toSingleLine(values.name),
    planned: readAmount(plannedText),
    actual: readAmount(actualText),
    note: values.note.trim(),
    payments: values.payments.map(({ amountText, ...payment }) => ({
      ...payment,
      amount: readAmount(amountText),
    })),
  };
}

export function getItemTextError(
  field: 'name' | 'note',
  text: string,
): string | undefined {
  return getFieldError(budgetItemSchema.entries[field], text.trim());
}

export function getPaymentError(
  { amountText }: PaymentValues,
  decimalSeparator: string,
): string | undefined {
  const { amount, error } = parseAmount(amountText, decimalSeparator);
  return error ?? getFieldError(positiveAmountSchema, amount);
}

export function canSaveItem(
  values: ItemValues,
  decimalSeparator: string,
): boolean {
  return [
    getItemTextError('name', values.name),
    getItemTextError('note', values.note),
    parseAmount(values.plannedText, decimalSeparator).error,
    parseAmount(values.actualText, decimalSeparator).error,
    ...values.payments.map(payment =>
      getPaymentError(payment, decimalSeparator),
    ),
  ].every(error => error === undefined);
}

/** Returns a payment of what the others leave of the actual amount, or else of the planned one. */
export function createNextPayment(
  values: ItemValues,
  decimalSeparator: string,
): PaymentValues {
  const { actual, planned, payments } = toItemDraft(values, decimalSeparator);
  const scheduledAmount = sumBy(payments, payment => payment.amount);
  return toPaymentValues(
    {
      id: createId(),
      amount: Math.max(0, (actual || planned) - scheduledAmount),
      dueDate: null,
      paid: values.paid && payments.length === 0,
    },
    decimalSeparator,
  );
}

/** Returns the payments after `setItemPaid`. An amount that it leaves unchanged keeps its text. */
export function getToggledPayments(
  values: ItemValues,
  paid: boolean,
  decimalSeparator: string,
): PaymentValues[] {
  const draft = toItemDraft(values, decimalSeparator);
  return setItemPaid(draft, paid).payments.map(payment => {
    const typedPayment = findRecord(values.payments, payment.id);
    const typedAmount = findRecord(draft.payments, payment.id)?.amount;
    return typedPayment && typedAmount === payment.amount
      ? { ...typedPayment, paid: payment.paid }
      : toPaymentValues(payment, decimalSeparator);
  });
}
