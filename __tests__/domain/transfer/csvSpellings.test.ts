import { readSampleText } from '../../../test/transferFiles';
import { planCsv, previewCsv } from '../../../test/transferPlans';

const SAMPLE = readSampleText('expenses.csv');
const SAMPLE_ROWS = [
  ['2027-01-03', 420, 'Food', 'Café au lait'],
  ['2027-01-03', 420, 'Food', 'Café au lait'],
  ['2027-01-05', 123456, 'Bills', 'Rent, January'],
  ['2026-12-14', 1999, 'Pets', 'Food for the "big" cat'],
  ['2026-12-28', 4500, 'Transport', 'Train tickets'],
];
const DELIMITER = /,(?! )/g;
const ISO_DATE = /(\d{4})-(\d\d)-(\d\d)/g;
const SEMICOLONS = SAMPLE.replace(DELIMITER, ';');
const DECIMAL_COMMAS = SEMICOLONS.replace(/\./g, ',');

describe('differently saved copies of a CSV file', () => {
  it.each([
    ['no change', SAMPLE],
    ['a byte order mark', `\ufeff${SAMPLE}`],
    ['CRLF', SAMPLE.replace(/\n/g, '\r\n')],
    ['CR', SAMPLE.replace(/\n/g, '\r')],
    ['mixed line endings', SAMPLE.replace('\n', '\r\n')],
    ['no final line ending', SAMPLE.trimEnd()],
    ['blank lines', SAMPLE.replace(/\n/g, '\n  \n,,,\n')],
    ['decomposed accents', SAMPLE.normalize('NFD')],
    ['semicolons', SEMICOLONS],
    ['tabs', SAMPLE.replace(DELIMITER, '\t')],
    ['a space after each comma', SAMPLE.replace(DELIMITER, ', ')],
    ['a delimiter after each row', SAMPLE.replace(/(?<!Note)\n/g, ',\n')],
    ['decimal commas', DECIMAL_COMMAS],
    ['grouping points', DECIMAL_COMMAS.replace('1234', '1.234')],
    ['currency symbols', SAMPLE.replace(/,(\d)/g, ',$$$1')],
    ['negative amounts only', SAMPLE.replace(/,(\d)/g, ',-$1')],
    ['a title', `Spending, winter\n\nExported,2027-01-10\n${SAMPLE}`],
    ['a separator line', `sep=;\n${SEMICOLONS}`],
    ['a totals row', `${SAMPLE}Total,1307.95,,\n`],
    ['NUL padding', SAMPLE.replace('tickets', 'tickets\0\0')],
    ['another spelling of a category', SAMPLE.replace('Bills', 'BILLS.')],
    [
      'German headers',
      SAMPLE.replace(/^.*/, 'Datum,Betrag (€),Kategorie,Notiz'),
    ],
    ['day-first dates', SAMPLE.replace(ISO_DATE, '$3.$2.$1')],
    ['month-first dates', SAMPLE.replace(ISO_DATE, '$2/$3/$1')],
  ])('gives the same expenses with %s', async (_change, content) => {
    expect((await previewCsv(content)).rows).toEqual(SAMPLE_ROWS);
  });

  it.each([
    ['Windows-1252', Buffer.from(SAMPLE, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')],
    ['UTF-16 without a mark', Buffer.from('Date,Amount\n', 'utf16le')],
  ])('says how to save a file in %s', async (_encoding, bytes) => {
    await expect(planCsv(bytes)).rejects.toThrow(/isn't UTF-8.*CSV UTF-8/);
  });
});

describe('date cells', () => {
  it.each([
    '2027/1/31',
    '2027.01.31',
    '20270131',
    '2027年1月31日',
    '2027-01-31T23:30:00Z',
    '2027-01-31 08:15:00 +0100',
    '31/01/2027',
    '1/31/27',
    '1/31/2027 9:05 PM',
    '31 Jan 2027',
    '31-Jan-27',
    '31JAN2027',
    '31. Januar 2027',
    '31 de enero de 2027',
    'January 31st, 2027',
    'Sun, Jan 31, 2027',
    'Sonntag, 31. Januar 2027',
    'So., 31.01.2027',
    '31.01.2027 um 14:30 Uhr',
    'dimanche 31 janvier 2027',
    '31/01/2027 à 14h30',
    'domingo, 31 de jan. de 2027',
    '31/01/2027 às 14:30',
    '2027-01-31 14:30:00 (IST)',
    '46418',
  ])('reads %s', async text => {
    const { rows } = await previewCsv(`Date;Amount\n${text};5`);

    expect(rows).toEqual([['2027-01-31', 500, 'Other', '']]);
  });

  it.each([
    '2027-02-31',
    '13/13/2027',
    '0027-01-31',
    'Jan 31',
    'soon',
    'Saldo 31.01.2027',
  ])('skips %s', async text => {
    const { skipped } = await previewCsv(`Date;Amount\n${text};5`);

    expect(skipped).toEqual([
      { source: `Row 2: ${text}`, reason: "The date can't be read" },
    ]);
  });
});

describe('amount cells', () => {
  it.each([
    ['R$ 1.234,56', 123456],
    ["CHF 1'234.50", 123450],
    ['1\u00a0234,5 €', 123450],
    ['1,234,567', 123456700],
    ['12,-', 1200],
    ['Rs. 1,23,456/-', 12345600],
    ['Rs.500', 50000],
    ['Rs.25000', 2500000],
    ['Rp 1.500.000', 150000000],
    ['C$4.20', 420],
    ['+4.20', 420],
    ['-$4.20', 420],
    ['$-4.20', 420],
    ['−4,20 €', 420],
    ['(4.20)', 420],
    ['4.20-', 420],
    ['4.20 DR', 420],
    ['４．２０', 420],
    ['4.2000', 420],
    ['0.500', 50],
    ['4.2E+01', 4200],
    ['19.990000000000002', 1999],
    ['99999999.99', 9_999_999_999],
  ])('reads %s as %i', async (text, expected) => {
    const { expenses } = await previewCsv(`Date;Amount\n2027-01-31;${text}`);

    expect(expenses.map(({ amount }) => amount)).toEqual([expected]);
  });

  it.each([
    'n/a',
    '#REF!',
    '-',
    '5-10',
    'about 5',
    '3 50',
    '5 mil',
    '4.2055',
    '100000000',
  ])('skips %s', async text => {
    const { skipped } = await previewCsv(`Date;Amount\n2027-01-31;${text}`);

    expect(skipped).toEqual([
      {
        source: `Row 2: ${text}`,
        reason: expect.stringContaining("The amount isn't a number"),
      },
    ]);
  });
});
