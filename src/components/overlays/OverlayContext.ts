import { createContext } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { OverlayActions, OverlayStore, SheetEntry } from './overlayStore';

export const OverlayContext = createContext<OverlayStore | null>(null);
export const SheetEntryContext = createContext<SheetEntry | null>(null);

export function useOverlayStore(): OverlayStore {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useSheetEntry(): SheetEntry {
  return useRequiredContext(SheetEntryContext, 'SheetEntryContext');
}

/** Returns the stable functions that present sheets, dialogs and toasts. */
export function useOverlays(): OverlayActions {
  return useOverlayStore().getState().actions;
}

/** Returns a function that closes the enclosing sheet without asking about unsaved changes. */
export function useCloseSheet(): () => void {
  const { closeSheet } = useOverlayStore().getState();
  const { id } = useSheetEntry();
  return () => closeSheet(id);
}
