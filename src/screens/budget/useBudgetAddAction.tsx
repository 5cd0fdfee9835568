import { useOverlays } from '../../components/overlays/OverlayContext';
import ItemSheet from './item/ItemSheet';
import ProjectSheet from './project/ProjectSheet';
import { useSelectedProject } from './useProjectOverview';

/** The action of the dock's plus button on the Budget page. */
export function useBudgetAddAction(): { label: string; onPress: () => void } {
  const { openSheet } = useOverlays();
  const project = useSelectedProject();
  return project
    ? {
        label: 'Add budget item',
        onPress: () => openSheet(<ItemSheet projectId={project.id} />),
      }
    : { label: 'Add project', onPress: () => openSheet(<ProjectSheet />) };
}
