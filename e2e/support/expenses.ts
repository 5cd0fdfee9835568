import type { Locator, Page } from '@playwright/test';
import { openApp, type OpenAppOptions } from './app';
import { getButton } from './locators';
import { dragByTouch } from './touch';

/** Chromium sends no click for a tap that closely follows a flick. */
const TAP_SUPPRESSION_DURATION_MS = 700;

export async function openExpensesPage(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Expenses' }).tap();
  await getButton(page, 'Previous month').waitFor();
}

/** Returns the rows of expenses or repeating expenses, whose names end with an amount. */
export function getExpenseRows(page: Page): Locator {
  return page.getByRole('button', { name: /, \S*\s?[\d.,]+[.,]\d\d(\s\S+)?$/ });
}

export async function swipeRowOpen(row: Locator): Promise<void> {
  await dragByTouch(row, { deltaX: -150, deltaY: 10 });
  await row.page().waitForTimeout(TAP_SUPPRESSION_DURATION_MS);
}

/** Launches the app with the clock running from `time`, and opens the Expenses page. */
export async function openExpensesAt(
  page: Page,
  time: string,
  options?: OpenAppOptions,
): Promise<void> {
  await page.clock.install({ time });
  await openApp(page, options);
  await openExpensesPage(page);
}
