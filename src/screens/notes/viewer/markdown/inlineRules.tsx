import type { Token } from 'markdown-it';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import {
  AstRenderer,
  hasParents,
  tokensToAST,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { isOpenableUrl } from '../../../../domain/markdown/links';
import { getFontStyle } from '../../../../theme/typography';
import ImagePlaceholder from './ImagePlaceholder';
import InlineCode from './InlineCode';
import InlineLink from './InlineLink';

export const STRUCK_STYLE = { textDecorationLine: 'line-through' } as const;

/** The parent of the nodes of a heading or a header cell, whose text is already bold. */
const BOLD_ROOT = { type: 'strong' };

/** A weight is a font file, so nested emphasis cannot inherit one half of its style. */
const renderEmphasis: RenderFunction = (node, children, parents) => {
  const nodes = [node, ...parents];
  const italicFont = hasParents(nodes, 'strong') ? 'boldItalic' : 'italic';
  const font = hasParents(nodes, 'em') ? italicFont : 'bold';
  return (
    <Text key={node.index} style={getFontStyle(font)}>
      {children}
    </Text>
  );
};

// The keys are indexes because `node.key` differs on every parse, which would remount recycled rows.
const RULES: RenderRules = {
  text: node => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  strong: renderEmphasis,
  em: renderEmphasis,
  s: (node, children) => (
    <Text key={node.index} style={STRUCK_STYLE}>
      {children}
    </Text>
  ),
  code_inline: (node, _children, parents) => (
    <InlineCode
      key={node.index}
      code={node.content}
      isInHeading={parents.at(-1) === BOLD_ROOT}
    />
  ),
  image: (node, children) => (
    <ImagePlaceholder key={node.index}>{children}</ImagePlaceholder>
  ),
  link: (node: ASTNode, children: ReactNode[]) => {
    const url = String(node.attributes.href);
    return isOpenableUrl(url) ? (
      <InlineLink key={node.index} url={url}>
        {children.length > 0 ? children : url}
      </InlineLink>
    ) : (
      <Text key={node.index}>{children}</Text>
    );
  },
};

const renderer = new AstRenderer(RULES, {});

/** Renders inline `tokens` as the children of a Text. */
export function renderInline(tokens: Token[], isBold: boolean): ReactNode[] {
  const parents = isBold ? [BOLD_ROOT] : [];
  return tokensToAST(tokens).map(node => renderer.renderNode(node, parents));
}
