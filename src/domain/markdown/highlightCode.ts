import { refractor } from 'refractor/core';
import { loadLanguage } from './languages';

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

/** The Prism token classes of each role. Other classes take the role of their parent. */
const CLASS_NAMES = [
  ['keyword', ['keyword', 'tag', 'atrule', 'selector', 'important']],
  [
    'function',
    ['function', 'class-name', 'builtin', 'property', 'attr-name', 'key'],
  ],
  ['string', ['string', 'char', 'regex', 'attr-value', 'inserted']],
  ['number', ['number', 'boolean', 'constant', 'symbol', 'variable']],
  ['comment', ['comment', 'prolog', 'doctype', 'coord']],
  ['deleted', ['deleted']],
  ['plain', ['interpolation', 'script']],
] as const;

/** Several grammars take quadratic time in the length of a run without whitespace. */
const LONG_WORD = /(?:^|\s)\S{300}/;

export type SyntaxRole = (typeof CLASS_NAMES)[number][0];

export interface CodeSpan {
  text: string;
  role: SyntaxRole;
  /** The offset of `text` in the highlighted code. */
  offset: number;
}

const ROLES_BY_CLASS_NAME = new Map<unknown, SyntaxRole>(
  CLASS_NAMES.flatMap(([role, classNames]) =>
    classNames.map(className => [className, role] as const),
  ),
);

function findRole(classNames: unknown): SyntaxRole | undefined {
  return Array.isArray(classNames)
    ? classNames.map(name => ROLES_BY_CLASS_NAME.get(name)).find(Boolean)
    : undefined;
}

function appendSpans(spans: CodeSpan[], nodes: SyntaxNode[], role: SyntaxRole) {
  for (const node of nodes) {
    if (node.type === 'element') {
      appendSpans(
        spans,
        node.children,
        findRole(node.properties.className) ?? role,
      );
    } else if (node.type === 'text') {
      const previous = spans.at(-1);
      if (previous?.role === role) {
        previous.text += node.value;
      } else {
        const offset = previous ? previous.offset + previous.text.length : 0;
        spans.push({ text: node.value, role, offset });
      }
    }
  }
}

/** Splits `code` into coloured spans. Minified code, and code in an unknown `language`, is one plain span. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const name = loadLanguage(language.toLowerCase());
  if (name === undefined || LONG_WORD.test(code)) {
    return [{ text: code, role: 'plain', offset: 0 }];
  }
  const spans: CodeSpan[] = [];
  appendSpans(spans, refractor.highlight(code, name).children, 'plain');
  return spans;
}
