import PageHeader from '../../../components/layout/PageHeader';
import Screen from '../../../components/layout/Screen';
import { useFocusedStore } from '../useFocusedStore';
import NoNotes from './NoNotes';
import NoteBrowser from './NoteBrowser';
import NoteLayoutControl from './NoteLayoutControl';

export default function NotesScreen() {
  const notes = useFocusedStore(state => state.notes);
  const hasNotes = notes.length > 0;
  return (
    <Screen>
      <PageHeader title="Notes">{hasNotes && <NoteLayoutControl />}</PageHeader>
      {hasNotes ? <NoteBrowser notes={notes} /> : <NoNotes />}
    </Screen>
  );
}
