import { readSampleText } from '../../../test/transferFiles';
import { planCsv, previewCsv } from '../../../test/transferPlans';

const SAMPLE = readSampleText('expenses.csv');
const STATEMENT = readSampleText('bank-statement.csv');

async function getQuestions(content: string) {
  const { questions } = await planCsv(content);
  return questions.map(({ prompt, options }) => [
    prompt,
    ...options.map(({ label, example }) => `${label}: ${example}`),
  ]);
}

describe('ambiguous files', () => {
  it('asks about the date order and the sign, and adds nothing meanwhile', async () => {
    expect((await planCsv(STATEMENT)).status).toBe('incomplete');
    expect(await getQuestions(STATEMENT)).toEqual([
      [
        'Which date is 02/01/2027?',
        'Day first: January 2, 2027',
        'Month first: February 1, 2027',
      ],
      [
        'Which amounts are spending?',
        'Negative amounts: 5 rows, such as -4,20',
        'Positive amounts: 1 row, such as 2.400,00',
      ],
    ]);
  });

  it('applies the answers and lists every skipped row', async () => {
    const { rows, skipped } = await previewCsv(STATEMENT, {
      answers: { dateOrder: 'dayFirst', spendingSign: 'negative' },
    });

    expect(rows[1]).toEqual([
      '2027-01-04',
      115000,
      'Housing',
      'Rent for January',
    ]);
    expect(skipped).toEqual([
      { source: 'Row 6: Salary', reason: 'Income, not spending' },
      { source: 'Row 10: pending', reason: expect.stringContaining('amount') },
      { source: 'Row 12: Closing balance', reason: 'No date' },
    ]);
  });

  it('offers year first for two-digit years', async () => {
    expect(await getQuestions('Date,Amount\n26-12-14,5')).toEqual([
      [
        'Which date is 26-12-14?',
        'Day first: December 26, 2014',
        'Year first: December 14, 2026',
      ],
    ]);
  });

  it('does not ask when both orders give the same dates', async () => {
    expect(await getQuestions('Date,Amount\n01/01/2027,5')).toEqual([]);
  });

  it('asks when rows contradict each other, and keeps the unambiguous dates', async () => {
    const content = 'Date,Amount\n13/01/2027,1\n01/14/2027,2\n02/01/2027,3';

    const { rows } = await previewCsv(content, {
      answers: { dateOrder: 'dayFirst' },
    });

    expect(await getQuestions(content)).toHaveLength(1);
    expect(rows.map(([date]) => date)).toEqual([
      '2027-01-13',
      '2027-01-14',
      '2027-01-02',
    ]);
  });

  it('asks what a separator before three digits means', async () => {
    expect(await getQuestions('Date;Amount\n2027-01-03;€1.500')).toEqual([
      [
        'What does the point in 1.500 separate?',
        'Thousands: 1500',
        'Decimals: Less than 2',
      ],
    ]);
  });

  it.each([
    [',', 150000],
    ['.', 150],
  ] as const)(
    'reads 1.500 with the decimal separator %s as %i',
    async (decimalSeparator, expected) => {
      const { expenses } = await previewCsv('Date;Amount\n2027-01-03;1.500', {
        answers: { decimalSeparator },
      });

      expect(expenses[0]?.amount).toBe(expected);
    },
  );

  it.each(['4,20', '2.000.000'])(
    'reads 1.500 as grouped beside %s',
    async text => {
      const { expenses } = await previewCsv(
        `Date;Amount\n2027-01-03;1.500\n2027-01-04;${text}`,
      );

      expect(expenses[0]?.amount).toBe(150000);
    },
  );
});

describe('columns', () => {
  it.each([
    [
      'debit and credit columns',
      'Value date,Details,Credit,Debit,Balance\n2027-01-03,Tea,,4.20,90\n2027-01-04,Pay,50,,140',
    ],
    [
      'two amount columns',
      'Date,Credit Amount,Debit Amount,Memo\n2027-01-03,,4.20,Tea\n2027-01-04,50,,Pay',
    ],
    [
      'a column that marks income',
      'Date,Debit/Credit,Amount (EUR),Payee\n2027-01-03,Debit,4.20,Tea\n2027-01-04,Credit,50,Pay',
    ],
    [
      'amounts marked CR',
      'Date,Amount,Memo\n2027-01-03,4.20,Tea\n2027-01-04,50.00 CR,Pay',
    ],
    [
      'income, expenses and a total',
      'Date,Note,Income,Expenses,Total\n2027-01-02,Pay,50,,50\n2027-01-03,Tea,,4.20,45.80',
    ],
    [
      'a running total',
      'Date,Note,Running total,Total paid\n2027-01-03,Tea,90,4.20',
    ],
    [
      'an amount in a foreign currency',
      'Date,Note,Original Amount,Amount (EUR)\n2027-01-03,Tea,660,4.20',
    ],
    ['a unit cost', 'Date,Item,Unit cost,Total cost\n2027-01-03,Tea,2.10,4.20'],
    [
      'a type column that names only income in known words',
      'Date,Note,Amount,Type\n2027-01-03,Tea,4.20,Card purchase\n2027-01-04,Pay,50,Credit',
    ],
    ['no header', '2027-01-03,Tea,4.20'],
    [
      'the name of the account',
      'Date,Account name,Partner name,Amount\n2027-01-03,Main,Tea,4.20',
    ],
    ['an empty note column', 'Date,Amount,Note,Payee\n2027-01-03,4.20,,Tea'],
    [
      'unknown date and amount headers',
      'Päivä,Määrä,Memo\n2027-01-03,4.20,Tea',
    ],
  ])('finds the spending in a file with %s', async (_layout, content) => {
    expect((await previewCsv(content)).rows).toEqual([
      ['2027-01-03', 420, 'Other', 'Tea'],
    ]);
  });

  it('keeps the first row of a file without a header', async () => {
    const { rows } = await previewCsv('2027-01-03,4.20,Tea', {
      columns: { note: 2 },
    });

    expect(rows).toEqual([['2027-01-03', 420, 'Other', 'Tea']]);
  });

  it('leaves the choice between two unnamed number columns to the user', async () => {
    expect(await planCsv('2027-01-03,4.20,95.80')).toMatchObject({
      status: 'incomplete',
      instruction: 'Choose the columns that hold the date and the amount.',
    });
  });

  it('leaves the choice between two equally named amounts to the user', async () => {
    const plan = await planCsv(
      'Date,Source amount,Target amount\n2027-01-03,45.10,38.50',
    );

    expect(plan.status).toBe('incomplete');
  });

  it('does not take a credit card for income', async () => {
    const { expenses } = await previewCsv(
      'Date,Amount,Payment method\n2027-01-02,80,Debit\n2027-01-03,120,Credit',
    );

    expect(expenses.map(({ amount }) => amount)).toEqual([8000, 12000]);
  });

  it.each([
    [
      'Date,Amount,Payee,Memo\n2027-01-03,5,Shop,Party',
      'Column: Memo',
      "A text column isn't imported",
    ],
    [
      'Date,Amount,Type\n2027-01-03,5,Income\n2027-01-03,200,Transfer',
      'Row 3: 200',
      'A transfer',
    ],
    [
      'Date,Category,Amount,Note\n2027-01-02,Rent,1,200.00',
      'Row 2: 200.00',
      'The amount may continue in the next cell',
    ],
  ])('warns about %j', async (content, source, reason) => {
    expect((await previewCsv(content)).adjusted).toEqual([
      { source, reason: expect.stringContaining(reason) },
    ]);
  });

  it('lists a row with a date and an amount above the header as skipped', async () => {
    const { skipped } = await previewCsv(
      `Title\nBalance,2027-01-01,500\n${SAMPLE}`,
    );

    expect(skipped).toEqual([
      {
        source: 'Row 2: Balance 2027-01-01 500',
        reason: 'Above the column names',
      },
    ]);
  });

  it('skips a row that an unquoted decimal comma has split', async () => {
    const { rows, skipped } = await previewCsv(
      `${SAMPLE}2027-01-06,4,20,Food,\n`,
    );

    expect(rows).toHaveLength(5);
    expect(skipped[0]?.reason).toMatch(/^More cells than columns/);
  });
});
