import styled from 'styled-components/native';
import AppText from '../../../../components/display/AppText';
import Divider from '../../../../components/layout/Divider';
import type { Block } from '../../../../domain/markdown/rows';
import { spacing } from '../../../../theme/tokens';
import type { TextVariant } from '../../../../theme/typography';
import CodeCard from './CodeCard';
import InlineText from './InlineText';
import TableCard from './TableCard';

const HEADING_VARIANTS: TextVariant[] = [
  'noteHeading1',
  'section',
  'noteHeading3',
];
const MAX_HEADING_SCALE = 1.8;

interface BlockContentProps {
  block: Block;
  isMuted: boolean;
  isStruck: boolean;
}

export default function BlockContent({
  block,
  isMuted,
  isStruck,
}: BlockContentProps) {
  const color = isMuted ? 'onSurfaceVariant' : 'onSurface';
  switch (block.kind) {
    case 'paragraph':
      return (
        <InlineText
          source={block.source}
          variant="noteBody"
          color={color}
          isStruck={isStruck}
        />
      );
    case 'heading':
      return (
        <InlineText
          source={block.source}
          role="heading"
          variant={HEADING_VARIANTS[block.level - 1] ?? 'itemTitle'}
          maxScale={MAX_HEADING_SCALE}
          color={color}
          isStruck={isStruck}
        />
      );
    case 'plain':
      return (
        <AppText variant="noteBody" color={color} selectable>
          {block.text}
        </AppText>
      );
    case 'code':
      return <CodeCard block={block} />;
    case 'table':
      return <TableCard block={block} />;
    case 'rule':
      return <Rule />;
  }
}

const Rule = styled(Divider)`
  margin: ${spacing.sm}px 0;
`;
