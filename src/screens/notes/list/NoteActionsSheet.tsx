import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import ListRow from '../../../components/controls/ListRow';
import Divider from '../../../components/layout/Divider';
import RowGroup from '../../../components/layout/RowGroup';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useStoreApi } from '../../../context/StoreContext';
import { getNoteSummary } from '../../../domain/notes/noteSummary';
import type { Note } from '../../../domain/notes/schemas';
import CategoryPickerSheet from '../categories/CategoryPickerSheet';
import { useConfirmNoteRemoval } from '../useConfirmNoteRemoval';

export default function NoteActionsSheet({ note }: { note: Note }) {
  const { toggleNoteStar, moveNote } = useStoreApi().getState();
  const { openSheet } = useOverlays();
  const closeSheet = useCloseSheet();
  const confirmRemoval = useConfirmNoteRemoval();

  function toggleStar() {
    closeSheet();
    toggleNoteStar(note.id);
  }

  function openCategoryPicker() {
    closeSheet();
    openSheet(
      <CategoryPickerSheet
        selectedId={note.categoryId}
        onSelect={categoryId => moveNote(note.id, categoryId)}
      />,
    );
  }

  function requestRemoval() {
    closeSheet();
    void confirmRemoval(note);
  }

  return (
    <Sheet title={getNoteSummary(note).title}>
      <RowGroup>
        <ListRow
          title={note.starred ? 'Remove star' : 'Star'}
          icon={note.starred ? StarOff : Star}
          onPress={toggleStar}
        />
        <Divider />
        <ListRow
          title="Move to a category"
          icon={Tag}
          hasChevron
          onPress={openCategoryPicker}
        />
        <Divider />
        <ListRow
          title="Delete"
          icon={Trash2}
          isDestructive
          onPress={requestRemoval}
        />
      </RowGroup>
    </Sheet>
  );
}
