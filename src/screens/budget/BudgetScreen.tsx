import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../components/controls/Button';
import EmptyState from '../../components/display/EmptyState';
import PageHeader from '../../components/layout/PageHeader';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import { useOverlays } from '../../components/overlays/OverlayContext';
import ProjectDashboard from './ProjectDashboard';
import ProjectSheet from './project/ProjectSheet';
import { useProjectOverview } from './useProjectOverview';

export default function BudgetScreen() {
  const { openSheet } = useOverlays();
  const overview = useProjectOverview();
  if (overview) {
    return <ProjectDashboard overview={overview} />;
  }
  return (
    <Screen>
      <PageHeader title="Budget" />
      <ScrollBody isUnderDock>
        <EmptyState
          icon={ChartPie}
          title="Create your first project"
          message="Plan a wedding, a trip or a remodel, and see what is left."
        >
          <Button
            label="New project"
            icon={Plus}
            onPress={() => openSheet(<ProjectSheet />)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
