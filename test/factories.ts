import { createInitialData, type AppData } from '../src/domain/appData';
import type {
  BudgetCategory,
  BudgetItem,
  Payment,
  Project,
} from '../src/domain/budget/schemas';
import type {
  Expense,
  ExpenseCategory,
  MonthlyGoal,
  RecurringExpense,
} from '../src/domain/expenses/schemas';
import type { Note, NoteCategory } from '../src/domain/notes/schemas';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../src/domain/settings/schemas';
import { createId } from '../src/utils/id';

const TIMESTAMP = '2027-01-10T15:00:00.000Z';

function createFactory<T extends { id: string }>(defaults: Omit<T, 'id'>) {
  return (overrides: Partial<T> = {}) =>
    ({ id: createId(), ...defaults, ...overrides }) as T;
}

export const buildNote = createFactory<Note>({
  title: 'Packing list',
  body: 'Passports',
  categoryId: null,
  starred: false,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const buildNoteCategory = createFactory<NoteCategory>({
  name: 'Travel',
  colour: '#72D2EC',
});

export const buildProject = createFactory<Project>({
  name: 'Beach trip',
  type: 'vacation',
  totalBudget: 200_000,
  date: null,
  createdAt: TIMESTAMP,
});

export const buildBudgetCategory = createFactory<BudgetCategory>({
  projectId: 'project',
  name: 'Stay',
});

export const buildBudgetItem = createFactory<BudgetItem>({
  projectId: 'project',
  categoryId: 'category',
  name: 'Hotel',
  planned: 50_000,
  actual: 0,
  paid: false,
  note: '',
  payments: [],
  updatedAt: TIMESTAMP,
});

export const buildPayment = createFactory<Payment>({
  amount: 10_000,
  dueDate: null,
  paid: false,
});

export const buildExpense = createFactory<Expense>({
  amount: 4500,
  categoryId: 'food',
  date: '2027-01-10',
  note: '',
  createdAt: TIMESTAMP,
});

export const buildExpenseCategory = createFactory<ExpenseCategory>({
  name: 'Pets',
  icon: 'shapes',
});

export const buildGoal = createFactory<MonthlyGoal>({
  month: 'default',
  categoryId: null,
  amount: 100_000,
});

export const buildRecurringExpense = createFactory<RecurringExpense>({
  amount: 90_000,
  categoryId: 'bills',
  note: 'Rent',
  frequency: 'monthly',
  startDate: '2027-01-01',
  generatedThrough: '2027-01-01',
  createdAt: TIMESTAMP,
});

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function buildAppData(overrides: Partial<AppData> = {}): AppData {
  return { ...createInitialData(), ...overrides };
}
