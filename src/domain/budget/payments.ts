import { createId } from '../../utils/id';
import type { MinorUnits } from '../../utils/money';
import { findRecord, sumBy } from '../../utils/records';
import { MAX_PAYMENT_COUNT, type BudgetItem, type Payment } from './schemas';

type Payable = Pick<BudgetItem, 'actual' | 'paid' | 'payments'>;

function sumPayments(payments: readonly Payment[], paid: boolean): MinorUnits {
  return sumBy(payments, payment =>
    payment.paid === paid ? payment.amount : 0,
  );
}

/**
 * With payments, an item is paid when its paid payments cover `actual`.
 * An `actual` of 0 means "not known yet", so then every payment must be paid.
 */
export function isItemPaid({ actual, paid, payments }: Payable): boolean {
  if (payments.length === 0) {
    return paid;
  }
  return actual === 0
    ? payments.every(payment => payment.paid)
    : sumPayments(payments, true) >= actual;
}

export function getPaidAmount({ actual, paid, payments }: Payable): MinorUnits {
  if (payments.length === 0) {
    return paid ? actual : 0;
  }
  return sumPayments(payments, true);
}

/** Returns the unpaid part of `actual`, or the sum of the unpaid payments if that is larger. */
export function getOutstandingAmount(item: Payable): MinorUnits {
  return Math.max(
    item.actual - getPaidAmount(item),
    sumPayments(item.payments, false),
  );
}

/** Marks every payment paid, and records the part of `actual` that they leave uncovered. */
function settlePayments({ actual, payments }: Payable): Payment[] {
  const settled = payments.map(payment => ({ ...payment, paid: true }));
  const balance = actual - sumPayments(settled, true);
  const lastPayment = settled.at(-1);
  if (balance <= 0 || !lastPayment) {
    return settled;
  }
  if (settled.length < MAX_PAYMENT_COUNT) {
    settled.push({
      id: createId(),
      amount: balance,
      dueDate: null,
      paid: true,
    });
  } else {
    lastPayment.amount += balance;
  }
  return settled;
}

/** Marks payments unpaid from the last one until the item is unpaid, so that a deposit stays paid. */
function reopenPayments(item: Payable): Payment[] {
  const payments = item.payments.map(payment => ({ ...payment }));
  for (const payment of [...payments].reverse()) {
    if (isItemPaid({ ...item, payments })) {
      payment.paid = false;
    }
  }
  return payments;
}

/** Returns `item` with its payments changed so that `isItemPaid` equals `paid`. */
export function setItemPaid<T extends Payable>(item: T, paid: boolean): T {
  const payments = paid ? settlePayments(item) : reopenPayments(item);
  return { ...item, paid, payments };
}

/** Undoes the change from `before` to `after` in `payments`, but keeps each payment edited since. */
export function revertPayments(
  payments: readonly Payment[],
  before: readonly Payment[],
  after: readonly Payment[],
): Payment[] {
  return payments.flatMap(payment => {
    const changedPayment = findRecord(after, payment.id);
    const isEdited =
      payment.amount !== changedPayment?.amount ||
      payment.dueDate !== changedPayment.dueDate ||
      payment.paid !== changedPayment.paid;
    return isEdited ? payment : (findRecord(before, payment.id) ?? []);
  });
}
