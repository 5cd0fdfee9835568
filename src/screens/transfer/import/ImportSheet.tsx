import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type PropsWithChildren } from 'react';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/display/EmptyState';
import TaskProgress from '../../../components/display/TaskProgress';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useAppStore } from '../../../context/StoreContext';
import { ImportRejection } from '../../../domain/transfer/importRejection';
import type { PickedFile } from '../../../services/types';
import { formatCount } from '../../../utils/text';
import FileSummary from '../FileSummary';
import type { TaskState } from '../useProgressTask';

export interface PickedImportProps {
  files: readonly PickedFile[];
  onChooseAgain: () => void;
}

interface ImportSheetProps extends PickedImportProps {
  recordName: 'note' | 'expense';
  fileIcon: LucideIcon;
  task: TaskState<unknown>;
  /** Undefined until the preview says what would be added. */
  addedCount: number | undefined;
  onImport: () => void;
}

function describeFiles(files: readonly PickedFile[]): string {
  const [file, ...otherFiles] = files;
  return file && otherFiles.length === 0
    ? file.name
    : formatCount(files.length, 'file');
}

function describeFailure(error: unknown): string {
  return error instanceof ImportRejection
    ? error.userMessage
    : 'Something went wrong while reading it. Your data is unchanged.';
}

/** The frame of an import: progress, the failure or the preview in `children`, and the confirmation. */
export default function ImportSheet({
  recordName,
  fileIcon,
  files,
  task: { isRunning, ratio, failure },
  addedCount,
  onImport,
  onChooseAgain,
  children,
}: PropsWithChildren<ImportSheetProps>) {
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const flushWrites = useAppStore(state => state.flushWrites);
  const [isSaving, setIsSaving] = useState(false);
  const countText = formatCount(addedCount ?? 0, recordName);

  async function confirmImport() {
    setIsSaving(true);
    onImport();
    const isSaved = await flushWrites();
    closeSheet();
    // A failed write has its own error toast.
    if (isSaved) {
      showToast(`${countText} imported`);
    }
  }

  function chooseAgain() {
    closeSheet();
    onChooseAgain();
  }

  function renderFooter() {
    if (isRunning) {
      return <TaskProgress label={`Reading ${recordName}s`} ratio={ratio} />;
    }
    if (failure) {
      return <Button label="Choose another file" onPress={chooseAgain} />;
    }
    if (addedCount === 0) {
      return <Button label="Done" variant="neutral" onPress={closeSheet} />;
    }
    const actionLabel = isSaving ? 'Saving' : 'Import';
    return (
      <Button
        label={addedCount ? `${actionLabel} ${countText}` : actionLabel}
        isDisabled={addedCount === undefined}
        isBusy={isSaving}
        onPress={() => void confirmImport()}
      />
    );
  }

  return (
    <Sheet title={`Import ${recordName}s`} footer={renderFooter()}>
      <FileSummary
        icon={fileIcon}
        name={describeFiles(files)}
        description={
          failure || addedCount === 0
            ? 'Nothing to import'
            : 'Nothing is added until you confirm'
        }
      />
      {failure ? (
        <EmptyState
          icon={TriangleAlert}
          title="This can't be imported"
          message={describeFailure(failure.error)}
          isCompact
        />
      ) : (
        children
      )}
    </Sheet>
  );
}
