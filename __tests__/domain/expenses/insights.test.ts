import {
  compareCategoryTotals,
  getMonthlyAverage,
  getSpendingTrend,
  listMonthTotals,
} from '../../../src/domain/expenses/insights';
import { SEEDED_EXPENSE_CATEGORIES } from '../../../src/domain/expenses/seededCategories';
import { buildExpense } from '../../../test/factories';

const expenses = [
  buildExpense({ date: '2026-03-31', amount: 7 }),
  buildExpense({ date: '2027-01-15', amount: 3000 }),
  buildExpense({ date: '2027-02-02', amount: 100, categoryId: 'bills' }),
  buildExpense({ date: '2027-02-28', amount: 900 }),
  buildExpense({ date: '2027-03-01', amount: 200, categoryId: 'other' }),
  buildExpense({ date: '2027-03-03', amount: 400, categoryId: 'other' }),
];

it('ends the current month today, and compares it with the same day before', () => {
  expect(getSpendingTrend(expenses, '2027-03', '2027-03-04')).toMatchObject({
    totals: [200, 200, 600, 600],
    spent: 600,
    previousSpent: 100,
    dailyAverage: 150,
  });
});

it('compares 31 March with all of February', () => {
  expect(getSpendingTrend(expenses, '2027-03', '2027-03-31')).toMatchObject({
    previousSpent: 1000,
  });
});

it('covers every day of a finished month', () => {
  expect(getSpendingTrend(expenses, '2027-02', '2027-03-04')).toMatchObject({
    spent: 1000,
    previousSpent: 3000,
    dailyAverage: 36,
  });
});

it('compares the categories that either month uses', () => {
  expect(
    compareCategoryTotals(expenses, SEEDED_EXPENSE_CATEGORIES, '2027-03'),
  ).toMatchObject([
    { category: { id: 'other' }, total: 600, previousTotal: 0 },
    { category: { id: 'food' }, total: 0, previousTotal: 900 },
    { category: { id: 'bills' }, total: 0, previousTotal: 100 },
  ]);
});

it('totals the twelve months that end with the given one', () => {
  expect(
    listMonthTotals(expenses, '2027-03').map(({ total }) => total),
  ).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 3000, 1000, 600]);
});

it.each([
  ['2027-03-04', 2000],
  ['2027-01-20', undefined],
])('averages the finished months with expenses on %s', (today, expected) => {
  expect(getMonthlyAverage(listMonthTotals(expenses, '2027-03'), today)).toBe(
    expected,
  );
});
