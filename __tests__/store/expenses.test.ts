import type { AppStore } from '../../src/store/types';
import {
  buildAppData,
  buildExpense,
  buildExpenseCategory,
  buildRecurringExpense,
} from '../../test/factories';
import {
  createStorageWith,
  failAtCall,
  launchStore,
  listIds,
  readStoredState,
} from '../../test/fixtures/storedData';

const rent = buildRecurringExpense({ id: 'rent' });

function setToday(date: string) {
  jest.setSystemTime(new Date(`${date}T12:00:00-03:00`));
}

function advanceToDate(store: AppStore, date: string) {
  setToday(date);
  store.getState().refreshToday();
}

async function launchWithRent(date: string) {
  setToday(date);
  const storage = await createStorageWith({ recurringExpenses: [rent] });
  const store = await launchStore(storage);
  await store.getState().flushWrites();
  return { storage, store };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('due occurrences', () => {
  it('are created at launch, once, after months away', async () => {
    const { storage } = await launchWithRent('2027-03-15');

    expect(listIds((await readStoredState(storage)).expenses)).toEqual([
      'rent@2027-02-01',
      'rent@2027-03-01',
    ]);
  });

  it('are created when the day changes', async () => {
    const { store } = await launchWithRent('2027-01-31');

    advanceToDate(store, '2027-02-01');

    expect(listIds(store.getState().expenses)).toEqual(['rent@2027-02-01']);
  });

  it('are created and stored after a restore', async () => {
    setToday('2027-02-10');
    const storage = await createStorageWith();
    const { restoreData, flushWrites } = (
      await launchStore(storage)
    ).getState();

    await restoreData(buildAppData({ recurringExpenses: [rent] }));
    await flushWrites();

    expect(storage.entries.has('2/expenses/rent@2027-02-01')).toBe(true);
  });

  it('do not return after they are deleted, even if the clock goes back', async () => {
    const { storage, store } = await launchWithRent('2027-02-10');
    store.getState().removeExpense('rent@2027-02-01');

    advanceToDate(store, '2027-01-20');
    advanceToDate(store, '2027-02-20');
    await store.getState().flushWrites();

    expect((await readStoredState(storage)).expenses).toEqual([]);
  });

  it.each([0, 1, 2])(
    'exist once each after a crash at storage call %i',
    async callIndex => {
      setToday('2027-01-01');
      const storage = await createStorageWith({
        recurringExpenses: [{ ...rent, frequency: 'weekly' }],
      });
      const store = await launchStore(storage);
      await store.getState().flushWrites();
      failAtCall(storage, callIndex, true);
      advanceToDate(store, '2037-01-01');
      await store.getState().flushWrites();

      const { expenses } = await readStoredState(storage);

      expect(expenses).toHaveLength(521);
      expect(new Set(expenses.map(({ date }) => date)).size).toBe(521);
    },
  );

  it('wait until storage can be read', async () => {
    setToday('2027-02-10');
    const storage = await createStorageWith();
    storage.failWhen(() => true);
    const store = await launchStore(storage);

    store.getState().saveRecurringExpense(rent);
    expect(store.getState().expenses).toEqual([]);

    storage.stopFailing();
    await store.getState().hydrate();
    expect(listIds(store.getState().expenses)).toEqual(['rent@2027-02-01']);
  });

  it('keep their amount when the rule is edited', async () => {
    const { store } = await launchWithRent('2027-02-10');

    store.getState().updateRecurringExpense('rent', {
      amount: 95_000,
      categoryId: 'bills',
      note: 'Rent',
      frequency: 'monthly',
      nextDate: '2027-03-05',
    });
    advanceToDate(store, '2027-03-10');

    expect(store.getState().expenses).toMatchObject([
      { date: '2027-02-01', amount: 90_000 },
      { date: '2027-03-05', amount: 95_000 },
    ]);
  });
});

describe('restoring an expense whose category was deleted', () => {
  const pets = buildExpenseCategory({ id: 'pets', name: 'Pets' });
  const expense = buildExpense({ categoryId: 'pets' });

  it('restores the category too', async () => {
    const store = await launchStore(await createStorageWith());

    store.getState().restoreExpense(expense, pets);

    expect(store.getState().expenses).toEqual([expense]);
    expect(store.getState().expenseCategories).toContain(pets);
  });

  it('uses a new category of the same name', async () => {
    const expenseCategories = [
      buildExpenseCategory({ id: 'new', name: 'PETS' }),
    ];
    const store = await launchStore(
      await createStorageWith({ expenseCategories }),
    );

    store.getState().restoreExpense(expense, pets);

    expect(store.getState()).toMatchObject({
      expenses: [{ id: expense.id, categoryId: 'new' }],
      expenseCategories,
    });
  });
});
