import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import styled from 'styled-components/native';
import ListRow from '../../../components/controls/ListRow';
import EmptyState from '../../../components/display/EmptyState';
import Divider from '../../../components/layout/Divider';
import RowGroup from '../../../components/layout/RowGroup';
import { spacing } from '../../../theme/tokens';

/** Follows the expenses of the month, or states that there are none. */
function MonthFooter({ isEmpty }: { isEmpty: boolean }) {
  const navigation = useNavigation();
  return (
    <>
      {isEmpty && (
        <EmptyState
          icon={Wallet}
          title="No expenses this month"
          message="Tap + to log what you spend."
          isCompact
        />
      )}
      <Links $isAfterList={!isEmpty}>
        <ListRow
          title="Repeating expenses"
          icon={Repeat}
          hasChevron
          onPress={() => navigation.navigate('RecurringExpenses')}
        />
        <Divider />
        <ListRow
          title="Categories"
          icon={Tags}
          hasChevron
          onPress={() => navigation.navigate('ExpenseCategories')}
        />
      </Links>
    </>
  );
}

export default memo(MonthFooter);

const Links = styled(RowGroup)<{ $isAfterList: boolean }>`
  margin-top: ${({ $isAfterList }) => ($isAfterList ? spacing.xxl : 0)}px;
`;
