import type { LucideIcon } from 'lucide-react-native';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import Button from '../../../components/controls/Button';
import Callout from '../../../components/display/Callout';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useServices } from '../../../context/ServicesContext';
import type { ProgressListener } from '../../../domain/transfer/types';
import { useExclusiveTask } from '../../backup/useExclusiveTask';
import FileSummary from '../FileSummary';
import TaskProgress from '../TaskProgress';
import { useProgressTask } from '../useProgressTask';

type Handover = 'shared' | 'saved';

export interface ExportSheetProps {
  title: string;
  fileName: string;
  fileIcon: LucideIcon;
  mimeType: string;
  /** What the file holds, such as "12 notes". */
  contents: string;
  hint: string;
  createBytes: (
    onProgress: ProgressListener,
  ) => Uint8Array | Promise<Uint8Array>;
}

/** Writes a temporary file, then offers to share it or to save a copy. */
export default function ExportSheet({
  title,
  fileName,
  fileIcon,
  mimeType,
  contents,
  hint,
  createBytes,
}: ExportSheetProps) {
  const { fileSystem, filePicker, shareSheet } = useServices();
  const { showToast, showErrorToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const { runningKind, startTask } = useExclusiveTask<Handover>();
  const writeFile = useCallback(
    async (onProgress: ProgressListener) =>
      fileSystem.writeTemporaryFile(fileName, await createBytes(onProgress)),
    [fileSystem, fileName, createBytes],
  );
  const { result: path, ratio, failure } = useProgressTask(writeFile);

  async function handOverFile(filePath: string, action: Handover) {
    const handOver =
      action === 'shared' ? shareSheet.shareFile : filePicker.saveFile;
    try {
      if ((await handOver({ path: filePath, mimeType })) === 'completed') {
        closeSheet();
        showToast(`${contents} exported`);
      }
    } catch {
      showErrorToast(`The file couldn't be ${action}. Try again.`);
    }
  }

  function renderFooter() {
    if (failure) {
      return <Button label="Done" variant="neutral" onPress={closeSheet} />;
    }
    if (path === undefined) {
      return <TaskProgress label="Preparing the file" ratio={ratio} />;
    }
    return (
      <>
        <Button
          label="Share"
          icon={Share}
          isBusy={runningKind === 'shared'}
          onPress={() =>
            startTask('shared', () => handOverFile(path, 'shared'))
          }
        />
        <Button
          label="Save to a file"
          icon={FolderDown}
          variant="tonal"
          isBusy={runningKind === 'saved'}
          onPress={() => startTask('saved', () => handOverFile(path, 'saved'))}
        />
      </>
    );
  }

  return (
    <Sheet title={title} footer={renderFooter()}>
      <FileSummary icon={fileIcon} name={fileName} description={contents} />
      {failure ? (
        <Callout icon={TriangleAlert} isWarning>
          The file couldn't be written. Free up some space on this phone and try
          again.
        </Callout>
      ) : (
        <Callout icon={Info}>{hint}</Callout>
      )}
    </Sheet>
  );
}
