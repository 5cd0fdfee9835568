import { parseAmount } from '../../utils/amountInput';
import { foldText, parseSearchTerms } from '../../utils/folding';
import { MINOR_UNITS_PER_UNIT, type MoneyFormat } from '../../utils/money';
import type { Expense, ExpenseCategory } from './schemas';

type AmountStyle = Pick<MoneyFormat, 'symbol' | 'decimalSeparator'>;

export type ExpenseSearchIndex = readonly {
  expense: Expense;
  /** The folded note and category name. */
  text: string;
}[];

const DIGIT = /\p{Nd}/u;
const LETTER = /\p{L}/u;
const FRACTION_DIGITS = /[.,](\d{1,2})\D*$/;

export function buildExpenseSearchIndex(
  expenses: readonly Expense[],
  categories: readonly ExpenseCategory[],
): ExpenseSearchIndex {
  const foldedNames = new Map(
    categories.map(({ id, name }) => [id, foldText(name)]),
  );
  return expenses.map(expense => ({
    expense,
    text: `${foldText(expense.note)} ${foldedNames.get(expense.categoryId) ?? ''}`,
  }));
}

/** Returns the amounts that begin with the digits of `term`: "12" covers 12.00 to 12.99. */
function getAmountRange(
  term: string,
  { symbol, decimalSeparator }: AmountStyle,
) {
  const number = term.replace(foldText(symbol), '');
  const { amount } = parseAmount(number, decimalSeparator);
  // `parseAmount` would read the letters of "2nd" or "ps5" as a currency code.
  if (amount === undefined || !DIGIT.test(number) || LETTER.test(number)) {
    return { start: 0, end: 0 };
  }
  const fractionLength = FRACTION_DIGITS.exec(number)?.[1]?.length ?? 0;
  const precision = MINOR_UNITS_PER_UNIT / 10 ** fractionLength;
  return { start: amount, end: amount + precision };
}

/** Returns the expenses in which every word of `query` matches the note, the category or the amount. */
export function searchExpenses(
  index: ExpenseSearchIndex,
  query: string,
  amountStyle: AmountStyle,
): Expense[] {
  const terms = parseSearchTerms(query);
  // The symbol is a word of its own in "45 €".
  const hasSymbolTerm = terms.length > 1 && DIGIT.test(query);
  let matches = terms.length > 0 ? index : [];
  for (const term of terms) {
    if (hasSymbolTerm && term === foldText(amountStyle.symbol)) {
      continue;
    }
    const { start, end } = getAmountRange(term, amountStyle);
    matches = matches.filter(
      ({ text, expense }) =>
        text.includes(term) ||
        (expense.amount >= start && expense.amount < end),
    );
  }
  return matches.map(({ expense }) => expense);
}
