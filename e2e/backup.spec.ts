import type { Page } from '@playwright/test';
import { buildAppData, buildNote } from '../test/factories';
import version1Backup from '../test/fixtures/version1Backup.json';
import { openApp, restartApp } from './support/app';
import { chooseFiles, readDownload } from './support/files';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

const DATA = buildAppData({
  notes: [buildNote({ title: 'Recipes' }), buildNote({ title: 'Ideas' })],
});

function openSettings(page: Page) {
  return page.getByRole('tab', { name: 'Settings' }).tap();
}

async function removeNote(page: Page, title: string) {
  await page.getByText(title, { exact: true }).tap();
  await getButton(page, 'Delete').tap();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .tap();
}

test('acceptance: deleted notes return from an exported backup', async ({
  page,
}) => {
  await openApp(page, { data: DATA, persist: true });
  await openSettings(page);
  const file = await readDownload(getButton(page, 'Export backup'));
  expect(file.name).toMatch(/^ringleaf-backup-\d{4}-\d\d-\d\d\.json$/);
  await getButton(page, 'Back').tap();
  await removeNote(page, 'Recipes');
  await removeNote(page, 'Ideas');
  await expect(page.getByText('No notes yet')).toBeVisible();

  await openSettings(page);
  await chooseFiles(getButton(page, 'Restore backup'), file);
  await expect(page.getByLabel('Notes: 0 now, 2 in the backup')).toBeVisible();
  await getButton(page, 'Restore').tap();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await restartApp(page);

  await expect(page.getByText('Recipes')).toBeVisible();
  await expect(page.getByText('Ideas')).toBeVisible();
});

test('acceptance: bad JSON shows the error and leaves the data untouched', async ({
  page,
}) => {
  await openApp(page, { data: DATA, persist: true });
  await openSettings(page);

  await chooseFiles(getButton(page, 'Restore backup'), {
    name: 'backup.txt',
    content: '{"app": ',
  });

  await expect(page.getByText("This backup can't be read")).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('Recipes')).toBeVisible();
});

test('a fresh install restores a version 1 backup saved with a BOM and CRLF', async ({
  page,
}) => {
  const text = JSON.stringify(version1Backup, null, 2).replace(/\n/g, '\r\n');
  await openApp(page);

  await chooseFiles(getButton(page, 'Restore a backup'), {
    name: 'backup',
    content: `\ufeff${text}`,
  });
  await getButton(page, 'Restore').tap();

  await expect(page.getByText('Packing list')).toBeVisible();
  await openSettings(page);
  await expect(getButton(page, 'Currency')).toContainText('€');
});

test('the time of the last export survives a restart', async ({ page }) => {
  await openApp(page);
  await openSettings(page);

  await readDownload(getButton(page, 'Save backup to a file'));
  await restartApp(page);
  await openSettings(page);

  await expect(page.getByText('Last exported today')).toBeVisible();
});
