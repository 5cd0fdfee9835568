import {
  canSaveItem,
  createEmptyItemValues,
  createNextPayment,
  getToggledPayments,
  toItemDraft,
  toItemValues,
  type ItemValues,
} from '../../../src/domain/budget/itemForm';
import { buildBudgetItem, buildPayment } from '../../../test/factories';

function buildValues(overrides: Partial<ItemValues>): ItemValues {
  return {
    ...createEmptyItemValues('project', null),
    name: 'Hotel',
    ...overrides,
  };
}

function buildPaymentValues(amountText: string) {
  return { id: 'deposit', amountText, dueDate: null, paid: false };
}

it.each([
  ['a name alone', {}, true],
  ['80 emoji as the name', { name: '🎉'.repeat(80) }, true],
  ['a blank name', { name: '  ' }, false],
  ['a name of 81 characters', { name: 'a'.repeat(81) }, false],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, false],
  ['a negative planned amount', { plannedText: '-5' }, false],
  ['an actual amount of 100 million', { actualText: '100000000' }, false],
  [
    'a payment without an amount',
    { payments: [buildPaymentValues('')] },
    false,
  ],
])('validates %s', (_, overrides, expected) => {
  expect(canSaveItem(buildValues(overrides), '.')).toBe(expected);
});

it('leaves an item unchanged through the form with a decimal comma', () => {
  const item = buildBudgetItem({
    planned: 220_050,
    actual: 9_999_999_999,
    payments: [buildPayment({ amount: 1, dueDate: '2027-02-01' })],
  });
  const category = { id: 'category', name: 'Stay' };

  const draft = toItemDraft(toItemValues(item, category, ','), ',');

  expect({ ...draft, updatedAt: item.updatedAt }).toEqual(item);
});

it.each([
  [{ plannedText: '500' }, '500'],
  [{ actualText: '600', payments: [buildPaymentValues('150')] }, '450'],
  [{ actualText: '100', payments: [buildPaymentValues('150')] }, ''],
])('proposes the unscheduled amount of %j', (overrides, expected) => {
  expect(createNextPayment(buildValues(overrides), '.').amountText).toBe(
    expected,
  );
});

it('keeps typed text, even if invalid, when the item is marked paid', () => {
  const values = buildValues({
    actualText: '600',
    payments: [buildPaymentValues('1,5,0')],
  });

  expect(getToggledPayments(values, true, '.')).toMatchObject([
    { amountText: '1,5,0', paid: true },
    { amountText: '600', paid: true },
  ]);
});

it('saves a pasted name on one line', () => {
  const values = buildValues({ name: ' Garden\r\nhall\n' });

  expect(toItemDraft(values, '.').name).toBe('Garden hall');
});
