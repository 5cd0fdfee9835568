import { createId } from '../../../utils/id';
import { memoize } from '../../../utils/memoize';
import {
  mapInBatches,
  scaleProgress,
  type ProgressListener,
} from '../../../utils/progress';
import { findRecord } from '../../../utils/records';
import { formatCount } from '../../../utils/text';
import type { AppData } from '../../appData';
import type { Expense, ExpenseCategory } from '../../expenses/schemas';
import { normalizeText } from '../../fileText';
import { createCategoryResolver } from '../categoryResolver';
import {
  isRemark,
  selectNewRecords,
  type ImportRemark,
  type ImportReport,
} from '../importReport';
import { MAX_NEW_EXPENSE_CATEGORY_COUNT } from '../limits';
import type { ColumnMapping } from './columnMatching';
import {
  findConventions,
  type FileConventions,
  type ImportQuestion,
} from './conventions';
import { createCandidateBuilder } from './expenseCandidates';
import {
  cleanCellText,
  createRowReader,
  createRowRemark,
  type ExpenseRow,
} from './expenseRows';
import { getColumnName, type ExpenseTable } from './expenseTable';
import { listNoteColumns } from './headerNames';

export type ExpenseRecords = Pick<AppData, 'expenses' | 'expenseCategories'>;

export interface ExpenseImportChoices {
  columns: ColumnMapping;
  answers: Partial<FileConventions>;
}

export type ExpenseImportPlan = { questions: ImportQuestion[] } & (
  | { status: 'incomplete'; instruction: string }
  | { status: 'ready'; additions: ExpenseRecords; report: ImportReport }
);

const BATCH_SIZE = 2500;
const FALLBACK_CATEGORY = { id: 'other', name: 'Other' };
const NEW_CATEGORY_ICON = 'shapes';

/** Blank names resolve to the seeded category "Other", under whichever name it has now. */
function createExpenseCategoryResolver(categories: readonly ExpenseCategory[]) {
  const { resolveCategory, getNewCategories } = createCategoryResolver(
    categories,
    name => ({ id: createId(), name, icon: NEW_CATEGORY_ICON }),
  );
  const fallback =
    findRecord(categories, FALLBACK_CATEGORY.id) ?? FALLBACK_CATEGORY;
  return {
    getCategoryId: (name: string) => resolveCategory(name || fallback.name).id,
    getNewCategories,
  };
}

/** Compares expenses as they would read back from an export. */
function createContentKeyGetter(): (expense: Expense) => string {
  const cleanNote = memoize(note => cleanCellText(normalizeText(note)));
  return ({ date, amount, categoryId, note }) =>
    `${date} ${amount} ${categoryId} ${cleanNote(note)}`;
}

/** Names the columns that could be the note and have text, but are not imported. */
function listOmittedNoteColumns(
  table: ExpenseTable,
  columns: ColumnMapping,
): ImportRemark[] {
  const usedIndexes = Object.values(columns);
  return listNoteColumns(table.headers)
    .filter(index => !usedIndexes.includes(index))
    .filter(index => table.rows.some(({ cells }) => cells[index]))
    .map(index => ({
      source: `Column: ${getColumnName(table, index)}`,
      reason: "A text column isn't imported. Only one can be the note",
    }));
}

/** Works out what importing `table` would add to `data`, or what the user must first decide. */
export async function planExpenseImport(
  table: ExpenseTable,
  { columns, answers }: ExpenseImportChoices,
  data: ExpenseRecords,
  onProgress: ProgressListener,
): Promise<ExpenseImportPlan> {
  if (columns.date === null || columns.amount === null) {
    const instruction = 'Choose the columns that hold the date and the amount.';
    return { status: 'incomplete', questions: [], instruction };
  }
  const readResults = await mapInBatches(
    table.rows,
    BATCH_SIZE,
    createRowReader(table, columns),
    scaleProgress(onProgress, 0, 0.5),
  );
  const rows = readResults.filter(
    (result): result is ExpenseRow => !isRemark(result),
  );
  const { questions, conventions } = findConventions(rows, answers);
  if (!conventions) {
    const instruction = 'Answer above to see what will be imported.';
    return { status: 'incomplete', questions, instruction };
  }

  const { getCategoryId, getNewCategories } = createExpenseCategoryResolver(
    data.expenseCategories,
  );
  const buildCandidate = createCandidateBuilder(
    rows,
    conventions,
    getCategoryId,
  );
  const results = await mapInBatches(
    readResults,
    BATCH_SIZE,
    result => (isRemark(result) ? result : buildCandidate(result)),
    scaleProgress(onProgress, 0.5, 1),
  );
  const remarksAboveHeader = table.rowsAboveHeader.map(({ rowNumber, cells }) =>
    createRowRemark(rowNumber, cells.join(' '), 'Above the column names'),
  );
  const { records: expenses, report } = selectNewRecords(
    [...remarksAboveHeader, ...results],
    data.expenses,
    createContentKeyGetter(),
  );

  const expenseCategories = getNewCategories(expenses);
  if (expenseCategories.length > MAX_NEW_EXPENSE_CATEGORY_COUNT) {
    const instruction = `This would add ${formatCount(expenseCategories.length, 'category', 'categories')}, and the limit is ${MAX_NEW_EXPENSE_CATEGORY_COUNT}. Choose another category column, or none.`;
    return { status: 'incomplete', questions, instruction };
  }
  const additions = { expenses, expenseCategories };
  if (expenses.length > 0) {
    report.adjusted.push(...listOmittedNoteColumns(table, columns));
  }
  return { status: 'ready', questions, additions, report };
}
