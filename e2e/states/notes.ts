import type { Page } from '@playwright/test';
import type { AppData } from '../../src/domain/appData';
import { sortNoteCategories, sortNotes } from '../../src/domain/notes/noteList';
import { defineStates } from '../screenshots/defineStates';
import { getButton, getTab } from '../support/locators';
import { pressAndHold } from '../support/touch';

function getFirstCard(page: Page, { notes }: AppData) {
  return getButton(page, sortNotes(notes)[0]?.title ?? '');
}

async function selectLayout(page: Page, name: string) {
  await page.getByRole('radio', { name }).tap();
}

async function searchFor(page: Page, query: string) {
  await page.getByLabel('Search notes').fill(query);
  await page.getByText(/^(\d+ notes?|No matches)$/).waitFor();
}

async function openActions(page: Page, data: AppData) {
  await pressAndHold(getFirstCard(page, data));
  await page.getByRole('dialog').waitFor();
}

async function openEditor(page: Page, data: AppData) {
  await getFirstCard(page, data).tap();
  await getButton(page, 'Edit').tap();
  await page.getByLabel('Note body').waitFor();
}

async function writeNewNote(page: Page, body: string) {
  await getButton(page, 'Add note').tap();
  await page.getByLabel('Note body').fill(body);
}

async function openCategories(page: Page) {
  await getButton(page, 'Edit categories').tap();
  await page.getByRole('heading', { name: 'Note categories' }).waitFor();
}

async function openCategorySheet(page: Page, { noteCategories }: AppData) {
  await openCategories(page);
  await getButton(
    page,
    sortNoteCategories(noteCategories)[0]?.name ?? '',
  ).tap();
  await page.getByRole('dialog').waitFor();
}

async function requestDeletion(page: Page) {
  await getButton(page, 'Delete').tap();
  await page.getByRole('alertdialog').waitFor();
}

defineStates([
  { name: 'notes-empty', fixtures: ['empty'] },
  { name: 'notes-grid' },
  { name: 'notes-list', open: page => selectLayout(page, 'List') },
  { name: 'notes-compact', open: page => selectLayout(page, 'Compact') },
  { name: 'notes-search', open: page => searchFor(page, 'an') },
  {
    name: 'notes-no-matches',
    fixtures: ['sample'],
    open: page => searchFor(page, 'zebra'),
  },
  {
    name: 'notes-no-starred',
    fixtures: ['empty'],
    open: async page => {
      await writeNewNote(page, '# Trip');
      await getButton(page, 'Done').tap();
      await getButton(page, 'Starred').tap();
    },
  },
  { name: 'notes-actions-sheet', open: openActions },
  {
    name: 'notes-delete-dialog',
    open: async (page, data) => {
      await openActions(page, data);
      await requestDeletion(page);
    },
  },
  { name: 'notes-editor', open: openEditor },
  {
    name: 'notes-editor-new',
    fixtures: ['empty'],
    open: page => writeNewNote(page, ''),
  },
  {
    name: 'notes-editor-limit',
    fixtures: ['empty'],
    open: page => writeNewNote(page, 'a'.repeat(200_001)),
  },
  {
    name: 'notes-editor-not-saved',
    fixtures: ['empty'],
    fault: 'read-failure',
    open: page => writeNewNote(page, 'Milk'),
  },
  {
    name: 'notes-category-picker',
    open: async (page, data) => {
      await openEditor(page, data);
      await getButton(page, /^Category:/).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'notes-categories', open: openCategories },
  {
    name: 'notes-categories-empty',
    fixtures: ['empty'],
    open: async page => {
      await getTab(page, 'Settings').tap();
      await getButton(page, 'Note categories').tap();
      await page.getByText('No categories yet').waitFor();
    },
  },
  { name: 'notes-category-sheet', open: openCategorySheet },
  {
    name: 'notes-category-delete-dialog',
    open: async (page, data) => {
      await openCategorySheet(page, data);
      await requestDeletion(page);
    },
  },
]);
