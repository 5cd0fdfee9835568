import { defineStates } from '../screenshots/defineStates';
import { getButton, getTab } from '../support/locators';

defineStates([
  { name: 'launch', fixtures: ['empty'], fault: 'loading' },
  {
    name: 'error-boundary',
    fixtures: ['empty'],
    fault: 'render-failure',
    open: async page => {
      await getTab(page, 'Expenses').tap();
      await getButton(page, 'Add expense').tap();
      await getButton(page, 'Pick a date').tap();
      await getButton(page, 'Try again').waitFor();
    },
  },
]);
