import StackHeader from '../../../components/layout/StackHeader';
import Screen from '../../../components/layout/Screen';

export default function NoteViewerScreen() {
  return (
    <Screen>
      <StackHeader title="NoteViewer" />
    </Screen>
  );
}
