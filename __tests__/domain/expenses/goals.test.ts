import {
  getCategoryProgress,
  getDailyAllowance,
} from '../../../src/domain/expenses/goalProgress';
import {
  applyGoalChange,
  findGoalAmount,
} from '../../../src/domain/expenses/goals';
import { SEEDED_EXPENSE_CATEGORIES } from '../../../src/domain/expenses/seededCategories';
import { buildExpense, buildGoal } from '../../../test/factories';

it.each([
  ['2027-01', null, 50_000],
  ['2027-02', null, 100_000],
  ['2027-01', 'food', 20_000],
  ['2027-01', 'bills', undefined],
])('finds the goal of %s for %s', (month, categoryId, expectedAmount) => {
  const goals = [
    buildGoal(),
    buildGoal({ month: '2027-01', amount: 50_000 }),
    buildGoal({ categoryId: 'food', amount: 20_000 }),
  ];

  expect(findGoalAmount(goals, month, categoryId)).toBe(expectedAmount);
});

describe('duplicate goals', () => {
  const goals = [
    buildGoal({ id: 'b', amount: 200 }),
    buildGoal({ id: 'a', amount: 100 }),
  ];
  const key = { month: 'default', categoryId: null };

  it('resolve to the same goal in either order', () => {
    expect(findGoalAmount(goals, '2027-01', null)).toBe(100);
    expect(findGoalAmount([...goals].reverse(), '2027-01', null)).toBe(100);
  });

  it('become one when the goal is set', () => {
    expect(applyGoalChange(goals, { ...key, amount: 300 })).toEqual([
      { ...key, id: 'a', amount: 300 },
    ]);
  });

  it('all go when the goal is cleared', () => {
    expect(applyGoalChange(goals, { ...key, amount: 0 })).toEqual([]);
  });
});

it('gives rings to the three goals that are furthest along, in category order', () => {
  const amounts = { food: 100, transport: 500, shopping: 300, bills: 2000 };
  const entries = Object.entries(amounts);

  const { rings, bars } = getCategoryProgress(
    entries.map(([categoryId, amount]) => buildExpense({ categoryId, amount })),
    SEEDED_EXPENSE_CATEGORIES,
    entries.map(([categoryId]) => buildGoal({ categoryId, amount: 1000 })),
    '2027-01',
  );

  expect(rings.map(({ category, ratio }) => [category.id, ratio])).toEqual([
    ['transport', 0.5],
    ['shopping', 0.3],
    ['bills', 2],
  ]);
  expect(bars).toMatchObject([{ category: { id: 'food' }, spent: 100 }]);
});

it.each([
  [91_550, '2027-01-10', { amount: 4161, dayCount: 22 }],
  [500, '2028-02-29', { amount: 500, dayCount: 1 }],
  [-1, '2027-02-01', { amount: 0, dayCount: 28 }],
])('divides %i among the days from %s', (remaining, today, expected) => {
  expect(getDailyAllowance(remaining, today)).toEqual(expected);
});
