import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { radius, spacing } from '../../theme/tokens';
import AppIcon from './AppIcon';
import AppText from './AppText';

interface CalloutProps {
  icon: LucideIcon;
  isWarning?: boolean;
}

/** One line of advice or warning on a tonal strip. `children` is text. */
export default function Callout({
  icon,
  isWarning = false,
  children,
}: PropsWithChildren<CalloutProps>) {
  const { colors } = useTheme();
  return (
    <Strip>
      <AppIcon
        icon={icon}
        size="small"
        color={isWarning ? colors.error : colors.primary}
      />
      <Message
        variant="secondary"
        color={isWarning ? 'error' : 'onSurfaceVariant'}
      >
        {children}
      </Message>
    </Strip>
  );
}

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm + spacing.xxs}px ${spacing.md}px;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Message = styled(AppText)`
  flex: 1;
`;
