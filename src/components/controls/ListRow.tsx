import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { sizes, spacing } from '../../theme/tokens';
import AppIcon from '../display/AppIcon';
import AppText from '../display/AppText';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Marks a row that opens a screen or a sheet. */
  hasChevron?: boolean;
  /** Defined for one of several exclusive choices, which makes the row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** A row of a settings group or a menu. */
export default function ListRow({
  title,
  onPress,
  subtitle,
  value,
  icon,
  leading,
  hasChevron = false,
  isChecked,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
}: ListRowProps) {
  const { colors } = useTheme();
  return (
    <Target
      label={title}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      accessibilityHint={[value, subtitle].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
    >
      {leading}
      {isChecked === true && (
        <AppIcon icon={CircleCheck} size="large" color={colors.primary} />
      )}
      {isChecked === false && <AppIcon icon={Circle} size="large" />}
      {icon && (
        <AppIcon
          icon={icon}
          color={isDestructive ? colors.error : colors.primary}
        />
      )}
      <Texts>
        <TitleLine>
          <WrappingText
            variant="itemTitle"
            font="medium"
            color={isDestructive ? 'error' : 'onSurface'}
          >
            {title}
          </WrappingText>
          {value !== undefined && (
            <WrappingText color="onSurfaceVariant">{value}</WrappingText>
          )}
        </TitleLine>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </Texts>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {hasChevron && !isBusy && <AppIcon icon={ChevronRight} />}
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.row}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Texts = styled.View`
  flex: 1;
`;

const TitleLine = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;

const WrappingText = styled(AppText)`
  flex-shrink: 1;
`;
