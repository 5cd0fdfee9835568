import { spacing } from '../../../theme/tokens';

export const IMAGE_WIDTH = 360;
export const IMAGE_HEIGHT = 450;
export const PIXELS_PER_POINT = 3;
export const IMAGE_GUTTER = spacing.xxl;
export const IMAGE_CONTENT_WIDTH = IMAGE_WIDTH - 2 * IMAGE_GUTTER;
