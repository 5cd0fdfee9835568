import {
  createEditorState,
  reduceEditorState,
  type EditorAction,
} from '../../../src/domain/notes/editing/editorState';

const UNDO: EditorAction = { type: 'undo' };
const REDO: EditorAction = { type: 'redo' };

function changeBody(text: string, timeMs = 0): EditorAction {
  return { type: 'changeBody', text, timeMs };
}

function changeTitle(text: string): EditorAction {
  return { type: 'changeTitle', text, timeMs: 0 };
}

function selectRange(start: number, end = start): EditorAction {
  return { type: 'select', selection: { start, end } };
}

function applyActions(body: string, ...actions: EditorAction[]) {
  const state = actions.reduce(
    reduceEditorState,
    createEditorState({ title: '', body }),
  );
  const { present } = state.history;
  return { ...state, title: present.title, ...present.body };
}

describe('selection', () => {
  it('leaves the selection to the input while the user types', () => {
    expect(applyActions('a', changeBody('ab')).isSelectionControlled).toBe(
      false,
    );
  });

  it('ignores the cursor that the input reports for an Enter that continued a list', () => {
    expect(
      applyActions('- a', changeBody('- a\n'), selectRange(4)),
    ).toMatchObject({
      text: '- a\n- ',
      selection: { start: 6, end: 6 },
      isSelectionControlled: true,
    });
  });

  it('releases the selection when the user moves the cursor', () => {
    expect(
      applyActions('- a', changeBody('- a\n'), selectRange(6), selectRange(4)),
    ).toMatchObject({
      selection: { start: 4, end: 4 },
      isSelectionControlled: false,
    });
  });

  it('orders a backward selection and bounds it by the text', () => {
    expect(applyActions('abc', selectRange(9, 1)).selection).toEqual({
      start: 1,
      end: 3,
    });
  });

  it('does not continue a list for a paste that ends in a newline', () => {
    expect(applyActions('', changeBody('- a\n')).text).toBe('- a\n');
  });
});

describe('undo and redo', () => {
  it('undoes continuous typing in one step', () => {
    expect(
      applyActions('', changeBody('a'), changeBody('ab', 900), UNDO).text,
    ).toBe('');
  });

  it.each([
    ['a pause', changeBody('abc', 1000)],
    ['a deletion', changeBody('a')],
    ['a new line', changeBody('ab\n')],
    ['a paste', changeBody('ab and a long pasted sentence')],
    ['a format', { type: 'toggleFormat', format: 'bold' } as const],
  ])('starts a new step at %s', (_name, action) => {
    expect(applyActions('', changeBody('ab'), action, UNDO).text).toBe('ab');
  });

  it('restores the selection with the text', () => {
    expect(
      applyActions('abc', selectRange(1, 3), changeBody('a'), UNDO),
    ).toMatchObject({
      text: 'abc',
      selection: { start: 1, end: 3 },
    });
  });

  it('undoes a change of the title', () => {
    expect(applyActions('', changeTitle('Trip'), UNDO).title).toBe('');
  });

  it('redoes an undone step', () => {
    expect(applyActions('', changeBody('a'), UNDO, UNDO, REDO).text).toBe('a');
  });

  it('has nothing to redo after a new edit', () => {
    expect(
      applyActions('', changeBody('a'), UNDO, changeBody('b'), REDO).text,
    ).toBe('b');
  });

  it('keeps the latest 100 steps', () => {
    const edits = Array.from({ length: 120 }, (_, index) =>
      changeBody(String(index), index * 1000),
    );

    expect(applyActions('', ...edits).history.past).toHaveLength(100);
  });
});

describe('length limits', () => {
  it('accepts 200,000 emoji', () => {
    expect(
      applyActions('', changeBody('😀'.repeat(200_000))).text,
    ).toHaveLength(400_000);
  });

  it('refuses a paste past the limit as a whole', () => {
    expect(applyActions('a', changeBody('a'.repeat(200_001)))).toMatchObject({
      text: 'a',
      overflowedField: 'body',
    });
  });

  it('refuses a format that would pass the limit', () => {
    const state = applyActions('a'.repeat(200_000), {
      type: 'toggleFormat',
      format: 'list',
    });

    expect(state.overflowedField).toBe('body');
  });

  it('refuses a title of 201 characters', () => {
    expect(applyActions('', changeTitle('a'.repeat(201)))).toMatchObject({
      title: '',
      overflowedField: 'title',
    });
  });

  it('clears the refusal at the next accepted change', () => {
    const state = applyActions(
      '',
      changeTitle('a'.repeat(201)),
      changeBody('a'),
    );

    expect(state.overflowedField).toBeUndefined();
  });

  it('joins the lines of a pasted title', () => {
    expect(applyActions('', changeTitle('Day\r\none')).title).toBe('Day one');
  });
});
