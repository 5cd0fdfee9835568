import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { FLOATING_SHADOW, radius, sizes, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import AppIcon from '../display/AppIcon';
import AppText from '../display/AppText';
import Reveal from './Reveal';

interface ToastProps {
  message: string;
  durationMs: number;
  onTimeout: () => void;
  icon?: LucideIcon;
  onUndo?: () => void;
}

export default function Toast({
  message,
  durationMs,
  onTimeout,
  icon,
  onUndo,
}: ToastProps) {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, onTimeout]);

  return (
    <Reveal>
      <Panel role="status">
        {icon && <AppIcon icon={icon} color={colors.background} />}
        <Message font="medium" color="background">
          {message}
        </Message>
        {onUndo && (
          <Action label="Undo" onPress={onUndo}>
            <AppText font="bold" color="background">
              Undo
            </AppText>
          </Action>
        )}
      </Panel>
    </Reveal>
  );
}

const Panel = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.button}px;
  padding: 0 ${spacing.lg}px;
  border-radius: ${radius.field}px;
  background-color: ${({ theme }) => theme.colors.onSurface};
  box-shadow: ${FLOATING_SHADOW};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: ${spacing.md}px 0;
`;

const Action = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;
