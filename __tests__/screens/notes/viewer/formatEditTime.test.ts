import {
  createTimeFormat,
  formatEditTime,
} from '../../../../src/screens/notes/viewer/formatEditTime';

it.each([
  ['2027-01-10T12:12:00.000Z', 'Edited today, 9:12'],
  ['2027-01-10T02:30:00.000Z', 'Edited yesterday, 23:30'],
  ['2027-01-08T15:00:00.000Z', 'Edited Jan 8'],
  ['2026-06-12T15:00:00.000Z', 'Edited Jun 12, 2026'],
  ['2027-01-11T15:00:00.000Z', 'Edited Jan 11'],
])('formats %s in the local time zone as %j', (timestamp, expectedText) => {
  expect(
    formatEditTime(timestamp, '2027-01-10', createTimeFormat('de-DE')),
  ).toBe(expectedText);
});
