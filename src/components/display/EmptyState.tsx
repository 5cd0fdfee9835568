import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import RingMark from '../rings/RingMark';
import AppIcon from './AppIcon';
import AppText from './AppText';

const MARK_SIZE = 168;
const COMPACT_MARK_SIZE = 96;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Uses a small mark, for an empty list below other content. */
  isCompact?: boolean;
}

/** Centres itself in the remaining height. `children` are the buttons for the next action. */
export default function EmptyState({
  icon,
  title,
  message,
  isCompact = false,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const { colors } = useTheme();
  const hasSmallMark = useLayout().isSingleColumn || isCompact;
  return (
    <Container>
      <RingMark size={hasSmallMark ? COMPACT_MARK_SIZE : MARK_SIZE}>
        <AppIcon
          icon={icon}
          size={hasSmallMark ? 'large' : 'hero'}
          color={colors.onSurface}
        />
      </RingMark>
      <Texts>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </Texts>
      {children && <Actions>{children}</Actions>}
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xxl}px;
  padding: ${spacing.xxl}px ${spacing.lg}px;
`;

const Texts = styled.View`
  align-self: stretch;
  gap: ${spacing.sm}px;
`;

const Actions = styled.View`
  max-width: 100%;
  gap: ${spacing.sm}px;
`;
