import moment from 'moment';
import * as v from 'valibot';
import { isIsoDate } from '../utils/dates';
import { MAX_AMOUNT } from '../utils/money';
import { formatCount, isWithinLength } from '../utils/text';

const CANONICAL_TIMESTAMP =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
/** Keeps every record far below the largest value that the phone's storage can read. */
export const MAX_IDENTIFIER_LENGTH = 1000;

export const idSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(MAX_IDENTIFIER_LENGTH),
);

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check(
      text => isWithinLength(text, maxLength),
      `Use at most ${formatCount(maxLength, 'character')}`,
    ),
  );
}

export function createNameSchema(maxLength: number) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty('Enter a name'));
}

export const MAX_CATEGORY_NAME_LENGTH = 40;
export const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH);

export const amountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_AMOUNT),
);

export const positiveAmountSchema = v.pipe(
  amountSchema,
  v.minValue(1, 'Enter an amount above 0'),
);

export const isoDateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, 'Enter a real date'),
);

/** Returns an empty string if `text` is not an ISO 8601 timestamp. */
function toCanonicalTimestamp(text: string): string {
  if (CANONICAL_TIMESTAMP.test(text)) {
    return text;
  }
  const time = moment(text, moment.ISO_8601);
  return time.isValid() ? time.toISOString() : '';
}

/** Any ISO 8601 timestamp, converted to UTC with milliseconds so that string order is time order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.transform(toCanonicalTimestamp),
  v.check(text => isIsoDate(text.slice(0, 10)), 'Enter a real date and time'),
);

/** Returns the message to show under a form field, or undefined if `value` is valid. */
export function getFieldError(
  schema: v.GenericSchema,
  value: unknown,
): string | undefined {
  return v.safeParse(schema, value).issues?.[0].message;
}
