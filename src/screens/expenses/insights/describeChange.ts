import type { MinorUnits, MoneyFormat } from '../../../utils/money';

/** Compares `amount` with `previousAmount`, which `periodText` names: "$20 less than in December". */
export function describeChange(
  amount: MinorUnits,
  previousAmount: MinorUnits,
  periodText: string,
  { format }: MoneyFormat,
): string {
  if (amount === previousAmount) {
    return `The same as ${periodText}`;
  }
  const direction = amount > previousAmount ? 'more' : 'less';
  return `${format(Math.abs(amount - previousAmount))} ${direction} than ${periodText}`;
}
