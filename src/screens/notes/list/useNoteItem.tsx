import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../context/StoreContext';
import { formatNoteDate } from '../../../domain/notes/noteList';
import { getNoteSummary } from '../../../domain/notes/noteSummary';
import type { Note } from '../../../domain/notes/schemas';
import { findPassage } from '../../../domain/notes/search/passage';
import { findRecord } from '../../../utils/records';
import { useNoteCategoryColor } from '../useNoteCategoryColor';
import NoteActionsSheet from './NoteActionsSheet';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

/** Returns what a tile or a compact row shows of `note`, and the props of its `Touchable`. */
export function useNoteItem(note: Note, terms: readonly string[]) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { openSheet } = useOverlays();
  const getColor = useNoteCategoryColor();
  const today = useAppStore(state => state.today);
  const categories = useAppStore(state => state.noteCategories);

  const summary = getNoteSummary(note);
  const category = findRecord(categories, note.categoryId);
  const dateText = useMemo(
    () => formatNoteDate(note.updatedAt, today),
    [note.updatedAt, today],
  );
  const hintParts = [
    note.starred && 'Starred',
    category?.name,
    summary.taskCount > 0 &&
      `${summary.doneTaskCount} of ${summary.taskCount} done`,
    dateText,
  ];

  function openActions() {
    haptics.triggerLightImpact();
    openSheet(<NoteActionsSheet note={note} />);
  }

  return {
    summary,
    passage: findPassage(note, terms),
    category: category && {
      name: category.name,
      color: getColor(category.colour),
    },
    dateText,
    touchableProps: {
      label: summary.title,
      accessibilityHint: hintParts.filter(Boolean).join(', '),
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: (event: AccessibilityActionEvent) => {
        if (event.nativeEvent.actionName === 'longpress') {
          openActions();
        }
      },
      onPress: () => navigation.navigate('NoteViewer', { noteId: note.id }),
      onLongPress: openActions,
    },
  };
}
