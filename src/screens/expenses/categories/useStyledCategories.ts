import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useAppStore } from '../../../context/StoreContext';
import { sortExpenseCategories } from '../../../domain/expenses/categories';
import type { ExpenseCategory } from '../../../domain/expenses/schemas';
import { getSeriesColor } from '../../../theme/theme';
import { getCategoryIcon } from './categoryIcons';

/** The series colour of all spending. The categories take the colours after it. */
export const OVERALL_SERIES_INDEX = 0;

export interface StyledCategory {
  id: string;
  name: string;
  icon: LucideIcon;
  color: string;
  /** The stored record. */
  record: ExpenseCategory;
}

/** Returns the expense categories in display order, each with its icon and colour. */
export function useStyledCategories(): StyledCategory[] {
  const theme = useTheme();
  const categories = useAppStore(state => state.expenseCategories);
  return useMemo(
    () =>
      sortExpenseCategories(categories).map((record, index) => ({
        id: record.id,
        name: record.name,
        icon: getCategoryIcon(record.icon),
        color: getSeriesColor(theme, OVERALL_SERIES_INDEX + 1 + index),
        record,
      })),
    [categories, theme],
  );
}
