import NotebookText from 'lucide-react-native/icons/notebook-text';
import EmptyState from '../../../components/display/EmptyState';
import ScrollBody from '../../../components/layout/ScrollBody';
import RestoreBackupButton from '../../backup/RestoreBackupButton';
import CreateNoteButton from './CreateNoteButton';

export default function NoNotes() {
  return (
    <ScrollBody isUnderDock>
      <EmptyState
        icon={NotebookText}
        title="No notes yet"
        message="Ideas, checklists and code snippets, kept on this phone."
      >
        <CreateNoteButton />
        <RestoreBackupButton />
      </EmptyState>
    </ScrollBody>
  );
}
