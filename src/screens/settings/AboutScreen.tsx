import HardDrive from 'lucide-react-native/icons/hard-drive';
import Leaf from 'lucide-react-native/icons/leaf';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import styled, { useTheme } from 'styled-components/native';
import { version } from '../../../package.json';
import ListRow from '../../components/controls/ListRow';
import AppIcon from '../../components/display/AppIcon';
import AppText from '../../components/display/AppText';
import EmptyState from '../../components/display/EmptyState';
import Card from '../../components/layout/Card';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

const PRIVACY_FACTS = [
  {
    icon: HardDrive,
    title: 'Stored on this phone',
    text: "Your notes, budgets, expenses and settings are kept in Ringleaf's private storage. They are left out of iCloud and Google backups.",
  },
  {
    icon: WifiOff,
    title: 'No account, no network',
    text: 'Ringleaf never goes online, and has no ads or trackers.',
  },
  {
    icon: Share2,
    title: 'You decide what leaves',
    text: "Something leaves the app only when you copy, share or export it. Exported files aren't encrypted, so keep them somewhere private.",
  },
  {
    icon: Trash2,
    title: 'Uninstalling removes everything',
    text: 'Export a backup before you uninstall Ringleaf or change phones.',
  },
];

export default function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { colors } = useTheme();
  return (
    <Screen>
      <StackHeader title="About and privacy" />
      <ScrollBody>
        <EmptyState
          icon={Leaf}
          title="Ringleaf"
          message={`Version ${version}`}
          isCompact
        />
        <Section title="Privacy">
          <Facts>
            {PRIVACY_FACTS.map(({ icon, title, text }) => (
              <Fact key={title}>
                <AppIcon icon={icon} color={colors.primary} />
                <Texts>
                  <AppText font="semibold">{title}</AppText>
                  <AppText variant="secondary" color="onSurfaceVariant">
                    {text}
                  </AppText>
                </Texts>
              </Fact>
            ))}
          </Facts>
        </Section>
        <RowGroup>
          <ListRow
            title="Open-source licences"
            icon={ScrollText}
            hasChevron
            onPress={() => navigation.navigate('Licences')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const Facts = styled(Card)`
  gap: ${spacing.lg}px;
`;

const Fact = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
`;

const Texts = styled.View`
  flex: 1;
  gap: ${spacing.xxs}px;
`;
