import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../../utils/money';

const MAX_STEP_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 2.5, 5];
const MIN_STEP_BASE = 10 * MINOR_UNITS_PER_UNIT;
const MAGNITUDES = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

/** Returns round amounts at equal steps from 0. The last is above 0 and at least `maxAmount`. */
export function listAxisTicks(maxAmount: MinorUnits): MinorUnits[] {
  const minStep = maxAmount / MAX_STEP_COUNT;
  const base = Math.max(10 ** Math.floor(Math.log10(minStep)), MIN_STEP_BASE);
  const step =
    base * (STEP_MULTIPLES.find(multiple => multiple * base >= minStep) ?? 10);
  const stepCount = Math.max(1, Math.ceil(maxAmount / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}

/** Formats a tick in at most four characters: "750", "1.5k", "20M". */
export function formatAxisTick(
  amount: MinorUnits,
  decimalSeparator: string,
): string {
  const units = amount / MINOR_UNITS_PER_UNIT;
  const { size = 1, suffix = '' } =
    MAGNITUDES.find(magnitude => units >= magnitude.size) ?? {};
  return String(units / size).replace('.', decimalSeparator) + suffix;
}
