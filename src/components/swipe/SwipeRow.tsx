import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import SwipeActionButton, {
  SWIPE_ACTION_WIDTH,
  type SwipeAction,
} from './SwipeActionButton';
import { SETTLE_TIMING, useSwipeGesture } from './useSwipeGesture';

interface SwipeRowProps {
  /** Identifies the content. When a list recycles the row, it closes without animation. */
  rowKey: string;
  isOpen: boolean;
  /** Called with `rowKey` when a swipe starts, and with null when the row closes itself. */
  onOpenKeyChange: (rowKey: string | null) => void;
  actions: readonly SwipeAction[];
}

/** A row that reveals `actions` when swiped left. Its parent must hide the overflow. */
export default function SwipeRow({
  rowKey,
  isOpen,
  onOpenKeyChange,
  actions,
  children,
}: PropsWithChildren<SwipeRowProps>) {
  const offset = useSharedValue(0);
  const rowKeyRef = useRef(rowKey);
  /** The row whose actions are mounted: from the start of a swipe to the end of closing. */
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const isRevealed = revealedKey === rowKey;
  const revealWidth = actions.length * SWIPE_ACTION_WIDTH;

  // Reads `rowKey` from a ref, so that recycling does not reconfigure the native gesture.
  const handleOpenChange = useCallback(
    (shouldOpen: boolean) => {
      if (shouldOpen) {
        setRevealedKey(rowKeyRef.current);
      }
      onOpenKeyChange(shouldOpen ? rowKeyRef.current : null);
    },
    [onOpenKeyChange],
  );
  const gesture = useSwipeGesture({
    offset,
    revealWidth,
    onOpenChange: handleOpenChange,
  });

  useLayoutEffect(() => {
    rowKeyRef.current = rowKey;
    offset.set(0);
  }, [rowKey, offset]);

  useEffect(() => {
    if (isRevealed && !isOpen) {
      offset.set(
        withTiming(0, SETTLE_TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(setRevealedKey, null);
          }
        }),
      );
    }
  }, [isRevealed, isOpen, offset]);

  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        style={[
          { flexDirection: 'row', marginRight: isRevealed ? -revealWidth : 0 },
          translation,
        ]}
      >
        <Content>
          {children}
          {isRevealed && (
            <CloseTarget
              role="button"
              aria-label="Hide actions"
              onPress={() => onOpenKeyChange(null)}
            />
          )}
        </Content>
        {isRevealed &&
          actions.map(action => (
            <SwipeActionButton
              key={action.label}
              {...action}
              onPress={() => {
                onOpenKeyChange(null);
                action.onPress();
              }}
            />
          ))}
      </Animated.View>
    </GestureDetector>
  );
}

const Content = styled.View`
  flex: 1;
`;

const CloseTarget = styled.Pressable`
  position: absolute;
  inset: 0;
`;
