import type { Locator, Page } from '@playwright/test';
import { buildProject, buildSettings } from '../test/factories';
import { buildBeachTrip } from '../test/fixtures/beachTrip';
import { auditPage } from './audit/auditPage';
import { disableToastTimeouts } from './screenshots/emulation';
import { openApp, restartApp, type OpenAppOptions } from './support/app';
import { getButton, getTab } from './support/locators';
import { expect, test } from './support/test';

async function openBudget(page: Page, options?: OpenAppOptions) {
  await openApp(page, options);
  await getTab(page, 'Budget').tap();
}

async function restartOnBudget(page: Page) {
  await restartApp(page);
  await getTab(page, 'Budget').tap();
}

async function fillFields(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function submitSheet(page: Page, name = 'Save') {
  await getButton(page, name).tap();
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
}

function getFigures(page: Page): Locator {
  return page.getByRole('group', {
    name: /^(Total budget|Planned|Spent|Remaining):/,
  });
}

test('acceptance: a new project of 2,000 shows 2,000 / 0 / 0 / 2,000', async ({
  page,
}) => {
  const figures = [
    'Total budget$2,000',
    'Planned$0',
    'Spent$0',
    'Remaining$2,000',
  ];
  await openBudget(page);
  await expect(page.getByText('Create your first project')).toBeVisible();

  await getButton(page, 'Add project').tap();
  await fillFields(page, { Name: 'Beach trip', 'Total budget': '2,000' });
  await submitSheet(page);

  await expect(getFigures(page)).toHaveText(figures);
  await restartOnBudget(page);
  await expect(getFigures(page)).toHaveText(figures);
});

test('acceptance: an item of 600 leaves 1,400 and fills the outer ring to 30%', async ({
  page,
}) => {
  await openBudget(page, { data: buildBeachTrip([]), persist: true });

  await getButton(page, 'Add budget item').tap();
  await fillFields(page, { Name: 'Hotel', Planned: '500', Actual: '600' });
  await submitSheet(page);

  await expect(getFigures(page).nth(2)).toHaveText('Spent$600');
  await expect(getFigures(page).nth(3)).toHaveText('Remaining$1,400');
  await page.getByRole('radio', { name: 'Rings' }).tap();
  await restartOnBudget(page);
  await expect(page.getByRole('progressbar', { name: 'Spent' })).toHaveText(
    'Spent$60030%',
  );
  const outerArc = page
    .locator('div:has(> div > [role=progressbar]) circle[stroke-dasharray]')
    .first();
  await expect
    .poll(() =>
      outerArc.evaluate(arc => {
        const { strokeDasharray, strokeDashoffset } = getComputedStyle(arc);
        return 1 - parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
      }),
    )
    .toBeCloseTo(0.3);
});

test('a payment schedule is settled from the page and survives a restart', async ({
  page,
}) => {
  await openBudget(page, { data: buildBeachTrip([]), persist: true });
  await getButton(page, 'Add budget item').tap();
  await fillFields(page, { Name: 'Hotel', Actual: '600' });
  await getButton(page, 'Add payment').tap();
  await fillFields(page, { 'Payment 1': '150' });
  await getButton(page, 'Pick a date').tap();
  await page.getByLabel('Calendar date').fill('2020-01-07');
  await submitSheet(page);
  await expect(page.getByText('Overdue · Jan 7, 2020')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Mark $150 for Hotel paid' }).tap();
  await restartOnBudget(page);

  await expect(page.getByRole('group', { name: 'Payments' })).toHaveText(
    'Paid so far$150Still to pay$450',
  );
});

test('Undo puts an item in Uncategorised if its category was deleted meanwhile', async ({
  page,
}) => {
  await disableToastTimeouts(page);
  await openBudget(page, { data: buildBeachTrip() });
  await getButton(page, /^Travel: /).tap();
  await getButton(page, /^Train, Travel/).tap();
  await submitSheet(page, 'Delete');
  await getButton(page, 'Edit category').tap();
  await getButton(page, 'Delete').tap();
  await submitSheet(page, 'Delete category');

  await getButton(page, 'Undo').tap();

  await expect(getButton(page, /^Uncategorised: \$120/)).toBeVisible();
});

test('a tap on a slice shows its figures', async ({ page }) => {
  await openBudget(page, { data: buildBeachTrip() });
  await page.getByRole('radio', { name: 'Analytics' }).tap();
  const donut = getButton(page, /^Share of spending/);

  await donut.tap({ position: { x: 45, y: 18 } });

  await expect(donut).toHaveText('$120Travel');
});

test('the table renders only the rows near the viewport', async ({ page }) => {
  const items = Array.from({ length: 500 }, () => ({}));
  await openBudget(page, { data: buildBeachTrip(items) });

  await page.getByRole('radio', { name: 'Table' }).tap();

  await expect(page.getByRole('checkbox').first()).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

test('a chosen view scrolls into sight below a long summary', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 740 });
  await openBudget(page, { fixture: 'sample' });

  await page.getByRole('radio', { name: 'Table' }).tap();

  await expect(getButton(page, /^Dinner for 80, Catering/)).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('radio', { name: 'Table' })).toBeInViewport();
});

test('the chip of a new project scrolls into view', async ({ page }) => {
  const projects = ['Our wedding', 'Beach trip', 'New kitchen'].map(name =>
    buildProject({ name, createdAt: '2020-01-01T00:00:00.000Z' }),
  );
  await openBudget(page, {
    data: { ...buildBeachTrip([]), projects, budgetCategories: [] },
    persist: true,
  });
  await getButton(page, 'New project').tap();
  await fillFields(page, { Name: 'Garden party' });
  await submitSheet(page);

  await restartOnBudget(page);

  await expect(getButton(page, 'Garden party')).toBeInViewport({ ratio: 1 });
});

test('every digit of the largest amount fits in a card and a table cell', async ({
  page,
}) => {
  const amount = 9_999_999_999;
  await page.setViewportSize({ width: 320, height: 640 });
  await openBudget(page, {
    locale: 'pt-BR',
    data: {
      ...buildBeachTrip([{ planned: amount, actual: amount }], {
        totalBudget: amount,
      }),
      settings: buildSettings({
        currencySymbol: 'R$',
        budgetViewMode: 'table',
      }),
    },
  });
  const amounts = page.getByText('R$ 99.999.999,99', { exact: true });

  // Three cards, and two cells each in the item's row and the totals row.
  await expect(amounts).toHaveCount(7);
  expect(await auditPage(page, { isLoading: false })).toEqual([]);
});

for (const width of [360, 390]) {
  test(`the table keeps its columns for 99.999,99 € at ${width} pt`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openBudget(page, {
      locale: 'de-DE',
      data: {
        ...buildBeachTrip([{ planned: 9_999_999, actual: 9_999_999 }], {
          totalBudget: 10_000_000,
        }),
        settings: buildSettings({
          currencySymbol: '€',
          budgetViewMode: 'table',
        }),
      },
    });

    await getButton(page, 'Sort by Category').tap();

    // A stacked row would label its amounts.
    await expect(getButton(page, /^Hotel, Stay/)).toHaveText(
      'HotelStay99.999,99 €99.999,99 €',
    );
    expect(await auditPage(page, { isLoading: false })).toEqual([]);
  });
}
