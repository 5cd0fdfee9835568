import { useNavigation } from '@react-navigation/native';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type Dispatch } from 'react';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import StackHeader from '../../../components/layout/StackHeader';
import type { EditorAction } from '../../../domain/notes/editing/editorState';
import { sizes, spacing } from '../../../theme/tokens';
import SaveStatusLabel from './SaveStatusLabel';
import type { SaveStatus } from './useAutosave';

interface EditorHeaderProps {
  saveStatus: SaveStatus;
  canUndo: boolean;
  canRedo: boolean;
  dispatch: Dispatch<EditorAction>;
}

function EditorHeader({
  saveStatus,
  canUndo,
  canRedo,
  dispatch,
}: EditorHeaderProps) {
  const navigation = useNavigation();
  return (
    <StackHeader>
      <Heading accessible role="heading" aria-label="Note editor" />
      <SaveStatusLabel status={saveStatus} />
      <IconButton
        label="Undo"
        icon={Undo2}
        isDisabled={!canUndo}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        isDisabled={!canRedo}
        onPress={() => dispatch({ type: 'redo' })}
      />
      <DoneButton label="Done" isCompact onPress={() => navigation.goBack()} />
    </StackHeader>
  );
}

export default memo(EditorHeader);

// Names the screen for screen readers; the title field is its visible heading.
const Heading = styled.View`
  flex: 1;
  align-self: stretch;
  min-width: ${sizes.border}px;
`;

const DoneButton = styled(Button)`
  margin: 0 ${spacing.xs}px;
`;
