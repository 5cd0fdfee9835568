import { listDayEntries } from '../../../src/domain/expenses/dayEntries';
import { buildExpense } from '../../../test/factories';

const expenses = [
  buildExpense({ id: 'old', date: '2027-01-02', amount: 100 }),
  buildExpense({ id: 'noon', amount: 200 }),
  buildExpense({
    id: 'late',
    amount: 300,
    createdAt: '2027-01-10T22:00:00.000Z',
  }),
];

it('lists the latest day and the latest entry first, with daily totals', () => {
  expect(listDayEntries(expenses, 100)).toMatchObject([
    { date: '2027-01-10', total: 500 },
    { expense: { id: 'late' }, isFirst: true, isLast: false },
    { expense: { id: 'noon' }, isFirst: false, isLast: true },
    { date: '2027-01-02', total: 100 },
    { expense: { id: 'old' }, isFirst: true, isLast: true },
  ]);
});

it('totals the whole day when the limit falls inside it', () => {
  expect(listDayEntries(expenses, 2)).toMatchObject([
    { total: 500 },
    { expense: { id: 'late' }, isLast: false },
  ]);
});
