import { formatNoteAsMarkdown } from '../../../src/domain/markdown/shareText';

it.each([
  ['Trip', '# Trip\n\n- [ ] a\r\n'],
  [' ', '- [ ] a\r\n'],
  ['R&D in C#', '# R&D in C#\n\n- [ ] a\r\n'],
  ['*a* <b> [c] &amp; #', '# \\*a\\* \\<b> \\[c] \\&amp; \\#\n\n- [ ] a\r\n'],
  ['a\n- b', '# a - b\n\n- [ ] a\r\n'],
])(
  'puts the title %j above the unchanged body as text',
  (title, expectedText) => {
    expect(formatNoteAsMarkdown({ title, body: '- [ ] a\r\n' })).toBe(
      expectedText,
    );
  },
);
