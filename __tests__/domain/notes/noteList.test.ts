import { formatNoteDate, sortNotes } from '../../../src/domain/notes/noteList';
import { getNoteSummary } from '../../../src/domain/notes/noteSummary';
import { buildNote } from '../../../test/factories';

function summarizeBody(body: string, title = 'Trip') {
  return getNoteSummary(buildNote({ title, body }));
}

it('sorts starred notes first, then by most recent update', () => {
  const notes = [
    buildNote({ id: 'old', updatedAt: '2026-01-01T00:00:00.000Z' }),
    buildNote({ id: 'new', updatedAt: '2027-01-01T00:00:00.000Z' }),
    buildNote({
      id: 'star',
      updatedAt: '2025-01-01T00:00:00.000Z',
      starred: true,
    }),
  ];

  expect(sortNotes(notes).map(note => note.id)).toEqual(['star', 'new', 'old']);
});

it.each([
  ['2027-01-11T02:00:00.000Z', 'Today'],
  ['2027-01-10T02:00:00.000Z', 'Yesterday'],
  ['2027-01-04T12:00:00.000Z', 'Mon'],
  ['2027-01-03T12:00:00.000Z', 'Jan 3'],
  ['2026-12-30T12:00:00.000Z', 'Dec 30, 2026'],
])('formats %s by its local date', (timestamp, expected) => {
  expect(formatNoteDate(timestamp, '2027-01-10')).toBe(expected);
});

describe('the preview', () => {
  it.each([
    ['## Bag\n- [x] **Passports**\r\n1. *Plugs*', 'Bag · Passports · Plugs'],
    [
      '> Keep `ms` ~~big~~ small.\n\n---\nSee [docs](https://example.com)',
      'Keep ms big small. See docs',
    ],
    ['| a | b |\n|---|:-:|\n| 1 | 2 |', 'a · b · 1 · 2'],
    ['(c) "a" -- +- <b>x</b> \\* &amp;', '(c) "a" -- +- <b>x</b> * &'],
    ['[![**CI** status](ci.svg)](https://example.com) ok', 'CI status ok'],
    ['Day | Cost\n--|--\nMon | 3', 'Day · Cost · Mon · 3'],
    ['| `a\\|b` | c |\n|-|-|', 'a|b · c'],
    ['**Two\nlines**', 'Two · lines'],
    ['See [docs][1]\n\n[1]: https://example.com', 'See docs'],
    ['Run it.\n```sh\npwd\n```', 'Run it.'],
    ['```sh\n# a *b*\n```', '# a *b*'],
  ])('shows %j without Markdown markers', (body, expected) => {
    expect(summarizeBody(body).preview).toBe(expected);
  });

  it.each([
    ['# Trip\nPassports', 'Trip', 'Passports'],
    ['- [ ] Milk\n- [ ] Eggs', 'Milk', 'Eggs'],
    [
      `${'a'.repeat(38)} ${'b'.repeat(200)}`,
      `${'a'.repeat(38)}…`,
      `…${'b'.repeat(200)}`,
    ],
  ])(
    'does not repeat the stand-in title of case %#',
    (body, title, preview) => {
      expect(summarizeBody(body, '')).toMatchObject({ title, preview });
    },
  );

  it('is cut between characters', () => {
    expect(summarizeBody(`a${'😀'.repeat(200)}`).preview).toBe(
      `a${'😀'.repeat(119)}`,
    );
  });

  it.each(['*', '> ', '- ', '`', '[', '1. '])(
    'is bounded for a note full of %j',
    text => {
      const { preview } = summarizeBody(`${text.repeat(60_000)}a`);

      expect(preview.length).toBeLessThanOrEqual(240);
    },
  );
});

describe('badges', () => {
  it('counts the checklist items outside code blocks', () => {
    const body =
      '-   [ ] a\n> * [X] b\n1. [x] c\n[ ] text\n````\n```\n- [ ] d\n````\n  - [ ] e';

    expect(summarizeBody(body)).toMatchObject({
      taskCount: 4,
      doneTaskCount: 2,
    });
  });

  it.each([
    ['an item in indented code', 'a\n\n    - [ ] b', 0],
    ['a number that continues a paragraph', 'a\n2. [ ] b', 0],
    ['an item after a fence that its quote ends', '> ```\n> a\n\n- [ ] b', 1],
    ['an item after a quoted fence in code', '```\n> ```\n- [ ] a\n```', 0],
    ['a box on the line after its bullet', '-\n  [ ] a', 1],
    ['an item of two paragraphs', '- [ ] a\n\n  b', 1],
    ['lines that end in carriage returns', '- [ ] a\r- [ ] b', 2],
  ])('counts the boxes that the viewer shows for %s', (_name, body, count) => {
    expect(summarizeBody(body).taskCount).toBe(count);
  });

  it('counts a ticked item that starts with a nested list', () => {
    expect(summarizeBody('- [x]\n  - [ ] a')).toMatchObject({
      taskCount: 2,
      doneTaskCount: 1,
    });
  });

  it.each([
    ['```\na\n```\n~~~ ts title\nb\n~~~', 'ts'],
    ['```\na', 'code'],
    ['```inline``` code', undefined],
    ['a\n\n    indented', 'code'],
    ['a\n    ```js', undefined],
  ])('finds the code language of %j', (body, expected) => {
    expect(summarizeBody(body).codeLanguage).toBe(expected);
  });
});
