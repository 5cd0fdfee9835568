import FileText from 'lucide-react-native/icons/file-text';
import { useCallback } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useStoreApi } from '../../../context/StoreContext';
import { MAX_NOTES_BYTE_COUNT } from '../../../domain/transfer/limits';
import { planNoteImport } from '../../../domain/transfer/notes/planNoteImport';
import { scaleProgress, type ProgressListener } from '../../../utils/progress';
import { useProgressTask } from '../useProgressTask';
import ImportSheet, { type PickedImportProps } from './ImportSheet';
import NoteImportPreview from './NoteImportPreview';
import { readImportFiles } from './readImportFiles';

const READING_SHARE = 0.25;

export default function NoteImportSheet({
  files,
  onChooseAgain,
}: PickedImportProps) {
  const services = useServices();
  const store = useStoreApi();
  const planImport = useCallback(
    async (onProgress: ProgressListener) => {
      const contents = await readImportFiles(
        services,
        files,
        MAX_NOTES_BYTE_COUNT,
        scaleProgress(onProgress, 0, READING_SHARE),
      );
      return planNoteImport(
        contents,
        store.getState(),
        scaleProgress(onProgress, READING_SHARE, 1),
      );
    },
    [services, files, store],
  );
  const task = useProgressTask(planImport);
  const plan = task.result;
  return (
    <ImportSheet
      recordName="note"
      fileIcon={FileText}
      files={files}
      task={task}
      addedCount={plan?.additions.notes.length}
      onImport={() => plan && store.getState().importNotes(plan.additions)}
      onChooseAgain={onChooseAgain}
    >
      {plan && <NoteImportPreview {...plan} />}
    </ImportSheet>
  );
}
