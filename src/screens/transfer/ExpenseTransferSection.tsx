import Divider from '../../components/layout/Divider';
import RowGroup from '../../components/layout/RowGroup';
import Section from '../../components/layout/Section';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { useAppStore, useStoreApi } from '../../context/StoreContext';
import { exportExpenses } from '../../domain/transfer/expenses/exportExpenses';
import ExportRow from './export/ExportRow';
import ExpenseImportSheet from './import/ExpenseImportSheet';
import ImportRow from './import/ImportRow';

export default function ExpenseTransferSection() {
  const store = useStoreApi();
  const { decimalSeparator } = useMoneyFormat();
  const expenseCount = useAppStore(state => state.expenses.length);
  return (
    <Section title="Expenses">
      <RowGroup>
        <ImportRow
          title="Import expenses"
          subtitle="A CSV from a bank or a spreadsheet"
          allowMultiple={false}
          PreviewSheet={ExpenseImportSheet}
        />
        <Divider />
        <ExportRow
          title="Export expenses"
          format="csv"
          fileStem="ringleaf-expenses"
          recordName="expense"
          recordCount={expenseCount}
          createBytes={() => exportExpenses(store.getState(), decimalSeparator)}
        />
      </RowGroup>
    </Section>
  );
}
