import {
  addToDate,
  getDayCount,
  getMonthKey,
  type IsoDate,
} from '../../utils/dates';
import type { MinorUnits } from '../../utils/money';
import { collectIds, findRecord, sumBy } from '../../utils/records';
import { compareStrings } from '../../utils/text';
import type { AppData } from '../appData';
import { getDateAfter, listDatesBetween } from './schedule';
import type { Expense, Frequency, RecurringExpense } from './schemas';

/** Bounds the occurrences that one rule creates at once, whatever its start date. */
const MAX_CATCH_UP_YEAR_COUNT = 10;
/** An occurrence's id is `<rule id>@<date>`. */
const OCCURRENCE_ID_SUFFIX = /@\d{4}-\d\d-\d\d$/;
const OCCURRENCES_PER_YEAR = { weekly: 52, monthly: 12, yearly: 1 };

type RecurrenceData = Pick<AppData, 'expenses' | 'recurringExpenses'>;

export type RuleChanges = Pick<
  RecurringExpense,
  'amount' | 'categoryId' | 'note' | 'frequency'
> & { nextDate: IsoDate };

/** Returns the id of the rule that created the expense, or else `expenseId` itself. */
function getRuleId(expenseId: string): string {
  return expenseId.replace(OCCURRENCE_ID_SUFFIX, '');
}

/**
 * Returns a rule whose first occurrence is `expense`. An occurrence of a stopped rule gives that
 * rule's id, so that the later occurrences that exist are not created again.
 */
export function createRule(
  { id, amount, categoryId, note, date, createdAt }: Expense,
  frequency: Frequency,
): RecurringExpense {
  return {
    id: getRuleId(id),
    amount,
    categoryId,
    note,
    frequency,
    startDate: date,
    generatedThrough: date,
    createdAt,
  };
}

/** Returns the rule that the expense `expenseId` started or was created by. */
export function findRuleOfExpense(
  rules: readonly RecurringExpense[],
  expenseId: string,
): RecurringExpense | undefined {
  return findRecord(rules, getRuleId(expenseId));
}

/** Returns the last date for which `rule` creates nothing more, once it is up to date. */
export function getSettledDate(
  rule: RecurringExpense,
  today: IsoDate,
): IsoDate {
  return rule.generatedThrough > today ? rule.generatedThrough : today;
}

export function getNextDate(rule: RecurringExpense): IsoDate {
  return getDateAfter(rule, rule.generatedThrough);
}

export function sortByNextDate(
  rules: readonly RecurringExpense[],
): RecurringExpense[] {
  return rules
    .map(rule => ({ rule, sortKey: getNextDate(rule) + rule.id }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ rule }) => rule);
}

/** Applies `changes` to future occurrences. The anchor stays unless the schedule changes. */
export function applyRuleChanges(
  rule: RecurringExpense,
  { nextDate, ...changes }: RuleChanges,
): RecurringExpense {
  const isSameSchedule =
    changes.frequency === rule.frequency && nextDate === getNextDate(rule);
  return {
    ...rule,
    ...changes,
    startDate: isSameSchedule ? rule.startDate : nextDate,
  };
}

function listDueOccurrences(rule: RecurringExpense, today: IsoDate): Expense[] {
  const { amount, categoryId, note, createdAt, generatedThrough } = rule;
  const limit = addToDate(today, -MAX_CATCH_UP_YEAR_COUNT, 'year');
  const after = generatedThrough > limit ? generatedThrough : limit;
  return listDatesBetween(rule, after, today).map(date => ({
    id: `${rule.id}@${date}`,
    amount,
    categoryId,
    date,
    note,
    // The time of the rule, so that an occurrence does not count as the last entered expense.
    createdAt,
  }));
}

/**
 * Returns `data` with the occurrences that are due by `today`, or `data` itself if none is.
 * An occurrence that was stored before its rule, as after a crash, is left unchanged.
 */
export function addDueOccurrences(
  data: RecurrenceData,
  today: IsoDate,
): RecurrenceData {
  const occurrences: Expense[] = [];
  const recurringExpenses = data.recurringExpenses.map(rule => {
    const dueOccurrences = listDueOccurrences(rule, today);
    occurrences.push(...dueOccurrences);
    return dueOccurrences.length > 0
      ? { ...rule, generatedThrough: today }
      : rule;
  });
  if (occurrences.length === 0) {
    return data;
  }
  const expenseIds = collectIds(data.expenses);
  return {
    expenses: data.expenses.concat(
      occurrences.filter(({ id }) => !expenseIds.has(id)),
    ),
    recurringExpenses,
  };
}

/** Returns the total of the occurrences after `today` in its month that are not yet expenses. */
export function sumUpcomingOccurrences(
  rules: readonly RecurringExpense[],
  today: IsoDate,
): MinorUnits {
  const month = getMonthKey(today);
  const lastDate = `${month}-${getDayCount(month)}`;
  return sumBy(
    rules,
    rule =>
      rule.amount *
      listDatesBetween(rule, getSettledDate(rule, today), lastDate).length,
  );
}

export function getAverageMonthlyCost(
  rules: readonly RecurringExpense[],
): MinorUnits {
  const yearlyCost = sumBy(
    rules,
    ({ amount, frequency }) => amount * OCCURRENCES_PER_YEAR[frequency],
  );
  return Math.round(yearlyCost / OCCURRENCES_PER_YEAR.monthly);
}
