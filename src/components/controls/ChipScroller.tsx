import type { PropsWithChildren, Ref } from 'react';
import type { ScrollViewInstance } from 'react-native';
import styled from 'styled-components/native';
import { PAGE_GUTTER, spacing } from '../../theme/tokens';

const CONTENT_STYLE = { gap: spacing.sm, paddingHorizontal: PAGE_GUTTER };

/** One row of chips that scrolls sideways from edge to edge. It adds the page gutter itself. */
export default function ChipScroller({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollViewInstance> }>) {
  return (
    <Scroller
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </Scroller>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
`;
