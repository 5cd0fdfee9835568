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
