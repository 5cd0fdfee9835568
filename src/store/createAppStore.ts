import { createStore } from 'zustand';
import { createInitialData } from '../domain/appData';
import { DEFAULT_SETTINGS } from '../domain/settings/schemas';
import type { KeyValueStorage } from '../services/types';
import { createBudgetSlice } from './budgetSlice';
import { createCalendarSlice } from './calendarSlice';
import { createExpensesSlice } from './expensesSlice';
import { createImportSlice } from './importSlice';
import { createNotesSlice } from './notesSlice';
import { createRecurringExpensesSlice } from './recurringExpensesSlice';
import { createSettingsSlice } from './settingsSlice';
import { createStorageSlice } from './storageSlice';
import type { AppStore, StoreState } from './types';

/** Creates a store that holds default data until `hydrate` loads `storage`, or seeds it with `firstLaunchSettings`. */
export function createAppStore(
  storage: KeyValueStorage,
  firstLaunchSettings = DEFAULT_SETTINGS,
): AppStore {
  return createStore<StoreState>((_setState, _getState, store) => ({
    ...createInitialData(),
    ...createBudgetSlice(store),
    ...createCalendarSlice(store),
    ...createExpensesSlice(store),
    ...createImportSlice(store),
    ...createNotesSlice(store),
    ...createRecurringExpensesSlice(store),
    ...createSettingsSlice(store),
    ...createStorageSlice(store, storage, firstLaunchSettings),
  }));
}
