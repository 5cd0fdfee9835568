import { splitIntoBatches } from '../../utils/batches';
import type { ProgressListener } from '../../utils/progress';
import { sumBy } from '../../utils/records';
import { COLLECTION_NAMES, type Collections } from '../appData';
import { decodeUtf8 } from '../fileText';
import { repairReferences } from '../repairReferences';
import { SCHEMA_VERSION } from '../settings/schemas';
import {
  BACKUP_APP_ID,
  BackupError,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from './format';
import { FOREIGN_FILE_MESSAGE, validateBackup } from './validateBackup';

const CHUNK_RECORD_COUNT = 100;

interface BackupFileOptions {
  onProgress?: ProgressListener;
}

function parseJson(bytes: Uint8Array): unknown {
  const text = decodeUtf8(bytes);
  if (text === undefined) {
    throw new BackupError(
      "The file isn't UTF-8 text. Choose the .json file that Ringleaf exported, or save yours again as UTF-8.",
    );
  }
  if (!/\S/.test(text)) {
    throw new BackupError('The file is empty.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(
      /^\s*\{/.test(text) || text.includes(BACKUP_APP_ID)
        ? 'The file is incomplete or damaged.'
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

/** Reads the content of a backup file of any supported version. Throws `BackupError`. */
export async function parseBackup(
  bytes: Uint8Array,
  { onProgress }: BackupFileOptions = {},
): Promise<Backup> {
  const value = parseJson(bytes);
  const { exportedAt, data } = await validateBackup(value, onProgress);
  return { exportedAt, data: repairReferences(data) };
}

/** Encodes `{ ...header, ...collections }` as JSON in chunks: one string would take twice the file's size in memory. */
function encodeChunks(header: object, collections: Collections): Uint8Array[] {
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(JSON.stringify(header).slice(0, -1))];
  for (const name of COLLECTION_NAMES) {
    chunks.push(encoder.encode(`,"${name}":[`));
    splitIntoBatches<object>(collections[name], CHUNK_RECORD_COUNT).forEach(
      (batch, index) => {
        const records = JSON.stringify(batch).slice(1, -1);
        chunks.push(encoder.encode(index === 0 ? records : `,${records}`));
      },
    );
    chunks.push(encoder.encode(']'));
  }
  return [...chunks, encoder.encode('}')];
}

/** Returns the content of a backup file. Throws `BackupError` if restore would refuse it. */
export async function serializeBackup(
  { exportedAt, data }: Backup,
  {
    onProgress,
    maxByteCount = MAX_BACKUP_BYTE_COUNT,
  }: BackupFileOptions & { maxByteCount?: number } = {},
): Promise<Uint8Array> {
  const header = {
    app: BACKUP_APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
  };
  // Validation also omits every property of `data` that is not part of the format.
  const backup = await validateBackup({ ...data, ...header }, onProgress);
  const chunks = encodeChunks(
    { ...header, settings: backup.data.settings },
    backup.data,
  );
  const byteCount = sumBy(chunks, chunk => chunk.length);
  if (byteCount > maxByteCount) {
    throw new BackupError(
      `Your data is over the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. Export your notes, delete the largest ones, then try again.`,
    );
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
