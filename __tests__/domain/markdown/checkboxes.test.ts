import fc from 'fast-check';
import {
  isTaskChecked,
  listTasks,
  toggleCheckbox,
} from '../../../src/domain/markdown/checkboxes';
import { parseDocument } from '../../../src/domain/markdown/parseDocument';

function listCheckboxes(body: string, bodyOffset = 0) {
  return listTasks(parseDocument(body, bodyOffset).rows).map(task => ({
    ...task,
    isChecked: isTaskChecked(body, task),
  }));
}

function toggleEach(body: string, bodyOffset = 0): string[] {
  return listCheckboxes(body, bodyOffset).map(({ markerOffset }) =>
    toggleCheckbox(body, markerOffset),
  );
}

it.each([
  ['-   [ ] pay', ['-   [x] pay']],
  ['* [ ] a', ['* [x] a']],
  ['1. [ ] a', ['1. [x] a']],
  ['> - [X] a', ['> - [ ] a']],
  ['- a\n\t- [ ] b', ['- a\n\t- [x] b']],
  ['a\r\n\r\n- b\r\n- [ ] c\r\n', ['a\r\n\r\n- b\r\n- [x] c\r\n']],
  ['a\r\r- [ ] c', ['a\r\r- [x] c']],
  ['\ufeff- [ ] a', ['\ufeff- [x] a']],
  ['😀\n- [ ] [ ] a', ['😀\n- [x] [ ] a']],
  ['- [ ]', ['- [x]']],
  ['-\n  [ ] a', ['-\n  [x] a']],
  ['- [ ] a\n  -', ['- [x] a\n  -']],
  ['- [ ] a\n- [ ] a', ['- [x] a\n- [ ] a', '- [ ] a\n- [x] a']],
  ['```\n- [ ] a\n```\n- [ ] a', ['```\n- [ ] a\n```\n- [x] a']],
  ['[x]: https://a.example\n\n- [x] a', ['[x]: https://a.example\n\n- [ ] a']],
])('changes only the marker of each checkbox in %j', (body, expectedBodies) => {
  expect(toggleEach(body)).toEqual(expectedBodies);
});

it.each([
  '[ ] a',
  '- [] a',
  '- [y] a',
  '- \\[ ] a',
  '- `[ ]` a',
  '- [x](https://a.example)',
  '- # [ ] a',
  '    - [ ] a',
  '- a\n\n  [ ] b',
  '-\n\n[ ] a',
])('finds no checkbox in %j', body => {
  expect(listCheckboxes(body)).toEqual([]);
});

it('counts offsets from the start of a body whose title line is skipped', () => {
  expect(toggleEach('# [ ] Trip\n- [ ] a', 11)).toEqual([
    '# [ ] Trip\n- [x] a',
  ]);
});

it('rejects an offset that is not a marker', () => {
  expect(() => toggleCheckbox('- [ ] a', 6)).toThrow(
    'body has no checkbox at markerOffset 6',
  );
});

describe('in generated notes', () => {
  const prefixes = fc.array(
    fc.constantFrom('- ', '*   ', '+\t', '1. ', '12) ', '> ', '>', '  ', '\t'),
    { maxLength: 3 },
  );
  const contents = fc.constantFrom(
    ...['[ ] ID', '[x] ID', '[X] ID [ ] 😀', '[ ]\tID'],
    ...['', 'text [x]', '```', '~~~', '# [ ] h', '---', 'a | b', '-|-'],
    '[x]: https://a.example',
  );
  const lineEndings = fc.constantFrom('\n', '\n', '\r\n', '\r', '\n\n');
  const bodies = fc
    .array(fc.tuple(prefixes, contents, lineEndings), {
      minLength: 5,
      maxLength: 30,
    })
    .map(lines =>
      lines
        .map(
          ([prefix, content, lineEnding], index) =>
            prefix.join('') + content.replace('ID', `id${index}`) + lineEnding,
        )
        .join(''),
    );

  it('toggling any checkbox changes one character, which is its own marker', () => {
    let checkboxCount = 0;
    fc.assert(
      fc.property(bodies, body => {
        const document = parseDocument(body);
        for (const { markerOffset, source, isChecked } of listCheckboxes(
          body,
        )) {
          const toggledBody = toggleCheckbox(body, markerOffset);
          const changedOffsets = toggledBody
            .split('')
            .flatMap((character, offset) =>
              character === body[offset] ? [] : [offset],
            );

          expect(toggledBody).toHaveLength(body.length);
          expect(changedOffsets).toEqual([markerOffset]);
          expect(toggledBody[markerOffset]).toBe(isChecked ? ' ' : 'x');
          expect(body.slice(markerOffset + 3).split(/\s/)[0]).toBe(
            source.split(/\s/)[0],
          );
          // The viewer keeps its parsed document across a toggle.
          expect(parseDocument(toggledBody)).toEqual(document);
          checkboxCount++;
        }
      }),
      { seed: 20270110, numRuns: 500 },
    );

    expect(checkboxCount).toBeGreaterThan(300);
  });
});
