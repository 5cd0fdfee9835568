import { splitIntoBatches } from '../../../utils/batches';
import {
  mapInBatches,
  scaleProgress,
  type ProgressListener,
} from '../../../utils/progress';
import { sumBy } from '../../../utils/records';
import { formatCount } from '../../../utils/text';
import { MAX_NOTE_BODY_LENGTH } from '../../notes/schemas';
import { ImportRejection } from '../importRejection';
import type { ImportRemark } from '../importReport';
import {
  formatMegabytes,
  MAX_NOTES_BYTE_COUNT,
  MAX_NOTES_ENTRY_COUNT,
} from '../limits';
import {
  isArchive,
  listArchive,
  unpackEntries,
  type ArchiveEntry,
} from './noteArchive';
import { TOO_LONG_REASON, type NoteFile } from './noteFile';
import { splitNotePath } from './notePaths';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

interface Archive {
  bytes: Uint8Array;
  entries: ArchiveEntry[];
}

const NOTE_EXTENSION = /\.(md|markdown|txt)$/i;
const ZIP_EXTENSION = /\.zip$/i;
const HIDDEN_PATH = /(^|\/)\./;
/** Four bytes a character, and as much again for front matter and CRLF. */
const MAX_NOTE_BYTE_COUNT = MAX_NOTE_BODY_LENGTH * 8;
/** Every pass reads the archive's whole directory, so their number is bounded. */
const MAX_PASS_COUNT = 10;
const MIN_PASS_ENTRY_COUNT = 250;

const DAMAGED_REASON = 'Damaged, or protected by a password';

function findSkipReason(path: string, byteCount: number): string | undefined {
  if (HIDDEN_PATH.test(path)) {
    return 'A hidden file, such as settings or the trash';
  }
  if (ZIP_EXTENSION.test(path)) {
    return 'A ZIP file inside the ZIP file. Unzip the outer one first, then choose this one';
  }
  if (!NOTE_EXTENSION.test(path)) {
    return 'Not a .md or .txt file';
  }
  if (path.includes('\ufffd')) {
    return "The file's name isn't UTF-8. Unzip it first, then choose the file itself";
  }
  return byteCount > MAX_NOTE_BYTE_COUNT ? TOO_LONG_REASON : undefined;
}

/** Returns the entries that are notes, and appends the others to `skipped`. */
function selectNoteEntries(
  entries: ArchiveEntry[],
  skipped: ImportRemark[],
): ArchiveEntry[] {
  const names = new Set<string>();
  return entries.filter(({ name, path, byteCount }) => {
    const reason = names.has(name)
      ? 'The ZIP file has another file with this name'
      : findSkipReason(path, byteCount);
    if (reason) {
      skipped.push({ source: path, reason });
    } else {
      names.add(name);
    }
    return !reason;
  });
}

/** Returns 1 if one directory wraps the category directories, as when a whole directory is zipped. */
function getRootDepth(entries: ArchiveEntry[]): number {
  const paths = entries.map(({ path }) => splitNotePath(path));
  const rootNames = new Set(paths.map(([rootName]) => rootName));
  return rootNames.size === 1 && paths.some(parts => parts.length > 2) ? 1 : 0;
}

async function unpackNotes(
  { bytes, entries }: Archive,
  onProgress: ProgressListener,
): Promise<(NoteFile | ImportRemark)[]> {
  const rootDepth = getRootDepth(entries);
  const passEntryCount = Math.max(
    MIN_PASS_ENTRY_COUNT,
    Math.ceil(entries.length / MAX_PASS_COUNT),
  );
  const unpackPass = (passEntries: ArchiveEntry[]) =>
    unpackEntries(bytes, passEntries).map(({ path, modifiedAt, content }) => {
      const directoryName =
        splitNotePath(path).slice(rootDepth, -1).pop() || undefined;
      return content
        ? { path, bytes: content, directoryName, modifiedAt }
        : { source: path, reason: DAMAGED_REASON };
    });
  const passes = splitIntoBatches(entries, passEntryCount);
  return (await mapInBatches(passes, 1, unpackPass, onProgress)).flat();
}

/**
 * Returns the note files among `files` and inside the archives among them, and why the others are skipped.
 * Throws `ImportRejection` before unpacking anything if they exceed a limit.
 */
export async function collectNoteFiles(
  files: readonly NamedBytes[],
  onProgress: ProgressListener,
): Promise<(NoteFile | ImportRemark)[]> {
  const skipped: ImportRemark[] = [];
  const archives: Archive[] = [];
  let sources: (NoteFile | ImportRemark)[] = [];
  let entryCount = 0;
  for (const { name, bytes } of files) {
    const isZipFile = ZIP_EXTENSION.test(name) || isArchive(bytes);
    const entries = isZipFile ? listArchive(bytes) : undefined;
    entryCount += entries?.length ?? 1;
    if (entryCount > MAX_NOTES_ENTRY_COUNT) {
      throw new ImportRejection(
        `That is more than ${formatCount(MAX_NOTES_ENTRY_COUNT, 'file')}. Import them in smaller groups.`,
      );
    }
    const reason = findSkipReason(name, bytes.length);
    if (entries) {
      archives.push({ bytes, entries: selectNoteEntries(entries, skipped) });
    } else if (reason) {
      skipped.push({ source: name, reason });
    } else {
      sources.push({ path: name, bytes });
    }
  }

  const allEntries = archives.flatMap(({ entries }) => entries);
  if (sumBy(allEntries, entry => entry.byteCount) > MAX_NOTES_BYTE_COUNT) {
    throw new ImportRejection(
      `These notes unpack to more than ${formatMegabytes(MAX_NOTES_BYTE_COUNT)}. Import them in smaller groups.`,
    );
  }
  for (const [index, archive] of archives.entries()) {
    const onArchiveProgress = scaleProgress(
      onProgress,
      index / archives.length,
      (index + 1) / archives.length,
    );
    sources = sources.concat(await unpackNotes(archive, onArchiveProgress));
  }
  return sources.concat(skipped);
}
