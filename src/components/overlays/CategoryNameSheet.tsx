import { useState, type PropsWithChildren } from 'react';
import TextField from '../fields/TextField';
import FormActions from './FormActions';
import { useCloseSheet, useSheetEntry } from './OverlayContext';
import Sheet from './Sheet';

interface CategoryNameSheetProps {
  /** The current name when editing; undefined when creating. */
  initialName?: string;
  /** Validates the trimmed name, usually with `getCategoryNameError`. */
  getError: (name: string) => string | undefined;
  onSave: (name: string) => void;
  onDelete?: () => void;
  /** True if a control in `children` has an unsaved change. */
  hasOtherChanges?: boolean;
}

/** Creates or edits a category of any kind. `children` are further controls, such as a colour picker. */
export default function CategoryNameSheet({
  initialName,
  getError,
  onSave,
  onDelete,
  hasOtherChanges = false,
  children,
}: PropsWithChildren<CategoryNameSheetProps>) {
  const closeSheet = useCloseSheet();
  const { isClosing } = useSheetEntry();
  const [text, setText] = useState(initialName ?? '');
  const isNew = initialName === undefined;
  const isNameChanged = text !== (initialName ?? '');
  const name = text.trim();
  const error = getError(name);

  function saveCategory() {
    if (error === undefined) {
      closeSheet();
      onSave(name);
    }
  }

  return (
    <Sheet
      title={isNew ? 'New category' : 'Edit category'}
      isDirty={isNameChanged || hasOtherChanges}
      footer={
        <FormActions
          canSave={error === undefined}
          onSave={saveCategory}
          onDelete={onDelete}
        />
      }
    >
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        // A saved name collides with its own record while the sheet is closing.
        error={isNameChanged && !isClosing ? error : undefined}
        autoFocus={isNew}
        enterKeyHint="done"
        onSubmitEditing={saveCategory}
      />
      {children}
    </Sheet>
  );
}
