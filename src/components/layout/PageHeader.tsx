import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { PAGE_GUTTER, sizes, spacing } from '../../theme/tokens';
import { MAX_CHROME_SCALE } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import AppText from '../display/AppText';

/** The widths of the longest title, at a font scale of 1, and of three actions. */
const TITLE_WIDTH = 140;
const ACTIONS_WIDTH = 3 * sizes.touchTarget;

/** The title of a main page. `children` are its actions. */
export default function PageHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const fittingScale = (useLayout().contentWidth - ACTIONS_WIDTH) / TITLE_WIDTH;
  return (
    <Bar>
      <Title
        role="heading"
        variant="pageTitle"
        maxScale={Math.min(fittingScale, MAX_CHROME_SCALE)}
      >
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
