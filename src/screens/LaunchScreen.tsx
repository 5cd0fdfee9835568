import Leaf from 'lucide-react-native/icons/leaf';
import styled, { useTheme } from 'styled-components/native';
import AppIcon from '../components/display/AppIcon';
import Screen from '../components/layout/Screen';
import RingMark from '../components/rings/RingMark';

const MARK_SIZE = 128;

/** Shown while the stored data loads. */
export default function LaunchScreen() {
  const { colors } = useTheme();
  return (
    <Screen>
      <Center
        accessible
        role="progressbar"
        aria-label="Opening Ringleaf"
        aria-busy
      >
        <RingMark size={MARK_SIZE}>
          <AppIcon icon={Leaf} size="hero" color={colors.success} />
        </RingMark>
      </Center>
    </Screen>
  );
}

const Center = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;
