import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useStoreApi } from '../../../context/StoreContext';
import type { ColumnMapping } from '../../../domain/transfer/expenses/columnMatching';
import type { FileConventions } from '../../../domain/transfer/expenses/conventions';
import {
  readExpenseTable,
  type ExpenseTable,
} from '../../../domain/transfer/expenses/expenseTable';
import { planExpenseImport } from '../../../domain/transfer/expenses/planExpenseImport';
import { MAX_CSV_BYTE_COUNT } from '../../../domain/transfer/limits';
import type { PickedFile } from '../../../services/types';
import { scaleProgress, type ProgressListener } from '../../../utils/progress';
import { useProgressTask } from '../useProgressTask';
import { readImportFiles } from './readImportFiles';

const READING_SHARE = 0.1;

/** Reads the one CSV file in `files`, and plans its import again after each correction or answer. */
export function useExpenseImport(files: readonly PickedFile[]) {
  const services = useServices();
  const store = useStoreApi();
  const tableRef = useRef<ExpenseTable>(undefined);
  const [chosenColumns, setChosenColumns] = useState<ColumnMapping>();
  const [answers, setAnswers] = useState<Partial<FileConventions>>({});

  const planImport = useCallback(
    async (onProgress: ProgressListener) => {
      if (!tableRef.current) {
        const [file] = await readImportFiles(
          services,
          files,
          MAX_CSV_BYTE_COUNT,
          scaleProgress(onProgress, 0, READING_SHARE),
        );
        tableRef.current = readExpenseTable(file?.bytes ?? new Uint8Array());
      }
      const table = tableRef.current;
      const plan = await planExpenseImport(
        table,
        { columns: chosenColumns ?? table.matchedColumns, answers },
        store.getState(),
        scaleProgress(onProgress, READING_SHARE, 1),
      );
      return { table, plan };
    },
    [services, files, store, chosenColumns, answers],
  );

  const task = useProgressTask(planImport);
  const columns = chosenColumns ?? task.result?.table.matchedColumns;

  function setColumns(nextColumns: ColumnMapping) {
    setChosenColumns(nextColumns);
    // The answers describe the values of these two columns.
    if (
      nextColumns.date !== columns?.date ||
      nextColumns.amount !== columns.amount
    ) {
      setAnswers({});
    }
  }

  function addAnswer(answer: Partial<FileConventions>) {
    setAnswers({ ...answers, ...answer });
  }

  return { task, columns, answers, setColumns, addAnswer };
}
