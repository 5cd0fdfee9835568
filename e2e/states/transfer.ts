import type { Page } from '@playwright/test';
import { buildArchive, readSampleText } from '../../test/transferFiles';
import { chooseFiles, type TestFile } from '../support/files';
import { defineStates } from '../screenshots/defineStates';

const LONG_WORD = 'W'.repeat(60);
const STATEMENT = {
  name: 'Statement January.csv',
  content: readSampleText('bank-statement.csv'),
};
const BOUNDARY_CSV = {
  name: `${LONG_WORD}.csv`,
  content: [
    `Date,Amount ${LONG_WORD},Category,Note`,
    `2027-01-03,99999999.99,${LONG_WORD},${LONG_WORD.repeat(4)}`,
    ...Array.from({ length: 12 }, (_, index) => `2027-01-04,5,Trip ${index},`),
    ...Array.from({ length: 12_000 }, () => `${LONG_WORD},5,,`),
  ].join('\n'),
};
const NOTES_ARCHIVE = {
  name: 'Notes from my laptop.zip',
  content: buildArchive({
    'Travel/Lisbon.md': readSampleText('note.md'),
    'Baking/Sourdough.md': '---\ntags: [bread]\nsource: book\n---\nFeed it',
    'Baking/Focaccia.md': 'Rest overnight',
    'Gift ideas.txt': 'A scarf',
    'Baking/crumb.jpg': 'x',
    'Untitled.md': '',
  }),
};

async function openTransfer(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Import and export' }).tap();
  await page.getByRole('button', { name: 'Import notes' }).waitFor();
}

async function previewFile(page: Page, rowName: string, file: TestFile) {
  await openTransfer(page);
  await chooseFiles(page.getByRole('button', { name: rowName }), file);
  await page.getByRole('dialog').waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

async function previewStatement(page: Page) {
  await previewFile(page, 'Import expenses', STATEMENT);
}

async function openExport(page: Page, rowName: string) {
  await openTransfer(page);
  await page.getByRole('button', { name: rowName }).tap();
  await page.getByRole('button', { name: 'Share' }).waitFor();
}

defineStates([
  {
    name: 'transfer-screen',
    fixtures: ['sample', 'boundary-values', 'empty'],
    open: openTransfer,
  },
  {
    name: 'transfer-storage-failure',
    fixtures: ['empty'],
    fault: 'read-failure',
    open: openTransfer,
  },
  {
    name: 'transfer-export-notes',
    fixtures: ['sample'],
    open: page => openExport(page, 'Export notes'),
  },
  {
    name: 'transfer-export-items',
    fixtures: ['boundary-values'],
    open: (page, { projects }) =>
      openExport(page, `Export ${projects[0]?.name}`),
  },
  {
    name: 'transfer-notes-preview',
    fixtures: ['sample'],
    open: page => previewFile(page, 'Import notes', NOTES_ARCHIVE),
  },
  {
    name: 'transfer-expenses-questions',
    fixtures: ['sample'],
    open: previewStatement,
  },
  {
    name: 'transfer-expenses-preview',
    fixtures: ['sample'],
    open: page =>
      previewFile(page, 'Import expenses', {
        name: 'Spending.csv',
        content: `${readSampleText('expenses.csv')}Total,1307.95,,`,
      }),
  },
  {
    name: 'transfer-expenses-long-values',
    fixtures: ['boundary-values'],
    open: page => previewFile(page, 'Import expenses', BOUNDARY_CSV),
  },
  {
    name: 'transfer-skipped-rows',
    fixtures: ['sample'],
    open: async page => {
      await previewStatement(page);
      await page.getByRole('radio', { name: 'Day first' }).tap();
      await page.getByRole('radio', { name: 'Negative amounts' }).tap();
      await page.getByText('Row 12: Closing balance').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'transfer-column-choice',
    fixtures: ['sample'],
    open: async page => {
      await previewStatement(page);
      await page.getByRole('button', { name: 'Note', exact: true }).tap();
      await page.getByRole('dialog', { name: 'Note column' }).waitFor();
    },
  },
  {
    name: 'transfer-import-progress',
    fixtures: ['sample'],
    open: async page => {
      await openTransfer(page);
      // A read that never ends keeps the progress on screen.
      await page.evaluate(() => {
        Blob.prototype.arrayBuffer = () => new Promise(() => {});
      });
      await chooseFiles(
        page.getByRole('button', { name: 'Import expenses' }),
        STATEMENT,
      );
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'transfer-import-failure',
    fixtures: ['sample'],
    open: page =>
      previewFile(page, 'Import expenses', {
        name: 'Spending.csv',
        content: Buffer.from(readSampleText('expenses.csv'), 'latin1'),
      }),
  },
]);
