import { useLayoutEffect, useRef } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface VirtualListCellProps extends ViewProps {
  index: number;
}

/**
 * Passes a layout event on only while the cell still shows `index`. Layout events are
 * asynchronous, and FlashList 2.3 throws if `index` has left the data in the meantime.
 */
export default function VirtualListCell({
  index,
  onLayout,
  ...viewProps
}: VirtualListCellProps) {
  const mountedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent) {
    if (mountedIndexRef.current === index) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
