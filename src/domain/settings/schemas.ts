import * as v from 'valibot';
import { createTextSchema, idSchema } from '../fieldSchemas';

export const SCHEMA_VERSION = 2;

export const THEME_SETTINGS = [
  'auto',
  'glassDark',
  'glassLight',
  'oled',
  'neon',
  'gold',
] as const;

export const settingsSchema = v.object({
  theme: v.picklist(THEME_SETTINGS),
  currencySymbol: v.pipe(createTextSchema(4), v.nonEmpty('Enter a symbol')),
  notesLayout: v.picklist(['grid', 'list', 'compact']),
  budgetSummaryMode: v.picklist(['cards', 'rings']),
  budgetViewMode: v.picklist(['grid', 'table', 'analytics']),
  selectedProjectId: v.nullable(idSchema),
  schemaVersion: v.pipe(v.number(), v.integer()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ThemeSetting = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'auto',
  currencySymbol: '$',
  notesLayout: 'grid',
  budgetSummaryMode: 'cards',
  budgetViewMode: 'grid',
  selectedProjectId: null,
  schemaVersion: SCHEMA_VERSION,
};
