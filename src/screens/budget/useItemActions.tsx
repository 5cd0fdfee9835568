import { useMemo } from 'react';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreApi } from '../../context/StoreContext';
import type { DuePayment } from '../../domain/budget/duePayments';
import { isItemPaid, setItemPaid } from '../../domain/budget/payments';
import type { BudgetItem } from '../../domain/budget/schemas';
import { upsertRecord } from '../../utils/records';
import { formatCount } from '../../utils/text';
import ItemSheet from './item/ItemSheet';

export interface ItemActions {
  editItem: (item: BudgetItem) => void;
  toggleItemPaid: (item: BudgetItem) => void;
  markPaymentPaid: (duePayment: DuePayment) => void;
}

/** Returns the stable handlers of item and payment rows. */
export function useItemActions(): ItemActions {
  const { openSheet, showUndoToast } = useOverlays();
  const { haptics } = useServices();
  const store = useStoreApi();

  return useMemo(() => {
    function changePayments(item: BudgetItem, changedItem: BudgetItem) {
      haptics.triggerLightImpact();
      store.getState().saveBudgetItem(changedItem);
      // A second tap does not restore a payment schedule, so that change gets Undo.
      if (item.payments.length > 0) {
        showUndoToast({
          groupKey: 'budgetPayments',
          formatMessage: count =>
            count === 1
              ? `Marked ${changedItem.paid ? 'paid' : 'unpaid'}`
              : `${formatCount(count, 'payment change')} saved`,
          undo: () => store.getState().revertBudgetPayments(item, changedItem),
        });
      }
    }

    return {
      editItem: item =>
        openSheet(<ItemSheet projectId={item.projectId} item={item} />),
      toggleItemPaid: item =>
        changePayments(item, setItemPaid(item, !isItemPaid(item))),
      markPaymentPaid: ({ item, payment }) =>
        changePayments(item, {
          ...item,
          // Selects the toast's message; the stored flag is derived from the payments.
          paid: true,
          payments: upsertRecord(item.payments, { ...payment, paid: true }),
        }),
    };
  }, [haptics, openSheet, showUndoToast, store]);
}
