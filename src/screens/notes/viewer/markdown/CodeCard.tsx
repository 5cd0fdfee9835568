import styled from 'styled-components/native';
import GroupedRow from '../../../../components/layout/GroupedRow';
import type { CodeBlock } from '../../../../domain/markdown/rows';
import { sizes, spacing } from '../../../../theme/tokens';
import CodeHeader from './CodeHeader';
import CodeText from './CodeText';
import HorizontalScroller from './HorizontalScroller';

/** A code block, or one slice of a long one. */
export default function CodeCard({ block }: { block: CodeBlock }) {
  const { language, code, text, isFirst, isLast, isWrapped } = block;
  const body = (
    <Body $isFirst={isFirst} $isLast={isLast}>
      <CodeText text={text} language={isWrapped ? '' : language} />
    </Body>
  );
  return (
    <Slice $isFirst={isFirst} $isLast={isLast}>
      {isFirst && <CodeHeader language={language} code={code} />}
      {isWrapped ? (
        body
      ) : (
        <HorizontalScroller block={block}>{body}</HorizontalScroller>
      )}
    </Slice>
  );
}

const Slice = styled(GroupedRow)`
  border-top-width: ${({ $isFirst }) => ($isFirst ? sizes.border : 0)}px;
`;

const Body = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: ${({ $isFirst }) => ($isFirst ? spacing.md : 0)}px ${spacing.lg}px
    ${({ $isLast }) => ($isLast ? spacing.lg : 0)}px;
`;
