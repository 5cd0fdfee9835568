import type { Locator, Page } from '@playwright/test';
import { defineStates } from '../screenshots/defineStates';
import { getButton, getTab } from '../support/locators';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

async function openBudget(page: Page, projectName?: string): Promise<void> {
  await getTab(page, 'Budget').tap();
  if (projectName !== undefined) {
    await getButton(page, projectName).tap();
  }
}

async function openRings(page: Page, projectName?: string): Promise<void> {
  await openBudget(page, projectName);
  await page.getByRole('radio', { name: 'Rings' }).tap();
}

async function openView(page: Page, name: string, projectName?: string) {
  await openBudget(page, projectName);
  await page.getByRole('radio', { name }).tap();
  await scrollToTop(page.getByRole('radio', { name }));
}

async function openSheet(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).first().tap();
  await page.getByRole('dialog').last().waitFor();
}

async function openCategory(page: Page): Promise<void> {
  await openView(page, 'Categories');
  await page
    .getByRole('button', { name: / planned, \d+ item/ })
    .first()
    .tap();
  await getButton(page, 'Edit category').waitFor();
}

async function openItemWithPayments(page: Page): Promise<void> {
  await openBudget(page);
  await openSheet(page, /, Overdue/);
}

async function openDeleteDialog(page: Page): Promise<void> {
  await getButton(page, 'Delete').tap();
  await page.getByRole('alertdialog').waitFor();
}

defineStates([
  { name: 'budget-empty', fixtures: ['empty'], open: page => openBudget(page) },
  { name: 'budget-cards', open: page => openBudget(page) },
  { name: 'budget-rings', open: page => openRings(page) },
  {
    name: 'budget-zero-budget',
    fixtures: ['boundary-values'],
    open: page => openRings(page, 'Zero budget'),
  },
  {
    name: 'budget-no-items',
    fixtures: ['boundary-values'],
    open: page => openView(page, 'Analytics', 'No items'),
  },
  {
    name: 'budget-more-payments',
    fixtures: ['boundary-values'],
    open: async page => {
      await openBudget(page);
      await getButton(page, /more payment/).tap();
      await scrollToTop(page.getByRole('group', { name: 'Payments' }));
    },
  },
  { name: 'budget-grid', open: page => openView(page, 'Categories') },
  { name: 'budget-table', open: page => openView(page, 'Table') },
  {
    name: 'budget-analytics',
    open: async page => {
      await openView(page, 'Analytics');
      await page
        .getByRole('button', { name: /: Actual / })
        .first()
        .tap();
    },
  },
  {
    name: 'budget-donut',
    open: async page => {
      await openView(page, 'Analytics');
      const donut = getButton(page, /^Share of spending/);
      await scrollToTop(donut);
      await donut.tap();
    },
  },
  {
    name: 'budget-one-category',
    fixtures: ['boundary-values'],
    open: page => openView(page, 'Analytics', 'Zero budget'),
  },
  { name: 'budget-category', open: openCategory },
  {
    name: 'budget-delete-category',
    open: async page => {
      await openCategory(page);
      await openSheet(page, 'Edit category');
      await openDeleteDialog(page);
    },
  },
  {
    name: 'budget-new-project',
    fixtures: ['empty'],
    open: async page => {
      await openBudget(page);
      await openSheet(page, 'Add project');
    },
  },
  {
    name: 'budget-edit-project',
    open: async page => {
      await openBudget(page);
      await openSheet(page, 'Edit project');
    },
  },
  {
    name: 'budget-delete-project',
    open: async page => {
      await openBudget(page);
      await openSheet(page, 'Edit project');
      await openDeleteDialog(page);
    },
  },
  {
    name: 'budget-new-item',
    open: async page => {
      await openBudget(page);
      await openSheet(page, 'Add budget item');
    },
  },
  {
    name: 'budget-item-errors',
    fixtures: ['sample'],
    open: async page => {
      await openBudget(page, 'Beach trip');
      await openSheet(page, 'Add budget item');
      await page.getByRole('textbox', { name: 'Planned' }).fill('12.345');
    },
  },
  { name: 'budget-edit-item', open: openItemWithPayments },
  {
    name: 'budget-item-payments',
    open: async page => {
      await openItemWithPayments(page);
      await getButton(page, 'Add payment').scrollIntoViewIfNeeded();
    },
  },
]);
