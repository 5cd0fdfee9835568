import { buildPayment } from '../test/factories';
import { buildBeachTrip } from '../test/fixtures/beachTrip';
import { openApp } from './support/app';
import { getButton, getTab } from './support/locators';
import { expect, test } from './support/test';
import { tapTwice } from './support/touch';

test('a double tap on a due payment does not pay the next one', async ({
  page,
}) => {
  const payments = [
    buildPayment({ amount: 20_000, dueDate: '2020-01-01' }),
    buildPayment({ amount: 40_000, dueDate: '2020-02-01' }),
  ];
  await openApp(page, {
    data: buildBeachTrip([{ name: 'Hotel', actual: 60_000, payments }]),
  });
  await getTab(page, 'Budget').tap();

  await tapTwice(
    page.getByRole('checkbox', { name: 'Mark $200 for Hotel paid' }),
  );

  await expect(page.getByLabel('Paid so far: $200')).toBeVisible();
});

test('a double tap on plus leaves the sheet open', async ({ page }) => {
  await openApp(page);
  await getTab(page, 'Expenses').tap();

  await tapTwice(getButton(page, 'Add expense'));
  await getButton(page, '+20').tap();

  await expect(page.getByLabel('Amount')).toHaveValue('20');
});
