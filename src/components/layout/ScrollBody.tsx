import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { PAGE_GUTTER, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

interface ScrollBodyProps {
  /** True on the three main pages, whose content must scroll clear of the dock. */
  isUnderDock?: boolean;
  gap?: number;
}

/** The scrolling content of a `Screen`, inside the page gutter. */
export default function ScrollBody({
  isUnderDock = false,
  gap = spacing.xl,
  children,
}: PropsWithChildren<ScrollBodyProps>) {
  const { dockClearance, bottomClearance } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap,
        paddingHorizontal: PAGE_GUTTER,
        paddingBottom: isUnderDock ? dockClearance : bottomClearance,
      }}
    >
      {children}
    </ScrollView>
  );
}
