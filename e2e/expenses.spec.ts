import type { Page } from '@playwright/test';
import type { AppData } from '../src/domain/appData';
import { buildAppData, buildExpense, buildGoal } from '../test/factories';
import { openApp, restartApp } from './support/app';
import {
  getExpenseRows,
  openExpensesAt,
  openExpensesPage,
  swipeRowOpen,
} from './support/expenses';
import { getButton } from './support/locators';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

const NOW = '2027-01-10T12:00:00Z';

const EXPENSES = Array.from({ length: 60 }, (_, index) =>
  buildExpense({
    id: `e${String(index).padStart(2, '0')}`,
    note: `Lunch ${index}`,
    amount: 1000,
  }),
);

test.use({ timezoneId: 'UTC' });

function openWith(page: Page, data: Partial<AppData>) {
  return openExpensesAt(page, NOW, { data: buildAppData(data), persist: true });
}

function getRow(page: Page, index: number) {
  return getButton(page, `Lunch ${index}, Food, $10.00`);
}

async function swipeOpen(page: Page, index: number) {
  await swipeRowOpen(getRow(page, index));
}

async function listStoredExpenseIds(page: Page) {
  const storage = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(storage)
    .match(/(?<=\/expenses\/)\w+/g)
    ?.sort();
}

async function getTop(page: Page, index: number) {
  return (await getRow(page, index).boundingBox())?.y ?? NaN;
}

test('acceptance: a goal of 1,000 and +20, +20, +5 give 45 today and 4.5%', async ({
  page,
}) => {
  await openApp(page);
  await openExpensesPage(page);
  await getButton(page, 'Goals').tap();
  await page.getByLabel('Overall goal').fill('1,000');
  await getButton(page, 'Save').tap();

  await getButton(page, 'Add expense').tap();
  await expect(page.getByLabel('Amount')).toBeFocused();
  await expect(getButton(page, 'Save')).toBeDisabled();
  for (const name of ['+20', '+20', '+5', 'Save']) {
    await getButton(page, name).tap();
  }

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(getButton(page, 'Food, $45.00')).toBeVisible();
  await expect(page.getByText('4.5%')).toBeVisible();

  await restartApp(page);
  await openExpensesPage(page);
  await expect(getButton(page, 'Food, $45.00')).toBeVisible();
  await expect(page.getByText('4.5%')).toBeVisible();
});

test('acceptance: a slow drag, left and mostly vertical, scrolls and shows no actions', async ({
  page,
}) => {
  await openWith(page, { expenses: EXPENSES });
  const initialTop = await getTop(page, 5);

  await dragByTouch(getRow(page, 5), {
    deltaX: -60,
    deltaY: -260,
    stepCount: 30,
  });
  const scrolledTop = await getTop(page, 5);
  expect(scrolledTop).toBeLessThan(initialTop - 200);

  await dragByTouch(getRow(page, 7), {
    deltaX: -60,
    deltaY: 150,
    stepCount: 30,
  });
  expect(await getTop(page, 5)).toBeGreaterThan(scrolledTop + 100);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance: a clear left swipe shows Edit and Delete', async ({
  page,
}) => {
  await openWith(page, { expenses: EXPENSES });
  const initialTop = await getTop(page, 1);

  await swipeOpen(page, 1);

  await expect(getButton(page, 'Delete')).toBeInViewport({ ratio: 0.95 });
  expect(await getTop(page, 1)).toBe(initialTop);
  await getButton(page, 'Edit').tap();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Lunch 1');
});

test('acceptance: Undo restores a deleted expense, also after a restart', async ({
  page,
}) => {
  await openWith(page, { expenses: EXPENSES.slice(0, 2) });
  for (const index of [0, 1]) {
    await swipeOpen(page, index);
    await getButton(page, 'Delete').tap();
  }
  await expect(page.getByText('No expenses this month')).toBeVisible();

  await getButton(page, 'Undo').tap();
  await restartApp(page);
  await openExpensesPage(page);

  await expect(getExpenseRows(page)).toHaveText([/Lunch 0/, /Lunch 1/]);
  expect(await listStoredExpenseIds(page)).toEqual(['e00', 'e01']);
});

test('a drag at less than 2:1 shows no actions', async ({ page }) => {
  await openWith(page, { expenses: EXPENSES.slice(0, 2) });

  await dragByTouch(getRow(page, 0), { deltaX: -150, deltaY: 90 });

  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('one row is open at a time, and a tap on it only closes it', async ({
  page,
}) => {
  await openWith(page, { expenses: EXPENSES });
  await swipeOpen(page, 0);

  await swipeOpen(page, 2);
  await expect(getButton(page, 'Delete')).toHaveCount(1);
  expect((await getRow(page, 0).boundingBox())?.x).toBeGreaterThan(0);

  await getButton(page, 'Hide actions').tap();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a right swipe closes an open row', async ({ page }) => {
  await openWith(page, { expenses: EXPENSES });
  await swipeOpen(page, 0);

  await dragByTouch(getButton(page, 'Hide actions'), { deltaX: 150 });

  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('scrolling closes the open row, and no recycled row is displaced', async ({
  page,
}) => {
  await openWith(page, { expenses: EXPENSES });
  await swipeOpen(page, 0);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2500);

  await expect(getRow(page, 40)).toBeInViewport();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  const minLeft = await getExpenseRows(page).evaluateAll(rows =>
    Math.min(...rows.map(row => row.getBoundingClientRect().left)),
  );
  expect(minLeft).toBeGreaterThan(0);
});

test('a swipe with the mouse opens the row and not the sheet', async ({
  page,
}) => {
  await openWith(page, { expenses: EXPENSES });
  const y = (await getTop(page, 0)) + 20;

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(130, y, { steps: 12 });
  await page.mouse.up();

  await getButton(page, 'Delete').click();
  await expect(page.getByText('Expense deleted')).toBeVisible();
});

test('a long month scrolls to its last expense', async ({ page }) => {
  const expenses = Array.from({ length: 450 }, () => buildExpense());
  await openWith(page, {
    expenses: [
      ...expenses,
      buildExpense({ note: 'Earliest', date: '2027-01-01' }),
    ],
  });

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 15_000);
    await expect(page.getByText('Earliest')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('search and insights cover other months', async ({ page }) => {
  await openWith(page, {
    goals: [buildGoal()],
    expenses: [
      buildExpense({ note: 'Café', amount: 420 }),
      buildExpense({ note: 'cafe', amount: 380, date: '2026-12-02' }),
    ],
  });

  await getButton(page, 'Search').tap();
  await page.getByLabel('Search expenses').fill('CAFE');
  await expect(page.getByText('Total of 2 matches')).toBeVisible();
  await expect(page.getByText('$8.00')).toBeVisible();

  await getButton(page, 'Back').tap();
  await getButton(page, 'Insights').tap();
  await expect(
    page.getByRole('img', {
      name: 'Running total: Jan $4.20, Dec $3.80, Goal $1,000',
    }),
  ).toBeVisible();
});
