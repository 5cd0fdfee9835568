import { fireEvent, screen } from '@testing-library/react-native';
import { buildPayment } from '../../../test/factories';
import { buildBeachTrip } from '../../../test/fixtures/beachTrip';
import {
  advanceTime,
  pickDate,
  readStoredData,
  relaunchApp,
} from '../../../test/renderApp';
import {
  fillFields,
  listFigures,
  listLabels,
  pressButton,
  renderBudget,
  selectMode,
  submitSheet,
} from './budgetPage';

async function toggle(role: 'checkbox' | 'switch', name: string) {
  await fireEvent.press(screen.getByRole(role, { name }));
}

function listTiles(): string[] {
  return listLabels('button', / planned, /);
}

describe('items', () => {
  it('acceptance: an item of 600 leaves 1,400 and fills the outer ring to 30%', async () => {
    const { services } = await renderBudget(buildBeachTrip([]));

    await pressButton('Add budget item');
    await fillFields({ Name: 'Hotel', Planned: '500', Actual: '600' });
    await submitSheet();
    await relaunchApp(services, { initialTab: 'Budget' });

    expect(listFigures().slice(2)).toEqual([
      'Spent: $600',
      'Remaining: $1,400',
    ]);
    expect(listTiles()[0]).toMatch(/^Uncategorised: \$600/);
    await selectMode('Rings');
    expect(screen.getAllByRole('progressbar')[0]).toHaveAccessibilityValue({
      now: 30,
      text: '$600 30%',
    });
  });

  it('adds quick amounts to the amount field that had the focus last', async () => {
    await renderBudget(buildBeachTrip());
    await pressButton('Add budget item');

    await pressButton('+100');
    await fireEvent(screen.getByLabelText('Actual'), 'focus');
    await pressButton('+20');
    await pressButton('+5');

    expect(screen.getByLabelText('Planned')).toHaveDisplayValue('100');
    expect(screen.getByLabelText('Actual')).toHaveDisplayValue('25');
  });

  it('saves and adds another in the one suggested category that was picked', async () => {
    await renderBudget(buildBeachTrip([]));
    await pressButton('Add budget item');

    await pressButton('Activities');
    await pressButton('Food');
    await fillFields({ Name: 'Dinner', Actual: '40' });
    await pressButton('Save and add another');
    await fillFields({ Name: 'Lunch' });
    await submitSheet();

    expect(listTiles()).toEqual([
      'Food: $40 of $0 planned, 2 items',
      'Stay: $0 of $0 planned, 0 items',
      'Travel: $0 of $0 planned, 0 items',
    ]);
  });

  it('creates a category from the item sheet', async () => {
    await renderBudget(buildBeachTrip([]));
    await pressButton('Add budget item');
    await fillFields({ Name: 'Postcards', Actual: '4' });

    await pressButton('New category');
    await fillFields({ Name: 'Gifts' });
    await submitSheet();
    await submitSheet();

    expect(listTiles()[0]).toBe('Gifts: $4 of $0 planned, 1 item');
  });

  it('writes only the item that was edited', async () => {
    const { services } = await renderBudget(buildBeachTrip());
    await selectMode('Table');
    await pressButton(/^Train, Travel/);
    services.storage.clearCalls();

    await fillFields({ Note: 'Window seats' });
    await submitSheet();

    expect(services.storage.getWrittenKeys()).toEqual([
      expect.stringMatching(/budgetItems\/train$/),
    ]);
  });

  it('toggles the paid mark in the table', async () => {
    await renderBudget(buildBeachTrip());
    await selectMode('Table');

    await toggle('checkbox', 'Train paid');

    expect(screen.getByRole('checkbox', { name: 'Train paid' })).toBeChecked();
  });

  it('restores a deleted item with its id on Undo', async () => {
    const { services } = await renderBudget(buildBeachTrip([{ id: 'hotel' }]));
    await selectMode('Table');
    await pressButton(/^Hotel, Stay/);
    await submitSheet('Delete');
    expect((await readStoredData(services)).budgetItems).toEqual([]);

    await pressButton('Undo');

    expect((await readStoredData(services)).budgetItems).toMatchObject([
      { id: 'hotel', categoryId: 'stay', planned: 50_000 },
    ]);
  });
});

describe('categories', () => {
  async function openStay() {
    await renderBudget(buildBeachTrip());
    await pressButton(/^Stay: /);
    await advanceTime(500);
  }

  it("opens a tile's items", async () => {
    await openStay();

    expect(listLabels('checkbox', /paid$/)).toEqual([
      'Hotel paid',
      'City tax paid',
    ]);
  });

  it('preselects the category for a new item', async () => {
    await openStay();

    await pressButton('Add item to category');

    expect(await screen.findByRole('button', { name: 'Stay' })).toBeSelected();
  });

  it('renames a category, but not to a name in use', async () => {
    await openStay();
    await pressButton('Edit category');

    await fillFields({ Name: 'travel' });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await fillFields({ Name: 'Hotels' });
    await submitSheet();

    expect(screen.getByRole('heading', { name: 'Hotels' })).toBeOnTheScreen();
  });

  it('moves the items of a deleted category to Uncategorised', async () => {
    await openStay();

    await pressButton('Edit category');
    await pressButton('Delete');
    await submitSheet('Delete category');

    expect(listTiles()[0]).toMatch(/^Uncategorised: \$630 of \$540/);
  });
});

describe('payments', () => {
  const data = buildBeachTrip([
    {
      actual: 60_000,
      payments: [
        buildPayment({ amount: 40_000, dueDate: '2027-01-31' }),
        buildPayment({ amount: 20_000, dueDate: '2027-01-07' }),
      ],
    },
  ]);

  function listPaymentFigures(): string[] {
    return listLabels('group', /^(Paid so far|Still to pay)/);
  }

  it('shows the payment figures once a deposit is recorded', async () => {
    await renderBudget(buildBeachTrip([]));
    expect(screen.queryByText('Paid so far')).not.toBeOnTheScreen();

    await pressButton('Add budget item');
    await fillFields({ Name: 'Hotel', Actual: '600' });
    await pressButton('Add payment');
    await fillFields({ 'Payment 1': '150' });
    await toggle('switch', 'Payment 1 paid');
    await pressButton('Add payment');
    await fireEvent.press(
      screen.getAllByRole('button', { name: 'Pick a date' })[1]!,
    );
    await pickDate('2027-01-11');
    await submitSheet();

    expect(listPaymentFigures()).toEqual([
      'Paid so far: $150',
      'Still to pay: $450',
    ]);
    expect(listLabels('button', /^Hotel: /)).toEqual([
      'Hotel: $450, Due tomorrow · Jan 11',
    ]);
  });

  it('lists overdue payments first', async () => {
    await renderBudget(data);

    expect(listLabels('button', /^Hotel: /)).toEqual([
      'Hotel: $200, Overdue · Jan 7',
      'Hotel: $400, Due in 21 days · Jan 31',
    ]);
  });

  it('counts the item as paid when its last payment is tapped', async () => {
    const { services } = await renderBudget(data);

    await toggle('checkbox', 'Mark $200 for Hotel paid');
    expect((await readStoredData(services)).budgetItems[0]?.paid).toBe(false);
    await toggle('checkbox', 'Mark $400 for Hotel paid');

    expect((await readStoredData(services)).budgetItems[0]?.paid).toBe(true);
  });

  it('restores the schedule on Undo after marking the item paid', async () => {
    await renderBudget(data);
    await selectMode('Table');
    await toggle('checkbox', 'Hotel paid');
    expect(listPaymentFigures()[0]).toBe('Paid so far: $600');

    await pressButton('Undo');

    expect(listPaymentFigures()[0]).toBe('Paid so far: $0');
  });

  it('settles the payments with the Paid switch', async () => {
    await renderBudget(data);
    await pressButton(/Overdue/);

    await toggle('switch', 'Paid');

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(3);
  });

  it('removes a payment', async () => {
    await renderBudget(data);
    await pressButton(/Overdue/);

    await pressButton('Remove payment 2');
    await submitSheet();

    expect(screen.queryByText(/Overdue/)).not.toBeOnTheScreen();
  });

  it('leaves an item unpaid when its paid payments are removed one by one', async () => {
    const payments = [
      buildPayment({ amount: 20_000, paid: true }),
      buildPayment({ amount: 40_000, paid: true }),
    ];
    await renderBudget(
      buildBeachTrip([{ name: 'Hotel', actual: 60_000, paid: true, payments }]),
    );
    await selectMode('Table');
    await pressButton(/^Hotel, /);

    await pressButton('Remove payment 2');
    await pressButton('Remove payment 1');

    expect(screen.getByRole('switch', { name: 'Paid' })).not.toBeChecked();
  });

  it('keeps an edit of the payments when an earlier change is undone', async () => {
    await renderBudget(data);
    await toggle('checkbox', 'Mark $200 for Hotel paid');
    await pressButton(/^Hotel: /);
    await fillFields({ 'Payment 1': '450' });
    await submitSheet();

    await pressButton('Undo');

    expect(listLabels('button', /^Hotel: /)).toEqual([
      'Hotel: $200, Overdue · Jan 7',
      'Hotel: $450, Due in 21 days · Jan 31',
    ]);
  });

  it('collapses a long list of due payments', async () => {
    const payments = Array.from({ length: 5 }, () => buildPayment());
    await renderBudget(buildBeachTrip([{ payments }]));
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);

    await pressButton('Show 3 more payments');

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  });
});
