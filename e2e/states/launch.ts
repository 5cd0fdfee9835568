import { defineStates } from '../screenshots/defineStates';

defineStates([{ name: 'launch', fixtures: ['empty'], fault: 'loading' }]);
