const DECISION_DISTANCE = 10;
const MIN_HORIZONTAL_TO_VERTICAL_RATIO = 2;
/** A released row is treated as if it kept its velocity for this long. */
const PROJECTION_SECONDS = 0.1;

/**
 * Classifies a touch that has moved by `deltaX` and `deltaY`. After 10 pt it is a swipe only if
 * horizontal movement exceeds vertical by 2:1. A closed row swipes only to the left.
 */
export function classifyDrag(
  deltaX: number,
  deltaY: number,
  isOpen: boolean,
): 'undecided' | 'swipe' | 'scroll' {
  'worklet';
  if (Math.max(Math.abs(deltaX), Math.abs(deltaY)) < DECISION_DISTANCE) {
    return 'undecided';
  }
  const isHorizontal =
    Math.abs(deltaX) > MIN_HORIZONTAL_TO_VERTICAL_RATIO * Math.abs(deltaY);
  return isHorizontal && (isOpen || deltaX < 0) ? 'swipe' : 'scroll';
}

/** Returns whether a row that is released at `offset`, which is at most 0, settles open. */
export function shouldSettleOpen(
  offset: number,
  velocityX: number,
  revealWidth: number,
): boolean {
  'worklet';
  return offset + velocityX * PROJECTION_SECONDS < -revealWidth / 2;
}
