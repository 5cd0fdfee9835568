import { useMemo } from 'react';
import {
  GestureStateManager,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../theme/tokens';
import { classifyDrag, shouldSettleOpen } from './swipeRules';

export const SETTLE_TIMING = { duration: durations.short };

interface SwipeOptions {
  /** The row's horizontal translation, from `-revealWidth` to 0. */
  offset: SharedValue<number>;
  revealWidth: number;
  /** Called with true when a swipe starts, and with the resulting state when it ends. */
  onOpenChange: (isOpen: boolean) => void;
}

/** Returns the direction-locked pan gesture that moves `offset` on the UI thread. */
export function useSwipeGesture({
  offset,
  revealWidth,
  onOpenChange,
}: SwipeOptions) {
  /** Where the touch went down; null once it has been classified. */
  const touchOrigin = useSharedValue<{ x: number; y: number } | null>(null);

  const config = useMemo<PanGestureConfig>(
    () => ({
      testID: 'swipe-row',
      manualActivation: true,
      onTouchesDown: ({ allTouches: [touch] }) => {
        'worklet';
        touchOrigin.set(
          touch ? { x: touch.absoluteX, y: touch.absoluteY } : null,
        );
      },
      onTouchesMove: ({ handlerTag, allTouches: [touch] }) => {
        'worklet';
        const origin = touchOrigin.get();
        if (!origin || !touch) {
          return;
        }
        const kind = classifyDrag(
          touch.absoluteX - origin.x,
          touch.absoluteY - origin.y,
          offset.get() < 0,
        );
        if (kind === 'undecided') {
          return;
        }
        touchOrigin.set(null);
        if (kind === 'swipe') {
          GestureStateManager.activate(handlerTag);
        } else {
          GestureStateManager.fail(handlerTag);
        }
      },
      onActivate: () => {
        'worklet';
        scheduleOnRN(onOpenChange, true);
      },
      onUpdate: ({ changeX }) => {
        'worklet';
        offset.set(clamp(offset.get() + changeX, -revealWidth, 0));
      },
      onDeactivate: ({ velocityX }) => {
        'worklet';
        const isOpen = shouldSettleOpen(offset.get(), velocityX, revealWidth);
        offset.set(withTiming(isOpen ? -revealWidth : 0, SETTLE_TIMING));
        scheduleOnRN(onOpenChange, isOpen);
      },
    }),
    [offset, revealWidth, onOpenChange, touchOrigin],
  );
  return usePanGesture(config);
}
