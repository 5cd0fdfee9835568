import { isOpenableUrl } from '../../../src/domain/markdown/links';
import { parseDocument } from '../../../src/domain/markdown/parseDocument';
import {
  getInlineText,
  parseInline,
} from '../../../src/domain/markdown/parseInline';
import type { LinkReferences } from '../../../src/domain/markdown/rows';

function listUrls(source: string, references?: LinkReferences) {
  return parseInline(source, references)
    .filter(token => token.type === 'link_open')
    .map(token => token.attrGet('href'));
}

it.each([
  '(c) "a" -- +-',
  '<b>x</b>',
  '2 * 3 * 4',
  'snake_case_name',
  'handlers[name](event)',
  'https://a.example/caf%C3%A9',
  `${'*'.repeat(100)}deep${'*'.repeat(100)}`,
])('shows %j as typed', source => {
  expect(getInlineText(source)).toBe(source);
});

it('reads text without its markers', () => {
  const source = '**a** `b`\n[c](https://c.example) ![*d*](d.png)';

  expect(getInlineText(source)).toBe('a b\nc d');
});

it.each([
  ['see https://a.example/b.', ['https://a.example/b']],
  ['info@example.com', ['mailto:info@example.com']],
  ['[call](tel:+15550100)', ['tel:+15550100']],
  ['readme.md and setup.py', []],
])('finds the links of %j', (source, expectedUrls) => {
  expect(listUrls(source)).toEqual(expectedUrls);
});

it('resolves a link defined elsewhere in the note', () => {
  const { references } = parseDocument(
    '[a][docs]\n\n[docs]: https://a.example',
  );

  expect(listUrls('[a][docs]', references)).toEqual(['https://a.example']);
});

it.each([
  ['http://a.example', true],
  ['HTTPS://a.example', true],
  ['mailto:info@example.com', true],
  ['tel:5550100', true],
  ['javascript:void(0)', false],
  ['file:///notes.md', false],
  ['intent://a#Intent;end', false],
  ['notes.md?https://a.example', false],
])('isOpenableUrl(%j) is %s', (url, isExpected) => {
  expect(isOpenableUrl(url)).toBe(isExpected);
});
