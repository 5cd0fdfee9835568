import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import Tag from 'lucide-react-native/icons/tag';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { LucideIcon } from 'lucide-react-native';
import ListRow from '../../../components/controls/ListRow';
import DividedGroup from '../../../components/layout/DividedGroup';
import Section from '../../../components/layout/Section';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import type {
  ColumnMapping,
  ExpenseField,
} from '../../../domain/transfer/expenses/columnMatching';
import {
  getColumnName,
  type ExpenseTable,
} from '../../../domain/transfer/expenses/expenseTable';
import ColumnChoiceSheet from './ColumnChoiceSheet';

interface FieldRow {
  field: ExpenseField;
  label: string;
  icon: LucideIcon;
  noColumnEffect?: string;
}

const FIELD_ROWS: FieldRow[] = [
  { field: 'date', label: 'Date', icon: Calendar },
  { field: 'amount', label: 'Amount', icon: Coins },
  {
    field: 'category',
    label: 'Category',
    icon: Tag,
    noColumnEffect: 'Every expense goes into one category',
  },
  {
    field: 'note',
    label: 'Note',
    icon: TextAlignStart,
    noColumnEffect: 'Expenses have no note',
  },
  {
    field: 'direction',
    label: 'Income or expense',
    icon: ArrowLeftRight,
    noColumnEffect: 'No column marks rows as income',
  },
];

interface ColumnRowsProps {
  table: ExpenseTable;
  columns: ColumnMapping;
  onChange: (columns: ColumnMapping) => void;
}

export default function ColumnRows({
  table,
  columns,
  onChange,
}: ColumnRowsProps) {
  const { openSheet } = useOverlays();

  function chooseColumn({ field, label, noColumnEffect }: FieldRow) {
    openSheet(
      <ColumnChoiceSheet
        title={`${label} column`}
        table={table}
        selectedIndex={columns[field]}
        noColumnEffect={noColumnEffect}
        onSelect={index => onChange({ ...columns, [field]: index })}
      />,
    );
  }

  function describeColumn({ field, noColumnEffect }: FieldRow): string {
    const index = columns[field];
    if (index === null) {
      return noColumnEffect ? 'None' : 'Choose';
    }
    return getColumnName(table, index);
  }

  return (
    <Section title="Columns">
      <DividedGroup>
        {FIELD_ROWS.map(row => (
          <ListRow
            key={row.field}
            title={row.label}
            icon={row.icon}
            value={describeColumn(row)}
            hasChevron
            onPress={() => chooseColumn(row)}
          />
        ))}
      </DividedGroup>
    </Section>
  );
}
