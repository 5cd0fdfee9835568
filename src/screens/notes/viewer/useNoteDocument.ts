import { useCallback, useState } from 'react';
import { useStoreApi } from '../../../context/StoreContext';
import { toggleCheckbox } from '../../../domain/markdown/checkboxes';
import { parseDocument } from '../../../domain/markdown/parseDocument';
import type { Note } from '../../../domain/notes/schemas';
import { getCurrentTimestamp } from '../../../utils/dates';
import { findRecord } from '../../../utils/records';

function parseBody(body: string, bodyOffset: number) {
  return { body, bodyOffset, document: parseDocument(body, bodyOffset) };
}

/**
 * Returns the parsed body of `note` from `bodyOffset` on, and a stable function that toggles a checkbox.
 * A toggle moves no offset, so it keeps the parsed document; any other edit parses the body again.
 */
export function useNoteDocument({ id, body }: Note, bodyOffset: number) {
  const store = useStoreApi();
  const [parsed, setParsed] = useState(() => parseBody(body, bodyOffset));
  if (parsed.body !== body || parsed.bodyOffset !== bodyOffset) {
    setParsed(parseBody(body, bodyOffset));
  }

  const toggleTask = useCallback(
    (markerOffset: number) => {
      const { notes, saveNote } = store.getState();
      const note = findRecord(notes, id);
      if (!note) {
        return;
      }
      const toggledBody = toggleCheckbox(note.body, markerOffset);
      setParsed(previous => ({ ...previous, body: toggledBody }));
      saveNote({
        ...note,
        body: toggledBody,
        updatedAt: getCurrentTimestamp(),
      });
    },
    [store, id],
  );

  return { document: parsed.document, toggleTask };
}
