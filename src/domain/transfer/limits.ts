const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_CSV_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
export const MAX_CSV_ROW_COUNT = 100_000;
export const MAX_CSV_COLUMN_COUNT = 100;
export const MAX_NEW_EXPENSE_CATEGORY_COUNT = 200;

/** Applies to the picked files together, and again to the notes that they unpack to. */
export const MAX_NOTES_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;
export const MAX_NOTES_ENTRY_COUNT = 20_000;

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}
