import * as v from 'valibot';
import {
  categoryNameSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  MAX_IDENTIFIER_LENGTH,
  positiveAmountSchema,
  timestampSchema,
} from '../fieldSchemas';

export const MAX_EXPENSE_NOTE_LENGTH = 200;
export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;

export const expenseSchema = v.object({
  id: idSchema,
  amount: positiveAmountSchema,
  categoryId: idSchema,
  date: isoDateSchema,
  note: createTextSchema(MAX_EXPENSE_NOTE_LENGTH),
  createdAt: timestampSchema,
});

export const expenseCategorySchema = v.object({
  id: idSchema,
  name: categoryNameSchema,
  icon: v.pipe(v.string(), v.maxLength(MAX_IDENTIFIER_LENGTH)),
});

export const monthlyGoalSchema = v.object({
  id: idSchema,
  month: v.pipe(v.string(), v.regex(/^(default|\d{4}-(0[1-9]|1[0-2]))$/)),
  categoryId: v.nullable(idSchema),
  amount: positiveAmountSchema,
});

export const recurringExpenseSchema = v.object({
  id: idSchema,
  amount: positiveAmountSchema,
  categoryId: idSchema,
  note: createTextSchema(MAX_EXPENSE_NOTE_LENGTH),
  frequency: v.picklist(FREQUENCIES),
  /** The anchor: every occurrence is a whole number of periods after this date. */
  startDate: isoDateSchema,
  /** Occurrences up to and including this date have been created and are never created again. */
  generatedThrough: isoDateSchema,
  createdAt: timestampSchema,
});

export type Expense = v.InferOutput<typeof expenseSchema>;
export type ExpenseCategory = v.InferOutput<typeof expenseCategorySchema>;
export type MonthlyGoal = v.InferOutput<typeof monthlyGoalSchema>;
export type RecurringExpense = v.InferOutput<typeof recurringExpenseSchema>;
export type Frequency = RecurringExpense['frequency'];
