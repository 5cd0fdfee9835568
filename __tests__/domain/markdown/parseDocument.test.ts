import { parseDocument } from '../../../src/domain/markdown/parseDocument';
import type { Block } from '../../../src/domain/markdown/rows';

function listBlocks(body: string): Block[] {
  return parseDocument(body).rows.map(row => row.block);
}

function getBlockText(block: Block): string {
  if (block.kind === 'table') {
    return block.rows.flatMap(row => row.cells).join(' ');
  }
  if (block.kind === 'rule') {
    return '';
  }
  return 'source' in block ? block.source : block.text;
}

/** Describes each row as its container kinds or numbers, with `+` before those that it opens, and its text. */
function describeRows(body: string): string[] {
  return parseDocument(body).rows.map(({ containers, continuedCount, block }) =>
    containers
      .map((container, depth) => {
        const name =
          container.kind === 'number' ? container.label : container.kind;
        return depth < continuedCount ? name : `+${name}`;
      })
      .concat(getBlockText(block))
      .join(' '),
  );
}

describe('blocks', () => {
  it('reads headings, paragraphs and rules', () => {
    expect(listBlocks('# A\n## B\n### C\n\none\ntwo\n\n***')).toEqual([
      { kind: 'heading', level: 1, source: 'A' },
      { kind: 'heading', level: 2, source: 'B' },
      { kind: 'heading', level: 3, source: 'C' },
      { kind: 'paragraph', source: 'one\ntwo' },
      { kind: 'rule' },
    ]);
  });

  it.each([
    ['```sh\npwd\n```', 'sh', 'pwd'],
    ['```js title="a"\n\ta  \n\n  b\n\n```', 'js', '\ta  \n\n  b\n'],
    ['~~~\nunclosed', '', 'unclosed'],
    ['```\n```', '', ''],
    ['    indented\n', '', 'indented'],
    ['- a\n  ```py\n  if a:\n    b\n  ```', 'py', 'if a:\n  b'],
  ])('keeps the exact code of %j', (body, language, code) => {
    expect(listBlocks(body).at(-1)).toMatchObject({
      kind: 'code',
      language,
      code,
    });
  });

  it('reads the cells, widths and alignments of a table', () => {
    expect(listBlocks('a|b|c\n-|:-:|-:\nlong|**2**')).toEqual([
      {
        kind: 'table',
        columns: [
          { index: 0, align: 'left', maxLength: 4 },
          { index: 1, align: 'center', maxLength: 5 },
          { index: 2, align: 'right', maxLength: 1 },
        ],
        rows: [
          { index: 0, cells: ['a', 'b', 'c'] },
          { index: 1, cells: ['long', '**2**', ''] },
        ],
      },
    ]);
  });

  it.each([
    ['a|b\n-|-\n1|2|3', 'a b 1 2|3'],
    ['| a | b |\r\n|-|-|\r\n| 1 | `x || y` |\r\n', 'a b 1 `x || y`'],
    ['> a|b\n> -|-\n> |1\\|2|3\\|4|5|', 'a b 1|2 3|4|5'],
    ['a|b\n-|-\n|1|2| |', 'a b 1 2'],
  ])(
    'keeps the cells of %j past the header in the last column',
    (body, text) => {
      expect(listBlocks(body).map(getBlockText)).toEqual([text]);
    },
  );

  it('reads dashes as an underline only under a single line', () => {
    expect(listBlocks('A\n---\none\ntwo\n---')).toEqual([
      { kind: 'heading', level: 2, source: 'A' },
      { kind: 'paragraph', source: 'one\ntwo' },
      { kind: 'rule' },
    ]);
  });

  it('keeps a log line that looks like a link definition', () => {
    expect(describeRows('[INFO]: started')).toEqual(['[INFO]: started']);
  });

  it('has no rows for a blank body', () => {
    expect(listBlocks(' \n\n')).toEqual([]);
  });
});

describe('containers', () => {
  it.each([
    ['- a\n  - b\n- c', ['+bullet a', 'bullet +bullet b', '+bullet c']],
    ['7. a\n   1. b\n7. c', ['+7. a', '7. +1. b', '+8. c']],
    ['> a\n>\n> - [ ] b', ['+quote a', 'quote +task b']],
    ['- a\n\n  b', ['+bullet a', 'bullet b']],
    ['-\n- - a', ['+bullet ', '+bullet +bullet a']],
  ])('flattens %j into rows', (body, expectedRows) => {
    expect(describeRows(body)).toEqual(expectedRows);
  });

  it('sets list items closer together than paragraphs', () => {
    const { rows } = parseDocument('a\n- b\n- c\n1. d');

    expect(rows.map(row => row.gap)).toEqual([
      'regular',
      'regular',
      'compact',
      'regular',
    ]);
  });
});

describe('large notes', () => {
  function repeatNumbered(
    count: number,
    format: (word: string, index: number) => string,
  ): string {
    return Array.from({ length: count }, (_, index) =>
      format(`w${index}w`, index),
    ).join('');
  }

  it.each([
    ['a checklist', 13_000, repeatNumbered(13_000, word => `- [ ] ${word}\n`)],
    [
      'a table',
      15_000,
      `a|b\n-|-\n${repeatNumbered(15_000, word => `${word}|text\n`)}`,
    ],
    [
      'a wide table',
      900,
      `${repeatNumbered(900, word => `|${word}`)}\n${'|-'.repeat(900)}`,
    ],
    ['a log', 8000, repeatNumbered(8000, word => `12:00:01 [INFO] ${word}\n`)],
    [
      'minified JSON',
      15_000,
      `{${repeatNumbered(15_000, word => `"${word}":[1],`)}}`,
    ],
    ['one line of words', 25_000, repeatNumbered(25_000, word => `${word} `)],
    [
      'a code block',
      12_000,
      `~~~js\n${repeatNumbered(12_000, word => `call(${word});\n`)}~~~`,
    ],
    [
      'a list nested 60 deep',
      60,
      repeatNumbered(60, (word, depth) => `${'  '.repeat(depth)}- ${word}\n`),
    ],
    [
      'a list nested 300 deep',
      300,
      repeatNumbered(300, (word, depth) => `${'  '.repeat(depth)}- ${word}\n`),
    ],
    ['quotes nested 500 deep', 3, `w0w\n\n${'>'.repeat(500)} w1w\n\nw2w`],
  ])('shows all of %s in rows of bounded size', (_name, wordCount, body) => {
    const texts = listBlocks(body).map(getBlockText);

    expect(texts.join('').match(/w\d+w/g)).toHaveLength(wordCount);
    expect(texts.filter(text => text.length > 4000)).toEqual([]);
  });

  it('keeps the structure of a list nested 60 deep', () => {
    const { rows } = parseDocument(`${'- '.repeat(60)}a`);

    expect(rows[0]?.containers).toHaveLength(60);
  });

  it('keeps every checkbox of the longest checklist', () => {
    const { rows } = parseDocument('- [ ] a\n'.repeat(25_000));

    expect(rows.filter(row => row.containers[0]?.kind === 'task')).toHaveLength(
      25_000,
    );
  });

  it('shows quotes that would take quadratic time as plain text', () => {
    const blocks = listBlocks('> # a\nb\n'.repeat(25_000));

    expect(blocks.filter(block => block.kind !== 'plain')).toEqual([]);
    expect(blocks.map(getBlockText).join('\n')).toHaveLength(199_999);
  });

  it('shows 10,000 asterisks in a line of text', () => {
    const texts = listBlocks(`a${'*'.repeat(10_000)}`).map(getBlockText);

    expect(texts.join('')).toHaveLength(10_001);
  });

  it('never splits an emoji between rows', () => {
    const texts = listBlocks(`a${'😀'.repeat(3000)}`).map(getBlockText);

    expect(texts.map(text => text.length)).toEqual([3999, 2002]);
  });

  it('keeps inline Markdown in a long paragraph of short lines', () => {
    const kinds = listBlocks('**a**\n'.repeat(250)).map(block => block.kind);

    expect(kinds).toEqual(['paragraph', 'paragraph', 'paragraph']);
  });

  it('gives the first slice of a long code block the whole code', () => {
    const code = `${'a\n'.repeat(149)}a`;

    expect(listBlocks(`~~~\n${code}\n~~~`)).toMatchObject([
      { isFirst: true, isLast: false, code },
      { isFirst: false, isLast: true },
    ]);
  });

  it('wraps code with a line of more than 1,000 characters', () => {
    expect(listBlocks(`~~~\n${'a'.repeat(1001)}`)).toMatchObject([
      { isWrapped: true },
    ]);
  });

  it('repeats the header in each part of a long table', () => {
    const texts = listBlocks(`a|b\n-|-\n${'1|2\n'.repeat(200)}`).map(
      getBlockText,
    );

    expect(texts.map(text => text.slice(0, 7))).toEqual(['a b 1 2', 'a b 1 2']);
  });
});
