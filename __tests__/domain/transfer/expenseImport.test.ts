import fc from 'fast-check';
import * as v from 'valibot';
import {
  expenseCategorySchema,
  expenseSchema,
} from '../../../src/domain/expenses/schemas';
import { buildExpense } from '../../../test/factories';
import { readSampleText } from '../../../test/transferFiles';
import { planCsv, previewCsv } from '../../../test/transferPlans';

const SAMPLE = readSampleText('expenses.csv');

describe('records', () => {
  it('creates only the categories of added rows', async () => {
    const { expenseCategories } = await previewCsv(
      `${SAMPLE}2027-01-06,0,Gifts,\n2027-01-06,1,PETS,\n`,
    );

    expect(expenseCategories).toEqual([
      { id: expect.any(String), name: 'Pets', icon: 'shapes' },
    ]);
  });

  it('shortens a long note and says so', async () => {
    const { expenses, adjusted } = await previewCsv(
      `Date,Amount,Note\n2027-01-03,5,${'🌴'.repeat(201)}`,
    );

    expect(expenses[0]?.note).toBe(`${'🌴'.repeat(199)}…`);
    expect(adjusted[0]?.reason).toBe('The note is shortened to 200 characters');
  });

  it.each([
    'Date,Amount,Note\n2027-01-03,$5,A\n2027-01-03,€6,B\n2027-01-03,$7,C',
    'Date,Amount,Note\n2027-01-03,5,A\n2027-01-03,¥600,B\n2027-01-03,7,C',
    'Date,Amount,Note,Currency\n2027-01-03,5,A,USD\n2027-01-03,6,B,EUR\n2027-01-03,7,C,USD',
  ])('points out a row in another currency in %j', async content => {
    expect((await previewCsv(content)).adjusted).toEqual([
      {
        source: 'Row 3: B',
        reason: expect.stringContaining('another currency'),
      },
    ]);
  });

  it('does not take the original currency for that of the amount', async () => {
    const { adjusted } = await previewCsv(
      'Date,Amount (EUR),Original Currency\n2027-01-03,5,EUR\n2027-01-03,6,GBP',
    );

    expect(adjusted).toEqual([]);
  });

  it('keeps two new categories apart whose names differ by more than case', async () => {
    const { expenseCategories } = await previewCsv(
      'Date,Amount,Category\n2027-01-03,5,A part\n2027-01-03,6,Apart\n2027-01-03,7,APART',
    );

    expect(expenseCategories.map(({ name }) => name)).toEqual([
      'A part',
      'Apart',
    ]);
  });

  it('gives records that pass the schemas for any cells', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 250, size: 'max' });
    const amount = fc.stringMatching(/^[$(-]?\d{1,9}([.,]\d{1,2})?$/);
    await fc.assert(
      fc.asyncProperty(amount, text, text, async (...cells) => {
        const quotedCells = cells.map(cell => `"${cell.replace(/"/g, '""')}"`);
        const { expenses, expenseCategories } = await previewCsv(
          `Date,Amount,Category,Note\n2027-01-03,${quotedCells.join()}`,
        );
        expect(v.is(v.array(expenseSchema), expenses)).toBe(true);
        expect(v.is(v.array(expenseCategorySchema), expenseCategories)).toBe(
          true,
        );
      }),
      { seed: 8 },
    );
  });

  it('reports rising progress up to 1', async () => {
    const ratios: number[] = [];

    await previewCsv(`Date,Amount\n${'2027-01-03,5\n'.repeat(5000)}`, {
      onProgress: ratio => ratios.push(ratio),
    });

    expect(ratios).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('importing again', () => {
  async function importSample() {
    const { expenses, categories } = await previewCsv(SAMPLE);
    return { expenses, expenseCategories: categories };
  }

  it.each([
    ['the same file', SAMPLE, {}],
    ['a differently saved copy', SAMPLE.replace(/,(\d)/g, ',$$$1'), {}],
    ['the same file under another mapping', SAMPLE, { note: null }],
  ])('adds nothing for %s', async (_case, content, columns) => {
    const { rows, skipped, expenseCategories } = await previewCsv(content, {
      data: await importSample(),
      columns,
    });

    expect([rows, expenseCategories]).toEqual([[], []]);
    expect(skipped.map(({ reason }) => reason)).toEqual(
      Array(5).fill('Already in Ringleaf'),
    );
  });

  it('adds nothing after the imported expenses were edited', async () => {
    const data = await importSample();
    data.expenses = data.expenses.map(expense => ({ ...expense, amount: 1 }));

    expect((await previewCsv(SAMPLE, { data })).rows).toEqual([]);
  });

  it('adds the first of two identical rows again after it was deleted', async () => {
    const data = await importSample();
    data.expenses = data.expenses.slice(1);

    expect((await previewCsv(SAMPLE, { data })).rows).toEqual([
      ['2027-01-03', 420, 'Food', 'Café au lait'],
    ]);
  });

  it('matches a typed expense with only one of two identical rows', async () => {
    const typedExpense = buildExpense({
      date: '2027-01-03',
      amount: 420,
      note: 'Café au lait',
    });

    const { rows } = await previewCsv(SAMPLE, {
      data: { expenses: [typedExpense] },
    });

    expect(rows.map(([, amount]) => amount)).toEqual([420, 123456, 1999, 4500]);
  });
});

describe('rejected files', () => {
  it.each([
    ['an empty file', '\n\n', 'This file is empty'],
    ['a header alone', 'Date,Amount\n', 'column names but no rows'],
    ['prose', 'Dear diary\nIt rained', 'No table was found'],
    [
      'an open quote',
      SAMPLE.replace('Train', '"Train'),
      'Row 6 has a quotation mark',
    ],
    [
      'too many rows',
      `Date,Amount\n${'1,5\n'.repeat(100_001)}`,
      'more than 100,000 rows',
    ],
    ['too many columns', 'a,'.repeat(101), 'more than 100 columns'],
  ])('names the cause for %s', async (_case, content, expected) => {
    await expect(planCsv(content)).rejects.toThrow(expected);
  });

  it('refuses a category column of distinct values', async () => {
    const rows = Array.from(
      { length: 201 },
      (_, index) => `2027-01-03,5,Shop ${index}`,
    );

    expect(
      await planCsv(`Date,Amount,Category\n${rows.join('\n')}`),
    ).toMatchObject({
      status: 'incomplete',
      instruction: expect.stringContaining('201 categories'),
    });
  });
});
