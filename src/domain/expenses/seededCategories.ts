import type { ExpenseCategory } from './schemas';

/** The categories of a first launch, in display order. `icon` is a lucide icon name. */
export const SEEDED_EXPENSE_CATEGORIES: readonly ExpenseCategory[] = [
  { id: 'food', name: 'Food', icon: 'utensils' },
  { id: 'transport', name: 'Transport', icon: 'bus' },
  { id: 'shopping', name: 'Shopping', icon: 'shopping-bag' },
  { id: 'bills', name: 'Bills', icon: 'receipt' },
  { id: 'other', name: 'Other', icon: 'shapes' },
];
