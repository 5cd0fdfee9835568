import fc from 'fast-check';
import type { AppData } from '../../../src/domain/appData';
import { suggestCategoryNames } from '../../../src/domain/budget/categories';
import {
  getNextSortOrder,
  listItemsByName,
  sortItems,
} from '../../../src/domain/budget/itemOrder';
import { createProjectOverview } from '../../../src/domain/budget/overview';
import {
  findSelectedProject,
  formatCountdown,
} from '../../../src/domain/budget/projects';
import { createAppStore } from '../../../src/store/createAppStore';
import { MAX_AMOUNT } from '../../../src/utils/money';
import { sumBy } from '../../../src/utils/records';
import {
  buildBudgetCategory,
  buildBudgetItem,
  buildProject,
} from '../../../test/factories';
import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { buildBeachTrip } from '../../../test/fixtures/beachTrip';

function getOverview({ budgetCategories, budgetItems }: AppData) {
  const project = buildProject({ id: 'project' });
  return createProjectOverview(project, budgetCategories, budgetItems);
}

describe('project overview', () => {
  it('sums only the items of its project', () => {
    const data = buildBeachTrip();
    const otherItem = buildBudgetItem({ projectId: 'other', actual: 1 });

    expect(
      getOverview({ ...data, budgetItems: [...data.budgetItems, otherItem] }),
    ).toMatchObject({
      planned: 84_000,
      spent: 75_000,
      remaining: 125_000,
      itemCount: 3,
      paidCount: 1,
    });
  });

  it('orders categories by spending and colours them by name', () => {
    const data = buildBeachTrip([{ categoryId: 'travel', actual: 1 }]);

    expect(getOverview(data).categories).toMatchObject([
      { name: 'Travel', colorIndex: 1 },
      { name: 'Stay', colorIndex: 0 },
    ]);
  });

  it("has category totals that add up to the project's after any edits", () => {
    const edit = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
      planned: fc.integer({ min: 0, max: MAX_AMOUNT }),
      actual: fc.integer({ min: 0, max: MAX_AMOUNT }),
      paid: fc.boolean(),
      categoryName: fc.constantFrom('Stay', 'stay', 'Food', undefined),
      removedCategoryIndex: fc.nat(8),
    });

    fc.assert(
      fc.property(fc.array(edit, { maxLength: 20 }), edits => {
        const { getState, setState } = createAppStore(createMemoryStorage());
        setState(buildBeachTrip());
        for (const { categoryName, removedCategoryIndex, ...item } of edits) {
          getState().saveBudgetItem(buildBudgetItem(item), categoryName);
          const category = getState().budgetCategories[removedCategoryIndex];
          if (category) {
            getState().removeBudgetCategory(category);
          }
        }

        const overview = getOverview(getState());
        for (const key of [
          'planned',
          'spent',
          'itemCount',
          'paidCount',
        ] as const) {
          expect(sumBy(overview.categories, totals => totals[key])).toBe(
            overview[key],
          );
        }
      }),
      { seed: 2027 },
    );
  });
});

describe('item order', () => {
  it.each([
    ['name', false, ['tax', 'hotel', 'train']],
    ['name', true, ['train', 'hotel', 'tax']],
    ['category', false, ['tax', 'hotel', 'train']],
    ['category', true, ['train', 'tax', 'hotel']],
    ['planned', false, ['tax', 'train', 'hotel']],
    ['planned', true, ['hotel', 'train', 'tax']],
    ['actual', false, ['tax', 'train', 'hotel']],
    ['actual', true, ['hotel', 'train', 'tax']],
    ['paid', false, ['tax', 'train', 'hotel']],
    ['paid', true, ['hotel', 'tax', 'train']],
  ] as const)('sorts by %s, descending: %s', (column, isDescending, ids) => {
    const entries = listItemsByName(getOverview(buildBeachTrip()).categories);

    const sortedEntries = sortItems(entries, { column, isDescending });

    expect(sortedEntries.map(({ item }) => item.id)).toEqual(ids);
  });

  it.each([
    ['name', true],
    ['category', false],
    ['actual', true],
  ] as const)('after ascending names, %s descends: %s', (column, expected) => {
    const current = { column: 'name', isDescending: false } as const;

    expect(getNextSortOrder(current, column).isDescending).toBe(expected);
  });
});

describe('projects', () => {
  it.each([
    ['newer', 'newer'],
    [null, 'older'],
    ['deleted', 'older'],
  ])('resolves the selected id %s to %s', (selectedId, expectedId) => {
    const projects = [
      buildProject({ id: 'newer', createdAt: '2027-01-02T00:00:00.000Z' }),
      buildProject({ id: 'older', createdAt: '2027-01-01T00:00:00.000Z' }),
    ];

    expect(findSelectedProject(projects, selectedId)?.id).toBe(expectedId);
  });

  it.each([
    ['2027-06-12', 'in 153 days'],
    ['2027-01-11', 'tomorrow'],
    ['2027-01-10', 'today'],
    ['2027-01-09', 'yesterday'],
    ['2027-01-07', '3 days ago'],
  ])('counts down to %s as "%s"', (date, expected) => {
    expect(formatCountdown(date, '2027-01-10')).toBe(expected);
  });

  it('suggests only categories that the project lacks', () => {
    const categories = [buildBudgetCategory({ name: 'materials' })];

    expect(suggestCategoryNames('remodel', categories)).toEqual([
      'Labour',
      'Fixtures',
      'Appliances',
      'Permits',
    ]);
  });
});
