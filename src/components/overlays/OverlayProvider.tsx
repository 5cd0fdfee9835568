import { useState, type PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import Dialog from './Dialog';
import { OverlayContext, SheetEntryContext } from './OverlayContext';
import { createOverlayStore } from './overlayStore';
import ToastLayer from './ToastLayer';
import TouchBlocker from './TouchBlocker';

/**
 * Stacks sheets, the dialog, toasts and the touch blocker above `children`, in that order.
 * All share the app's window: a native Modal would hide the layers above it.
 */
export default function OverlayProvider({
  hasDock,
  children,
}: PropsWithChildren<{ hasDock: boolean }>) {
  const [store] = useState(createOverlayStore);
  const sheets = useStore(store, state => state.sheets);
  const dialog = useStore(store, state => state.dialogs[0]);
  const topSheet = sheets.filter(sheet => !sheet.isClosing).at(-1);
  const hasDialog = dialog !== undefined;
  const hasSheet = topSheet !== undefined;

  return (
    <OverlayContext value={store}>
      <Layer collapsable={false} aria-hidden={hasSheet || hasDialog}>
        {children}
      </Layer>
      {sheets.map(sheet => (
        <Layer
          key={sheet.id}
          collapsable={false}
          aria-hidden={sheet !== topSheet || hasDialog}
        >
          <SheetEntryContext value={sheet}>{sheet.element}</SheetEntryContext>
        </Layer>
      ))}
      {dialog && (
        <Dialog key={dialog.id} options={dialog} onAnswer={dialog.answer} />
      )}
      <ToastLayer isAboveSheet={hasSheet} hasDock={hasDock} />
      <TouchBlocker />
    </OverlayContext>
  );
}

const Layer = styled.View`
  position: absolute;
  inset: 0;
  overflow: hidden;
`;
