import {
  parseBackup,
  serializeBackup,
} from '../../../src/domain/backup/backupFile';
import { buildAppData, buildExpense, buildNote } from '../../../test/factories';
import version1Backup from '../../../test/fixtures/version1Backup.json';

const EXPORTED_AT = '2027-01-10T15:00:00.000Z';
const BACKUP_TEXT = JSON.stringify(version1Backup, null, 2);
const FOREIGN_MESSAGE = "This file isn't a Ringleaf backup.";

function parseText(text: string) {
  return parseBackup(new TextEncoder().encode(text));
}

function parseWith(overrides: object) {
  return parseText(JSON.stringify({ ...version1Backup, ...overrides }));
}

function parseWithExpense(overrides: object) {
  return parseWith({
    expenses: [buildExpense(), { ...buildExpense(), ...overrides }],
  });
}

describe('parseBackup', () => {
  it('opens a version 1 backup whole', async () => {
    const { app, schemaVersion, exportedAt, ...version1Data } = version1Backup;

    const backup = await parseText(BACKUP_TEXT);

    expect([app, schemaVersion]).toEqual(['notes-budget-expense', 1]);
    expect(backup).toEqual({
      exportedAt,
      data: {
        ...version1Data,
        settings: { ...version1Data.settings, schemaVersion: 2 },
        budgetItems: [{ ...version1Data.budgetItems[0], payments: [] }],
        recurringExpenses: [],
      },
    });
  });

  it.each([
    ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
    ['CRLF line endings', BACKUP_TEXT.replace(/\n/g, '\r\n')],
    [
      'another key order',
      JSON.stringify(
        Object.fromEntries(Object.entries(version1Backup).reverse()),
      ),
    ],
    ['unknown keys', BACKUP_TEXT.replace(/"id":/g, '"extra": [1], "id":')],
    ['escaped characters', BACKUP_TEXT.replace('€', '\\u20ac')],
    [
      'keys of version 2 in a version 1 file',
      JSON.stringify({ ...version1Backup, recurringExpenses: 7 }),
    ],
  ])('gives the same result with %s', async (_, text) => {
    expect(await parseText(text)).toEqual(await parseText(BACKUP_TEXT));
  });

  it.each([
    ['2027-01-10T15:00:00Z', '2027-01-10T15:00:00.000Z'],
    ['2027-01-10T15:00:00.123456+05:30', '2027-01-10T09:30:00.123Z'],
    ['2027-01-10 15:00:00+01', '2027-01-10T14:00:00.000Z'],
    ['2027-01-10T15:00', '2027-01-10T18:00:00.000Z'],
    ['2027-01-10', '2027-01-10T03:00:00.000Z'],
  ])(
    'reads the timestamp %s as %s in São Paulo',
    async (createdAt, expected) => {
      const { data } = await parseWithExpense({ createdAt });

      expect(data.expenses[1]?.createdAt).toBe(expected);
    },
  );

  it('accepts duplicate goals, unknown icons and ids of any form', async () => {
    const goal = { month: 'default', categoryId: null, amount: 100 };
    const overrides = {
      goals: [
        { ...goal, id: '1' },
        { ...goal, id: 'goals/2' },
      ],
      expenseCategories: [{ id: '1', name: 'Pets', icon: '🐈' }],
      expenses: [],
    };

    expect((await parseWith(overrides)).data).toMatchObject(overrides);
  });

  it('repairs a dangling reference', async () => {
    const { data } = await parseWithExpense({ categoryId: 'missing' });

    expect(data.expenses[1]?.categoryId).toBe('uncategorised');
  });

  it.each([
    ['a zero-byte file', '', 'The file is empty.'],
    [
      'a truncated file',
      BACKUP_TEXT.slice(0, 900),
      'The file is incomplete or damaged.',
    ],
    ['plain text', 'Buy milk', FOREIGN_MESSAGE],
    ['JSON null', 'null', FOREIGN_MESSAGE],
    ['the JSON of another app', '{"app":"other"}', FOREIGN_MESSAGE],
  ])('refuses %s', async (_, text, message) => {
    await expect(parseText(text)).rejects.toThrow(message);
  });

  it.each(['utf16le', 'latin1'] as const)('refuses %s text', async encoding => {
    const bytes = Buffer.from(`\ufeff${BACKUP_TEXT}`, encoding);

    await expect(parseBackup(bytes)).rejects.toThrow(
      "The file isn't UTF-8 text.",
    );
  });

  it.each([
    [
      { schemaVersion: 3, settings: null },
      'It was made by a newer version of Ringleaf. Update the app, then try again.',
    ],
    [{ schemaVersion: 0 }, 'The backup has an invalid schema version: “0”.'],
    [{ settings: undefined }, 'The backup has no settings.'],
    [
      { settings: { ...version1Backup.settings, theme: 'pink' } },
      'The backup has an invalid theme: “pink”.',
    ],
    [{ goals: undefined }, 'The list of goals is missing.'],
    [{ notes: [null] }, 'Note 1 is damaged.'],
    [
      { notes: [buildNote({ id: 'a' }), buildNote({ id: 'a' })] },
      'Two notes have the same id: “a”.',
    ],
  ])('names the cause for a backup with %j', async (overrides, message) => {
    await expect(parseWith(overrides)).rejects.toThrow(message);
  });

  it.each([
    [{ date: '2027-02-31' }, 'Expense 2 has an invalid date: “2027-02-31”.'],
    [
      { createdAt: '2027-02-31T10:00:00.000Z' },
      'Expense 2 has an invalid creation time: “2027-02-31T10:00:00.000Z”.',
    ],
    [
      { createdAt: '9999-12-31T23:00-05:00' },
      'Expense 2 has an invalid creation time: “9999-12-31T23:00-05:00”.',
    ],
    [{ amount: 4.5 }, 'Expense 2 has an invalid amount: “4.5”.'],
    [
      { amount: '450' },
      'Expense 2 has an invalid amount: “450”. Use a whole number of hundredths',
    ],
    [{ id: 'a\0b' }, 'Expense 2 has an invalid id'],
    [{ id: 'a\ud83d' }, 'Expense 2 has an invalid id'],
    [{ id: 'a'.repeat(1001) }, 'Expense 2 has an invalid id'],
    [{ categoryId: undefined }, 'Expense 2 has no category id.'],
    [
      { note: '🙂'.repeat(201) },
      `Expense 2 has an invalid note: “${'🙂'.repeat(39)}…”. Use at most 200 characters.`,
    ],
  ])(
    'names the record and the field for invalid expense %#',
    async (overrides, message) => {
      await expect(parseWithExpense(overrides)).rejects.toThrow(message);
    },
  );

  it('reports progress through a large file', async () => {
    const expenses = Array.from({ length: 5000 }, () => buildExpense());
    const bytes = await serializeBackup({
      exportedAt: EXPORTED_AT,
      data: buildAppData({ expenses }),
    });
    const onProgress = jest.fn();

    await parseBackup(bytes, { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [expect.closeTo(0.5)],
      [expect.closeTo(1)],
    ]);
  });
});

describe('serializeBackup', () => {
  it('writes the keys of the format and nothing else', async () => {
    const data = { ...buildAppData(), lastExportedAt: EXPORTED_AT };

    const bytes = await serializeBackup({ exportedAt: EXPORTED_AT, data });

    expect(JSON.parse(new TextDecoder().decode(bytes))).toEqual({
      app: 'notes-budget-expense',
      schemaVersion: 2,
      exportedAt: EXPORTED_AT,
      ...buildAppData(),
    });
  });

  it('refuses a record that restore would refuse', async () => {
    const data = buildAppData({ expenses: [buildExpense({ amount: 0 })] });

    await expect(
      serializeBackup({ exportedAt: EXPORTED_AT, data }),
    ).rejects.toThrow('Expense 1 has an invalid amount');
  });

  it('refuses a size that restore would refuse', async () => {
    const backup = { exportedAt: EXPORTED_AT, data: buildAppData() };

    await expect(
      serializeBackup(backup, { maxByteCount: 100 }),
    ).rejects.toThrow('that a backup can hold');
  });
});
