import {
  useEffect,
  useReducer,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { KeyboardController } from 'react-native-keyboard-controller';
import styled, { useTheme } from 'styled-components/native';
import {
  opacities,
  radius,
  SCRIM_COLOR,
  sizes,
  spacing,
} from '../../theme/tokens';
import {
  useCloseSheet,
  useOverlays,
  useOverlayStore,
  useSheetEntry,
} from './OverlayContext';
import SheetBody from './SheetBody';
import SheetHeader from './SheetHeader';
import { useHardwareBack } from './useHardwareBack';

/** Leaves a strip of the page visible above a tall sheet. */
const MAX_HEIGHT_RATIO = 0.92;
// The Close button is the accessible way to leave a sheet.
const BACKDROP_PROPS = { 'aria-hidden': true, focusable: false };

interface SheetProps {
  title: string;
  /** Makes closing ask before it discards the changes. */
  isDirty?: boolean;
  /** Stays between the title and the scrolling content. */
  header?: ReactNode;
  /** Stays visible above the keyboard; usually `FormActions`. */
  footer?: ReactNode;
}

/** A bottom sheet. Present the component that renders it with `openSheet`. */
export default function Sheet({
  title,
  isDirty = false,
  header,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { id, isClosing } = useSheetEntry();
  const { removeSheet } = useOverlayStore().getState();
  const { showDialog } = useOverlays();
  const closeSheet = useCloseSheet();
  // ActionSheet positions itself only when its content is laid out, and on rotation that happens
  // before it knows the new window height. A 1 pt change after each resize repeats the layout.
  const [relayoutPadding, requestRelayout] = useReducer(
    padding => 1 - padding,
    0,
  );
  const actionSheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isClosing) {
      actionSheetRef.current?.hide();
    } else if (KeyboardController.isVisible()) {
      // ActionSheet only notices a keyboard that opens after it has mounted.
      void KeyboardController.dismiss().then(() =>
        actionSheetRef.current?.show(),
      );
    } else {
      actionSheetRef.current?.show();
    }
  }, [isClosing]);

  async function closeAfterConfirmation() {
    const isConfirmed = await showDialog({
      title: 'Discard changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
    }
  }

  function requestClose() {
    if (isDirty && !isClosing) {
      void closeAfterConfirmation();
    } else {
      closeSheet();
    }
  }

  useHardwareBack(requestClose);

  return (
    <Window onLayout={requestRelayout}>
      <ActionSheet
        ref={actionSheetRef}
        isModal={false}
        closeOnPressBack={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={requestClose}
        onClose={() => removeSheet(id)}
        overlayColor={SCRIM_COLOR}
        defaultOverlayOpacity={opacities.scrim}
        backdropProps={BACKDROP_PROPS}
        disableElevation
        containerStyle={{
          maxWidth: sizes.maxSheetWidth,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: colors.surfaceOpaque,
        }}
      >
        <Panel
          collapsable={false}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={{
            maxHeight: windowHeight * MAX_HEIGHT_RATIO,
            paddingBottom: relayoutPadding,
          }}
          $isClosing={isClosing}
        >
          <SheetHeader title={title} onClose={requestClose} />
          {header && <FixedArea>{header}</FixedArea>}
          <SheetBody>{children}</SheetBody>
          {footer && <FixedArea>{footer}</FixedArea>}
        </Panel>
      </ActionSheet>
    </Window>
  );
}

const Window = styled.View`
  flex: 1;
`;

// A closing sheet ignores touches, so that a second press of Save does nothing.
const Panel = styled.View<{ $isClosing: boolean }>`
  flex-shrink: 1;
  pointer-events: ${({ $isClosing }) => ($isClosing ? 'none' : 'auto')};
`;

const FixedArea = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.xl}px;
`;
