import * as v from 'valibot';
import { createFixture } from '../../dev/fixtures/createFixture';
import { createLargeData } from '../../dev/fixtures/large';
import { COLLECTION_NAMES } from '../../src/domain/appData';
import { getRecordSchemas } from '../../src/domain/recordSchemas';
import {
  SCHEMA_VERSION,
  settingsSchema,
} from '../../src/domain/settings/schemas';
import { sumBy } from '../../src/utils/records';

const TODAY = '2027-01-10';

describe.each([
  ['sample', () => createFixture('sample', TODAY)],
  ['boundary-values', () => createFixture('boundary-values', TODAY)],
  ['large', () => createLargeData(TODAY, 0.05)],
])('the %s fixture', (_name, createData) => {
  const data = createData();

  it('satisfies the schemas', () => {
    const schemas = getRecordSchemas(SCHEMA_VERSION);

    const invalidRecords = COLLECTION_NAMES.flatMap(name =>
      data[name].filter(record => !v.is(schemas[name] ?? v.never(), record)),
    );

    expect(invalidRecords).toEqual([]);
    expect(v.is(settingsSchema, data.settings)).toBe(true);
  });

  it('has unique ids in each collection', () => {
    const namesWithDuplicates = COLLECTION_NAMES.filter(
      name => new Set(data[name].map(({ id }) => id)).size < data[name].length,
    );

    expect(namesWithDuplicates).toEqual([]);
  });

  it('is deterministic', () => {
    expect(createData()).toEqual(data);
  });
});

it.each(['2027-01-01', '2027-03-31', '2028-02-29'])(
  'gives the sample 13 months of expenses that end on %s',
  today => {
    const dates = createFixture('sample', today).expenses.map(
      ({ date }) => date,
    );

    expect(new Set(dates.map(date => date.slice(0, 7))).size).toBe(13);
    expect(dates.sort().at(-1)).toBe(today);
  },
);

it('gives the large fixture 5,000 notes of about 2 KB, 20,000 expenses and 500 items a project', () => {
  const { notes, expenses, budgetItems } = createFixture('large', TODAY);

  expect(notes).toHaveLength(5000);
  expect(sumBy(notes, ({ body }) => body.length) / 5_000_000).toBeCloseTo(2, 0);
  expect(expenses).toHaveLength(20_000);
  expect(budgetItems).toHaveLength(1000);
});
