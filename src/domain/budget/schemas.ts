import * as v from 'valibot';
import {
  amountSchema,
  categoryNameSchema,
  createNameSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  positiveAmountSchema,
  timestampSchema,
} from '../fieldSchemas';

export const PROJECT_TYPES = [
  'wedding',
  'vacation',
  'remodel',
  'custom',
] as const;
export const MAX_PAYMENT_COUNT = 120;

export const projectSchema = v.object({
  id: idSchema,
  name: createNameSchema(60),
  type: v.picklist(PROJECT_TYPES),
  totalBudget: amountSchema,
  date: v.nullable(isoDateSchema),
  createdAt: timestampSchema,
});

export const budgetCategorySchema = v.object({
  id: idSchema,
  projectId: idSchema,
  name: categoryNameSchema,
});

const paymentSchema = v.object({
  id: idSchema,
  amount: positiveAmountSchema,
  dueDate: v.nullable(isoDateSchema),
  paid: v.boolean(),
});

export const budgetItemSchema = v.object({
  id: idSchema,
  projectId: idSchema,
  categoryId: idSchema,
  name: createNameSchema(80),
  planned: amountSchema,
  actual: amountSchema,
  paid: v.boolean(),
  note: createTextSchema(500),
  payments: v.pipe(v.array(paymentSchema), v.maxLength(MAX_PAYMENT_COUNT)),
  updatedAt: timestampSchema,
});

export type Project = v.InferOutput<typeof projectSchema>;
export type ProjectType = Project['type'];
export type BudgetCategory = v.InferOutput<typeof budgetCategorySchema>;
export type Payment = v.InferOutput<typeof paymentSchema>;
export type BudgetItem = v.InferOutput<typeof budgetItemSchema>;
