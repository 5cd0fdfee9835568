import { strToU8, zipSync, type Zippable } from 'fflate';
import { toSafeFileName } from '../../../utils/fileNames';
import { mapInBatches, type ProgressListener } from '../../../utils/progress';
import { compareStrings } from '../../../utils/text';
import { getDisplayTitle } from '../../notes/displayTitle';
import type { Note } from '../../notes/schemas';
import { formatNoteFile } from './noteFile';
import type { NoteRecords } from './planNoteImport';

const BATCH_SIZE = 200;
/** ZIP timestamps cover 1980 to 2099 in local time. */
const ZIP_TIMESTAMP = /^(198[1-9]|199\d|20[0-8]\d)/;

/** Returns a function that numbers a path if an earlier one differs from it only by case. */
function createPathAllocator(): (stem: string, extension: string) => string {
  const usedPaths = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (stem, extension) => {
    const key = (stem + extension).toLowerCase();
    let number = lastNumbers.get(key) ?? 1;
    let path = stem + extension;
    while (usedPaths.has(path.toLowerCase())) {
      number += 1;
      path = `${stem} (${number})${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    lastNumbers.set(key, number);
    return path;
  };
}

/** Returns a ZIP archive with a Markdown file per note and a directory per category. */
export async function exportNotes(
  { notes, noteCategories }: NoteRecords,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const allocatePath = createPathAllocator();
  const categories = new Map(
    noteCategories.map(({ id, name }) => {
      // An import ignores a directory called __MACOSX.
      const stem = toSafeFileName(name.replace(/^_+/, ''), 'Category');
      return [id, { name, directory: `${allocatePath(stem, '')}/` }];
    }),
  );

  function createEntry(note: Note): [string, Zippable[string]] {
    const category = categories.get(note.categoryId ?? '');
    const fileName = toSafeFileName(getDisplayTitle(note).text, 'Note');
    const mtime = ZIP_TIMESTAMP.test(note.updatedAt)
      ? note.updatedAt
      : undefined;
    return [
      allocatePath((category?.directory ?? '') + fileName, '.md'),
      [strToU8(formatNoteFile(note, category?.name)), { mtime }],
    ];
  }

  const oldestFirst = [...notes].sort((left, right) =>
    compareStrings(left.createdAt, right.createdAt),
  );
  const entries = await mapInBatches(
    oldestFirst,
    BATCH_SIZE,
    createEntry,
    onProgress,
  );
  // Entries are stored: compressing thousands of notes in JavaScript blocks the UI for many seconds.
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
