import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo } from 'react';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/display/EmptyState';
import VirtualList from '../../../components/layout/VirtualList';
import { isRowChecked } from '../../../domain/markdown/checkboxes';
import type { MarkdownRow } from '../../../domain/markdown/rows';
import { getDisplayTitle } from '../../../domain/notes/displayTitle';
import type { Note } from '../../../domain/notes/schemas';
import { useLayout } from '../../../theme/useLayout';
import DocumentRow from './markdown/DocumentRow';
import { LinkReferencesContext } from './markdown/LinkReferencesContext';
import NoteHeading from './NoteHeading';
import { useNoteDocument } from './useNoteDocument';

/** Rows are short. At FlashList's default of two for each pass, the first screen takes about ten layout passes. */
const FIRST_RENDER = { initialDrawBatchSize: 16 };
/** Opening a note also renders the rows within this distance of the viewport. */
const DRAW_DISTANCE = 160;

interface NoteContentProps {
  note: Note;
  onEdit: () => void;
}

function getRowType({ block }: MarkdownRow): string {
  return block.kind;
}

/** The title and the rendered body of `note`, as one virtualised list. */
export default function NoteContent({ note, onEdit }: NoteContentProps) {
  const { bottomClearance } = useLayout();
  const title = useMemo(() => getDisplayTitle(note), [note]);
  const { document, toggleTask } = useNoteDocument(note, title.bodyOffset);

  return (
    <LinkReferencesContext value={document.references}>
      <VirtualList
        data={document.rows}
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_RENDER}
        renderItem={({ item }) => (
          <DocumentRow
            row={item}
            isChecked={isRowChecked(note.body, item)}
            onToggle={toggleTask}
          />
        )}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
        ListHeaderComponent={
          <NoteHeading
            note={note}
            title={title}
            isTitleHidden={
              title.isInBody && document.rows[0]?.block.kind === 'heading'
            }
          />
        }
        ListEmptyComponent={
          note.body.trim() === '' ? (
            <EmptyState
              icon={PencilLine}
              title="Nothing here yet"
              message="Add text, a checklist or code."
              isCompact
            >
              <Button label="Start writing" variant="tonal" onPress={onEdit} />
            </EmptyState>
          ) : null
        }
      />
    </LinkReferencesContext>
  );
}
