import Download from 'lucide-react-native/icons/download';
import type { ComponentType } from 'react';
import ListRow from '../../../components/controls/ListRow';
import { useExclusiveTask } from '../../../components/controls/useExclusiveTask';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../context/StoreContext';
import type { PickedImportProps } from './ImportSheet';

interface ImportRowProps {
  title: string;
  subtitle: string;
  allowMultiple: boolean;
  PreviewSheet: ComponentType<PickedImportProps>;
}

/** Opens the file picker, then previews the picked files in `PreviewSheet`. */
export default function ImportRow({
  title,
  subtitle,
  allowMultiple,
  PreviewSheet,
}: ImportRowProps) {
  const { filePicker } = useServices();
  const { openSheet, showErrorToast, dismissUndoToast } = useOverlays();
  const isStorageReady = useAppStore(state => state.storageStatus === 'ready');
  const { startTask } = useExclusiveTask<'pick'>();

  async function previewPickedFiles() {
    try {
      const files = await filePicker.pickFiles({ allowMultiple });
      if (files.length > 0) {
        // Undo could restore a record that the file adds as well.
        dismissUndoToast();
        openSheet(<PreviewSheet files={files} onChooseAgain={chooseFiles} />);
      }
    } catch {
      showErrorToast("The file picker couldn't be opened");
    }
  }

  function chooseFiles() {
    startTask('pick', previewPickedFiles);
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={Download}
      hasChevron
      isDisabled={!isStorageReady}
      onPress={chooseFiles}
    />
  );
}
