import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { durations, radius, spacing } from '../../theme/tokens';
import AppText from '../display/AppText';
import Touchable from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_STYLE = {
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: radius.round,
};

interface ToggleProps {
  label: string;
  /** The accessible name, if `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose label is part of the touch target. */
export default function Toggle({
  label,
  accessibilityLabel = label,
  isOn,
  onChange,
}: ToggleProps) {
  const { colors } = useTheme();
  const thumbColor = isOn ? colors.onPrimary : colors.onSurfaceVariant;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));
  return (
    <Target
      role="switch"
      label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Label font="medium">{label}</Label>
      <Track $isOn={isOn}>
        <Animated.View
          style={[THUMB_STYLE, { backgroundColor: thumbColor }, thumbPosition]}
        />
      </Track>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.md}px;
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs}px;
  padding: ${spacing.xs}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.primary : theme.colors.surfaceHigh};
`;
