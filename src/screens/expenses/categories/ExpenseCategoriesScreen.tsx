import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import IconButton from '../../../components/controls/IconButton';
import ListRow from '../../../components/controls/ListRow';
import IconTile from '../../../components/display/IconTile';
import DividedGroup from '../../../components/layout/DividedGroup';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import StackHeader from '../../../components/layout/StackHeader';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { groupBy } from '../../../utils/records';
import { formatCount } from '../../../utils/text';
import ExpenseCategorySheet from './ExpenseCategorySheet';
import { useStyledCategories } from './useStyledCategories';

export default function ExpenseCategoriesScreen() {
  const { openSheet } = useOverlays();
  const categories = useStyledCategories();
  const expenses = useAppStore(state => state.expenses);
  const expensesByCategory = useMemo(
    () => groupBy(expenses, ({ categoryId }) => categoryId),
    [expenses],
  );
  return (
    <Screen>
      <StackHeader title="Expense categories">
        <IconButton
          label="Add category"
          icon={Plus}
          color="primary"
          onPress={() => openSheet(<ExpenseCategorySheet />)}
        />
      </StackHeader>
      <ScrollBody>
        <DividedGroup>
          {categories.map(({ id, name, icon, color, record }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={formatCount(
                expensesByCategory.get(id)?.length ?? 0,
                'expense',
              )}
              leading={<IconTile icon={icon} color={color} />}
              hasChevron
              onPress={() =>
                openSheet(<ExpenseCategorySheet category={record} />)
              }
            />
          ))}
        </DividedGroup>
      </ScrollBody>
    </Screen>
  );
}
