import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import {
  DATE_ORDERS,
  getPossibleDates,
  type DateOrder,
} from '../dateSpellings';
import {
  findDecimalSeparator,
  hasSign,
  isAmbiguousNumber,
  type AmountSign,
  type DecimalSeparator,
} from './amountCells';
import type { ExpenseRow } from './expenseRows';

/** How a file writes its values. */
export interface FileConventions {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  spendingSign: AmountSign;
}

export interface ImportQuestion {
  convention: keyof FileConventions;
  prompt: string;
  options: {
    label: string;
    example: string;
    answer: Partial<FileConventions>;
  }[];
}

/** The value of a convention if the rows prove it, or else the question that settles it. */
type Inference<Value> =
  | { value: Value; question?: undefined }
  | { value?: undefined; question: ImportQuestion };

const NON_ZERO_DIGIT = /(?!0)\p{Nd}/u;

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

function findDateOrder(rows: ExpenseRow[]): Inference<DateOrder> {
  const validOrders = DATE_ORDERS.filter(order =>
    rows.every(row => row.dateReadings[order]),
  );
  const orders = validOrders.length > 0 ? validOrders : DATE_ORDERS;
  const distinctRows = [
    ...new Map(rows.map(row => [row.dateText, row])).values(),
  ];
  const ambiguousRow = distinctRows.find(
    row => getPossibleDates(row.dateReadings, orders).length > 1,
  );
  if (!ambiguousRow) {
    return { value: orders[0] };
  }
  const options = orders.flatMap(dateOrder => {
    const date = ambiguousRow.dateReadings[dateOrder];
    return date
      ? {
          label: DATE_ORDER_LABELS[dateOrder],
          example: formatDate(date, 'MMMM D, YYYY'),
          answer: { dateOrder },
        }
      : [];
  });
  const prompt = `Which date is ${ambiguousRow.dateText}?`;
  return { question: { convention: 'dateOrder', prompt, options } };
}

function findDecimalStyle(rows: ExpenseRow[]): Inference<DecimalSeparator> {
  const magnitudes = rows.map(row => row.amountCell.magnitude);
  const example = magnitudes.find(isAmbiguousNumber)?.replace(/^\D+|\D+$/g, '');
  if (example === undefined) {
    return { value: '.' };
  }
  const separators = new Set(magnitudes.map(findDecimalSeparator));
  if (separators.has('.') !== separators.has(',')) {
    return { value: separators.has('.') ? '.' : ',' };
  }
  const isPoint = example.includes('.');
  const [integer, fraction] = example.split(/[.,]/);
  const options: ImportQuestion['options'] = [
    {
      label: 'Thousands',
      example: `${integer}${fraction}`,
      answer: { decimalSeparator: isPoint ? ',' : '.' },
    },
    {
      label: 'Decimals',
      example: `Less than ${Number(integer) + 1}`,
      answer: { decimalSeparator: isPoint ? '.' : ',' },
    },
  ];
  const prompt = `What does the ${isPoint ? 'point' : 'comma'} in ${example} separate?`;
  return { question: { convention: 'decimalSeparator', prompt, options } };
}

function findSpendingSign(rows: ExpenseRow[]): Inference<AmountSign> {
  const nonZeroRows = rows.filter(row => NON_ZERO_DIGIT.test(row.amountText));
  const selectRows = (sign: AmountSign) =>
    nonZeroRows.filter(row => hasSign(row.amountCell, sign));
  const negativeRows = selectRows('negative');
  const positiveRows = selectRows('positive');
  if (negativeRows.length === 0) {
    // Card statements leave purchases unsigned, and mark payments and refunds with a plus.
    return {
      value: selectRows('unsigned').length > 0 ? 'unsigned' : 'positive',
    };
  }
  if (positiveRows.length === 0) {
    return { value: 'negative' };
  }
  const describeRows = (group: ExpenseRow[]) =>
    `${formatCount(group.length, 'row')}, such as ${group[0]?.amountText}`;
  const options: ImportQuestion['options'] = [
    {
      label: 'Negative amounts',
      example: describeRows(negativeRows),
      answer: { spendingSign: 'negative' },
    },
    {
      label: 'Positive amounts',
      example: describeRows(positiveRows),
      answer: { spendingSign: 'positive' },
    },
  ];
  const prompt = 'Which amounts are spending?';
  return { question: { convention: 'spendingSign', prompt, options } };
}

/** Returns what `rows` leave open, and the conventions once `answers` settle all of it. */
export function findConventions(
  rows: ExpenseRow[],
  answers: Partial<FileConventions>,
): { questions: ImportQuestion[]; conventions?: FileConventions } {
  const order = findDateOrder(rows);
  const style = findDecimalStyle(rows);
  const sign = findSpendingSign(rows);
  const questions = [order, style, sign].flatMap(
    inference => inference.question ?? [],
  );
  const dateOrder = order.value ?? answers.dateOrder;
  const decimalSeparator = style.value ?? answers.decimalSeparator;
  const spendingSign = sign.value ?? answers.spendingSign;
  return dateOrder && decimalSeparator && spendingSign
    ? { questions, conventions: { dateOrder, decimalSeparator, spendingSign } }
    : { questions };
}
