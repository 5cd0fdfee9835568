import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { BudgetRow, ViewMode } from './useBudgetRows';

/** About a row of tiles, or the table's heading and two items. */
const REVEALED_HEIGHT = 180;

/** Returns a list ref that scrolls a newly chosen view clear of the dock, which a long summary can push it under. */
export function useRevealedView(viewMode: ViewMode, bottomPadding: number) {
  const listRef = useRef<FlashListRef<BudgetRow>>(null);
  const previousModeRef = useRef(viewMode);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (!list || previousModeRef.current === viewMode) {
      return;
    }
    previousModeRef.current = viewMode;
    const visibleHeight = list.getWindowSize().height - bottomPadding;
    const headerHeight = list.getLayout(0)?.height ?? 0;
    const offset = headerHeight + REVEALED_HEIGHT - visibleHeight;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [viewMode, bottomPadding, isMotionReduced]);

  return listRef;
}
