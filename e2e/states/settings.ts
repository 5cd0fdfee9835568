import type { Page } from '@playwright/test';
import { defineStates } from '../screenshots/defineStates';

async function openSettings(page: Page, ...buttonNames: string[]) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  for (const name of buttonNames) {
    await page.getByRole('button', { name, exact: true }).tap();
  }
}

async function searchCurrencies(page: Page, query: string) {
  await openSettings(page, 'Currency');
  await page.getByLabel('Search currencies').fill(query);
}

defineStates([
  { name: 'settings', open: page => openSettings(page) },
  { name: 'settings-currency', open: page => openSettings(page, 'Currency') },
  {
    name: 'settings-currency-matches',
    fixtures: ['sample'],
    open: page => searchCurrencies(page, 'dinar'),
  },
  {
    name: 'settings-currency-invalid-symbol',
    fixtures: ['sample'],
    open: async page => {
      await searchCurrencies(page, 'doubloon');
      await page.getByLabel('Custom symbol').fill('COINS');
    },
  },
  {
    name: 'settings-notes-layout',
    fixtures: ['sample'],
    open: page => openSettings(page, 'Notes layout'),
  },
  {
    name: 'settings-about',
    fixtures: ['empty'],
    open: page => openSettings(page, 'About and privacy'),
  },
  {
    name: 'settings-licences',
    fixtures: ['empty'],
    open: page =>
      openSettings(page, 'About and privacy', 'Open-source licences'),
  },
  {
    name: 'settings-licence-text',
    fixtures: ['empty'],
    open: page =>
      openSettings(
        page,
        'About and privacy',
        'Open-source licences',
        '@react-navigation/native',
      ),
  },
]);
