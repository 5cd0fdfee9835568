import type { Page } from '@playwright/test';
import { openApp } from './support/app';
import { getButton, getTab } from './support/locators';
import { expect, test } from './support/test';

/** For each dock tab, the buttons to tap in order. They open every screen and return to the dock. */
const TOURS: Record<string, (string | RegExp)[][]> = {
  Notes: [[/^Debounce/, 'Edit', 'Done', 'Back']],
  Budget: [
    [/^Venue/, 'Back'],
    ['Edit project', 'Close'],
    ['Add budget item', 'Close'],
  ],
  Expenses: [
    ['Search', 'Back'],
    ['Insights', 'Back'],
    ['Goals', 'Close'],
    ['Add expense', 'Close'],
  ],
  Settings: [
    ['Currency', 'Close'],
    ['Note categories', 'Back'],
    ['Expense categories', 'Back'],
    ['Repeating expenses', 'Back'],
    ['Import and export', 'Back'],
    ['About and privacy', 'Open-source licences', 'Back', 'Back'],
  ],
};

/** The browser loads a font on first use, which a phone does not. */
function loadAllFonts(page: Page) {
  return page.evaluate(async () => {
    await Promise.all(Array.from(document.fonts, font => font.load()));
  });
}

test('no screen makes a request after the app has loaded', async ({
  page,
  context,
}) => {
  await openApp(page, { fixture: 'sample' });
  await loadAllFonts(page);
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', request => requestedUrls.push(request.url()));

  for (const [tabName, tours] of Object.entries(TOURS)) {
    await getTab(page, tabName).tap();
    for (const buttonName of tours.flat()) {
      await getButton(page, buttonName).tap();
    }
  }

  expect(requestedUrls).toEqual([]);
});
