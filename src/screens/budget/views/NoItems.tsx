import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/display/EmptyState';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import ItemSheet from '../item/ItemSheet';
import type { ItemFormOptions } from '../item/useItemForm';

export default function NoItems(options: ItemFormOptions) {
  const { openSheet } = useOverlays();
  return (
    <EmptyState
      icon={ListPlus}
      title="No items yet"
      message="List what you plan to pay for, then fill in what it really costs."
      isCompact
    >
      <Button
        label="Add an item"
        icon={Plus}
        variant="tonal"
        isCompact
        onPress={() => openSheet(<ItemSheet {...options} />)}
      />
    </EmptyState>
  );
}
