import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import AppText from '../../components/display/AppText';
import Callout from '../../components/display/Callout';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import { useAppStore } from '../../context/StoreContext';
import {
  formatMegabytes,
  MAX_CSV_BYTE_COUNT,
  MAX_CSV_ROW_COUNT,
  MAX_NOTES_BYTE_COUNT,
  MAX_NOTES_ENTRY_COUNT,
} from '../../domain/transfer/limits';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import ExpenseTransferSection from './ExpenseTransferSection';
import NoteTransferSection from './NoteTransferSection';
import ProjectTransferSection from './ProjectTransferSection';

const LIMITS = [
  `Notes: ${formatCount(MAX_NOTES_ENTRY_COUNT, 'file')} and ${formatMegabytes(MAX_NOTES_BYTE_COUNT)} unzipped.`,
  `Expenses: ${formatCount(MAX_CSV_ROW_COUNT, 'row')} and ${formatMegabytes(MAX_CSV_BYTE_COUNT)}.`,
].join('\n');

export default function TransferScreen() {
  const isStorageReady = useAppStore(state => state.storageStatus === 'ready');
  return (
    <Screen>
      <StackHeader title="Import and export" />
      <ScrollBody>
        {isStorageReady ? (
          <Callout icon={ShieldCheck}>
            Imports add to what you have and never replace it. You see a preview
            first.
          </Callout>
        ) : (
          <Callout icon={TriangleAlert} isWarning>
            Importing is off until your saved data has loaded. An export holds
            only what you see now.
          </Callout>
        )}
        <NoteTransferSection />
        <ExpenseTransferSection />
        <ProjectTransferSection />
        <Section title="Limits for one import">
          <Limits variant="secondary" color="onSurfaceVariant">
            {LIMITS}
          </Limits>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const Limits = styled(AppText)`
  padding: 0 ${spacing.xs}px;
`;
