import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { PAGE_GUTTER, spacing } from '../../theme/tokens';
import { MAX_CHROME_SCALE } from '../../theme/typography';
import AppText from '../display/AppText';

/** The title of a main page. `children` are its actions, which wrap below it when needed. */
export default function PageHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Bar>
      <Title role="heading" variant="pageTitle" maxScale={MAX_CHROME_SCALE}>
        {title}
      </Title>
      <Actions>{children}</Actions>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: ${spacing.sm}px ${PAGE_GUTTER}px;
`;

const Title = styled(AppText)`
  padding: ${spacing.sm - 1}px ${spacing.xs}px;
`;

const Actions = styled.View`
  flex-direction: row;
  align-items: center;
`;
