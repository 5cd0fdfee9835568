import { useState } from 'react';
import CategoryNameSheet from '../../../components/overlays/CategoryNameSheet';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import { useAppStore, useStoreApi } from '../../../context/StoreContext';
import { getCategoryNameError } from '../../../domain/categoryNames';
import { getNextNoteCategoryColour } from '../../../domain/notes/categoryColours';
import type { NoteCategory } from '../../../domain/notes/schemas';
import { createId } from '../../../utils/id';
import ColorPicker from './ColorPicker';

interface NoteCategorySheetProps {
  /** The category to edit; undefined to create one. */
  category?: NoteCategory;
  onSaved?: (categoryId: string) => void;
}

export default function NoteCategorySheet({
  category,
  onSaved,
}: NoteCategorySheetProps) {
  const { saveNoteCategory, removeNoteCategory } = useStoreApi().getState();
  const categories = useAppStore(state => state.noteCategories);
  const { showDialog } = useOverlays();
  const closeSheet = useCloseSheet();
  const [{ id, colour: initialColour }] = useState(
    () =>
      category ?? {
        id: createId(),
        colour: getNextNoteCategoryColour(categories),
      },
  );
  const [colour, setColour] = useState(initialColour);

  function saveCategory(name: string) {
    saveNoteCategory({ id, name, colour });
    onSaved?.(id);
  }

  async function confirmRemoval(name: string) {
    const isConfirmed = await showDialog({
      title: 'Delete this category?',
      message: `“${name}” will be deleted. Its notes stay, without a category.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
      removeNoteCategory(id);
    }
  }

  return (
    <CategoryNameSheet
      initialName={category?.name}
      getError={name => getCategoryNameError(name, categories, id)}
      hasOtherChanges={colour !== initialColour}
      onSave={saveCategory}
      onDelete={category && (() => void confirmRemoval(category.name))}
    >
      <ColorPicker value={colour} onChange={setColour} />
    </CategoryNameSheet>
  );
}
