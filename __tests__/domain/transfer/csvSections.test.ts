import { previewCsv } from '../../../test/transferPlans';

const RENT = 'Date,Note,Amount\n2027-01-02,Rent,800';
const SALARY = 'Date,Note,Amount\n2027-01-01,Salary,2000';

async function getImportedNotes(content: string) {
  return (await previewCsv(content)).expenses.map(({ note }) => note);
}

describe('a file with several tables', () => {
  it.each([
    ['after', `Expenses\n${RENT}\n\nIncome\n${SALARY}`],
    ['before', `Income\n${SALARY}\n\nExpenses\n${RENT}`],
  ])('leaves out a table of income %s the expenses', async (_, content) => {
    expect(await getImportedNotes(content)).toEqual(['Rent']);
  });

  it('names the title as the reason to skip income', async () => {
    const { skipped } = await previewCsv(`${RENT}\nIncome\n${SALARY}`);

    expect(skipped.at(-1)).toEqual({
      source: 'Row 5: 2027-01-01 Salary 2000',
      reason: expect.stringMatching(/^Below a title that says income/),
    });
  });

  it('continues below a repeated header', async () => {
    expect(
      await getImportedNotes(
        `${RENT}\nFebruary\nDate,Note,Amount\n2027-02-02,Gas,9`,
      ),
    ).toEqual(['Rent', 'Gas']);
  });

  it('skips a table with other columns', async () => {
    const { skipped } = await previewCsv(
      `${RENT}\nDate,Note,Balance,Amount\n2027-01-03,Tea,1188,12`,
    );

    expect(skipped.at(-1)).toEqual({
      source: 'Row 4: 2027-01-03 Tea 1188 12',
      reason: expect.stringMatching(/^In a second table with other columns/),
    });
  });
});
