import * as v from 'valibot';
import type { CollectionName, RecordTypes } from './appData';
import {
  budgetCategorySchema,
  budgetItemSchema,
  projectSchema,
} from './budget/schemas';
import {
  expenseCategorySchema,
  expenseSchema,
  monthlyGoalSchema,
  recurringExpenseSchema,
} from './expenses/schemas';
import { noteCategorySchema, noteSchema } from './notes/schemas';
import { SCHEMA_VERSION, settingsSchema } from './settings/schemas';

export type RecordSchema<Name extends CollectionName> = v.GenericSchema<
  unknown,
  RecordTypes[Name]
>;

/** A collection has no schema in the versions that predate it. */
type RecordSchemas = { [Name in CollectionName]?: RecordSchema<Name> };

const VERSION_2_SCHEMAS: Required<RecordSchemas> = {
  noteCategories: noteCategorySchema,
  notes: noteSchema,
  projects: projectSchema,
  budgetCategories: budgetCategorySchema,
  budgetItems: budgetItemSchema,
  expenseCategories: expenseCategorySchema,
  expenses: expenseSchema,
  goals: monthlyGoalSchema,
  recurringExpenses: recurringExpenseSchema,
};

const VERSION_1_SCHEMAS: RecordSchemas = {
  ...VERSION_2_SCHEMAS,
  budgetItems: v.pipe(
    v.omit(budgetItemSchema, ['payments']),
    v.transform(item => ({ ...item, payments: [] })),
  ),
  recurringExpenses: undefined,
};

export const schemaVersionSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
);

/** Validates the settings of any supported version and outputs current settings. */
export const migratedSettingsSchema = v.pipe(
  settingsSchema,
  v.transform(settings => ({ ...settings, schemaVersion: SCHEMA_VERSION })),
);

/** Returns the schemas that validate records of `schemaVersion` and output current records. */
export function getRecordSchemas(schemaVersion: number): RecordSchemas {
  return schemaVersion === 1 ? VERSION_1_SCHEMAS : VERSION_2_SCHEMAS;
}
