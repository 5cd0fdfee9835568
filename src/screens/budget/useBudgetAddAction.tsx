import { useOverlays } from '../../components/overlays/OverlayContext';
import Sheet from '../../components/overlays/Sheet';

/** The action of the dock's plus button on the Budget page. */
export function useBudgetAddAction(): { label: string; onPress: () => void } {
  const { openSheet } = useOverlays();
  return {
    label: 'Add project',
    onPress: () => openSheet(<Sheet title="New project" />),
  };
}
