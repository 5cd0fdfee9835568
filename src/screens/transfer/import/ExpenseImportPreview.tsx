import Shapes from 'lucide-react-native/icons/shapes';
import { useTheme } from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { ExpenseRecords } from '../../../domain/transfer/expenses/planExpenseImport';
import type { ImportReport } from '../../../domain/transfer/importReport';
import { formatDate } from '../../../utils/dates';
import { findRecord } from '../../../utils/records';
import { useStyledCategories } from '../../expenses/categories/useStyledCategories';
import ImportPreview from './ImportPreview';
import PreviewRow from './PreviewRow';

const MAX_AMOUNT_SCALE = 1.5;

interface ExpenseImportPreviewProps {
  additions: ExpenseRecords;
  report: ImportReport;
}

export default function ExpenseImportPreview({
  additions,
  report,
}: ExpenseImportPreviewProps) {
  const { formatExact } = useMoneyFormat();
  const { colors } = useTheme();
  const existingCategories = useStyledCategories();
  return (
    <ImportPreview
      records={additions.expenses}
      newCategories={additions.expenseCategories}
      report={report}
      renderRecord={({ id, note, date, amount, categoryId }) => {
        const category = findRecord(existingCategories, categoryId);
        const categoryName =
          (category ?? findRecord(additions.expenseCategories, categoryId))
            ?.name ?? '';
        const day = formatDate(date, 'MMM D, YYYY');
        return (
          <PreviewRow
            key={id}
            title={note || categoryName}
            details={note ? `${day} · ${categoryName}` : day}
            icon={category?.icon ?? Shapes}
            color={category?.color ?? colors.onSurfaceVariant}
            trailing={
              <AppText
                variant="itemTitle"
                isTabular
                maxScale={MAX_AMOUNT_SCALE}
              >
                {formatExact(amount)}
              </AppText>
            }
          />
        );
      }}
    />
  );
}
