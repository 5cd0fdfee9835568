import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import Card from '../../../components/layout/Card';
import { spacing } from '../../../theme/tokens';

export default function InsightCard({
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
