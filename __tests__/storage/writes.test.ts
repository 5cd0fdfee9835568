import fc from 'fast-check';
import type { AppData } from '../../src/domain/appData';
import { removeRecord, upsertRecord } from '../../src/utils/records';
import { yieldToEventLoop } from '../../src/utils/scheduling';
import {
  buildBudgetCategory,
  buildBudgetItem,
  buildExpense,
  buildExpenseCategory,
  buildNote,
  buildProject,
  buildRecurringExpense,
} from '../../test/factories';
import {
  createStorageWith,
  failAtCall,
  launchStore,
  listIds,
  readStoredState,
  sortData,
} from '../../test/fixtures/storedData';

async function launchWith(overrides: Partial<AppData> = {}) {
  const storage = await createStorageWith(overrides);
  const store = await launchStore(storage);
  storage.clearCalls();
  return { storage, store, flushWrites: store.getState().flushWrites };
}

function buildExpenses(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildExpense({ id: `e${index}` }),
  );
}

describe('write-through', () => {
  it('stores an edit without an explicit flush', async () => {
    const { storage, store } = await launchWith();

    store.setState({ notes: [buildNote({ id: 'a' })] });
    await yieldToEventLoop();

    expect(storage.getWrittenKeys()).toEqual(['1/notes/a']);
  });

  it('writes only the edited record', async () => {
    const { storage, store, flushWrites } = await launchWith({
      expenses: buildExpenses(50),
    });

    store.setState(({ expenses }) => ({
      expenses: upsertRecord(expenses, buildExpense({ id: 'e20', amount: 1 })),
    }));
    await flushWrites();

    expect(storage.calls).toEqual([
      { method: 'setMany', keys: ['1/expenses/e20'] },
    ]);
  });

  it('writes nothing when records are only reordered', async () => {
    const { storage, store, flushWrites } = await launchWith({
      expenses: buildExpenses(5),
    });

    store.setState(({ expenses }) => ({ expenses: [...expenses].reverse() }));
    await flushWrites();

    expect(storage.calls).toEqual([]);
  });

  it('coalesces edits of one record', async () => {
    const { storage, store, flushWrites } = await launchWith();

    store.setState({ notes: [buildNote({ id: 'a', body: 'first' })] });
    store.setState({ notes: [buildNote({ id: 'a', body: 'second' })] });
    await flushWrites();

    expect(storage.getWrittenKeys()).toEqual(['1/notes/a']);
    expect((await readStoredState(storage)).notes).toMatchObject([
      { body: 'second' },
    ]);
  });

  it('sends at most 250 keys a call', async () => {
    const { storage, store, flushWrites } = await launchWith();

    store.setState({ expenses: buildExpenses(600) });
    await flushWrites();
    store.setState({ expenses: [] });
    await flushWrites();

    expect(storage.calls.map(({ keys }) => keys.length)).toEqual([
      250, 250, 100, 250, 250, 100,
    ]);
  });

  it('starts no call while another is in progress', async () => {
    const { storage, store, flushWrites } = await launchWith();
    let finishWrite = () => {};
    jest.spyOn(storage, 'setMany').mockReturnValueOnce(
      new Promise(resolve => {
        finishWrite = resolve;
      }),
    );

    store.setState({ notes: [buildNote({ id: 'a' })] });
    await yieldToEventLoop();
    store.setState({ notes: [] });
    await yieldToEventLoop();
    expect(storage.calls).toEqual([]);
    finishWrite();
    await flushWrites();

    expect(storage.calls).toEqual([
      { method: 'removeMany', keys: ['1/notes/a'] },
    ]);
  });
});

describe('write order', () => {
  const projectData = {
    budgetItems: [buildBudgetItem({ id: 'item' })],
    budgetCategories: [buildBudgetCategory({ id: 'category' })],
    projects: [buildProject({ id: 'project' })],
  };

  it('writes parents first', async () => {
    const { storage, store, flushWrites } = await launchWith();

    store.setState(projectData);
    await flushWrites();

    expect(storage.getWrittenKeys()).toEqual([
      '1/projects/project',
      '1/budgetCategories/category',
      '1/budgetItems/item',
    ]);
  });

  it('removes parents last', async () => {
    const { storage, store, flushWrites } = await launchWith(projectData);

    store.setState({ projects: [], budgetCategories: [], budgetItems: [] });
    await flushWrites();

    expect(storage.calls).toEqual([
      {
        method: 'removeMany',
        keys: [
          '1/budgetItems/item',
          '1/budgetCategories/category',
          '1/projects/project',
        ],
      },
    ]);
  });

  it('moves the children of a category before removing it', async () => {
    const { storage, store, flushWrites } = await launchWith({
      expenseCategories: [
        buildExpenseCategory({ id: 'pets' }),
        buildExpenseCategory({ id: 'food' }),
      ],
      expenses: [buildExpense({ id: 'a', categoryId: 'pets' })],
    });

    store.setState(({ expenseCategories }) => ({
      expenseCategories: removeRecord(expenseCategories, 'pets'),
      expenses: [buildExpense({ id: 'a', categoryId: 'food' })],
    }));
    await flushWrites();

    expect(storage.calls).toEqual([
      { method: 'setMany', keys: ['1/expenses/a'] },
      { method: 'removeMany', keys: ['1/expenseCategories/pets'] },
    ]);
  });

  it.each([
    [0, 0, '2027-01-01'],
    [1, 250, '2027-01-01'],
    [2, 500, '2027-01-01'],
    [3, 600, '2077-01-01'],
  ])(
    'stores generatedThrough only after its occurrences when call %i is interrupted',
    async (callIndex, expenseCount, generatedThrough) => {
      const rule = buildRecurringExpense({ startDate: '2077-01-01' });
      const { storage, store, flushWrites } = await launchWith({
        recurringExpenses: [rule],
      });
      failAtCall(storage, callIndex, true);

      store.setState({
        recurringExpenses: [{ ...rule, generatedThrough: '2077-01-01' }],
        expenses: buildExpenses(600),
      });
      await flushWrites();

      const state = await readStoredState(storage);
      expect(state.expenses).toHaveLength(expenseCount);
      expect(state.recurringExpenses).toMatchObject([{ generatedThrough }]);
    },
  );

  it('does not remove an occurrence while its generatedThrough is unwritten', async () => {
    const rule = buildRecurringExpense({ id: 'rent', startDate: '2077-01-01' });
    const { storage, store, flushWrites } = await launchWith({
      recurringExpenses: [rule],
    });
    storage.failWhen(({ keys }) => keys.includes('1/recurringExpenses/rent'));
    store.setState({
      recurringExpenses: [{ ...rule, generatedThrough: '2077-01-01' }],
      expenses: buildExpenses(250),
    });
    await flushWrites();

    store.setState(({ expenses }) => ({ expenses: expenses.slice(1) }));
    await flushWrites();

    expect(storage.entries.has('1/expenses/e0')).toBe(true);
  });
});

describe('a failed write', () => {
  async function launchWithFailedWrite() {
    const session = await launchWith();
    session.storage.failWhen(({ method }) => method === 'setMany');
    session.store.setState({ notes: [buildNote({ id: 'a', body: 'first' })] });
    const isSaved = await session.flushWrites();
    session.storage.stopFailing();
    return { ...session, isSaved };
  }

  it('is reported and keeps the state in memory', async () => {
    const { store, isSaved } = await launchWithFailedWrite();

    expect(isSaved).toBe(false);
    expect(store.getState()).toMatchObject({
      hasWriteFailure: true,
      notes: [{ body: 'first' }],
    });
  });

  it('is retried by a flush', async () => {
    const { storage, store, flushWrites } = await launchWithFailedWrite();

    expect(await flushWrites()).toBe(true);

    expect(store.getState().hasWriteFailure).toBe(false);
    expect(listIds((await readStoredState(storage)).notes)).toEqual(['a']);
  });

  it('is retried with the current value', async () => {
    const { storage, store, flushWrites } = await launchWithFailedWrite();

    store.setState({ notes: [buildNote({ id: 'a', body: 'second' })] });
    await flushWrites();

    expect((await readStoredState(storage)).notes).toMatchObject([
      { body: 'second' },
    ]);
  });

  it('leaves the storage equal to the state after any edits and failures', async () => {
    const stepArbitrary = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      action: fc.constantFrom('save', 'remove', 'reverse'),
      amount: fc.integer({ min: 1, max: 9 }),
      failingMethod: fc.constantFrom('setMany', 'removeMany', undefined),
      isFlushed: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
        async steps => {
          const { storage, store, flushWrites } = await launchWith();
          for (const {
            id,
            action,
            amount,
            failingMethod,
            isFlushed,
          } of steps) {
            const { expenses } = store.getState();
            const results = {
              save: upsertRecord(expenses, buildExpense({ id, amount })),
              remove: removeRecord(expenses, id),
              reverse: [...expenses].reverse(),
            };
            storage.failWhen(({ method }) => method === failingMethod);
            store.setState({ expenses: results[action] });
            await (isFlushed ? flushWrites() : Promise.resolve());
          }
          storage.stopFailing();
          await flushWrites();

          expect(sortData(await readStoredState(storage))).toEqual(
            sortData(store.getState()),
          );
        },
      ),
      { seed: 2027 },
    );
  });
});
