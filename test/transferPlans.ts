import type { AppData } from '../src/domain/appData';
import type { ColumnMapping } from '../src/domain/transfer/expenses/columnMatching';
import type { FileConventions } from '../src/domain/transfer/expenses/conventions';
import { readExpenseTable } from '../src/domain/transfer/expenses/expenseTable';
import { planExpenseImport } from '../src/domain/transfer/expenses/planExpenseImport';
import { planNoteImport } from '../src/domain/transfer/notes/planNoteImport';
import { findRecord } from '../src/utils/records';
import { buildAppData } from './factories';
import { toBytes } from './transferFiles';

interface CsvOptions {
  data?: Partial<AppData>;
  columns?: Partial<ColumnMapping>;
  answers?: Partial<FileConventions>;
  onProgress?: (ratio: number) => void;
}

/** Plans the import of a CSV file, up to any question that it raises. */
export async function planCsv(
  content: string | Uint8Array,
  { data, columns, answers = {}, onProgress = () => {} }: CsvOptions = {},
) {
  const table = readExpenseTable(toBytes(content));
  return planExpenseImport(
    table,
    { columns: { ...table.matchedColumns, ...columns }, answers },
    buildAppData(data),
    onProgress,
  );
}

/** Returns a complete plan, with each added expense as `[date, amount, category name, note]`. */
export async function previewCsv(
  content: string | Uint8Array,
  options: CsvOptions = {},
) {
  const plan = await planCsv(content, options);
  if (plan.status !== 'ready') {
    throw new Error(`plan.status is ${plan.status}: ${plan.instruction}`);
  }
  const { expenses, expenseCategories } = plan.additions;
  const categories = [
    ...buildAppData(options.data).expenseCategories,
    ...expenseCategories,
  ];
  const rows = expenses.map(({ date, amount, categoryId, note }) => [
    date,
    amount,
    findRecord(categories, categoryId)?.name,
    note,
  ]);
  return { rows, expenses, expenseCategories, categories, ...plan.report };
}

/** Plans the import of `contents` by file name, naming the category of each added note. */
export async function previewNotes(
  contents: Record<string, string | Uint8Array>,
  data: Partial<AppData> = {},
  onProgress: (ratio: number) => void = () => {},
) {
  const files = Object.entries(contents).map(([name, content]) => ({
    name,
    bytes: toBytes(content),
  }));
  const { additions, report } = await planNoteImport(
    files,
    buildAppData(data),
    onProgress,
  );
  const categories = [
    ...(data.noteCategories ?? []),
    ...additions.noteCategories,
  ];
  const rows = additions.notes.map(note => ({
    title: note.title,
    body: note.body,
    starred: note.starred,
    createdAt: note.createdAt,
    updatedAt: note.updatedAt,
    category: findRecord(categories, note.categoryId)?.name,
  }));
  return { rows, ...additions, ...report };
}
