import { foldWords, HEADER_NAMES, isAccountHeader } from './columnVocabulary';

/** A table needs a date column and an amount column. */
export const MIN_COLUMN_COUNT = 2;
const MAX_HEADER_LENGTH = 80;

export function foldHeaders(headers: readonly string[]): string[] {
  return headers.map(header =>
    header.length > MAX_HEADER_LENGTH ? '' : foldWords(header),
  );
}

/** Returns the indexes of the headers that equal one of `names`, then of those that contain one. */
function findNamedColumns(foldedHeaders: string[], names: string[]): number[] {
  const paddedHeaders = foldedHeaders.map(header => ` ${header} `);
  const indexes = [...foldedHeaders.keys()];
  const equalIndexes = names.flatMap(name =>
    indexes.filter(index => foldedHeaders[index] === name),
  );
  const containingIndexes = names.flatMap(name =>
    indexes.filter(index => paddedHeaders[index]?.includes(` ${name} `)),
  );
  return [...new Set([...equalIndexes, ...containingIndexes])];
}

/** Returns how many distinct columns `cells` names, if read as a header. */
export function countNamedFields(cells: readonly string[]): number {
  const foldedHeaders = foldHeaders(cells);
  const indexes = Object.values(HEADER_NAMES).flatMap(
    names => findNamedColumns(foldedHeaders, names)[0] ?? [],
  );
  return new Set(indexes).size;
}

/** Returns the indexes of the headers that match `names`, best first, without those that `isExcluded`. */
export function listNamedColumns(
  headers: readonly string[],
  names: string[],
  isExcluded: (foldedHeader: string) => boolean = () => false,
): number[] {
  return findNamedColumns(
    foldHeaders(headers).map(header => (isExcluded(header) ? '' : header)),
    names,
  );
}

export function listNoteColumns(headers: readonly string[]): number[] {
  return listNamedColumns(headers, HEADER_NAMES.note, isAccountHeader);
}
