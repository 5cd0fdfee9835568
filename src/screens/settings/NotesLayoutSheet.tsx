import SegmentedControl from '../../components/controls/SegmentedControl';
import AppText from '../../components/display/AppText';
import Sheet from '../../components/overlays/Sheet';
import { useAppStore } from '../../context/StoreContext';
import { settingsSchema, type Settings } from '../../domain/settings/schemas';

export const NOTES_LAYOUT_LABELS: Record<Settings['notesLayout'], string> = {
  grid: 'Grid',
  list: 'List',
  compact: 'Compact',
};

const DESCRIPTIONS: Record<Settings['notesLayout'], string> = {
  grid: 'Two columns of cards, each with a preview.',
  list: 'One wide card for each note, with a preview.',
  compact: 'Titles only, so that more notes fit on the screen.',
};

const SEGMENTS = settingsSchema.entries.notesLayout.options.map(value => ({
  value,
  label: NOTES_LAYOUT_LABELS[value],
}));

export default function NotesLayoutSheet() {
  const notesLayout = useAppStore(state => state.settings.notesLayout);
  const updateSettings = useAppStore(state => state.updateSettings);
  return (
    <Sheet title="Notes layout">
      <SegmentedControl
        label="Notes layout"
        segments={SEGMENTS}
        value={notesLayout}
        onChange={value => updateSettings({ notesLayout: value })}
      />
      <AppText color="onSurfaceVariant" align="center">
        {DESCRIPTIONS[notesLayout]}
      </AppText>
    </Sheet>
  );
}
