import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/tokens';
import AppIcon from '../display/AppIcon';
import AppText from '../display/AppText';
import ColorDot from '../display/ColorDot';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** The accessible name, if `label` alone is ambiguous. */
  accessibilityLabel?: string;
  /** Defined for one of several choices; undefined for an action such as "New". */
  isSelected?: boolean;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  trailingIcon?: LucideIcon;
  /** Colours `icon`, or shows as a dot if there is no icon. */
  accentColor?: string;
}

export default function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  icon,
  isIconFilled,
  trailingIcon,
  accentColor,
}: ChipProps) {
  const { colors } = useTheme();
  const contentToken = isSelected ? 'onPrimary' : 'onSurface';
  const markColor = isSelected
    ? colors.onPrimary
    : (accentColor ?? colors.onSurface);
  return (
    <Target
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <Pill $isSelected={isSelected === true}>
        {icon && (
          <AppIcon
            icon={icon}
            size="small"
            color={markColor}
            isFilled={isIconFilled}
          />
        )}
        {!icon && accentColor !== undefined && <ColorDot color={markColor} />}
        <Label variant="control" color={contentToken} numberOfLines={2}>
          {label}
        </Label>
        {trailingIcon && (
          <AppIcon
            icon={trailingIcon}
            size="small"
            color={colors[contentToken]}
          />
        )}
      </Pill>
    </Target>
  );
}

const Target = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  padding: ${spacing.xs}px 0;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm - spacing.xxs}px;
  min-height: ${sizes.chip}px;
  padding: ${spacing.xs}px ${spacing.md + spacing.xxs}px;
  border-radius: ${radius.sheet}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.outlineVariant};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.surface};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
