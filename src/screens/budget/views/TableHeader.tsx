import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import GroupedRow from '../../../components/layout/GroupedRow';
import type { SortColumn, SortOrder } from '../../../domain/budget/itemOrder';
import { spacing } from '../../../theme/tokens';
import { PAID_COLUMN_WIDTH, type TableLayout } from './useTableLayout';

const COLUMNS: readonly { column: SortColumn; label: string }[] = [
  { column: 'name', label: 'Item' },
  { column: 'category', label: 'Category' },
  { column: 'planned', label: 'Planned' },
  { column: 'actual', label: 'Actual' },
  { column: 'paid', label: 'Paid' },
];

const STACKED_CELL_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: spacing.xs,
};

interface TableHeaderProps {
  layout: TableLayout;
  sortOrder: SortOrder;
  onSort: (column: SortColumn) => void;
}

function getCellStyle(column: SortColumn, amountWidth: number): ViewStyle {
  switch (column) {
    case 'name':
      return {};
    case 'category':
      return { flexGrow: 1 };
    case 'paid':
      return { width: PAID_COLUMN_WIDTH, justifyContent: 'center' };
    case 'planned':
      // Shrinks to fit the sort arrow of Category on a narrow screen.
      return {
        width: amountWidth,
        flexDirection: 'row-reverse',
        flexShrink: 1,
      };
    case 'actual':
      return { width: amountWidth, flexDirection: 'row-reverse' };
  }
}

export default function TableHeader({
  layout: { isStacked, amountWidth },
  sortOrder,
  onSort,
}: TableHeaderProps) {
  const { colors } = useTheme();
  const direction = sortOrder.isDescending ? 'descending' : 'ascending';
  return (
    <GroupedRow $isFirst $isLast={false}>
      <Cells $isStacked={isStacked}>
        {COLUMNS.map(({ column, label }) => {
          const isSorted = column === sortOrder.column;
          return (
            <Cell
              key={column}
              label={`Sort by ${label}${isSorted ? `, ${direction}` : ''}`}
              aria-selected={isSorted}
              style={
                isStacked
                  ? STACKED_CELL_STYLE
                  : getCellStyle(column, amountWidth)
              }
              onPress={() => onSort(column)}
            >
              <AppText
                variant="caption"
                color={isSorted ? 'primary' : 'onSurfaceVariant'}
              >
                {label}
              </AppText>
              {isSorted && (
                <AppIcon
                  icon={sortOrder.isDescending ? ArrowDown : ArrowUp}
                  size="small"
                  color={colors.primary}
                />
              )}
            </Cell>
          );
        })}
      </Cells>
    </GroupedRow>
  );
}

const Cells = styled.View<{ $isStacked: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $isStacked }) => ($isStacked ? 'wrap' : 'nowrap')};
  padding-left: ${({ $isStacked }) => ($isStacked ? 0 : spacing.lg)}px;
`;

const Cell = styled(Touchable)`
  flex-direction: row;
  align-items: center;
`;
