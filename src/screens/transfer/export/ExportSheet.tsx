import type { LucideIcon } from 'lucide-react-native';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import Button from '../../../components/controls/Button';
import { useExclusiveTask } from '../../../components/controls/useExclusiveTask';
import Callout from '../../../components/display/Callout';
import TaskProgress from '../../../components/display/TaskProgress';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useServices } from '../../../context/ServicesContext';
import type { ProgressListener } from '../../../utils/progress';
import FileSummary from '../FileSummary';
import { useProgressTask } from '../useProgressTask';

const FAILURE_MESSAGES = {
  share: "The file couldn't be shared. Try again.",
  save: "The file couldn't be saved. Try again.",
};

type ExportTarget = keyof typeof FAILURE_MESSAGES;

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
  const { runningKind, startTask } = useExclusiveTask<ExportTarget>();
  const writeFile = useCallback(
    async (onProgress: ProgressListener) =>
      fileSystem.writeTemporaryFile(fileName, await createBytes(onProgress)),
    [fileSystem, fileName, createBytes],
  );
  const { result: path, ratio, failure } = useProgressTask(writeFile);

  async function exportFile(filePath: string, target: ExportTarget) {
    const sendFile =
      target === 'share' ? shareSheet.shareFile : filePicker.saveFile;
    try {
      if ((await sendFile({ path: filePath, mimeType })) === 'completed') {
        closeSheet();
        showToast(`${contents} exported`);
      }
    } catch {
      showErrorToast(FAILURE_MESSAGES[target]);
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
          isBusy={runningKind === 'share'}
          onPress={() => startTask('share', () => exportFile(path, 'share'))}
        />
        <Button
          label="Save to a file"
          icon={FolderDown}
          variant="tonal"
          isBusy={runningKind === 'save'}
          onPress={() => startTask('save', () => exportFile(path, 'save'))}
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
