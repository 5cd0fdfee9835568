import type { Page } from '@playwright/test';
import { defineStates } from '../screenshots/defineStates';
import {
  getExpenseRows,
  openExpensesPage,
  swipeRowOpen,
} from '../support/expenses';
import { getButton } from '../support/locators';

type Step = string | ((page: Page) => Promise<unknown>);

/** Opens the Expenses page and runs `steps`. A string taps the button of that name. */
function createOpener(...steps: Step[]) {
  return async (page: Page) => {
    await openExpensesPage(page);
    for (const step of steps) {
      await (typeof step === 'string'
        ? getButton(page, step).tap()
        : step(page));
    }
  };
}

function fillField(label: string, text: string): Step {
  return page => page.getByLabel(label, { exact: true }).fill(text);
}

function scrollToText(text: string): Step {
  return page =>
    page
      .getByText(text, { exact: true })
      .evaluate(element => element.scrollIntoView());
}

const tapFirstRow: Step = page => getExpenseRows(page).first().tap();
const swipeFirstRow: Step = page => swipeRowOpen(getExpenseRows(page).first());
const tapFirstCategory: Step = page =>
  page
    .getByRole('button')
    .filter({ hasText: /\d expenses?$/ })
    .first()
    .tap();

const EMPTY = { fixtures: ['empty' as const] };
const BOUNDARY = { fixtures: ['boundary-values' as const] };

defineStates([
  { name: 'expenses-month', open: createOpener() },
  {
    name: 'expenses-month-german',
    fixtures: ['sample'],
    locale: 'de-DE',
    open: createOpener(),
  },
  { name: 'expenses-month-empty', ...EMPTY, open: createOpener() },
  {
    name: 'expenses-month-no-goal',
    open: createOpener('Goals', 'Clear these goals', 'Save'),
  },
  { name: 'expenses-month-previous', open: createOpener('Previous month') },
  {
    name: 'expenses-month-category-goals-only',
    open: createOpener('Goals', fillField('Overall goal', ''), 'Save'),
  },
  {
    name: 'expenses-month-all-goals',
    ...BOUNDARY,
    open: createOpener(
      'Goals',
      page => page.getByRole('textbox').last().fill('500'),
      'Save',
      'Show all goals',
    ),
  },
  {
    name: 'expenses-month-goal-bars',
    fixtures: ['sample'],
    open: createOpener(
      'Goals',
      fillField('Bills goal', '300'),
      fillField('Other goal', '150'),
      'Save',
    ),
  },
  { name: 'expenses-swipe', open: createOpener(swipeFirstRow) },
  {
    name: 'expenses-undo',
    hasToast: true,
    open: createOpener(swipeFirstRow, 'Delete', page =>
      getButton(page, 'Undo').waitFor(),
    ),
  },
  { name: 'expenses-sheet-new', open: createOpener('Add expense', '+20') },
  {
    name: 'expenses-sheet-errors',
    locale: 'de-DE',
    open: createOpener(
      'Add expense',
      fillField('Note', 'Groceries '.repeat(21)),
      fillField('Amount', '100000000'),
    ),
  },
  { name: 'expenses-sheet-edit', open: createOpener(tapFirstRow) },
  {
    name: 'expenses-past-repeats-dialog',
    ...EMPTY,
    open: createOpener(
      'Add expense',
      '+50',
      'Weekly',
      'Pick a date',
      fillField('Calendar date', '2020-01-06'),
      'Save',
    ),
  },
  { name: 'expenses-goals', open: createOpener('Goals') },
  {
    name: 'expenses-goals-one-month',
    open: createOpener(
      'Goals',
      page => page.getByRole('radio', { name: 'Only' }).tap(),
      fillField('Overall goal', '12.345'),
    ),
  },
  { name: 'expenses-search-start', open: createOpener('Search') },
  {
    name: 'expenses-search-matches',
    open: createOpener('Search', fillField('Search expenses', 'o')),
  },
  {
    name: 'expenses-search-no-matches',
    open: createOpener('Search', fillField('Search expenses', 'zzz')),
  },
  { name: 'expenses-insights', open: createOpener('Insights') },
  {
    name: 'expenses-insights-history',
    open: createOpener('Insights', scrollToText('Last 12 months')),
  },
  { name: 'expenses-insights-empty', ...EMPTY, open: createOpener('Insights') },
  { name: 'expenses-categories', open: createOpener('Categories') },
  {
    name: 'expenses-category-sheet',
    open: createOpener('Categories', tapFirstCategory),
  },
  {
    name: 'expenses-category-move',
    open: createOpener('Categories', tapFirstCategory, 'Delete'),
  },
  {
    name: 'expenses-category-delete-dialog',
    ...EMPTY,
    open: createOpener('Categories', tapFirstCategory, 'Delete'),
  },
  { name: 'expenses-repeating', open: createOpener('Repeating expenses') },
  {
    name: 'expenses-repeating-empty',
    ...EMPTY,
    open: createOpener('Repeating expenses'),
  },
  {
    name: 'expenses-repeating-sheet',
    open: createOpener('Repeating expenses', tapFirstRow),
  },
  {
    name: 'expenses-repeating-stop-dialog',
    open: createOpener('Repeating expenses', tapFirstRow, 'Stop repeating'),
  },
]);
