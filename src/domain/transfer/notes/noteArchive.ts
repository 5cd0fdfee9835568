import {
  strFromU8,
  unzipSync,
  ZipPassThrough,
  type UnzipFileInfo,
} from 'fflate';
import { ImportRejection } from '../importRejection';

export interface ArchiveEntry {
  /** The index in the archive's directory, and the name as stored there. */
  index: number;
  name: string;
  /** `name` with forward slashes. */
  path: string;
  byteCount: number;
  modifiedAt: string;
  /** The CRC-32 that the archive's directory gives. */
  checksum: number | undefined;
}

/** Directory entries, and the metadata files that macOS and Windows add. */
const IGNORED_PATH =
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  checksumOffset: 16,
  minByteCount: 46,
};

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

/** Returns the stored checksums by entry index, which fflate neither verifies nor exposes. The directory ends the archive. */
function readChecksums(bytes: Uint8Array, entryCount: number): number[] {
  const { signature, checksumOffset, minByteCount } = DIRECTORY_HEADER;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums: number[] = [];
  let offset = bytes.length - minByteCount;
  for (; offset >= 0 && checksums.length < entryCount; offset--) {
    if (view.getInt32(offset, true) === signature) {
      checksums.push(view.getInt32(offset + checksumOffset, true));
    }
  }
  return checksums.reverse();
}

function computeChecksum(content: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(content, true);
  return stream.crc;
}

/** Lists the files of an archive from its directory, without unpacking any. */
export function listArchive(bytes: Uint8Array): ArchiveEntry[] {
  const files: UnzipFileInfo[] = [];
  unzipEntries(bytes, file => {
    files.push(file);
    return false;
  });
  const checksums = readChecksums(bytes, files.length);
  return files
    .map(({ name, originalSize, size, mtime }, index) => ({
      index,
      name,
      path: name
        .replace(/\\/g, '/')
        .replace(/^(\.{0,2}\/)+/, '')
        .normalize(),
      byteCount: Math.max(originalSize, size),
      modifiedAt: mtime.toISOString(),
      checksum: checksums[index],
    }))
    .filter(({ path }) => path !== '' && !IGNORED_PATH.test(path));
}

/** Unpacks `entries`, whose names must be distinct. `content` is undefined if its checksum does not match. */
export function unpackEntries(
  bytes: Uint8Array,
  entries: readonly ArchiveEntry[],
): (ArchiveEntry & { content?: Uint8Array })[] {
  const indexes = new Set(entries.map(({ index }) => index));
  const contents = unzipEntries(bytes, (_entry, index) => indexes.has(index));
  return entries.map(entry => {
    const content = contents[entry.name];
    return content && computeChecksum(content) === entry.checksum
      ? { ...entry, content }
      : entry;
  });
}
