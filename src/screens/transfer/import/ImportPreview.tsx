import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import Callout from '../../../components/display/Callout';
import DividedGroup from '../../../components/layout/DividedGroup';
import Section from '../../../components/layout/Section';
import type { ImportReport } from '../../../domain/transfer/importReport';
import ImportCounts from './ImportCounts';
import RemarkSection from './RemarkSection';

const PREVIEW_RECORD_COUNT = 3;
const LISTED_CATEGORY_COUNT = 8;

interface ImportPreviewProps<T> {
  records: readonly T[];
  newCategories: readonly { name: string }[];
  report: ImportReport;
  renderRecord: (record: T) => ReactElement;
}

function listCategories(categories: readonly { name: string }[]): string {
  const names = categories
    .slice(0, LISTED_CATEGORY_COUNT)
    .map(({ name }) => name);
  const otherCount = categories.length - names.length;
  const label = categories.length === 1 ? 'New category' : 'New categories';
  return `${label}: ${names.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

/** What an import adds, skips and changes. */
export default function ImportPreview<T>({
  records,
  newCategories,
  report: { skipped, adjusted },
  renderRecord,
}: ImportPreviewProps<T>) {
  const firstRecords = records.slice(0, PREVIEW_RECORD_COUNT);
  const isPartial = firstRecords.length < records.length;
  return (
    <>
      <ImportCounts
        addedCount={records.length}
        skippedCount={skipped.length}
        newCategoryCount={newCategories.length}
      />
      {records.length > 0 && (
        <Section
          title={isPartial ? `First ${firstRecords.length} to add` : 'To add'}
        >
          <DividedGroup>{firstRecords.map(renderRecord)}</DividedGroup>
          {newCategories.length > 0 && (
            <Callout icon={Shapes}>{listCategories(newCategories)}</Callout>
          )}
        </Section>
      )}
      <RemarkSection title="Skipped" remarks={skipped} />
      <RemarkSection title="Check before importing" remarks={adjusted} />
    </>
  );
}
