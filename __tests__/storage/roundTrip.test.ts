import fc from 'fast-check';
import type { AppData } from '../../src/domain/appData';
import {
  parseBackup,
  serializeBackup,
} from '../../src/domain/backup/backupFile';
import { PROJECT_TYPES } from '../../src/domain/budget/schemas';
import { FREQUENCIES } from '../../src/domain/expenses/schemas';
import { repairReferences } from '../../src/domain/repairReferences';
import { THEME_SETTINGS } from '../../src/domain/settings/schemas';
import {
  buildAppData,
  buildBudgetCategory,
  buildBudgetItem,
  buildExpense,
  buildExpenseCategory,
  buildNote,
  buildNoteCategory,
  buildProject,
  buildSettings,
} from '../../test/factories';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import {
  launchStore,
  readStoredState,
  sortData,
} from '../../test/fixtures/storedData';

/** Any UTF-16 code unit, control characters and lone surrogates included. */
const codeUnit = fc
  .integer({ min: 0, max: 0xffff })
  .map(code => String.fromCharCode(code));

function createText(minLength: number, maxLength: number) {
  const unit = fc.oneof(
    codeUnit,
    fc.constantFrom('🙂', '"', '\\', '\n', '\0', '\ud83d', ' '),
  );
  return fc.string({ unit, minLength, maxLength });
}

function createRecords<T extends { id: string }>(record: fc.Arbitrary<T>) {
  return fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 4 });
}

// Few distinct ids, so that some references resolve and some dangle.
const id = fc.constantFrom('a', 'b', 'c/d', 'commit', '__proto__', '猫🙂');
const name = createText(1, 40);
const note = createText(0, 200);
const amount = fc.integer({ min: 1, max: 9_999_999_999 });
const timestamp = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  })
  .map(time => time.toISOString());
const date = timestamp.map(text => text.slice(0, 10));
const payment = fc.record({
  id,
  amount,
  dueDate: fc.option(date),
  paid: fc.boolean(),
});

const appDataArbitrary = fc
  .record({
    settings: fc
      .record({
        theme: fc.constantFrom(...THEME_SETTINGS),
        currencySymbol: createText(1, 4),
        selectedProjectId: fc.option(id),
      })
      .map(buildSettings),
    noteCategories: createRecords(
      fc.record({ id, name }).map(buildNoteCategory),
    ),
    notes: createRecords(
      fc.record({
        id,
        title: note,
        body: note,
        categoryId: fc.option(id),
        starred: fc.boolean(),
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    ),
    projects: createRecords(
      fc.record({
        id,
        name,
        type: fc.constantFrom(...PROJECT_TYPES),
        totalBudget: amount,
        date: fc.option(date),
        createdAt: timestamp,
      }),
    ),
    budgetCategories: createRecords(fc.record({ id, projectId: id, name })),
    budgetItems: createRecords(
      fc.record({
        id,
        projectId: id,
        categoryId: id,
        name,
        planned: amount,
        actual: amount,
        paid: fc.boolean(),
        note,
        payments: createRecords(payment),
        updatedAt: timestamp,
      }),
    ),
    expenseCategories: createRecords(fc.record({ id, name, icon: name })),
    expenses: createRecords(
      fc.record({
        id,
        amount,
        categoryId: id,
        date,
        note,
        createdAt: timestamp,
      }),
    ),
    goals: createRecords(
      fc.record({
        id,
        month: fc.constantFrom('default', '2027-01'),
        categoryId: fc.option(id),
        amount,
      }),
    ),
    recurringExpenses: createRecords(
      fc.record({
        id,
        amount,
        categoryId: id,
        note,
        frequency: fc.constantFrom(...FREQUENCIES),
        startDate: date,
        // No occurrence is due, so the restore adds no expense.
        generatedThrough: fc.constantFrom('2200-01-01', '9999-12-31'),
        createdAt: timestamp,
      }),
    ),
  })
  .map(repairReferences);

/** Exports `data`, restores the file on a fresh install and returns the state of the next launch. */
async function transferData(data: AppData): Promise<AppData> {
  const bytes = await serializeBackup({
    exportedAt: '2027-01-10T15:00:00.000Z',
    data,
  });
  const storage = createMemoryStorage();
  const store = await launchStore(storage);
  await store.getState().restoreData((await parseBackup(bytes)).data);
  return readStoredState(storage);
}

it('exports, restores and reloads arbitrary data unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(appDataArbitrary, async data => {
      expect(sortData(await transferData(data))).toEqual(sortData(data));
    }),
    { seed: 2027 },
  );
});

it.each([
  ['emoji', '🙂'],
  ['control characters', '\u0001'],
])('keeps %s at every length limit', async (_, character) => {
  const name = character.repeat(40);
  const data = buildAppData({
    settings: buildSettings({ currencySymbol: character.repeat(4) }),
    noteCategories: [buildNoteCategory({ name })],
    notes: [
      buildNote({
        title: character.repeat(200),
        body: character.repeat(200_000),
      }),
    ],
    projects: [buildProject({ id: 'project', name: character.repeat(60) })],
    budgetCategories: [buildBudgetCategory({ id: 'category', name })],
    budgetItems: [
      buildBudgetItem({
        name: character.repeat(80),
        note: character.repeat(500),
      }),
    ],
    expenseCategories: [buildExpenseCategory({ id: 'food', name })],
    expenses: [buildExpense({ note: character.repeat(200) })],
  });

  expect(sortData(await transferData(data))).toEqual(sortData(data));
});
