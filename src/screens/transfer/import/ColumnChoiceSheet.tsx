import ListRow from '../../../components/controls/ListRow';
import DividedGroup from '../../../components/layout/DividedGroup';
import { useCloseSheet } from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import {
  getColumnExamples,
  getColumnName,
  type ExpenseTable,
} from '../../../domain/transfer/expenses/expenseTable';

interface ColumnChoiceSheetProps {
  title: string;
  table: ExpenseTable;
  selectedIndex: number | null;
  /** Says what happens without a column. Undefined if the field needs one. */
  noColumnEffect?: string;
  onSelect: (index: number | null) => void;
}

export default function ColumnChoiceSheet({
  title,
  table,
  selectedIndex,
  noColumnEffect,
  onSelect,
}: ColumnChoiceSheetProps) {
  const closeSheet = useCloseSheet();
  const columns = table.headers.map((_header, index) => ({
    index,
    label: getColumnName(table, index),
    example: getColumnExamples(table, index).join(' · ') || 'Empty',
  }));
  const noColumn = noColumnEffect
    ? [{ index: null, label: 'None', example: noColumnEffect }]
    : [];

  function selectColumn(index: number | null) {
    closeSheet();
    onSelect(index);
  }

  return (
    <Sheet title={title}>
      <DividedGroup role="radiogroup" aria-label={title}>
        {[...noColumn, ...columns].map(({ index, label, example }) => (
          <ListRow
            key={String(index)}
            title={label}
            subtitle={example}
            isChecked={index === selectedIndex}
            onPress={() => selectColumn(index)}
          />
        ))}
      </DividedGroup>
    </Sheet>
  );
}
