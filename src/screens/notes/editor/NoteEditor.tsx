import { useCallback, useMemo, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type TextInputInstance,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import {
  listActiveFormats,
  type Format,
} from '../../../domain/notes/editing/formats';
import BodyInput from './BodyInput';
import EditorHeader from './EditorHeader';
import FormatToolbar from './FormatToolbar';
import LengthLimitNotice from './LengthLimitNotice';
import NoteDetails from './NoteDetails';
import { useNoteEditor } from './useNoteEditor';

/** With less height above the keyboard, in unscaled points, the title and category are hidden. */
const MIN_HEIGHT_WITH_DETAILS = 400;
const FILL: ViewStyle = { flex: 1 };

function useIsViewportShort(): boolean {
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return useKeyboardState(
    keyboard =>
      keyboard.isVisible &&
      height - keyboard.height < MIN_HEIGHT_WITH_DETAILS * fontScale,
  );
}

export default function NoteEditor({ noteId }: { noteId: string | undefined }) {
  const {
    state,
    dispatch,
    category,
    setSelectedCategoryId,
    saveStatus,
    isNew,
  } = useNoteEditor(noteId);
  const { past, present, future } = state.history;
  const { bottom } = useSafeAreaInsets();
  const bodyRef = useRef<TextInputInstance>(null);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const areDetailsHidden = useIsViewportShort() && isBodyFocused;
  const activeFormats = useMemo(
    () => listActiveFormats(present.body),
    [present.body],
  );

  const toggleFormat = useCallback(
    (format: Format) => {
      bodyRef.current?.focus();
      dispatch({ type: 'toggleFormat', format });
    },
    [dispatch],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the toolbar's padding for the bottom inset.
      keyboardVerticalOffset={-bottom}
      style={FILL}
    >
      <EditorHeader
        saveStatus={saveStatus}
        canUndo={past.length > 0}
        canRedo={future.length > 0}
        dispatch={dispatch}
      />
      {!areDetailsHidden && (
        <NoteDetails
          title={present.title}
          category={category}
          bodyRef={bodyRef}
          dispatch={dispatch}
          onSelectCategory={setSelectedCategoryId}
        />
      )}
      {state.overflowedField && (
        <LengthLimitNotice field={state.overflowedField} />
      )}
      <BodyInput
        ref={bodyRef}
        body={present.body}
        isSelectionControlled={state.isSelectionControlled}
        isInCodeBlock={activeFormats.includes('codeBlock')}
        autoFocus={isNew}
        dispatch={dispatch}
        onFocusChange={setIsBodyFocused}
      />
      <FormatToolbar
        activeFormats={activeFormats}
        onToggle={toggleFormat}
        canHideKeyboard={areDetailsHidden}
      />
    </KeyboardAvoidingView>
  );
}
