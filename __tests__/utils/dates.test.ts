import {
  addMonths,
  addToDate,
  formatRelativeDate,
  isIsoDate,
  toIsoDate,
  toLocalDate,
} from '../../src/utils/dates';

it.each([
  ['2027-01-31', true],
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-02-31', false],
  ['2027-13-01', false],
  ['27-01-01', false],
])('isIsoDate(%s) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

it('keeps the day in a round trip through a local Date', () => {
  expect(toIsoDate(toLocalDate('2026-10-01'))).toBe('2026-10-01');
});

it('clamps a month step to the last day of a shorter month', () => {
  expect(addToDate('2027-01-31', 1, 'month')).toBe('2027-02-28');
});

it('steps a month key across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-03', 'Jan 3'],
  ['2026-12-28', 'Dec 28, 2026'],
])('formats %s relative to 10 January 2027 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-10')).toBe(expected);
});
