import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import AppText from '../display/AppText';
import Card from '../layout/Card';
import { spacing } from '../../theme/tokens';

export default function ChartCard({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <Container>
      {title !== undefined && (
        <AppText role="heading" variant="itemTitle">
          {title}
        </AppText>
      )}
      {children}
    </Container>
  );
}

const Container = styled(Card)`
  gap: ${spacing.md}px;
`;
