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
  /** Presents `sheet`, an element that renders a `Sheet`, above any open sheet. Does nothing if one of its type is open. */
  openSheet: (sheet: ReactElement) => void;
  /** Resolves to true if the user confirms, and to false at once if a dialog with this title is open. */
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
  /** Each increment activates the `TouchBlocker`. */
  touchBlockRequestCount: number;
  actions: OverlayActions;
  closeSheet: (sheetId: string) => void;
  /** Unmounts a sheet after its closing animation. */
  removeSheet: (sheetId: string) => void;
  dismissMessageToast: () => void;
  runUndo: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

/** Applies `changes`, which replace the controls under the user's finger. */
function setStateAndBlockTouches(
  { setState }: OverlayStore,
  changes: Partial<OverlayState>,
) {
  setState(({ touchBlockRequestCount }) => ({
    ...changes,
    touchBlockRequestCount: touchBlockRequestCount + 1,
  }));
}

// While JavaScript is busy, a control can be pressed twice before the touch blocker is mounted.
// `openSheet` and `showDialog` therefore also ignore a repeated request.
function createActions(store: OverlayStore): OverlayActions {
  const { getState, setState } = store;
  return {
    openSheet: element => {
      const { sheets } = getState();
      const isOpen = sheets.some(
        sheet => !sheet.isClosing && sheet.element.type === element.type,
      );
      if (!isOpen) {
        const sheet = { id: createId(), element, isClosing: false };
        setStateAndBlockTouches(store, { sheets: [...sheets, sheet] });
      }
    },
    showDialog: options =>
      new Promise(resolve => {
        const id = createId();
        function answer(isConfirmed: boolean) {
          const dialogs = removeRecord(getState().dialogs, id);
          setStateAndBlockTouches(store, { dialogs });
          resolve(isConfirmed);
        }
        const { dialogs } = getState();
        if (dialogs.some(({ title }) => title === options.title)) {
          resolve(false);
        } else {
          const dialog = { ...options, id, answer };
          setStateAndBlockTouches(store, { dialogs: [...dialogs, dialog] });
        }
      }),
    showToast: message =>
      setState({ messageToast: { id: createId(), message, isError: false } }),
    showErrorToast: message =>
      setState({ messageToast: { id: createId(), message, isError: true } }),
    showUndoToast: ({ groupKey, formatMessage, undo }) => {
      const { undoToast } = getState();
      const earlierActions =
        undoToast?.groupKey === groupKey ? undoToast.undoActions : [];
      const undoActions = [undo, ...earlierActions];
      const message = formatMessage(undoActions.length);
      setStateAndBlockTouches(store, {
        undoToast: { id: createId(), message, groupKey, undoActions },
      });
    },
    dismissUndoToast: () => setState({ undoToast: null }),
  };
}

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((setState, getState, store) => ({
    sheets: [],
    dialogs: [],
    messageToast: null,
    undoToast: null,
    touchBlockRequestCount: 0,
    actions: createActions(store),
    closeSheet: sheetId =>
      setStateAndBlockTouches(store, {
        sheets: getState().sheets.map(sheet =>
          sheet.id === sheetId ? { ...sheet, isClosing: true } : sheet,
        ),
      }),
    removeSheet: sheetId =>
      setState(({ sheets }) => ({ sheets: removeRecord(sheets, sheetId) })),
    dismissMessageToast: () => setState({ messageToast: null }),
    runUndo: () => {
      const { undoToast } = getState();
      setStateAndBlockTouches(store, { undoToast: null });
      undoToast?.undoActions.forEach(undo => undo());
    },
  }));
}
