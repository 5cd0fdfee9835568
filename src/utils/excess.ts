import type { MinorUnits, MoneyFormat } from './money';

/** Returns how far `amount` exceeds `target`. A `target` of 0 is unset, so nothing exceeds it. */
export function getExcess(amount: MinorUnits, target: MinorUnits): MinorUnits {
  return target > 0 ? Math.max(0, amount - target) : 0;
}

/** Returns "Over by $27", or undefined if `amount` does not exceed `target`. */
export function describeExcess(
  amount: MinorUnits,
  target: MinorUnits,
  format: MoneyFormat['format'],
): string | undefined {
  const excess = getExcess(amount, target);
  return excess > 0 ? `Over by ${format(excess)}` : undefined;
}
