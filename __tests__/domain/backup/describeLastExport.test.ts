import { describeLastExport } from '../../../src/domain/backup/describeLastExport';

it.each([
  [null, 'Not exported yet'],
  ['2027-01-10T15:00:00.000Z', 'Last exported today'],
  ['2027-01-10T01:00:00.000Z', 'Last exported yesterday'],
  ['2027-01-07T15:00:00.000Z', 'Last exported 3 days ago'],
  ['2026-10-03T15:00:00.000Z', 'Last exported Oct 3, 2026'],
  ['2027-01-12T15:00:00.000Z', 'Last exported Jan 12'],
])(
  'describes %s on 10 January in São Paulo as "%s"',
  (exportedAt, expected) => {
    expect(describeLastExport(exportedAt, '2027-01-10')).toBe(expected);
  },
);
