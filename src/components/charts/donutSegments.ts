import type { MinorUnits } from '../../utils/money';
import { sumBy } from '../../utils/records';

/** More slices than this are too thin to tell apart, so the smallest are merged. */
const MAX_SEGMENT_COUNT = 7;
/** Keeps the smallest slice visible. */
const MIN_SWEEP = 0.012;

export interface DonutSlice {
  key: string;
  label: string;
  color: string;
  amount: MinorUnits;
}

export interface DonutSegment extends DonutSlice {
  /** `amount` divided by the total. */
  share: number;
  /** The drawn arc, in turns clockwise from the top. */
  start: number;
  sweep: number;
}

function mergeSmallestSlices(slices: DonutSlice[], color: string) {
  if (slices.length <= MAX_SEGMENT_COUNT) {
    return slices;
  }
  const smallestSlices = slices.slice(MAX_SEGMENT_COUNT - 1);
  return slices.slice(0, MAX_SEGMENT_COUNT - 1).concat({
    key: smallestSlices.map(({ key }) => key).join(),
    label: `${smallestSlices.length} more`,
    color,
    amount: sumBy(smallestSlices, ({ amount }) => amount),
  });
}

/** Lays out the non-zero `slices`, largest first. The merged slice takes `mergedColor`. */
export function layOutSegments(
  slices: readonly DonutSlice[],
  mergedColor: string,
): DonutSegment[] {
  const total = sumBy(slices, ({ amount }) => amount);
  const visibleSlices = mergeSmallestSlices(
    slices
      .filter(({ amount }) => amount > 0)
      .sort((left, right) => right.amount - left.amount),
    mergedColor,
  );
  const getWeight = ({ amount }: DonutSlice) =>
    Math.max(amount / total, MIN_SWEEP);
  const totalWeight = sumBy(visibleSlices, getWeight);
  return visibleSlices.map((slice, index) => ({
    ...slice,
    share: slice.amount / total,
    start: sumBy(visibleSlices.slice(0, index), getWeight) / totalWeight,
    sweep: getWeight(slice) / totalWeight,
  }));
}

/** Returns the segment in the direction (`x`, `y`) from the centre; `y` grows downwards. */
export function findSegmentAt(
  segments: readonly DonutSegment[],
  x: number,
  y: number,
): DonutSegment | undefined {
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return segments.find(({ start, sweep }) => turn < start + sweep);
}
