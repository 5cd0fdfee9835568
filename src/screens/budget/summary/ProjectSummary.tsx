import Calendar from 'lucide-react-native/icons/calendar';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import type { ProjectOverview } from '../../../domain/budget/overview';
import {
  formatCountdown,
  PROJECT_TYPE_LABELS,
} from '../../../domain/budget/projects';
import { spacing } from '../../../theme/tokens';
import { formatShortDate } from '../../../utils/dates';
import { getExcess } from '../../../utils/excess';
import { PROJECT_ICONS } from '../project/projectIcons';
import ProjectSheet from '../project/ProjectSheet';
import ExcessWarning from './ExcessWarning';
import FigureCards from './FigureCards';
import RingsCard from './RingsCard';

const SUMMARY_SEGMENTS = [
  { value: 'cards', label: 'Cards', icon: LayoutGrid },
  { value: 'rings', label: 'Rings', icon: Target },
] as const;

/** The date, the four cards or the rings, and what needs attention. */
function ProjectSummary({ overview }: { overview: ProjectOverview }) {
  const { openSheet } = useOverlays();
  const today = useAppStore(state => state.today);
  const mode = useAppStore(state => state.settings.budgetSummaryMode);
  const updateSettings = useAppStore(state => state.updateSettings);
  const { date, type, totalBudget } = overview;
  const spentExcess = getExcess(overview.spent, totalBudget);
  const plannedExcess = getExcess(overview.planned, totalBudget);

  return (
    <>
      <DateLine>
        <AppIcon icon={date ? Calendar : PROJECT_ICONS[type]} size="small" />
        <DateText variant="secondary" color="onSurfaceVariant">
          {date
            ? `${formatShortDate(date, today)} · ${formatCountdown(date, today)}`
            : PROJECT_TYPE_LABELS[type]}
        </DateText>
        <SegmentedControl
          label="Summary"
          segments={SUMMARY_SEGMENTS}
          value={mode}
          onChange={budgetSummaryMode => updateSettings({ budgetSummaryMode })}
        />
      </DateLine>
      {mode === 'cards' ? (
        <FigureCards overview={overview} />
      ) : (
        <RingsCard overview={overview} />
      )}
      {mode === 'cards' && spentExcess > 0 && (
        <ExcessWarning label="Over by" excess={spentExcess} />
      )}
      {plannedExcess > 0 && (
        <ExcessWarning
          label="Planned exceeds the budget by"
          excess={plannedExcess}
        />
      )}
      {totalBudget === 0 && (
        <Button
          label="Set a budget"
          icon={Target}
          variant="tonal"
          isCompact
          onPress={() =>
            openSheet(<ProjectSheet overview={overview} isBudgetFocused />)
          }
        />
      )}
    </>
  );
}

export default memo(ProjectSummary);

const DateLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding-left: ${spacing.xs}px;
`;

const DateText = styled(AppText)`
  flex: 1;
`;
