import fc from 'fast-check';
import { listDuePayments } from '../../../src/domain/budget/duePayments';
import {
  getOutstandingAmount,
  getPaidAmount,
  isItemPaid,
  setItemPaid,
} from '../../../src/domain/budget/payments';
import { buildBudgetItem, buildPayment } from '../../../test/factories';

const buildPaid = (amount: number) => buildPayment({ amount, paid: true });
const buildUnpaid = (amount: number) => buildPayment({ amount });

it.each([
  ['no payments, unpaid', { actual: 900 }, [false, 0, 900]],
  ['no payments, paid', { actual: 900, paid: true }, [true, 900, 0]],
  [
    'a deposit only, whatever the stored flag',
    { actual: 900, paid: true, payments: [buildPaid(300)] },
    [false, 300, 600],
  ],
  [
    'payments that cover the actual amount',
    { actual: 900, payments: [buildPaid(300), buildPaid(600)] },
    [true, 900, 0],
  ],
  [
    'an open payment and no actual amount yet',
    { actual: 0, payments: [buildPaid(300), buildUnpaid(600)] },
    [false, 300, 600],
  ],
  [
    'paid payments and no actual amount yet',
    { actual: 0, payments: [buildPaid(300)] },
    [true, 300, 0],
  ],
])(
  'derives paid, paid amount and outstanding for %s',
  (_, fields, expected) => {
    const item = buildBudgetItem(fields);

    expect([
      isItemPaid(item),
      getPaidAmount(item),
      getOutstandingAmount(item),
    ]).toEqual(expected);
  },
);

it('settles the payments and records the balance when marked paid', () => {
  const item = buildBudgetItem({ actual: 900, payments: [buildUnpaid(300)] });

  expect(setItemPaid(item, true).payments).toMatchObject([
    { amount: 300, paid: true },
    { amount: 600, paid: true, dueDate: null },
  ]);
});

it('adds the balance to the last payment of a full schedule', () => {
  const payments = Array.from({ length: 120 }, () => buildUnpaid(1));

  const item = setItemPaid(buildBudgetItem({ actual: 200, payments }), true);

  expect(item.payments).toHaveLength(120);
  expect(item.payments[119]?.amount).toBe(81);
});

it('keeps the deposit paid when marked unpaid', () => {
  const payments = [buildPaid(300), buildPaid(600)];

  const item = setItemPaid(buildBudgetItem({ actual: 900, payments }), false);

  expect(item.payments.map(({ paid }) => paid)).toEqual([true, false]);
});

it('gives any item the state that it is marked with', () => {
  const payment = fc
    .record({ amount: fc.integer({ min: 1, max: 50 }), paid: fc.boolean() })
    .map(fields => buildPayment(fields));
  const fields = fc.record({
    actual: fc.nat(100),
    paid: fc.boolean(),
    payments: fc.array(payment, { maxLength: 5 }),
  });

  fc.assert(
    fc.property(fields, fc.boolean(), (item, paid) => {
      expect(isItemPaid(setItemPaid(item, paid))).toBe(paid);
    }),
    { seed: 2027, numRuns: 500 },
  );
});

it('lists unpaid payments by due date, with undated ones last', () => {
  const items = [
    buildBudgetItem({
      payments: [
        buildPayment({ id: 'undated' }),
        buildPayment({ id: 'june', dueDate: '2027-06-01' }),
      ],
    }),
    buildBudgetItem({
      payments: [
        buildPayment({ id: 'paid', dueDate: '2026-01-01', paid: true }),
        buildPayment({ id: 'overdue', dueDate: '2026-12-01' }),
      ],
    }),
  ];

  expect(listDuePayments(items).map(({ payment }) => payment.id)).toEqual([
    'overdue',
    'june',
    'undated',
  ]);
});
