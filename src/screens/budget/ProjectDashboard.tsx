import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import styled from 'styled-components/native';
import IconButton from '../../components/controls/IconButton';
import SegmentedControl from '../../components/controls/SegmentedControl';
import PageHeader from '../../components/layout/PageHeader';
import Screen from '../../components/layout/Screen';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useAppStore } from '../../context/StoreContext';
import type { ProjectOverview } from '../../domain/budget/overview';
import { CARD_GAP, PAGE_GUTTER, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import ProjectSheet from './project/ProjectSheet';
import ProjectSwitcher from './project/ProjectSwitcher';
import SummaryImage from './share/SummaryImage';
import { useSummaryShare } from './share/useSummaryShare';
import PaymentsCard from './summary/PaymentsCard';
import ProjectSummary from './summary/ProjectSummary';
import BudgetList from './views/BudgetList';

const VIEW_SEGMENTS = [
  { value: 'grid', label: 'Categories' },
  { value: 'table', label: 'Table' },
  { value: 'analytics', label: 'Analytics' },
] as const;

export default function ProjectDashboard({
  overview,
}: {
  overview: ProjectOverview;
}) {
  const { openSheet } = useOverlays();
  const { dockClearance } = useLayout();
  const viewMode = useAppStore(state => state.settings.budgetViewMode);
  const updateSettings = useAppStore(state => state.updateSettings);
  const { status, imageRef, startSharing, shareImage } = useSummaryShare();

  return (
    <>
      {/* The screen's opaque backdrop covers the image while it is captured. */}
      {status === 'capturing' && (
        <SummaryImage
          ref={imageRef}
          overview={overview}
          onReady={() => void shareImage(overview.name)}
        />
      )}
      <Screen>
        <BudgetList
          projectId={overview.id}
          categories={overview.categories}
          viewMode={viewMode}
          bottomPadding={dockClearance}
        >
          <PageHeader title="Budget">
            <IconButton
              label="Share"
              icon={Share2}
              isDisabled={status !== 'idle'}
              onPress={startSharing}
            />
            <IconButton
              label="Edit project"
              icon={Pencil}
              onPress={() => openSheet(<ProjectSheet overview={overview} />)}
            />
          </PageHeader>
          <ProjectSwitcher selectedProjectId={overview.id} />
          <Sections>
            <ProjectSummary overview={overview} />
            <PaymentsCard key={overview.id} items={overview.items} />
            <SegmentedControl
              label="View"
              segments={VIEW_SEGMENTS}
              value={viewMode}
              onChange={budgetViewMode => updateSettings({ budgetViewMode })}
            />
          </Sections>
        </BudgetList>
      </Screen>
    </>
  );
}

const Sections = styled.View`
  gap: ${CARD_GAP}px;
  padding: ${spacing.xs}px ${PAGE_GUTTER}px ${CARD_GAP}px;
`;
