import type { Token } from 'markdown-it';
import type { Block } from './rows';
import { sliceText } from './textSlices';

const MAX_SCROLLED_LINE_LENGTH = 1000;
const MAX_LANGUAGE_LENGTH = 24;

export function createPlainBlocks(source: string): Block[] {
  const normalizedSource = source.replace(/\r\n?/g, '\n').trimEnd();
  return sliceText(normalizedSource).map(({ text }) => ({
    kind: 'plain',
    text,
  }));
}

/** Returns a paragraph or, given `level`, a heading. A split line is plain, so that no link is cut short. */
export function createTextBlocks(source: string, level?: number): Block[] {
  return sliceText(source).map(({ text, isPartialLine }) => {
    if (isPartialLine) {
      return { kind: 'plain', text };
    }
    return level === undefined
      ? { kind: 'paragraph', source: text }
      : { kind: 'heading', level, source: text };
  });
}

export function createCodeBlocks({ content, info }: Token): Block[] {
  const code = content.endsWith('\n') ? content.slice(0, -1) : content;
  const [tag = ''] = info.trim().split(/\s/, 1);
  const language = tag.length > MAX_LANGUAGE_LENGTH ? '' : tag;
  const isWrapped = code
    .split('\n')
    .some(line => line.length > MAX_SCROLLED_LINE_LENGTH);
  return sliceText(code).map(({ text }, index, slices) => ({
    kind: 'code',
    language,
    code,
    text,
    isFirst: index === 0,
    isLast: index === slices.length - 1,
    isWrapped,
  }));
}
