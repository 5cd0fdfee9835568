import FileText from 'lucide-react-native/icons/file-text';
import { useTheme } from 'styled-components/native';
import { useAppStore } from '../../../context/StoreContext';
import { getDisplayTitle } from '../../../domain/notes/displayTitle';
import type { Note } from '../../../domain/notes/schemas';
import type { NoteImportPlan } from '../../../domain/transfer/notes/planNoteImport';
import { formatDate, toIsoDate } from '../../../utils/dates';
import { findRecord } from '../../../utils/records';
import { useNoteCategoryColor } from '../../notes/useNoteCategoryColor';
import ImportPreview from './ImportPreview';
import PreviewRow from './PreviewRow';

export default function NoteImportPreview({
  additions,
  report,
}: NoteImportPlan) {
  const { colors } = useTheme();
  const getCategoryColor = useNoteCategoryColor();
  const existingCategories = useAppStore(state => state.noteCategories);
  const categories = [...existingCategories, ...additions.noteCategories];

  function describeNote({ updatedAt, categoryId, starred }: Note): string {
    const day = formatDate(toIsoDate(new Date(updatedAt)), 'MMM D, YYYY');
    const categoryName = findRecord(categories, categoryId)?.name;
    return [day, categoryName, starred && 'Starred']
      .filter(Boolean)
      .join(' · ');
  }

  function getNoteColor({ categoryId }: Note): string {
    const category = findRecord(categories, categoryId);
    return category
      ? getCategoryColor(category.colour)
      : colors.onSurfaceVariant;
  }

  return (
    <ImportPreview
      records={additions.notes}
      newCategories={additions.noteCategories}
      report={report}
      renderRecord={note => (
        <PreviewRow
          key={note.id}
          title={getDisplayTitle(note).text}
          details={describeNote(note)}
          icon={FileText}
          color={getNoteColor(note)}
        />
      )}
    />
  );
}
