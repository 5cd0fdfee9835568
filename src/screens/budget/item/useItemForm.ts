import { useFormValues } from '../../../components/fields/useFormValues';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useStoreApi } from '../../../context/StoreContext';
import {
  canSaveItem,
  createEmptyItemValues,
  toItemDraft,
  toItemValues,
} from '../../../domain/budget/itemForm';
import type { BudgetItem } from '../../../domain/budget/schemas';
import { findRecord } from '../../../utils/records';

export interface ItemFormOptions {
  projectId: string;
  /** The item to edit; undefined when creating. */
  item?: BudgetItem;
  /** The initial category of a new item. */
  categoryId?: string;
}

export function useItemForm({ projectId, item, categoryId }: ItemFormOptions) {
  const store = useStoreApi();
  const { decimalSeparator } = useMoneyFormat();

  function findCategory(id: string | undefined) {
    return findRecord(store.getState().budgetCategories, id) ?? null;
  }

  const form = useFormValues(() =>
    item
      ? toItemValues(item, findCategory(item.categoryId), decimalSeparator)
      : createEmptyItemValues(projectId, findCategory(categoryId)),
  );
  const { values } = form;

  function saveItem() {
    const draft = toItemDraft(values, decimalSeparator);
    store.getState().saveBudgetItem(draft, values.category?.name);
  }

  /** Empties the form but keeps the chosen category, which saving may just have created. */
  function startNextItem() {
    const savedItem = findRecord(store.getState().budgetItems, values.id);
    const category = values.category && findCategory(savedItem?.categoryId);
    form.resetValues(createEmptyItemValues(projectId, category));
  }

  return {
    form,
    canSave: canSaveItem(values, decimalSeparator),
    saveItem,
    startNextItem,
  };
}
