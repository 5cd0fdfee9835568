import type { Page } from '@playwright/test';
import version1Backup from '../../test/fixtures/version1Backup.json';
import { defineStates } from '../screenshots/defineStates';
import { chooseFiles } from '../support/files';
import { getButton } from '../support/locators';

const BACKUP_TEXT = JSON.stringify(version1Backup);

async function openBackupRows(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Restore backup').scrollIntoViewIfNeeded();
}

async function pickBackup(page: Page, content: string) {
  await openBackupRows(page);
  await chooseFiles(getButton(page, 'Restore backup'), {
    name: 'backup.json',
    content,
  });
}

function waitForDialog(page: Page, name: string) {
  return page.getByRole('alertdialog', { name }).waitFor();
}

defineStates([
  {
    name: 'backup-confirmation',
    open: async page => {
      await pickBackup(page, BACKUP_TEXT);
      await waitForDialog(page, 'Restore this backup?');
    },
  },
  {
    name: 'backup-unreadable',
    fixtures: ['empty'],
    open: async page => {
      await pickBackup(page, BACKUP_TEXT.replace('Groceries', 'W'.repeat(201)));
      await waitForDialog(page, "This backup can't be read");
    },
  },
  {
    name: 'backup-progress',
    fixtures: ['empty'],
    open: async page => {
      await page.evaluate(() => {
        Blob.prototype.arrayBuffer = () => new Promise(() => {});
      });
      await pickBackup(page, BACKUP_TEXT);
      await page.getByText('Checking the backup').waitFor();
    },
  },
  {
    name: 'backup-export-warning',
    fixtures: ['empty'],
    fault: 'corrupt-record',
    open: async page => {
      await openBackupRows(page);
      await getButton(page, 'Export backup').tap();
      await waitForDialog(page, 'Something will be left out');
    },
  },
  {
    name: 'storage-corrupt-record',
    fixtures: ['sample'],
    fault: 'corrupt-record',
  },
  {
    name: 'storage-read-failure',
    fixtures: ['empty'],
    fault: 'read-failure',
    open: openBackupRows,
  },
  {
    name: 'storage-write-failure',
    fixtures: ['sample'],
    fault: 'write-failure',
    hasToast: true,
    open: async page => {
      await page.getByRole('radio', { name: 'Compact' }).tap();
      await page.getByText("Some changes aren't saved").waitFor();
    },
  },
]);
