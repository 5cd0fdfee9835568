import { createContext } from 'react';
import type { MoneyFormat } from '../utils/money';
import { useRequiredContext } from './useRequiredContext';

export const MoneyFormatContext = createContext<MoneyFormat | null>(null);

export function useMoneyFormat(): MoneyFormat {
  return useRequiredContext(MoneyFormatContext, 'MoneyFormatContext');
}
