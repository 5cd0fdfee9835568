import licences from '../../../assets/licences.json';
import ListRow from '../../components/controls/ListRow';
import AppText from '../../components/display/AppText';
import GroupedRow from '../../components/layout/GroupedRow';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import { useOverlays } from '../../components/overlays/OverlayContext';
import Sheet from '../../components/overlays/Sheet';
import VirtualList from '../../components/layout/VirtualList';
import { PAGE_GUTTER } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

/** Licence files are wrapped for 80 columns, which a phone does not have. */
const SOFT_LINE_BREAK = /(\S) *\n *(\S)/g;

export default function LicencesScreen() {
  const { openSheet } = useOverlays();
  const { bottomClearance } = useLayout();

  function showLicence(name: string, text: string) {
    openSheet(
      <Sheet title={name}>
        <AppText variant="secondary" color="onSurfaceVariant" selectable>
          {text.replace(SOFT_LINE_BREAK, '$1 $2')}
        </AppText>
      </Sheet>,
    );
  }

  return (
    <Screen>
      <StackHeader title="Open-source licences" />
      <VirtualList
        data={licences}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{
          paddingHorizontal: PAGE_GUTTER,
          paddingBottom: bottomClearance,
        }}
        renderItem={({ item, index }) => (
          <GroupedRow
            $isFirst={index === 0}
            $isLast={index === licences.length - 1}
          >
            <ListRow
              title={item.name}
              subtitle={item.licence}
              hasChevron
              onPress={() => showLicence(item.name, item.text)}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
