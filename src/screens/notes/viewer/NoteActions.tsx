import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import IconButton from '../../../components/controls/IconButton';
import { useAppStore } from '../../../context/StoreContext';
import type { Note } from '../../../domain/notes/schemas';
import { useConfirmNoteRemoval } from '../useConfirmNoteRemoval';
import { useShareNote } from './useShareNote';

interface NoteActionsProps {
  note: Note;
  onEdit: () => void;
  onRemoved: () => void;
}

export default function NoteActions({
  note,
  onEdit,
  onRemoved,
}: NoteActionsProps) {
  const toggleNoteStar = useAppStore(state => state.toggleNoteStar);
  const confirmNoteRemoval = useConfirmNoteRemoval();
  const { shareNote, isSharing } = useShareNote();

  async function requestRemoval() {
    if (await confirmNoteRemoval(note)) {
      onRemoved();
    }
  }

  return (
    <>
      <IconButton
        label={note.starred ? 'Remove star' : 'Star'}
        icon={Star}
        color={note.starred ? 'star' : undefined}
        isFilled={note.starred}
        onPress={() => toggleNoteStar(note.id)}
      />
      <IconButton
        label="Share"
        icon={Share2}
        isDisabled={isSharing}
        onPress={() => shareNote(note)}
      />
      <IconButton
        label="Delete"
        icon={Trash2}
        onPress={() => void requestRemoval()}
      />
      <IconButton label="Edit" icon={Pencil} color="primary" onPress={onEdit} />
    </>
  );
}
