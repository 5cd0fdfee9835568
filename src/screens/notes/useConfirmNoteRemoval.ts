import { useOverlays } from '../../components/overlays/OverlayContext';
import { useAppStore } from '../../context/StoreContext';
import { getDisplayTitle } from '../../domain/notes/displayTitle';
import type { Note } from '../../domain/notes/schemas';

/** Returns a function that removes `note` after confirmation and resolves to whether it did. */
export function useConfirmNoteRemoval(): (note: Note) => Promise<boolean> {
  const { showDialog } = useOverlays();
  const removeNote = useAppStore(state => state.removeNote);
  return async note => {
    const isConfirmed = await showDialog({
      title: 'Delete this note?',
      message: `“${getDisplayTitle(note).text}” will be deleted. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeNote(note.id);
    }
    return isConfirmed;
  };
}
