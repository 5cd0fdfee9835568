import { useEffect, useRef, type PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import type { Block } from '../../../../domain/markdown/rows';

const CONTENT_STYLE = { flexGrow: 1 };

/** Scrolls `children` horizontally, and returns to the start when the list recycles it for another `block`. */
export default function HorizontalScroller({
  block,
  children,
}: PropsWithChildren<{ block: Block }>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [block]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}
