import {
  useEffect,
  useEffectEvent,
  type Dispatch,
  type RefObject,
} from 'react';
import type { TextInputInstance } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import AppTextInput from '../../../components/fields/AppTextInput';
import type { EditorAction } from '../../../domain/notes/editing/editorState';
import type { SelectedText } from '../../../domain/notes/editing/textEdits';
import { sizes, spacing } from '../../../theme/tokens';

interface BodyInputProps {
  ref: RefObject<TextInputInstance | null>;
  body: SelectedText;
  /** A permanently controlled selection would lag behind fast typing and move the cursor back. */
  isSelectionControlled: boolean;
  isInCodeBlock: boolean;
  autoFocus: boolean;
  dispatch: Dispatch<EditorAction>;
  onFocusChange: (isFocused: boolean) => void;
}

/** Fills the space above the toolbar and scrolls itself, so the platform keeps the cursor in view. */
export default function BodyInput({
  ref,
  body,
  isSelectionControlled,
  isInCodeBlock,
  autoFocus,
  dispatch,
  onFocusChange,
}: BodyInputProps) {
  // iOS scrolls to the cursor when the selection is set, but not when the keyboard shrinks the input.
  const scrollToCursor = useEffectEvent(() => {
    if (ref.current?.isFocused()) {
      ref.current.setSelection(body.selection.start, body.selection.end);
    }
  });
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToCursor(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Input
      ref={ref}
      label="Note body"
      placeholder="Start writing…"
      multiline
      autoFocus={autoFocus}
      value={body.text}
      selection={isSelectionControlled ? body.selection : undefined}
      onChangeText={text =>
        dispatch({ type: 'changeBody', text, timeMs: Date.now() })
      }
      onSelectionChange={({ nativeEvent: { selection } }) =>
        dispatch({ type: 'select', selection })
      }
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      // Smart quotes and dashes have no prop: AppDelegate.swift turns them off.
      smartInsertDelete={false}
      autoCorrect={!isInCodeBlock}
      autoCapitalize={isInCodeBlock ? 'none' : 'sentences'}
      // Android's full-screen input in landscape would hide the toolbar.
      disableFullscreenUI
    />
  );
}

const Input = styled(AppTextInput)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.sm}px ${spacing.xl}px;
`;
