import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Callout from '../../../components/display/Callout';
import { useAppStore } from '../../../context/StoreContext';
import ColumnRows from './ColumnRows';
import ExpenseImportPreview from './ExpenseImportPreview';
import ImportSheet, { type PickedImportProps } from './ImportSheet';
import QuestionGroup from './QuestionGroup';
import { useExpenseImport } from './useExpenseImport';

export default function ExpenseImportSheet({
  files,
  onChooseAgain,
}: PickedImportProps) {
  const importExpenses = useAppStore(state => state.importExpenses);
  const { task, columns, answers, setColumns, addAnswer } =
    useExpenseImport(files);
  const { table, plan } = task.result ?? {};
  const additions = plan?.status === 'ready' ? plan.additions : undefined;
  return (
    <ImportSheet
      recordName="expense"
      fileIcon={FileSpreadsheet}
      files={files}
      task={task}
      addedCount={additions?.expenses.length}
      onImport={() => additions && importExpenses(additions)}
      onChooseAgain={onChooseAgain}
    >
      {plan?.questions.map(question => (
        <QuestionGroup
          key={question.convention}
          question={question}
          answers={answers}
          onAnswer={addAnswer}
        />
      ))}
      {plan?.status === 'incomplete' && (
        <Callout icon={Info}>{plan.instruction}</Callout>
      )}
      {plan?.status === 'ready' && (
        <ExpenseImportPreview additions={plan.additions} report={plan.report} />
      )}
      {table && columns && (
        <ColumnRows table={table} columns={columns} onChange={setColumns} />
      )}
    </ImportSheet>
  );
}
