import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import AppIcon from '../display/AppIcon';
import AppText from '../display/AppText';

export const SWIPE_ACTION_WIDTH = 76;
const MAX_LABEL_SCALE = 1.5;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

export default function SwipeActionButton({
  label,
  icon,
  onPress,
  isDestructive = false,
}: SwipeAction) {
  const { colors } = useTheme();
  const contentToken = isDestructive ? 'onError' : 'onPrimaryContainer';
  const backgroundColor = colors[isDestructive ? 'error' : 'primaryContainer'];
  return (
    <Target label={label} onPress={onPress} style={{ backgroundColor }}>
      <AppIcon icon={icon} color={colors[contentToken]} />
      <AppText
        variant="caption"
        color={contentToken}
        maxScale={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Target>
  );
}

const Target = styled(Touchable)`
  width: ${SWIPE_ACTION_WIDTH}px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xxs}px;
`;
