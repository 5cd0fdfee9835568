import { repairReferences } from '../../src/domain/repairReferences';
import {
  buildAppData,
  buildBudgetCategory,
  buildBudgetItem,
  buildExpense,
  buildExpenseCategory,
  buildGoal,
  buildNote,
  buildProject,
  buildRecurringExpense,
  buildSettings,
} from '../../test/factories';

it('keeps the identity of records that need no repair', () => {
  const expense = buildExpense();

  const data = repairReferences(buildAppData({ expenses: [expense] }));

  expect(data.expenses[0]).toBe(expense);
  expect(data.expenseCategories).toHaveLength(5);
});

it('clears an unknown note category and an unknown selected project', () => {
  const data = repairReferences(
    buildAppData({
      notes: [buildNote({ categoryId: 'missing' })],
      settings: buildSettings({ selectedProjectId: 'missing' }),
    }),
  );

  expect(data).toMatchObject({
    notes: [{ categoryId: null }],
    settings: { selectedProjectId: null },
  });
});

it('moves expenses, goals and repeating expenses of unknown categories to one category', () => {
  const data = repairReferences(
    buildAppData({
      expenseCategories: [buildExpenseCategory({ name: 'Pets' })],
      expenses: [buildExpense({ categoryId: 'a' })],
      goals: [buildGoal({ categoryId: 'b' }), buildGoal({ categoryId: null })],
      recurringExpenses: [buildRecurringExpense({ categoryId: 'c' })],
    }),
  );

  expect(data).toMatchObject({
    expenseCategories: [
      { name: 'Pets' },
      { id: 'uncategorised', name: 'Uncategorised' },
    ],
    expenses: [{ categoryId: 'uncategorised' }],
    goals: [{ categoryId: 'uncategorised' }, { categoryId: null }],
    recurringExpenses: [{ categoryId: 'uncategorised' }],
  });
});

it.each([
  ['name', { id: 'own', name: 'uncategorised' }],
  ['id', { id: 'uncategorised', name: 'Renamed' }],
])('reuses the fallback category that matches by %s', (_, category) => {
  const data = repairReferences(
    buildAppData({
      expenseCategories: [buildExpenseCategory(category)],
      expenses: [buildExpense({ categoryId: 'missing' })],
    }),
  );

  expect(data).toMatchObject({
    expenseCategories: [category],
    expenses: [{ categoryId: category.id }],
  });
});

it('adds an expense category if there is none', () => {
  const data = repairReferences(buildAppData({ expenseCategories: [] }));

  expect(data.expenseCategories).toMatchObject([{ name: 'Uncategorised' }]);
});

it('adds a placeholder for a missing project', () => {
  const data = repairReferences(
    buildAppData({
      budgetCategories: [buildBudgetCategory({ id: 'category' })],
      budgetItems: [buildBudgetItem()],
    }),
  );

  expect(data).toMatchObject({
    projects: [{ id: 'project', name: 'Recovered project' }],
    budgetItems: [{ categoryId: 'category' }],
  });
});

it('moves items to a category of their own project', () => {
  const data = repairReferences(
    buildAppData({
      projects: [buildProject({ id: 'a' }), buildProject({ id: 'b' })],
      budgetCategories: [
        buildBudgetCategory({
          id: 'ofA',
          projectId: 'a',
          name: 'Uncategorised',
        }),
      ],
      budgetItems: [
        buildBudgetItem({ projectId: 'a', categoryId: 'missing' }),
        buildBudgetItem({ projectId: 'b', categoryId: 'missing' }),
        buildBudgetItem({ projectId: 'b', categoryId: 'ofA' }),
      ],
    }),
  );

  expect(data.budgetItems.map(({ categoryId }) => categoryId)).toEqual([
    'ofA',
    'uncategorised-b',
    'uncategorised-b',
  ]);
  expect(data.budgetCategories).toMatchObject([
    { id: 'ofA' },
    { id: 'uncategorised-b', projectId: 'b' },
  ]);
});
