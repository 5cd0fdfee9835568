import {
  getDefaultCategoryId,
  removeCategory,
  sortExpenseCategories,
} from '../../../src/domain/expenses/categories';
import {
  buildAppData,
  buildExpense,
  buildExpenseCategory,
  buildGoal,
  buildRecurringExpense,
} from '../../../test/factories';

it('sorts seeded categories first, even when renamed, then others by name', () => {
  const categories = sortExpenseCategories([
    buildExpenseCategory({ name: 'pets' }),
    buildExpenseCategory({ id: 'other', name: 'Anything' }),
    buildExpenseCategory({ name: 'Gym' }),
    buildExpenseCategory({ id: 'food', name: 'Meals' }),
  ]);

  expect(categories.map(({ name }) => name)).toEqual([
    'Meals',
    'Anything',
    'Gym',
    'pets',
  ]);
});

it('defaults to the first category when there is no expense', () => {
  expect(getDefaultCategoryId(buildAppData())).toBe('food');
});

it('defaults to the category entered last, not the one dated last', () => {
  const expenses = [
    buildExpense({
      categoryId: 'bills',
      date: '2020-01-01',
      createdAt: '2027-01-10T16:00:00.000Z',
    }),
    buildExpense({ categoryId: 'shopping' }),
  ];

  expect(getDefaultCategoryId(buildAppData({ expenses }))).toBe('bills');
});

it('moves the expenses and rules of a removed category, and drops its goals', () => {
  const data = buildAppData({
    expenses: [buildExpense({ categoryId: 'bills' }), buildExpense()],
    recurringExpenses: [buildRecurringExpense({ categoryId: 'bills' })],
    goals: [buildGoal({ categoryId: 'bills' }), buildGoal()],
  });

  expect(removeCategory(data, 'bills', 'other')).toMatchObject({
    expenses: [{ categoryId: 'other' }, { categoryId: 'food' }],
    recurringExpenses: [{ categoryId: 'other' }],
    goals: [{ categoryId: null }],
  });
});

it('refuses to move expenses to the removed category', () => {
  expect(() => removeCategory(buildAppData(), 'food', 'food')).toThrow(
    'targetId food is not a remaining category',
  );
});
