import Upload from 'lucide-react-native/icons/upload';
import ListRow from '../../../components/controls/ListRow';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { formatCount } from '../../../utils/text';
import ExportSheet, { type ExportSheetProps } from './ExportSheet';
import { FILE_FORMATS } from './fileFormats';

interface ExportRowProps extends Pick<
  ExportSheetProps,
  'title' | 'createBytes'
> {
  format: keyof typeof FILE_FORMATS;
  /** The file's name without its date and extension. */
  fileStem: string;
  recordName: string;
  recordCount: number;
}

export default function ExportRow({
  title,
  format,
  fileStem,
  recordName,
  recordCount,
  createBytes,
}: ExportRowProps) {
  const { openSheet } = useOverlays();
  const today = useAppStore(state => state.today);
  const { description, ...formatProps } = FILE_FORMATS[format];
  const contents = formatCount(recordCount, recordName);

  function openExportSheet() {
    openSheet(
      <ExportSheet
        {...formatProps}
        title={title}
        fileName={`${fileStem}-${today}.${format}`}
        contents={contents}
        createBytes={createBytes}
      />,
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={
        recordCount > 0 ? `${contents} ${description}` : `No ${recordName}s yet`
      }
      icon={Upload}
      hasChevron
      isDisabled={recordCount === 0}
      onPress={openExportSheet}
    />
  );
}
