import moment from 'moment';
import * as v from 'valibot';
import { isIsoDate, type IsoDate } from '../utils/dates';
import { MAX_AMOUNT, type MinorUnits } from '../utils/money';
import { formatCount, isWithinLength } from '../utils/text';

const CANONICAL_TIMESTAMP =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
/** Keeps every record far below the largest value that the phone's storage can read. */
export const MAX_IDENTIFIER_LENGTH = 1000;
/** An id is part of a storage key, and native strings do not preserve NUL or a lone surrogate. */
const UNSAFE_KEY_CHARACTER = /[\p{Cc}\p{Cs}]/u;

// Hydration runs these schemas for every field of every record. Each is a single predicate,
// because a valibot pipe costs several times as much in an interpreter.

export const idSchema = v.custom<string>(
  input =>
    typeof input === 'string' &&
    input !== '' &&
    input.length <= MAX_IDENTIFIER_LENGTH &&
    !UNSAFE_KEY_CHARACTER.test(input),
  'Use 1 to 1,000 printable characters',
);

export function createTextSchema(maxLength: number) {
  return v.custom<string>(
    input => typeof input === 'string' && isWithinLength(input, maxLength),
    ({ input }) =>
      typeof input === 'string'
        ? `Use at most ${formatCount(maxLength, 'character')}`
        : 'Use text',
  );
}

export function createNameSchema(maxLength: number) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty('Enter a name'));
}

export const MAX_CATEGORY_NAME_LENGTH = 40;
export const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH);

function createAmountSchema(minAmount: MinorUnits) {
  return v.custom<MinorUnits>(
    input =>
      typeof input === 'number' &&
      Number.isInteger(input) &&
      input >= minAmount &&
      input <= MAX_AMOUNT,
    ({ input }) =>
      input === 0
        ? 'Enter an amount above 0'
        : 'Use a whole number of hundredths, such as 450 for 4.50, up to 9999999999',
  );
}

export const amountSchema = createAmountSchema(0);
export const positiveAmountSchema = createAmountSchema(1);

export const isoDateSchema = v.custom<IsoDate>(
  input => typeof input === 'string' && isIsoDate(input),
  'Use a real date, written YYYY-MM-DD',
);

function isCanonicalTimestamp(input: unknown): boolean {
  return (
    typeof input === 'string' &&
    CANONICAL_TIMESTAMP.test(input) &&
    isIsoDate(input.slice(0, 10))
  );
}

const canonicalTimestampSchema = v.string();
const convertedTimestampSchema = v.pipe(
  v.string(),
  v.transform(text => moment(text, moment.ISO_8601).toISOString()),
  // `toISOString` returns null for an invalid time, and six digits for a year above 9999.
  v.custom<string>(isCanonicalTimestamp, 'Use a real ISO 8601 date and time'),
);

/** Any ISO 8601 timestamp, converted to UTC with milliseconds so that string order is time order. */
export const timestampSchema = v.lazy(input =>
  isCanonicalTimestamp(input)
    ? canonicalTimestampSchema
    : convertedTimestampSchema,
);

/** Returns the message to show under a form field, or undefined if `value` is valid. */
export function getFieldError(
  schema: v.GenericSchema,
  value: unknown,
): string | undefined {
  return v.safeParse(schema, value).issues?.[0].message;
}
