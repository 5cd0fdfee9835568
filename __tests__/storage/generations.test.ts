import { parseBackup } from '../../src/domain/backup/backupFile';
import {
  buildAppData,
  buildExpense,
  buildNote,
  buildSettings,
} from '../../test/factories';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import {
  createStorageWith,
  failAtCall,
  launchStore,
  listIds,
  readStoredState,
  sortData,
} from '../../test/fixtures/storedData';
import version1Backup from '../../test/fixtures/version1Backup.json';
import version1Storage from '../../test/fixtures/version1Storage.json';

const OLD_DATA = buildAppData({
  notes: [buildNote({ id: 'shared', body: 'old' }), buildNote({ id: 'old' })],
  expenses: Array.from({ length: 260 }, () => buildExpense()),
});
const NEW_DATA = buildAppData({
  settings: buildSettings({ theme: 'neon' }),
  notes: [buildNote({ id: 'shared', body: 'new' }), buildNote({ id: 'new' })],
  expenses: Array.from({ length: 270 }, () => buildExpense()),
});
const FAILURE_MODES = [
  ['one call fails', false],
  ['the process ends', true],
] as const;

async function launchWithOldData() {
  const storage = await createStorageWith(OLD_DATA);
  const store = await launchStore(storage);
  storage.clearCalls();
  return { storage, store };
}

describe('restore', () => {
  it('replaces the state and the stored data', async () => {
    const { storage, store } = await launchWithOldData();

    await store.getState().restoreData(NEW_DATA);

    expect(store.getState()).toMatchObject({ ...NEW_DATA, dataRevision: 1 });
    expect(sortData(await readStoredState(storage))).toEqual(
      sortData(NEW_DATA),
    );
    expect(
      [...storage.entries.keys()].filter(key => !key.startsWith('2/')),
    ).toEqual([]);
  });

  it('adds no duplicates when repeated', async () => {
    const { storage, store } = await launchWithOldData();

    await store.getState().restoreData(NEW_DATA);
    await store.getState().restoreData(NEW_DATA);

    expect(listIds((await readStoredState(storage)).notes)).toEqual([
      'new',
      'shared',
    ]);
  });

  it.each(FAILURE_MODES)(
    'leaves all of the old data or all of the new when %s, at every storage call',
    async (_, isCrash) => {
      const reference = await launchWithOldData();
      await reference.store.getState().restoreData(NEW_DATA);
      const outcomes = new Set<boolean>();

      for (const callIndex of reference.storage.calls.keys()) {
        const { storage, store } = await launchWithOldData();
        failAtCall(storage, callIndex, isCrash);

        const [result] = await Promise.allSettled([
          store.getState().restoreData(NEW_DATA),
        ]);

        const isRestored = result.status === 'fulfilled';
        const expectedData = sortData(isRestored ? NEW_DATA : OLD_DATA);
        expect(sortData(store.getState())).toEqual(expectedData);
        expect(sortData(await readStoredState(storage))).toEqual(expectedData);
        outcomes.add(isRestored);
      }
      expect(outcomes).toEqual(new Set([false, true]));
    },
  );

  it('keeps no record of an interrupted restore when its generation number is reused', async () => {
    const { storage, store } = await launchWithOldData();
    storage.entries.set(
      '2/notes/stale',
      JSON.stringify(buildNote({ id: 'stale' })),
    );

    await store.getState().restoreData(NEW_DATA);

    expect(listIds((await readStoredState(storage)).notes)).toEqual([
      'new',
      'shared',
    ]);
  });

  it('rolls back a commit that is reported as failed but was written', async () => {
    const { storage, store } = await launchWithOldData();
    const { setMany } = storage;
    storage.setMany = async entries => {
      await setMany(entries);
      if ('2/commit' in entries) {
        throw new Error('Injected failure after the write');
      }
    };

    await expect(store.getState().restoreData(NEW_DATA)).rejects.toThrow(
      'Injected',
    );

    expect(listIds((await readStoredState(storage)).notes)).toEqual([
      'old',
      'shared',
    ]);
  });

  it('discards the edits that are pending at the commit', async () => {
    const { storage, store } = await launchWithOldData();
    storage.failWhen(({ keys }) => keys.includes('1/notes/failed'));
    store.getState().saveNote(buildNote({ id: 'failed' }));
    await store.getState().flushWrites();

    const restore = store.getState().restoreData(NEW_DATA);
    store.getState().saveNote(buildNote({ id: 'shared', body: 'late' }));
    await restore;

    expect(await store.getState().flushWrites()).toBe(true);
    expect(sortData(await readStoredState(storage))).toEqual(
      sortData(NEW_DATA),
    );
  });

  it('writes the edits made during a failed restore', async () => {
    const { storage, store } = await launchWithOldData();
    storage.failWhen(({ keys }) => keys.includes('2/settings'));

    const restore = store.getState().restoreData(NEW_DATA);
    store.getState().saveNote(buildNote({ id: 'late' }));
    await expect(restore).rejects.toThrow('Injected');
    await store.getState().flushWrites();

    expect(listIds((await readStoredState(storage)).notes)).toEqual([
      'late',
      'old',
      'shared',
    ]);
  });

  it('writes later edits to the new generation', async () => {
    const { storage, store } = await launchWithOldData();
    await store.getState().restoreData(NEW_DATA);
    storage.clearCalls();

    store.getState().saveNote(buildNote({ id: 'later' }));
    await store.getState().flushWrites();

    expect(storage.getWrittenKeys()).toEqual(['2/notes/later']);
  });

  it('keeps corrupt values under recovery keys', async () => {
    const storage = await createStorageWith();
    storage.entries.set('1/notes/bad', '{"body":"Tri');
    const store = await launchStore(storage);

    await store.getState().restoreData(NEW_DATA);

    expect(store.getState().corruptRecordCount).toBe(0);
    expect([...storage.entries]).toContainEqual([
      expect.stringMatching(/^recovery\/.+\/1\/notes\/bad$/),
      '{"body":"Tri',
    ]);
  });

  it('keeps the time of the last export', async () => {
    const storage = createMemoryStorage(version1Storage);
    const store = await launchStore(storage);

    await store.getState().restoreData(NEW_DATA);

    expect((await readStoredState(storage)).lastExportedAt).toBe(
      '2026-10-03T12:00:00.000Z',
    );
  });
});

describe('migration of version 1 storage', () => {
  async function getExpectedData() {
    const bytes = new TextEncoder().encode(JSON.stringify(version1Backup));
    return sortData((await parseBackup(bytes)).data);
  }

  it('gives the same data as the version 1 backup', async () => {
    const store = await launchStore(createMemoryStorage(version1Storage));

    expect(sortData(store.getState())).toEqual(await getExpectedData());
  });

  it('commits version 2 as a new generation', async () => {
    const storage = createMemoryStorage(version1Storage);

    await launchStore(storage);

    expect(storage.entries.get('2/commit')).toBe('{"schemaVersion":2}');
    expect(
      [...storage.entries.keys()].filter(key => key.startsWith('1/')),
    ).toEqual([]);
  });

  it('carries corrupt values along', async () => {
    const storage = createMemoryStorage({
      ...version1Storage,
      '1/notes/bad': '{',
      '1/settings': '[',
    });

    await launchStore(storage);

    expect(storage.entries.get('2/notes/bad')).toBe('{');
    expect(storage.entries.get('2/settings')).toBe('[');
    expect((await readStoredState(storage)).corruptRecordCount).toBe(2);
  });

  it.each(FAILURE_MODES)(
    'loses nothing when %s, at every storage call',
    async (_, isCrash) => {
      const referenceStorage = createMemoryStorage(version1Storage);
      await launchStore(referenceStorage);
      const expectedData = await getExpectedData();

      for (const callIndex of referenceStorage.calls.keys()) {
        const storage = createMemoryStorage(version1Storage);
        failAtCall(storage, callIndex, isCrash);

        await launchStore(storage);

        expect(sortData(await readStoredState(storage))).toEqual(expectedData);
      }
    },
  );
});
