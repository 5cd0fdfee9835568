import type { ReactElement, ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { removeRecord } from '../../utils/records';
import { createId } from '../../utils/id';

export interface DialogOptions {
  title: string;
  message?: string;
  /** Shown under `message`. */
  content?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Cancel". Null for a notice, which has one button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface UndoOptions {
  /** An undo toast absorbs further ones with the same `groupKey`, and Undo reverts them all. */
  groupKey: string;
  formatMessage: (count: number) => string;
  undo: () => void;
}

export interface OverlayActions {
  /** Presents `sheet`, an element that renders a `Sheet`, above any open sheet. */
  openSheet: (sheet: ReactElement) => void;
  /** Resolves to true if the user confirms. */
  showDialog: (options: DialogOptions) => Promise<boolean>;
  showToast: (message: string) => void;
  showErrorToast: (message: string) => void;
  showUndoToast: (options: UndoOptions) => void;
  dismissUndoToast: () => void;
}

export interface SheetEntry {
  id: string;
  element: ReactElement;
  isClosing: boolean;
}

interface OverlayState {
  sheets: SheetEntry[];
  /** A queue: the first dialog is visible. */
  dialogs: (DialogOptions & {
    id: string;
    answer: (isConfirmed: boolean) => void;
  })[];
  messageToast: { id: string; message: string; isError: boolean } | null;
  undoToast: {
    id: string;
    message: string;
    groupKey: string;
    undoActions: (() => void)[];
  } | null;
  actions: OverlayActions;
  closeSheet: (sheetId: string) => void;
  /** Unmounts a sheet after its closing animation. */
  removeSheet: (sheetId: string) => void;
  dismissMessageToast: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

function createActions({ setState }: OverlayStore): OverlayActions {
  return {
    openSheet: element =>
      setState(({ sheets }) => ({
        sheets: [...sheets, { id: createId(), element, isClosing: false }],
      })),
    showDialog: options =>
      new Promise(resolve => {
        const id = createId();
        function answer(isConfirmed: boolean) {
          setState(({ dialogs }) => ({ dialogs: removeRecord(dialogs, id) }));
          resolve(isConfirmed);
        }
        setState(({ dialogs }) => ({
          dialogs: [...dialogs, { ...options, id, answer }],
        }));
      }),
    showToast: message =>
      setState({ messageToast: { id: createId(), message, isError: false } }),
    showErrorToast: message =>
      setState({ messageToast: { id: createId(), message, isError: true } }),
    showUndoToast: ({ groupKey, formatMessage, undo }) =>
      setState(({ undoToast }) => {
        const earlierActions =
          undoToast?.groupKey === groupKey ? undoToast.undoActions : [];
        const undoActions = [undo, ...earlierActions];
        const message = formatMessage(undoActions.length);
        return {
          undoToast: { id: createId(), message, groupKey, undoActions },
        };
      }),
    dismissUndoToast: () => setState({ undoToast: null }),
  };
}

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((setState, _getState, store) => ({
    sheets: [],
    dialogs: [],
    messageToast: null,
    undoToast: null,
    actions: createActions(store),
    closeSheet: sheetId =>
      setState(({ sheets }) => ({
        sheets: sheets.map(sheet =>
          sheet.id === sheetId ? { ...sheet, isClosing: true } : sheet,
        ),
      })),
    removeSheet: sheetId =>
      setState(({ sheets }) => ({ sheets: removeRecord(sheets, sheetId) })),
    dismissMessageToast: () => setState({ messageToast: null }),
  }));
}
