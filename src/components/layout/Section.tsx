import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import AppText from '../display/AppText';

/** Content under a small heading. */
export default function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Container>
      <Title
        role="heading"
        variant="secondary"
        font="semibold"
        color="onSurfaceVariant"
      >
        {title}
      </Title>
      {children}
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
`;

const Title = styled(AppText)`
  padding: 0 ${spacing.xs}px;
`;
