import { compareStrings } from '../../utils/text';
import type { BudgetItem, Payment } from './schemas';

/** Sorts after every real date. */
const UNDATED_SORT_KEY = '9999-99-99';

export interface DuePayment {
  item: BudgetItem;
  payment: Payment;
}

/** Lists the unpaid payments by due date, so overdue ones come first and undated ones last. */
export function listDuePayments(items: readonly BudgetItem[]): DuePayment[] {
  return items
    .flatMap(item =>
      item.payments
        .filter(payment => !payment.paid)
        .map(payment => ({ item, payment })),
    )
    .sort(
      (left, right) =>
        compareStrings(
          left.payment.dueDate ?? UNDATED_SORT_KEY,
          right.payment.dueDate ?? UNDATED_SORT_KEY,
        ) || compareStrings(left.item.id, right.item.id),
    );
}
