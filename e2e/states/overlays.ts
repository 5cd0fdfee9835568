import { defineStates } from '../screenshots/defineStates';
import { getButton, getTab } from '../support/locators';

defineStates([
  {
    name: 'sheet-discard-dialog',
    fixtures: ['empty'],
    open: async page => {
      await getTab(page, 'Expenses').tap();
      await getButton(page, 'Add expense').tap();
      await getButton(page, '+20').tap();
      await getButton(page, 'Close').tap();
      await page.getByRole('alertdialog').waitFor();
    },
  },
]);
