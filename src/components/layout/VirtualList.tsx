import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import VirtualListCell from './VirtualListCell';

/**
 * For `maintainVisibleContentPosition`. By default FlashList follows the first visible row, which
 * would scroll the list on sorting and leave a row that is added at the top out of view.
 */
export const FIXED_SCROLL_OFFSET = { disabled: true };

interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  'CellRendererComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList whose `data` can shrink at any time. */
export default function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={VirtualListCell} />;
}
