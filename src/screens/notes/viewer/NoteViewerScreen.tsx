import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/display/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import StackHeader from '../../../components/layout/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { findRecord } from '../../../utils/records';
import { useFocusedStore } from '../useFocusedStore';
import NoteActions from './NoteActions';
import NoteContent from './NoteContent';

export default function NoteViewerScreen({
  navigation,
  route,
}: ScreenProps<'NoteViewer'>) {
  const { noteId } = route.params;
  const note = useFocusedStore(state => findRecord(state.notes, noteId));
  // Keeps the message about a missing note off the screen while it slides away.
  const [isClosing, setIsClosing] = useState(false);

  function openEditor() {
    navigation.navigate('NoteEditor', { noteId });
  }

  function closeScreen() {
    setIsClosing(true);
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader>
        {note && (
          <NoteActions
            note={note}
            onEdit={openEditor}
            onRemoved={closeScreen}
          />
        )}
      </StackHeader>
      {note && <NoteContent note={note} onEdit={openEditor} />}
      {!note && !isClosing && (
        <ScrollBody>
          <EmptyState
            icon={FileX}
            title="This note is gone"
            message="It was deleted, or it isn't in the backup you restored."
          >
            <Button label="Back to notes" onPress={closeScreen} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
