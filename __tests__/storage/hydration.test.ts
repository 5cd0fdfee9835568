import { createAppStore } from '../../src/store/createAppStore';
import {
  buildExpense,
  buildExpenseCategory,
  buildGoal,
  buildNote,
  buildNoteCategory,
  buildProject,
  buildSettings,
  buildBudgetCategory,
} from '../../test/factories';
import {
  createMemoryStorage,
  type StorageCall,
} from '../../test/fakes/memoryStorage';
import {
  createStorageWith,
  launchStore,
  listIds,
  readStoredState,
} from '../../test/fixtures/storedData';

const SEEDED_IDS = ['bills', 'food', 'other', 'shopping', 'transport'];

function findRecoveryValues(entries: Map<string, string>): string[] {
  return [...entries]
    .filter(([key]) => key.startsWith('recovery/'))
    .map(([, value]) => value);
}

describe('first launch', () => {
  it('commits the seeded categories and nothing else', async () => {
    const storage = createMemoryStorage();

    await launchStore(storage);

    expect(storage.getWrittenKeys()).toEqual([
      '1/expenseCategories/food',
      '1/expenseCategories/transport',
      '1/expenseCategories/shopping',
      '1/expenseCategories/bills',
      '1/expenseCategories/other',
      '1/settings',
      '1/commit',
    ]);
  });

  it('does not seed a deleted category again', async () => {
    const storage = await createStorageWith({
      expenseCategories: [buildExpenseCategory({ id: 'pets' })],
    });

    const store = await launchStore(storage);

    expect(listIds(store.getState().expenseCategories)).toEqual(['pets']);
  });

  it('runs once when hydrate is called twice', async () => {
    const storage = createMemoryStorage();
    const { hydrate } = createAppStore(storage).getState();

    await Promise.all([hydrate(), hydrate()]);

    expect(
      storage.getWrittenKeys().filter(key => key === '1/commit'),
    ).toHaveLength(1);
  });
});

describe('a later launch', () => {
  it('writes nothing', async () => {
    const storage = await createStorageWith({ notes: [buildNote()] });

    await (await launchStore(storage)).getState().flushWrites();

    expect(new Set(storage.calls.map(({ method }) => method))).toEqual(
      new Set(['getAllKeys', 'getMany']),
    );
  });

  it('loads more records than one storage call accepts', async () => {
    const storage = await createStorageWith({
      expenses: Array.from({ length: 1200 }, () => buildExpense()),
    });

    expect((await readStoredState(storage)).expenses).toHaveLength(1200);
  });

  it.each(['a/b/c', 'commit', '9/commit', '__proto__', '猫🙂'])(
    'loads a record whose id is %s',
    async id => {
      const storage = await createStorageWith({ notes: [buildNote({ id })] });

      expect(listIds((await readStoredState(storage)).notes)).toEqual([id]);
    },
  );

  it('compares generations as numbers and removes the inactive ones', async () => {
    const storage = createMemoryStorage({
      '9/commit': '{"schemaVersion":2}',
      '9/notes/old': JSON.stringify(buildNote({ id: 'old' })),
      '10/commit': '{"schemaVersion":2}',
      '10/notes/active': JSON.stringify(buildNote({ id: 'active' })),
      '100/notes/uncommitted': JSON.stringify(buildNote({ id: 'uncommitted' })),
    });

    const store = await launchStore(storage);

    expect(listIds(store.getState().notes)).toEqual(['active']);
    expect([...storage.entries.keys()]).toEqual([
      '10/commit',
      '10/notes/active',
    ]);
  });

  it('never writes to data of a newer schema version', async () => {
    const entries = { '3/commit': '{"schemaVersion":3}', '3/notes/a': '{}' };
    const storage = createMemoryStorage(entries);
    const store = await launchStore(storage);

    store.setState({ notes: [buildNote()] });

    expect(await store.getState().flushWrites()).toBe(false);
    expect(store.getState().storageStatus).toBe('newerVersion');
    expect(Object.fromEntries(storage.entries)).toEqual(entries);
  });
});

describe('corrupt values', () => {
  it.each([
    ['truncated JSON', '{"id":"bad","title":"Tri'],
    ['an empty value', ''],
    ['a record that fails its schema', '{"id":"bad","title":7}'],
    [
      'a record with the id of another key',
      JSON.stringify(buildNote({ id: 'good' })),
    ],
  ])(
    'skips and counts %s, and keeps it through later writes',
    async (_, rawValue) => {
      const storage = await createStorageWith({
        notes: [buildNote({ id: 'good' })],
      });
      storage.entries.set('1/notes/bad', rawValue);
      const store = await launchStore(storage);
      expect(listIds(store.getState().notes)).toEqual(['good']);

      store.setState({ notes: [buildNote({ id: 'new' })] });
      await store.getState().flushWrites();

      expect(store.getState().corruptRecordCount).toBe(1);
      expect(storage.entries.get('1/notes/bad')).toBe(rawValue);
    },
  );

  it('starts on the default settings and leaves corrupt settings untouched', async () => {
    const storage = await createStorageWith();
    storage.entries.set('1/settings', '{"theme":');

    const store = await launchStore(storage);
    await store.getState().flushWrites();

    expect(store.getState().settings.theme).toBe('auto');
    expect(storage.entries.get('1/settings')).toBe('{"theme":');
  });

  it('copies corrupt settings to a recovery key before overwriting them', async () => {
    const storage = await createStorageWith();
    storage.entries.set('1/settings', '{"theme":');
    const store = await launchStore(storage);

    store.getState().updateSettings({ theme: 'neon' });
    await store.getState().flushWrites();

    expect(findRecoveryValues(storage.entries)).toEqual(['{"theme":']);
    expect((await readStoredState(storage)).settings.theme).toBe('neon');
    expect(store.getState().corruptRecordCount).toBe(0);
  });

  it('does not overwrite corrupt settings if the recovery copy fails', async () => {
    const storage = await createStorageWith();
    storage.entries.set('1/settings', '{"theme":');
    const store = await launchStore(storage);
    storage.failWhen(({ keys }) =>
      keys.some(key => key.startsWith('recovery/')),
    );

    store.getState().updateSettings({ theme: 'neon' });

    expect(await store.getState().flushWrites()).toBe(false);
    expect(storage.entries.get('1/settings')).toBe('{"theme":');
  });

  it('keeps the raw value of a corrupt project when its placeholder is edited', async () => {
    const storage = await createStorageWith({
      budgetCategories: [buildBudgetCategory({ projectId: 'trip' })],
    });
    storage.entries.set('1/projects/trip', '{"name":"Bea');
    const store = await launchStore(storage);
    expect(listIds(store.getState().projects)).toEqual(['trip']);

    store.setState({ projects: [buildProject({ id: 'trip' })] });
    await store.getState().flushWrites();

    expect(findRecoveryValues(storage.entries)).toEqual(['{"name":"Bea']);
  });

  it('takes the schema version from the settings if the commit value is corrupt', async () => {
    const storage = await createStorageWith({
      notes: [buildNote({ id: 'a' })],
    });
    storage.entries.set('1/commit', '{');

    expect(listIds((await readStoredState(storage)).notes)).toEqual(['a']);
  });

  it('fails the read if no value holds the schema version', async () => {
    const storage = createMemoryStorage({ '1/commit': '{', '1/settings': '{' });

    expect((await readStoredState(storage)).storageStatus).toBe('failed');
  });
});

describe('a failed read', () => {
  async function launchWithFailure(
    overrides: Parameters<typeof createStorageWith>[0],
  ) {
    const storage = await createStorageWith(overrides);
    storage.failWhen(({ method }) => method === 'getAllKeys');
    const store = await launchStore(storage);
    storage.stopFailing();
    return { storage, store };
  }

  async function retryHydration({
    storage,
    store,
  }: Awaited<ReturnType<typeof launchWithFailure>>) {
    await store.getState().hydrate();
    await store.getState().flushWrites();
    return readStoredState(storage);
  }

  it.each([
    ['the key listing', ({ method }: StorageCall) => method === 'getAllKeys'],
    ['the commit key', ({ keys }: StorageCall) => keys.includes('1/commit')],
    ['one batch', ({ keys }: StorageCall) => keys.includes('1/notes/stored')],
  ])(
    'of %s starts on the defaults and writes nothing',
    async (_, predicate) => {
      const storage = await createStorageWith({
        notes: [buildNote({ id: 'stored' })],
      });
      const entries = new Map(storage.entries);
      storage.failWhen(predicate);
      const store = await launchStore(storage);

      store.setState({ expenses: [buildExpense()] });

      expect(await store.getState().flushWrites()).toBe(false);
      expect(store.getState()).toMatchObject({
        storageStatus: 'failed',
        notes: [],
      });
      expect(listIds(store.getState().expenseCategories)).toEqual(SEEDED_IDS);
      expect(storage.entries).toEqual(entries);
    },
  );

  it('refuses a restore', async () => {
    const { store } = await launchWithFailure({});

    await expect(
      store.getState().restoreData(store.getState()),
    ).rejects.toThrow('storageStatus is failed');
  });

  it('keeps the stored records and those created meanwhile after a retry', async () => {
    const session = await launchWithFailure({
      notes: [buildNote({ id: 'stored' })],
    });
    session.store.setState({ notes: [buildNote({ id: 'new' })] });

    const state = await retryHydration(session);

    expect(listIds(state.notes)).toEqual(['new', 'stored']);
  });

  it('applies only the settings that changed meanwhile', async () => {
    const session = await launchWithFailure({
      settings: buildSettings({ currencySymbol: '€' }),
    });
    session.store.getState().updateSettings({ theme: 'gold' });

    const state = await retryHydration(session);

    expect(state.settings).toMatchObject({
      currencySymbol: '€',
      theme: 'gold',
    });
  });

  it('brings back a deleted seeded category only if a new record uses it', async () => {
    const session = await launchWithFailure({
      expenseCategories: [buildExpenseCategory({ id: 'food', name: 'Meals' })],
    });
    session.store.setState({
      expenses: [
        buildExpense({ categoryId: 'food' }),
        buildExpense({ categoryId: 'bills' }),
      ],
    });

    const state = await retryHydration(session);

    expect(state.expenseCategories.map(({ name }) => name).sort()).toEqual([
      'Bills',
      'Meals',
    ]);
  });

  it('merges a category created meanwhile into the stored one of the same name', async () => {
    const session = await launchWithFailure({
      noteCategories: [buildNoteCategory({ id: 'stored', name: 'Travel' })],
    });
    session.store.setState({
      noteCategories: [buildNoteCategory({ id: 'new', name: 'travel' })],
      notes: [buildNote({ categoryId: 'new' })],
    });

    const state = await retryHydration(session);

    expect(state).toMatchObject({
      noteCategories: [{ id: 'stored' }],
      notes: [{ categoryId: 'stored' }],
    });
  });

  it('replaces a stored goal with the one set meanwhile', async () => {
    const session = await launchWithFailure({
      goals: [buildGoal({ amount: 100 })],
    });
    session.store.setState({ goals: [buildGoal({ amount: 200 })] });

    const state = await retryHydration(session);

    expect(state.goals).toMatchObject([{ amount: 200 }]);
  });
});
