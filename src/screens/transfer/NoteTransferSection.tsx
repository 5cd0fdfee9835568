import Divider from '../../components/layout/Divider';
import RowGroup from '../../components/layout/RowGroup';
import Section from '../../components/layout/Section';
import { useAppStore, useStoreApi } from '../../context/StoreContext';
import { exportNotes } from '../../domain/transfer/notes/exportNotes';
import ExportRow from './export/ExportRow';
import ImportRow from './import/ImportRow';
import NoteImportSheet from './import/NoteImportSheet';

export default function NoteTransferSection() {
  const store = useStoreApi();
  const noteCount = useAppStore(state => state.notes.length);
  return (
    <Section title="Notes">
      <RowGroup>
        <ImportRow
          title="Import notes"
          subtitle=".md or .txt files, or a ZIP of them"
          allowMultiple
          PreviewSheet={NoteImportSheet}
        />
        <Divider />
        <ExportRow
          title="Export notes"
          format="zip"
          fileStem="ringleaf-notes"
          recordName="note"
          recordCount={noteCount}
          createBytes={onProgress => exportNotes(store.getState(), onProgress)}
        />
      </RowGroup>
    </Section>
  );
}
