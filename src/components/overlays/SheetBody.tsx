import { useRef, type PropsWithChildren } from 'react';
import {
  Keyboard,
  TextInput,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';

const SCROLLER_STYLE = { flexGrow: 0, flexShrink: 1 };

/** The scrolling form of a sheet. It keeps the focused field visible when the keyboard shrinks it. */
export default function SheetBody({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<HostInstance>(null);
  // ActionSheet's pan gesture would cancel scrolling on Android. Only the legacy component takes this prop.
  const { simultaneousHandlers } = useScrollHandlers();

  function revealFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, inputTop, _width, inputHeight) => {
        const centeredOffset = inputTop - (viewportHeight - inputHeight) / 2;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, centeredOffset) });
      },
    );
  }

  return (
    <LegacyScrollView
      style={SCROLLER_STYLE}
      simultaneousHandlers={simultaneousHandlers}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
    >
      <Content ref={contentRef} collapsable={false}>
        {children}
      </Content>
    </LegacyScrollView>
  );
}

const Content = styled.View`
  gap: ${spacing.lg}px;
  padding: ${spacing.xs}px ${spacing.xl}px ${spacing.sm}px;
`;
