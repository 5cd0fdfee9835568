import type { Page } from '@playwright/test';
import { buildAppData, buildExpense } from '../test/factories';
import { restartApp, setAppVisibility } from './support/app';
import {
  getExpenseRows,
  openExpensesAt,
  openExpensesPage,
} from './support/expenses';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

async function addExpense(page: Page, ...chipNames: string[]) {
  for (const name of ['Add expense', '+20', ...chipNames, 'Save']) {
    await getButton(page, name).tap();
  }
}

async function expectHeadings(page: Page, ...names: string[]) {
  for (const name of names) {
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
}

async function returnToAppAt(page: Page, time: string) {
  await setAppVisibility(page, 'hidden');
  await page.clock.setSystemTime(time);
  await setAppVisibility(page, 'visible');
}

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('an expense at 00:30 on 1 April is dated and totalled in April', async ({
    page,
  }) => {
    await openExpensesAt(page, '2027-04-01T00:30:00+02:00');

    await addExpense(page);

    await expectHeadings(page, 'April 2027', 'Today');
    await expect(page.getByText('$20', { exact: true })).toBeVisible();
    await getButton(page, 'Previous month').tap();
    await expectHeadings(page, 'No expenses this month');
  });

  test('the month after 31 January is February', async ({ page }) => {
    await openExpensesAt(page, '2027-01-31T12:00:00+01:00');

    await getButton(page, 'Next month').tap();

    await expect(page.getByText('February 2027')).toBeVisible();
  });

  test('a monthly repeat from 30 January falls on 28 February, 30 March and 30 April, once each', async ({
    page,
  }) => {
    await openExpensesAt(page, '2027-01-30T12:00:00+01:00');
    await addExpense(page, 'Monthly');

    await returnToAppAt(page, '2027-05-02T12:00:00+02:00');
    await restartApp(page);
    await openExpensesPage(page);
    await getButton(page, 'Search').tap();
    await page.getByLabel('Search expenses').fill('20');

    await expectHeadings(page, 'Sun, Feb 28', 'Tue, Mar 30', 'Fri, Apr 30');
    await expect(page.getByText('Total of 4 matches')).toBeVisible();
  });

  test('a deleted occurrence does not return, and a stopped rule adds none', async ({
    page,
  }) => {
    await openExpensesAt(page, '2027-01-04T12:00:00+01:00');
    await addExpense(page, 'Weekly');
    await returnToAppAt(page, '2027-01-11T12:00:00+01:00');
    await expect(getExpenseRows(page)).toHaveCount(2);
    await getExpenseRows(page).first().tap();
    await getButton(page, 'Delete').tap();

    await restartApp(page);
    await openExpensesPage(page);
    await getButton(page, 'Repeating expenses').tap();
    await getButton(page, 'Food, Weekly · next Jan 18, $20.00').tap();
    await getButton(page, 'Stop repeating').tap();
    await getButton(page, 'Stop').tap();
    await returnToAppAt(page, '2027-01-26T12:00:00+01:00');
    await getButton(page, 'Back').tap();

    await expect(getExpenseRows(page)).toHaveCount(1);
  });
});

test.describe('in São Paulo', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test('an expense at 22:00 on 30 September is dated and totalled in September', async ({
    page,
  }) => {
    await openExpensesAt(page, '2026-09-30T22:00:00-03:00');

    await addExpense(page);

    await expectHeadings(page, 'September 2026', 'Today');
    await expect(page.getByText('$20', { exact: true })).toBeVisible();
  });

  test('opening and saving an expense three times keeps its date', async ({
    page,
  }) => {
    await openExpensesAt(page, '2026-10-15T12:00:00-03:00', {
      data: buildAppData({ expenses: [buildExpense({ date: '2026-10-01' })] }),
    });

    for (let saveCount = 0; saveCount < 3; saveCount++) {
      await getExpenseRows(page).tap();
      await getButton(page, 'Oct 1').tap();
      await expect(page.getByLabel('Calendar date')).toHaveValue('2026-10-01');
      await getButton(page, 'Save').tap();
    }

    await expectHeadings(page, 'Thu, Oct 1');
  });

  test('"Today" and the default date move on while the app stays open past midnight', async ({
    page,
  }) => {
    await openExpensesAt(page, '2026-10-15T23:50:00-03:00');
    await addExpense(page);
    await expectHeadings(page, 'Today');

    await page.clock.fastForward('15:00');
    await expectHeadings(page, 'Yesterday');
    await addExpense(page);

    await expectHeadings(page, 'Today', 'Yesterday');
  });
});
