import fc from 'fast-check';
import {
  getDateAfter,
  listDatesBetween,
} from '../../../src/domain/expenses/schedule';
import { FREQUENCIES } from '../../../src/domain/expenses/schemas';
import { addToDate } from '../../../src/utils/dates';

it.each([
  [
    'monthly',
    '2027-01-30',
    '2027-04-30',
    ['2027-02-28', '2027-03-30', '2027-04-30'],
  ],
  [
    'monthly',
    '2027-12-31',
    '2028-03-31',
    ['2028-01-31', '2028-02-29', '2028-03-31'],
  ],
  ['weekly', '2018-10-28', '2018-11-17', ['2018-11-04', '2018-11-11']],
  [
    'yearly',
    '2024-02-29',
    '2028-03-01',
    ['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29'],
  ],
  ['monthly', '2027-01-30', '2027-02-27', []],
  ['monthly', '9999-12-31', '2027-01-01', []],
] as const)(
  'lists %s dates after %s through %s',
  (frequency, startDate, through, expectedDates) => {
    expect(
      listDatesBetween({ frequency, startDate }, startDate, through),
    ).toEqual(expectedDates);
  },
);

it.each([
  ['2026-05-01', '2027-01-31'],
  ['2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
  ['2127-06-15', '2127-06-30'],
])('follows %s with %s for the anchor 31 January', (date, expectedDate) => {
  expect(
    getDateAfter({ frequency: 'monthly', startDate: '2027-01-31' }, date),
  ).toBe(expectedDate);
});

it('lists the same dates wherever a period is split', () => {
  const date = fc.nat(2000).map(count => addToDate('2026-01-01', count, 'day'));
  fc.assert(
    fc.property(
      fc.record({
        frequency: fc.constantFrom(...FREQUENCIES),
        startDate: date,
      }),
      date,
      (schedule, splitDate) => {
        expect([
          ...listDatesBetween(schedule, '2025-12-31', splitDate),
          ...listDatesBetween(schedule, splitDate, '2032-01-01'),
        ]).toEqual(listDatesBetween(schedule, '2025-12-31', '2032-01-01'));
      },
    ),
    { seed: 2027 },
  );
});
