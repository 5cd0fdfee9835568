import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import {
  buildAppData,
  buildBudgetCategory,
  buildBudgetItem,
  buildExpense,
  buildProject,
} from '../test/factories';
import { readSampleText } from '../test/transferFiles';
import { openApp, pressBackButton, restartApp } from './support/app';
import { chooseFiles, readDownload } from './support/files';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

const STATEMENT = {
  name: 'bank.csv',
  content: readSampleText('bank-statement.csv'),
};

async function openTransfer(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Import and export').tap();
}

async function exportFile(page: Page, rowName: string, action: string) {
  await getButton(page, rowName).tap();
  const file = await readDownload(getButton(page, action));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return file;
}

async function previewStatement(page: Page) {
  await chooseFiles(getButton(page, 'Import expenses'), STATEMENT);
  await page.getByRole('radio', { name: 'Day first' }).tap();
  await page.getByRole('radio', { name: 'Negative amounts' }).tap();
}

test('a bank statement imports once, and survives a restart', async ({
  page,
}) => {
  await openApp(page);
  await openTransfer(page);
  await previewStatement(page);
  await expect(page.getByText('Row 6: Salary')).toBeVisible();
  await getButton(page, 'Import 5 expenses').tap();
  await expect(page.getByText('5 expenses imported')).toBeVisible();

  await restartApp(page);
  await openTransfer(page);
  await previewStatement(page);

  await expect(page.getByLabel('To add: 0')).toBeVisible();
  await expect(page.getByText('Already in Ringleaf')).toBeVisible();
});

test('a corrected column changes the preview, and Back adds nothing', async ({
  page,
}) => {
  await openApp(page);
  await openTransfer(page);
  await previewStatement(page);

  await getButton(page, 'Category').tap();
  await page.getByRole('radio', { name: 'None' }).tap();
  await expect(page.getByText('Jan 2, 2027 · Other')).toBeVisible();
  await expect(page.getByText('Category column')).toHaveCount(0);
  await pressBackButton(page);

  await expect(getButton(page, 'Export expenses')).toBeDisabled();
});

test('exported notes import into a fresh install, and add nothing to their source', async ({
  page,
}) => {
  await openApp(page, { fixture: 'sample' });
  await openTransfer(page);
  const archive = await exportFile(page, 'Export notes', 'Share');
  await chooseFiles(getButton(page, 'Import notes'), archive);
  await expect(page.getByLabel('To add: 0')).toBeVisible();

  await openApp(page);
  await openTransfer(page);
  await chooseFiles(getButton(page, 'Import notes'), archive);
  await expect(page.getByLabel('Skipped: 0')).toBeVisible();
  await getButton(page, /^Import \d+ notes$/).tap();

  const secondArchive = await exportFile(page, 'Export notes', 'Share');
  expect(unzipSync(secondArchive.content)).toEqual(unzipSync(archive.content));
});

test('expenses export for a German spreadsheet, with formulas as text', async ({
  page,
}) => {
  const data = buildAppData({ expenses: [buildExpense({ note: '=1+1' })] });
  await openApp(page, { data, locale: 'de-DE' });
  await openTransfer(page);

  const { content } = await exportFile(
    page,
    'Export expenses',
    'Save to a file',
  );

  expect(content.toString()).toBe(
    `\ufeffDate;Amount;Category;Note\r\n2027-01-10;"45,00";Food;"'=1+1"\r\n`,
  );
});

test("a project's items export under the project's name", async ({ page }) => {
  const data = buildAppData({
    projects: [buildProject({ id: 'project' })],
    budgetCategories: [buildBudgetCategory({ id: 'category' })],
    budgetItems: [buildBudgetItem()],
  });
  await openApp(page, { data });
  await openTransfer(page);

  const { name, content } = await exportFile(
    page,
    'Export Beach trip',
    'Share',
  );

  expect(name).toMatch(/^Beach trip-[\d-]+\.csv$/);
  expect(content.toString()).toContain('Hotel,Stay,500.00,0.00,No');
});

test('a file that is not UTF-8 gets a message that says how to save it', async ({
  page,
}) => {
  await openApp(page);
  await openTransfer(page);

  await chooseFiles(getButton(page, 'Import expenses'), {
    name: 'old.csv',
    content: Buffer.from(readSampleText('expenses.csv'), 'latin1'),
  });

  await expect(page.getByText(/pick “CSV UTF-8”/)).toBeVisible();
});
