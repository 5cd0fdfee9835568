import { isWithinLength } from '../../../utils/text';
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  type Note,
} from '../schemas';
import { continueBlock } from './continueBlock';
import { toggleFormat, type Format } from './formats';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type EditGroup,
  type History,
} from './history';
import { findTextChange } from './textChange';
import {
  createCursor,
  type SelectedText,
  type TextEdit,
  type TextSelection,
} from './textEdits';

/** A longer change is a paste or a cut, which is an undo step of its own. */
const MAX_KEYSTROKE_LENGTH = 16;

interface Draft {
  title: string;
  body: SelectedText;
}

export interface EditorState {
  /** Every draft is within the length limits, so it can always be saved. */
  history: History<Draft>;
  /** True if the editor placed the body's selection, which the input must then adopt. */
  isSelectionControlled: boolean;
  /** The cursor that the input is about to report for a change that the editor overrode. */
  staleCursor?: number;
  /** The field whose latest change was refused for exceeding its length limit. */
  overflowedField?: keyof Draft;
}

export type EditorAction =
  | { type: 'changeTitle' | 'changeBody'; text: string; timeMs: number }
  | { type: 'select'; selection: TextSelection }
  | { type: 'toggleFormat'; format: Format }
  | { type: 'undo' | 'redo' };

export function createEditorState({
  title,
  body,
}: Pick<Note, 'title' | 'body'>): EditorState {
  return {
    history: createHistory({
      title,
      body: { text: body, selection: createCursor(body.length) },
    }),
    isSelectionControlled: false,
  };
}

function replaceBody(
  { history }: EditorState,
  body: SelectedText,
  group?: EditGroup,
): EditorState {
  return isWithinLength(body.text, MAX_NOTE_BODY_LENGTH)
    ? {
        history: recordEdit(history, { ...history.present, body }, group),
        isSelectionControlled: true,
      }
    : { history, isSelectionControlled: true, overflowedField: 'body' };
}

function getEditGroup(change: TextEdit, timeMs: number): EditGroup | undefined {
  const length = Math.max(change.text.length, change.end - change.start);
  return length > MAX_KEYSTROKE_LENGTH || change.text.includes('\n')
    ? undefined
    : { key: change.text === '' ? 'deletion' : 'insertion', timeMs };
}

function changeBody(
  state: EditorState,
  text: string,
  timeMs: number,
): EditorState {
  const { body } = state.history.present;
  if (text === body.text) {
    return state;
  }
  const change = findTextChange(body.text, text, body.selection.start);
  const cursor = change.start + change.text.length;
  const isEnter = change.text === '\n' && change.start === change.end;
  const continuedBody = isEnter
    ? continueBlock(body.text, change.start)
    : undefined;
  const nextState = replaceBody(
    state,
    continuedBody ?? { text, selection: createCursor(cursor) },
    getEditGroup(change, timeMs),
  );
  return continuedBody || nextState.overflowedField
    ? { ...nextState, staleCursor: cursor }
    : { ...nextState, isSelectionControlled: false };
}

function changeTitle(
  { history }: EditorState,
  text: string,
  timeMs: number,
): EditorState {
  const title = text.replace(/[\r\n]+/g, ' ');
  const group = { key: 'title', timeMs };
  return isWithinLength(title, MAX_NOTE_TITLE_LENGTH)
    ? {
        history: recordEdit(history, { ...history.present, title }, group),
        isSelectionControlled: false,
      }
    : { history, isSelectionControlled: false, overflowedField: 'title' };
}

function selectText(state: EditorState, range: TextSelection): EditorState {
  if (range.start === state.staleCursor && range.end === state.staleCursor) {
    return { ...state, staleCursor: undefined };
  }
  const { history, overflowedField } = state;
  const { title, body } = history.present;
  const selection = {
    start: Math.min(range.start, range.end, body.text.length),
    end: Math.min(Math.max(range.start, range.end), body.text.length),
  };
  return {
    history: { ...history, present: { title, body: { ...body, selection } } },
    isSelectionControlled: false,
    overflowedField,
  };
}

export function reduceEditorState(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { history } = state;
  switch (action.type) {
    case 'changeTitle':
      return changeTitle(state, action.text, action.timeMs);
    case 'changeBody':
      return changeBody(state, action.text, action.timeMs);
    case 'select':
      return selectText(state, action.selection);
    case 'toggleFormat':
      return replaceBody(
        state,
        toggleFormat(history.present.body, action.format),
      );
    case 'undo':
      return { history: undoEdit(history), isSelectionControlled: true };
    case 'redo':
      return { history: redoEdit(history), isSelectionControlled: true };
  }
}
