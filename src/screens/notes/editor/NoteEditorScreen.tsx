import Screen from '../../../components/layout/Screen';
import { useAppStore } from '../../../context/StoreContext';
import type { ScreenProps } from '../../../navigation/routes';
import NoteEditor from './NoteEditor';

export default function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const dataRevision = useAppStore(state => state.dataRevision);
  return (
    <Screen>
      {/* A restore replaces the note, so the editor starts again from the restored data. */}
      <NoteEditor key={dataRevision} noteId={route.params.noteId} />
    </Screen>
  );
}
