import type { Page } from '@playwright/test';
import { openApp } from './support/app';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

async function openSheet(page: Page, rowName: string) {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: rowName }).tap();
  const sheet = page.getByRole('dialog', { name: rowName });
  await sheet.getByRole('button', { name: 'Close' }).tap({ trial: true });
  return sheet;
}

test('a sheet closes when its title is dragged down', async ({ page }) => {
  const sheet = await openSheet(page, 'Currency');

  await dragByTouch(sheet.getByRole('heading', { name: 'Currency' }), {
    deltaX: 0,
    deltaY: 120,
  });

  await expect(sheet).toBeHidden();
});

test('a long sheet scrolls by touch', async ({ page }) => {
  const sheet = await openSheet(page, 'Currency');

  await dragByTouch(sheet.getByRole('button', { name: 'kr Krona' }), {
    deltaX: 0,
    deltaY: -400,
  });

  await expect(
    sheet.getByRole('button', { name: /Indian rupee/ }),
  ).toBeInViewport();
});

test('a sheet stays at the bottom when the window height changes', async ({
  page,
}) => {
  const sheet = await openSheet(page, 'Notes layout');

  await page.setViewportSize({ width: 390, height: 500 });

  await expect
    .poll(() =>
      sheet.evaluate(element =>
        Math.round(element.getBoundingClientRect().bottom),
      ),
    )
    .toBe(500);
});
