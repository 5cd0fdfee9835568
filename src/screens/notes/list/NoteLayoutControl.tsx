import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Menu from 'lucide-react-native/icons/menu';
import Rows2 from 'lucide-react-native/icons/rows-2';
import SegmentedControl, {
  type Segment,
} from '../../../components/controls/SegmentedControl';
import { useAppStore } from '../../../context/StoreContext';
import type { Settings } from '../../../domain/settings/schemas';

const LAYOUTS: Segment<Settings['notesLayout']>[] = [
  { value: 'grid', label: 'Grid', icon: LayoutGrid },
  { value: 'list', label: 'List', icon: Rows2 },
  { value: 'compact', label: 'Compact', icon: Menu },
];

export default function NoteLayoutControl() {
  const layout = useAppStore(state => state.settings.notesLayout);
  const updateSettings = useAppStore(state => state.updateSettings);
  return (
    <SegmentedControl
      label="Layout"
      segments={LAYOUTS}
      value={layout}
      onChange={notesLayout => updateSettings({ notesLayout })}
    />
  );
}
