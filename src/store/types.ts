import type { StoreApi } from 'zustand';
import type { AppData } from '../domain/appData';
import type { BudgetSlice } from './budgetSlice';
import type { CalendarSlice } from './calendarSlice';
import type { ExpensesSlice } from './expensesSlice';
import type { ImportSlice } from './importSlice';
import type { NotesSlice } from './notesSlice';
import type { RecurringExpensesSlice } from './recurringExpensesSlice';
import type { SettingsSlice } from './settingsSlice';
import type { StorageSlice } from './storageSlice';

export type StoreState = AppData &
  BudgetSlice &
  CalendarSlice &
  ExpensesSlice &
  ImportSlice &
  NotesSlice &
  RecurringExpensesSlice &
  SettingsSlice &
  StorageSlice;

export type AppStore = StoreApi<StoreState>;
