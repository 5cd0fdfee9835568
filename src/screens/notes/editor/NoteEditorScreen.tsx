import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function NoteEditorScreen() {
  return (
    <Screen>
      <StackHeader title="NoteEditor" />
    </Screen>
  );
}
