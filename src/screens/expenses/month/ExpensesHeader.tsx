import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import IconButton from '../../../components/controls/IconButton';
import PageHeader from '../../../components/layout/PageHeader';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import GoalsSheet from '../goals/GoalsSheet';

function ExpensesHeader() {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  return (
    <PageHeader title="Expenses">
      <IconButton
        label="Search"
        icon={Search}
        onPress={() => navigation.navigate('ExpenseSearch')}
      />
      <IconButton
        label="Insights"
        icon={ChartColumn}
        onPress={() => navigation.navigate('ExpenseInsights')}
      />
      <IconButton
        label="Goals"
        icon={Target}
        onPress={() => openSheet(<GoalsSheet />)}
      />
    </PageHeader>
  );
}

export default memo(ExpensesHeader);
