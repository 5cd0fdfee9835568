import type { Identified } from '../../utils/records';
import { findDuplicateIds } from './duplicates';

/** A row or file that an import skips or changes. Both fields are shown to the user. */
export interface ImportRemark {
  source: string;
  reason: string;
}

export interface ImportReport {
  /** Entries that are not imported, duplicates included. */
  skipped: ImportRemark[];
  /** Entries that are imported with a change or a warning. */
  adjusted: ImportRemark[];
}

/** A record that a row or file gives, before it is compared with the existing records. */
export interface ImportCandidate<T> {
  record: T;
  /** Called only for a duplicate: quoting every row of a large file is slow. */
  getSource: () => string;
  /** What the import changes about the entry, or warns of. */
  adjustments: ImportRemark[];
}

export function isRemark(result: object): result is ImportRemark {
  return 'reason' in result;
}

/** Returns the records among `results` that `existingRecords` lacks, and reports on the rest. */
export function selectNewRecords<T extends Identified>(
  results: readonly (ImportCandidate<T> | ImportRemark)[],
  existingRecords: readonly T[],
  getContentKey: (record: T) => string,
): { records: T[]; report: ImportReport } {
  const candidates = results.filter(
    (result): result is ImportCandidate<T> => !isRemark(result),
  );
  const duplicateIds = findDuplicateIds(
    candidates.map(({ record }) => record),
    existingRecords,
    getContentKey,
  );
  const records: T[] = [];
  const skipped = results.filter(isRemark);
  const adjusted: ImportRemark[] = [];
  for (const { record, getSource, adjustments } of candidates) {
    if (duplicateIds.has(record.id)) {
      skipped.push({ source: getSource(), reason: 'Already in Ringleaf' });
    } else {
      records.push(record);
      adjusted.push(...adjustments);
    }
  }
  return { records, report: { skipped, adjusted } };
}
