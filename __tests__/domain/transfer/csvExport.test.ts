import fc from 'fast-check';
import { exportExpenses } from '../../../src/domain/transfer/expenses/exportExpenses';
import { exportBudgetItems } from '../../../src/domain/transfer/exportBudgetItems';
import {
  buildAppData,
  buildBudgetCategory,
  buildBudgetItem,
  buildExpense,
  buildPayment,
} from '../../../test/factories';
import { previewCsv } from '../../../test/transferPlans';

function toLines(bytes: Uint8Array): string[] {
  return Buffer.from(bytes).toString().split('\r\n');
}

describe('exportExpenses', () => {
  const data = buildAppData({
    expenses: [
      buildExpense({
        date: '2027-01-05',
        amount: 123456,
        note: 'Rent, "flat"',
      }),
      buildExpense({ date: '2027-01-03', amount: 420, note: 'Café' }),
    ],
  });

  it('writes a byte order mark, a header and CRLF rows, oldest first', () => {
    expect(toLines(exportExpenses(data, '.'))).toEqual([
      '\ufeffDate,Amount,Category,Note',
      '2027-01-03,4.20,Food,Café',
      '2027-01-05,1234.56,Food,"Rent, ""flat"""',
      '',
    ]);
  });

  it('uses semicolons where the decimal separator is a comma', () => {
    expect(toLines(exportExpenses(data, ','))[1]).toBe(
      '2027-01-03;"4,20";Food;Café',
    );
  });

  it.each([
    ['=1+1', `"'=1+1"`],
    ['+49 30', `"'+49 30"`],
    ['-5 off', `"'-5 off"`],
    ['@home', `"'@home"`],
    ['=A1\nB', `"'=A1\nB"`],
    ["'=1", `"''=1"`],
    ['a;=1', '"a;=1"'],
    ['Bread; milk', '"Bread; milk"'],
    ['007', "'007"],
    ['1e3', "'1e3"],
    ['1/2', "'1/2"],
    ['4111111111111111111', "'4111111111111111111"],
    ["'007", "''007"],
    ['(5)', "'(5)"],
    ['5 €', "'5 €"],
    ['Jan 5', "'Jan 5"],
    ['Market 5', 'Market 5'],
    ['42', '42'],
    ["'tis", "'tis"],
  ])('keeps the note %j as text, and reads it back', async (note, expected) => {
    const bytes = exportExpenses(
      buildAppData({ expenses: [buildExpense({ note })] }),
      '.',
    );

    expect(toLines(bytes)[1]).toBe(`2027-01-10,45.00,Food,${expected}`);
    expect((await previewCsv(bytes)).expenses[0]?.note).toBe(note);
  });

  it('round-trips, and adds nothing to the data that it came from', async () => {
    const character = fc.constantFrom(...'=+-@\'",;\t\n |aé🌴10');
    const expense = fc.record({
      amount: fc.integer({ min: 1, max: 9_999_999_999 }),
      note: fc.string({ unit: character }).map(note => note.trim()),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(expense, { minLength: 1 }),
        fc.constantFrom('.', ','),
        async (values, separator) => {
          const original = buildAppData({ expenses: values.map(buildExpense) });
          const bytes = exportExpenses(original, separator);

          expect((await previewCsv(bytes)).expenses).toMatchObject(values);
          expect((await previewCsv(bytes, { data: original })).rows).toEqual(
            [],
          );
        },
      ),
      { seed: 8, numRuns: 200 },
    );
  });
});

describe('exportBudgetItems', () => {
  it('writes the items by category with their payment figures', () => {
    const categories = [
      buildBudgetCategory({ id: 'stay', name: 'Stay' }),
      buildBudgetCategory({ id: 'food', name: '=Food' }),
    ];
    const items = [
      buildBudgetItem({
        categoryId: 'stay',
        actual: 60_000,
        payments: [
          buildPayment({ amount: 20_000, paid: true, dueDate: '2027-01-01' }),
          buildPayment({ amount: 30_000, dueDate: '2027-05-01' }),
          buildPayment({ amount: 10_000, dueDate: '2027-03-01' }),
        ],
      }),
      buildBudgetItem({
        name: 'Dinner',
        categoryId: 'food',
        planned: 0,
        actual: 4550,
        paid: true,
        note: '@pier',
      }),
    ];

    expect(toLines(exportBudgetItems(items, categories, '.'))).toEqual([
      '\ufeffItem,Category,Planned,Actual,Paid,Paid so far,Still to pay,Next payment due,Note',
      `Dinner,"'=Food",0.00,45.50,Yes,45.50,0.00,,"'@pier"`,
      'Hotel,Stay,500.00,600.00,No,200.00,400.00,2027-03-01,',
      '',
    ]);
  });
});
