import { spacing } from '../../../../theme/tokens';

/** Running text has no card around it, so it sits further from the edge than a card does. */
export const TEXT_GUTTER = spacing.xl;
export const CHECKBOX_SIZE = spacing.xxl;
/** The distance from a list marker's left edge to the item's text. */
export const LIST_INDENT = CHECKBOX_SIZE + spacing.md;
