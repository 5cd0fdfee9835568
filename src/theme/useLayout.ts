import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { PAGE_GUTTER, sizes, spacing } from './tokens';

/** Below this `textWidth`, two columns of text no longer fit side by side. */
const MIN_TWO_COLUMN_TEXT_WIDTH = 260;

interface Layout {
  /** The width between the page gutters. */
  contentWidth: number;
  /** `contentWidth` in units of unscaled text: it shrinks as the font scale grows. */
  textWidth: number;
  isSingleColumn: boolean;
  /** Distance from the bottom of the window to the dock. */
  dockOffset: number;
  /** Bottom padding that lets a page scroll clear of the dock. */
  dockClearance: number;
  /** Bottom padding that lets a stack screen scroll clear of the home indicator. */
  bottomClearance: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const safeWidth = width - insets.left - insets.right;
  const contentWidth =
    Math.min(safeWidth, sizes.maxContentWidth) - 2 * PAGE_GUTTER;
  const textWidth = contentWidth / fontScale;
  const dockOffset = Math.max(insets.bottom + spacing.xs, spacing.lg);
  return {
    contentWidth,
    textWidth,
    isSingleColumn: textWidth < MIN_TWO_COLUMN_TEXT_WIDTH,
    dockOffset,
    dockClearance: dockOffset + sizes.dock + spacing.md,
    bottomClearance: insets.bottom + spacing.xxl,
  };
}
