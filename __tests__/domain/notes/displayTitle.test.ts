import fc from 'fast-check';
import { parseDocument } from '../../../src/domain/markdown/parseDocument';
import { readPlainLines } from '../../../src/domain/markdown/plainLines';
import { getDisplayTitle } from '../../../src/domain/notes/displayTitle';

function splitBody(body: string) {
  const { text, bodyOffset } = getDisplayTitle({ title: '', body });
  return [text, body.slice(bodyOffset)];
}

it('uses the title and keeps the whole body when the note has a title', () => {
  expect(getDisplayTitle({ title: ' Trip ', body: '# Day one' })).toEqual({
    text: 'Trip',
    bodyOffset: 0,
    isInBody: false,
  });
});

it.each([
  ['# Trip', 'Trip', ''],
  ['\n\n## Trip ##\nPassports', 'Trip', 'Passports'],
  ['**Big** `day`\r\n- [ ] a', 'Big day', '- [ ] a'],
  ['\ufeff# Trip\rPassports', 'Trip', 'Passports'],
  ['Trip\n- a', 'Trip', '- a'],
  ['Trip\n===\nPassports', 'Trip', 'Passports'],
  ['# Trip\n---\nPassports', 'Trip', '---\nPassports'],
  ['2 * 3 in snake_case_name', '2 * 3 in snake_case_name', ''],
])('takes the first line of %j out of the body', (body, title, remainder) => {
  expect(splitBody(body)).toEqual([title, remainder]);
});

it.each([
  ['- [ ] Milk\n- [x] Eggs', 'Milk'],
  ['1. Mix', 'Mix'],
  ['> Wise words', 'Wise words'],
  ['```sh\npwd\n```', 'pwd'],
  ['| a | b |\n|---|---|', 'a · b'],
  ['a | b\n--|--', 'a · b'],
  ['**Two\nlines**', 'Two'],
  ['    pwd', 'pwd'],
  ['[Docs](https://example.com)', 'Docs'],
  ['![Map](map.png)', 'Map'],
  ['- [ ]\n\nLater', 'Later'],
  ['word '.repeat(50), 'word word word word word word word word…'],
  [`a${'😀'.repeat(150)}`, `a${'😀'.repeat(19)}…`],
])('keeps the stand-in line of %j in the body', (body, text) => {
  expect(getDisplayTitle({ title: '', body })).toMatchObject({
    text,
    bodyOffset: 0,
    isInBody: true,
  });
});

it.each(['', ' \n', '---', '- [ ] '])('titles %j "Untitled"', body => {
  expect(splitBody(body)).toEqual(['Untitled', body]);
});

it('shows every word of an untitled note once, in the title or the body', () => {
  const parts = fc.constantFrom(
    ...['WORD', 'WORD', ' ', '\n', '\r\n', '\r', '    ', '# ', '- ', '> '],
    ...['**', '`', '\n===', '\n---', '|', '\n-|-\n'],
  );
  const listWords = (text: string) => text.match(/w\d+w/g);
  fc.assert(
    fc.property(fc.array(parts, { maxLength: 12 }), bodyParts => {
      const body = bodyParts
        .map((part, index) => part.replace('WORD', `w${index}w`))
        .join('');
      fc.pre(!body.includes('```'));

      const { text, bodyOffset, isInBody } = getDisplayTitle({
        title: '',
        body,
      });
      const lines = [...readPlainLines(parseDocument(body, bodyOffset))];
      const shownText = [isInBody ? '' : text, ...lines.map(line => line.text)];

      expect(listWords(shownText.join(' '))).toEqual(listWords(body));
    }),
    { seed: 20270110, numRuns: 1000 },
  );
});
