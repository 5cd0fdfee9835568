import type { GenericIssue } from 'valibot';
import { toQuote } from '../fileText';

/** The fields whose names do not read as nouns. */
const FIELD_LABELS: Record<string, string> = {
  createdAt: 'creation time',
  updatedAt: 'edit time',
  exportedAt: 'export time',
  planned: 'planned amount',
  actual: 'actual amount',
  paid: 'paid state',
  starred: 'star state',
  payments: 'payment list',
  generatedThrough: 'last repeat date',
};

/** Quotes the start of `value` on one line. */
export function quoteValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `“${toQuote(text)}”`;
}

/** Converts the path `payments.0.dueDate` to "due date". */
function getFieldLabel({ path }: GenericIssue): string | undefined {
  const fieldName = path
    ?.map(({ key }) => key)
    .filter(key => typeof key === 'string')
    .pop();
  return (
    fieldName &&
    (FIELD_LABELS[fieldName] ??
      fieldName.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`))
  );
}

/** Describes a validation `issue` of `subject` to the user: "Expense 3 has no amount." */
export function describeIssue(subject: string, issue: GenericIssue): string {
  const fieldLabel = getFieldLabel(issue);
  if (fieldLabel === undefined) {
    return `${subject} is damaged.`;
  }
  const value = issue.path?.[issue.path.length - 1]?.value;
  if (value === undefined || value === null || value === '') {
    return `${subject} has no ${fieldLabel}.`;
  }
  // The messages of `custom` schemas are written for users; the other ones are valibot's.
  const advice = issue.type === 'custom' ? ` ${issue.message}.` : '';
  return `${subject} has an invalid ${fieldLabel}: ${quoteValue(value)}.${advice}`;
}
