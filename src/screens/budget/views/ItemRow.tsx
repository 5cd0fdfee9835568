import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import GroupedRow from '../../../components/layout/GroupedRow';
import type { ItemEntry } from '../../../domain/budget/itemOrder';
import { isItemPaid } from '../../../domain/budget/payments';
import { getSeriesColor } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import PaidMark from '../PaidMark';
import type { ItemActions } from '../useItemActions';
import AmountCells from './AmountCells';
import { nameCell, tableCells } from './tableCells';
import type { TableLayout } from './useTableLayout';

interface ItemRowProps extends ItemEntry {
  layout: TableLayout;
  actions: ItemActions;
}

function ItemRow({ item, category, layout, actions }: ItemRowProps) {
  const theme = useTheme();
  const { formatAmount } = layout;
  return (
    <Row $isFirst={false} $isLast={false}>
      <Cells
        label={`${item.name}, ${category.name}, planned ${formatAmount(item.planned)}, actual ${formatAmount(item.actual)}`}
        onPress={() => actions.editItem(item)}
        $isStacked={layout.isStacked}
      >
        <Names>
          <AppText font="medium" numberOfLines={2}>
            {item.name}
          </AppText>
          <CategoryLine>
            <ColorDot color={getSeriesColor(theme, category.colorIndex)} />
            <CategoryName
              variant="caption"
              font="regular"
              color="onSurfaceVariant"
              numberOfLines={2}
            >
              {category.name}
            </CategoryName>
          </CategoryLine>
        </Names>
        <AmountCells
          planned={item.planned}
          actual={item.actual}
          layout={layout}
        />
      </Cells>
      <PaidMark
        label={`${item.name} paid`}
        isPaid={isItemPaid(item)}
        onPress={() => actions.toggleItemPaid(item)}
      />
    </Row>
  );
}

export default memo(ItemRow);

const Row = styled(GroupedRow)`
  flex-direction: row;
  gap: ${spacing.xs}px;
`;

const Cells = styled(Touchable)<{ $isStacked: boolean }>`
  ${tableCells}
  flex: 1;
`;

const Names = styled.View`
  ${nameCell}
`;

const CategoryLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm - spacing.xxs}px;
`;

const CategoryName = styled(AppText)`
  flex-shrink: 1;
`;
