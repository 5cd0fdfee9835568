export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const PAGE_GUTTER = spacing.lg;
export const CARD_GAP = spacing.md;

export const radius = {
  small: 8,
  tile: 13,
  field: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  border: 1,
  dot: 8,
  bar: 6,
  chip: 36,
  tile: 40,
  touchTarget: 48,
  button: 52,
  row: 56,
  dock: 68,
  maxDialogWidth: 400,
  maxDockWidth: 440,
  maxSheetWidth: 560,
  maxContentWidth: 720,
} as const;

/** From the edge of a `Card` to its content. */
export const CARD_INSET = spacing.lg + sizes.border;

export const iconSizes = {
  small: 16,
  medium: 20,
  large: 22,
  hero: 36,
} as const;

export const opacities = {
  /** Ring tracks and icon tiles: a category colour over a surface. */
  tint: 0.16,
  disabled: 0.4,
  scrim: 0.6,
  pressed: 0.65,
} as const;

export const SCRIM_COLOR = '#000000';
export const FLOATING_SHADOW = '0px 8px 24px rgba(0, 0, 0, 0.22)';

/** Animation durations in milliseconds. */
export const durations = { short: 180, ring: 700, ringStagger: 80 } as const;
