import { buildBeachTrip } from '../test/fixtures/beachTrip';
import { openApp, restartApp } from './support/app';
import { getButton, getTab } from './support/locators';
import { expect, test } from './support/test';

test('acceptance: Auto turns dark with the system, without a restart', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await openApp(page);
  const title = page.getByRole('heading', { name: 'Notes', exact: true });
  await expect(title).toHaveCSS('color', 'rgb(27, 36, 50)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(title).toHaveCSS('color', 'rgb(238, 242, 247)');
});

test('Auto returns to the system appearance after a fixed theme', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await openApp(page, { fixture: 'empty', theme: 'gold' });
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await page.getByRole('radio', { name: 'Auto' }).tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(27, 36, 50)',
  );
});

test('the theme survives a restart', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: 'Gold' }).tap();

  await restartApp(page);

  await expect(
    page.getByRole('heading', { name: 'Notes', exact: true }),
  ).toHaveCSS('color', 'rgb(250, 242, 224)');
});

test('acceptance: picking € relabels the amounts and keeps their values', async ({
  page,
}) => {
  const spentFigure = page.getByRole('group', { name: /^Spent:/ });
  await openApp(page, { data: buildBeachTrip() });
  await getTab(page, 'Budget').tap();
  await expect(spentFigure).toHaveText('Spent$750');

  await getTab(page, 'Settings').tap();
  await getButton(page, 'Currency').tap();
  await getButton(page, '€ Euro').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();

  await expect(spentFigure).toHaveText('Spent€750');
});
