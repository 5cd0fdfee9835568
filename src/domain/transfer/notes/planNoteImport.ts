import { v5 as createNameUuid } from 'uuid';
import { getCurrentTimestamp } from '../../../utils/dates';
import { createId } from '../../../utils/id';
import {
  mapInBatches,
  scaleProgress,
  type ProgressListener,
} from '../../../utils/progress';
import type { AppData } from '../../appData';
import { getNextNoteCategoryColour } from '../../notes/categoryColours';
import type { Note } from '../../notes/schemas';
import { createCategoryResolver } from '../categoryResolver';
import { createIdDeriver } from '../duplicates';
import { ImportRejection } from '../importRejection';
import { isRemark, selectNewRecords, type ImportReport } from '../importReport';
import { normalizeBody, parseNoteFile, type NoteFile } from './noteFile';
import { collectNoteFiles, type NamedBytes } from './noteSources';

export type NoteRecords = Pick<AppData, 'notes' | 'noteCategories'>;

export interface NoteImportPlan {
  additions: NoteRecords;
  report: ImportReport;
}

const BATCH_SIZE = 100;
const UNPACKING_SHARE = 0.3;
const NOTE_ID_NAMESPACE = '6f1d8a52-3c0e-4b7a-9d41-2e85c7b09f36';

function getContentKey({ title, body }: Pick<Note, 'title' | 'body'>): string {
  return `${title.normalize()}\n${normalizeBody(body)}`;
}

/** Works out what importing `files` would add to `data`. Throws `ImportRejection` for unusable input. */
export async function planNoteImport(
  files: readonly NamedBytes[],
  data: NoteRecords,
  onProgress: ProgressListener,
): Promise<NoteImportPlan> {
  const sources = await collectNoteFiles(
    files,
    scaleProgress(onProgress, 0, UNPACKING_SHARE),
  );
  if (sources.length === 0) {
    throw new ImportRejection('This ZIP file is empty.');
  }

  const now = getCurrentTimestamp();
  const deriveId = createIdDeriver();
  const { resolveCategory, getNewCategories } = createCategoryResolver(
    data.noteCategories,
    (name, categories) => ({
      id: createId(),
      name,
      colour: getNextNoteCategoryColour(categories),
    }),
  );

  function createCandidate(file: NoteFile) {
    const parsedNote = parseNoteFile(file, now);
    if (isRemark(parsedNote)) {
      return parsedNote;
    }
    const { content, categoryName, adjustments } = parsedNote;
    const note: Note = {
      id: createNameUuid(deriveId(getContentKey(content)), NOTE_ID_NAMESPACE),
      categoryId: categoryName ? resolveCategory(categoryName).id : null,
      ...content,
    };
    return { record: note, getSource: () => file.path, adjustments };
  }

  const results = await mapInBatches(
    sources,
    BATCH_SIZE,
    source => (isRemark(source) ? source : createCandidate(source)),
    scaleProgress(onProgress, UNPACKING_SHARE, 1),
  );
  const { records: notes, report } = selectNewRecords(
    results,
    data.notes,
    getContentKey,
  );
  return {
    additions: { notes, noteCategories: getNewCategories(notes) },
    report,
  };
}
