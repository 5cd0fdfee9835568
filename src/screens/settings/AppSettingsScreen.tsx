import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Coins from 'lucide-react-native/icons/coins';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tags from 'lucide-react-native/icons/tags';
import ListRow from '../../components/controls/ListRow';
import Divider from '../../components/layout/Divider';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useAppStore } from '../../context/StoreContext';
import type { ScreenProps } from '../../navigation/routes';
import BackupRows from '../backup/BackupRows';
import CurrencySheet from './currency/CurrencySheet';
import NotesLayoutSheet, { NOTES_LAYOUT_LABELS } from './NotesLayoutSheet';
import ThemePicker from './ThemePicker';

export default function AppSettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const { openSheet } = useOverlays();
  const { currencySymbol, notesLayout } = useAppStore(state => state.settings);
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollBody>
        <Section title="Theme">
          <ThemePicker />
        </Section>
        <Section title="Preferences">
          <RowGroup>
            <ListRow
              title="Currency"
              icon={Coins}
              value={currencySymbol}
              hasChevron
              onPress={() => openSheet(<CurrencySheet />)}
            />
            <Divider />
            <ListRow
              title="Notes layout"
              icon={LayoutGrid}
              value={NOTES_LAYOUT_LABELS[notesLayout]}
              hasChevron
              onPress={() => openSheet(<NotesLayoutSheet />)}
            />
            <Divider />
            <ListRow
              title="Note categories"
              icon={Tags}
              hasChevron
              onPress={() => navigation.navigate('NoteCategories')}
            />
            <Divider />
            <ListRow
              title="Expense categories"
              icon={Shapes}
              hasChevron
              onPress={() => navigation.navigate('ExpenseCategories')}
            />
            <Divider />
            <ListRow
              title="Repeating expenses"
              icon={Repeat}
              hasChevron
              onPress={() => navigation.navigate('RecurringExpenses')}
            />
          </RowGroup>
        </Section>
        <Section title="Your data">
          <RowGroup>
            <BackupRows />
            <Divider />
            <ListRow
              title="Import and export"
              subtitle="Markdown notes and CSV spreadsheets"
              icon={ArrowDownUp}
              hasChevron
              onPress={() => navigation.navigate('Transfer')}
            />
            <Divider />
            <ListRow
              title="About and privacy"
              subtitle="Everything stays on this phone"
              icon={ShieldCheck}
              hasChevron
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
