import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../components/controls/Touchable';
import AppIcon from '../components/display/AppIcon';
import AppText from '../components/display/AppText';
import { radius, sizes, spacing } from '../theme/tokens';

const INDICATOR_HEIGHT = 30;

interface DockTabProps {
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  onPress: () => void;
}

export default function DockTab({
  label,
  icon,
  isActive,
  onPress,
}: DockTabProps) {
  const { colors } = useTheme();
  return (
    <Target
      role="tab"
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
    >
      <Indicator $isActive={isActive}>
        <AppIcon
          icon={icon}
          color={isActive ? colors.onPrimaryContainer : colors.onSurfaceVariant}
        />
      </Indicator>
      <AppText
        variant="dock"
        font={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
        maxScale={1}
      >
        {label}
      </AppText>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xxs}px;
`;

const Indicator = styled.View<{ $isActive: boolean }>`
  width: ${sizes.button}px;
  height: ${INDICATOR_HEIGHT}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $isActive }) =>
    $isActive ? theme.colors.primaryContainer : 'transparent'};
`;
