import type { Page } from '@playwright/test';
import type { AppData } from '../../src/domain/appData';
import { getDisplayTitle } from '../../src/domain/notes/displayTitle';
import { defineStates } from '../screenshots/defineStates';
import { getButton } from '../support/locators';

/** Opens the first note whose body matches `bodyPattern`. */
async function openNote(page: Page, { notes }: AppData, bodyPattern: RegExp) {
  const note = notes.find(({ body }) => bodyPattern.test(body));
  if (!note) {
    throw new Error(`No note body matches bodyPattern ${bodyPattern}`);
  }
  const title = getDisplayTitle(note).text;
  await page.getByLabel('Search notes').fill(title);
  await getButton(page, title).tap();
  await getButton(page, 'Share').waitFor();
}

defineStates([
  { name: 'viewer-code', open: (page, data) => openNote(page, data, /```/) },
  {
    name: 'viewer-table',
    fixtures: ['sample'],
    open: (page, data) => openNote(page, data, /^\| /m),
  },
  {
    name: 'viewer-numbered-list',
    fixtures: ['sample'],
    open: (page, data) => openNote(page, data, /^1\. /m),
  },
  {
    name: 'viewer-empty',
    fixtures: ['boundary-values'],
    open: (page, data) => openNote(page, data, /^$/),
  },
  {
    name: 'viewer-copied',
    fixtures: ['sample'],
    hasToast: true,
    open: async (page, data) => {
      await openNote(page, data, /```/);
      await getButton(page, 'Copy').tap();
      await page.getByText('Copied').waitFor();
    },
  },
  {
    name: 'viewer-delete',
    open: async (page, data) => {
      await openNote(page, data, /```/);
      await getButton(page, 'Delete').tap();
      await page.getByText('Delete this note?').waitFor();
    },
  },
]);
