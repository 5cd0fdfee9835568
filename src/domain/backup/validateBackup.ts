import * as v from 'valibot';
import type { ProgressListener } from '../../utils/progress';
import { sumBy } from '../../utils/records';
import { yieldToEventLoop } from '../../utils/scheduling';
import {
  COLLECTION_NAMES,
  createEmptyCollections,
  type CollectionName,
  type Collections,
} from '../appData';
import { timestampSchema } from '../fieldSchemas';
import {
  getRecordSchemas,
  migratedSettingsSchema,
  schemaVersionSchema,
  type RecordSchema,
} from '../recordSchemas';
import { SCHEMA_VERSION } from '../settings/schemas';
import { describeIssue, quoteValue } from './describeIssue';
import {
  BACKUP_APP_ID,
  BackupError,
  RECORD_LABELS,
  type Backup,
} from './format';

/** The number of records that are validated between two frames. */
const SLICE_RECORD_COUNT = 2500;

export const FOREIGN_FILE_MESSAGE = "This file isn't a Ringleaf backup.";

const envelopeSchema = v.looseObject({ app: v.literal(BACKUP_APP_ID) });
const versionSchema = v.object({ schemaVersion: schemaVersionSchema });
const headerSchema = v.object({
  exportedAt: timestampSchema,
  settings: migratedSettingsSchema,
});

type Envelope = v.InferOutput<typeof envelopeSchema>;

function parseHeader<T>(
  schema: v.GenericSchema<unknown, T>,
  envelope: Envelope,
): T {
  const result = v.safeParse(schema, envelope);
  if (!result.success) {
    throw new BackupError(describeIssue('The backup', result.issues[0]));
  }
  return result.output;
}

function getValues(envelope: Envelope, name: CollectionName): unknown[] {
  const values = envelope[name];
  if (!Array.isArray(values)) {
    const label = RECORD_LABELS[name].plural.toLowerCase();
    throw new BackupError(`The list of ${label} is missing.`);
  }
  return values;
}

async function validateCollections(
  envelope: Envelope,
  schemaVersion: number,
  onProgress?: ProgressListener,
): Promise<Collections> {
  const schemas = getRecordSchemas(schemaVersion);
  const collections = createEmptyCollections();
  const totalCount = sumBy(COLLECTION_NAMES, name =>
    schemas[name] ? getValues(envelope, name).length : 0,
  );
  let validCount = 0;

  async function validateCollection<Name extends CollectionName>(name: Name) {
    const schema: RecordSchema<Name> | undefined = schemas[name];
    if (!schema) {
      return;
    }
    const { singular, plural } = RECORD_LABELS[name];
    const records = collections[name];
    const ids = new Set<string>();
    for (const value of getValues(envelope, name)) {
      const result = v.safeParse(schema, value);
      if (!result.success) {
        const subject = `${singular} ${records.length + 1}`;
        throw new BackupError(describeIssue(subject, result.issues[0]));
      }
      const { id } = result.output;
      if (ids.has(id)) {
        throw new BackupError(
          `Two ${plural.toLowerCase()} have the same id: ${quoteValue(id)}.`,
        );
      }
      ids.add(id);
      records.push(result.output);
      validCount += 1;
      if (validCount % SLICE_RECORD_COUNT === 0) {
        onProgress?.(validCount / totalCount);
        await yieldToEventLoop();
      }
    }
  }

  for (const name of COLLECTION_NAMES) {
    await validateCollection(name);
  }
  return collections;
}

/** Validates the JSON value of a backup and migrates it to the current version. Throws `BackupError`. */
export async function validateBackup(
  value: unknown,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (!v.is(envelopeSchema, value)) {
    throw new BackupError(FOREIGN_FILE_MESSAGE);
  }
  const { schemaVersion } = parseHeader(versionSchema, value);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'It was made by a newer version of Ringleaf. Update the app, then try again.',
    );
  }
  const { exportedAt, settings } = parseHeader(headerSchema, value);
  const collections = await validateCollections(
    value,
    schemaVersion,
    onProgress,
  );
  return { exportedAt, data: { settings, ...collections } };
}
