import {
  deleteCategory,
  deleteProject,
  upsertItem,
} from '../../../src/domain/budget/edits';
import {
  buildBudgetCategory,
  buildBudgetItem,
  buildPayment,
} from '../../../test/factories';
import { buildBeachTrip } from '../../../test/fixtures/beachTrip';

const STAY = buildBudgetCategory({ id: 'stay' });

it('puts an item whose category is gone into a new Uncategorised', () => {
  const item = buildBudgetItem({ categoryId: 'deleted' });

  const { budgetCategories, budgetItems } = upsertItem(
    buildBeachTrip([]),
    item,
  );

  expect(budgetCategories?.[2]).toMatchObject({
    id: budgetItems?.[0]?.categoryId,
    name: 'Uncategorised',
  });
});

it('reuses a category whose name differs only in case', () => {
  const data = buildBeachTrip([]);

  const result = upsertItem(data, buildBudgetItem(), 'TRAVEL');

  expect(result.budgetCategories).toBe(data.budgetCategories);
  expect(result.budgetItems?.[0]?.categoryId).toBe('travel');
});

it('changes nothing for an item whose project is gone', () => {
  const item = buildBudgetItem({ projectId: 'deleted' });

  expect(upsertItem(buildBeachTrip(), item)).toEqual({});
});

it('stores the paid flag that the payments imply', () => {
  const item = buildBudgetItem({
    actual: 20_000,
    paid: true,
    payments: [buildPayment({ amount: 10_000, paid: true })],
  });

  expect(upsertItem(buildBeachTrip([]), item).budgetItems?.[0]?.paid).toBe(
    false,
  );
});

it('moves the items of a deleted category to an existing Uncategorised', () => {
  const data = {
    ...buildBeachTrip(),
    budgetCategories: [
      STAY,
      buildBudgetCategory({ projectId: 'other', name: 'Uncategorised' }),
      buildBudgetCategory({ id: 'rest', name: 'Uncategorised' }),
    ],
  };

  const { budgetItems } = deleteCategory(data, STAY);

  expect(budgetItems?.map(({ categoryId }) => categoryId)).toEqual([
    'rest',
    'rest',
    'travel',
  ]);
});

it('creates no Uncategorised for an empty deleted category', () => {
  const { budgetCategories } = deleteCategory(buildBeachTrip([]), STAY);

  expect(budgetCategories?.map(({ name }) => name)).toEqual(['Travel']);
});

it('deletes the categories and items of only that project', () => {
  const data = buildBeachTrip([{ id: 'kept', projectId: 'other' }, {}]);

  expect(deleteProject(data, 'project')).toMatchObject({
    projects: [],
    budgetCategories: [],
    budgetItems: [{ id: 'kept' }],
  });
});
