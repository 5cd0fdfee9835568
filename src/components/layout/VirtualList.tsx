import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import VirtualListCell from './VirtualListCell';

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
