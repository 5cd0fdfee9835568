import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import { ImportRejection } from '../importRejection';

export interface ArchiveEntry {
  /** The position in the archive's directory, and the name as stored there. */
  index: number;
  name: string;
  /** `name` with forward slashes. */
  path: string;
  byteCount: number;
  modifiedAt: string;
}

/** Directory entries, and the metadata files that macOS and Windows add. */
const IGNORED_PATH =
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

export function isArchive(bytes: Uint8Array): boolean {
  const [first, second, third] = bytes;
  // "PK", then the type of a local file header or of an empty archive's end record.
  return first === 0x50 && second === 0x4b && (third === 3 || third === 5);
}

/** The asynchronous API of fflate needs Workers, which Hermes lacks. */
function unzipEntries(
  bytes: Uint8Array,
  isSelected: (entry: UnzipFileInfo, index: number) => boolean,
) {
  let index = 0;
  try {
    return unzipSync(bytes, {
      filter: entry => isSelected(entry, index++),
      // macOS writes UTF-8 names without setting the flag that says so.
      filenameDecoder: nameBytes => strFromU8(nameBytes),
    });
  } catch (cause) {
    throw new ImportRejection(
      'This ZIP file is damaged or has a password. Unzip it first, then choose the notes themselves.',
      { cause },
    );
  }
}

/** Lists the files of an archive from its directory, without unpacking any. */
export function listArchive(bytes: Uint8Array): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  unzipEntries(bytes, ({ name, originalSize, size, mtime }, index) => {
    const path = name
      .replace(/\\/g, '/')
      .replace(/^(\.{0,2}\/)+/, '')
      .normalize();
    if (path !== '' && !IGNORED_PATH.test(path)) {
      entries.push({
        index,
        name,
        path,
        byteCount: Math.max(originalSize, size),
        modifiedAt: mtime.toISOString(),
      });
    }
    return false;
  });
  return entries;
}

/** Unpacks `entries`, whose names must be distinct, and maps each name to its bytes. */
export function unpackEntries(
  bytes: Uint8Array,
  entries: readonly ArchiveEntry[],
): Record<string, Uint8Array> {
  const indexes = new Set(entries.map(({ index }) => index));
  return unzipEntries(bytes, (_entry, index) => indexes.has(index));
}
