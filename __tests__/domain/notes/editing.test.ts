import fc from 'fast-check';
import { continueBlock } from '../../../src/domain/notes/editing/continueBlock';
import {
  FORMATS,
  listActiveFormats,
  toggleFormat,
  type Format,
} from '../../../src/domain/notes/editing/formats';
import { findTextChange } from '../../../src/domain/notes/editing/textChange';
import type { SelectedText } from '../../../src/domain/notes/editing/textEdits';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

/** In these tests `|` marks the cursor, and `«` and `»` the ends of a selection. */
function parseSelection(notation: string): SelectedText {
  const start = notation.search(/[|«]/);
  const end = notation.includes('»') ? notation.indexOf('»') - 1 : start;
  return { text: notation.replace(/[|«»]/g, ''), selection: { start, end } };
}

function formatSelection({ text, selection: { start, end } }: SelectedText) {
  const selected = start === end ? '|' : `«${text.slice(start, end)}»`;
  return text.slice(0, start) + selected + text.slice(end);
}

function applyFormat(format: Format, notation: string): string {
  return formatSelection(toggleFormat(parseSelection(notation), format));
}

describe('toolbar formats', () => {
  const REVERSIBLE_CASES: [Format, string, string][] = [
    ['heading1', '|', '# |'],
    ['heading2', 'a\nTr|ip\nb', 'a\n## Tr|ip\nb'],
    ['heading3', '> Trip|', '> ### Trip|'],
    ['bold', '|', '**|**'],
    ['bold', 'a «big» day', 'a **«big»** day'],
    ['bold', 'a b|ig day', 'a **b|ig** day'],
    ['bold', 'a big|, day', 'a **big**|, day'],
    ['bold', '*«big»*', '***«big»***'],
    ['bold', '- «a\n\n- [ ] b»', '- **«a**\n\n- [ ] **b»**'],
    ['bold', '«a\r\nb»', '**«a**\r\n**b»**'],
    ['italic', 'a |', 'a *|*'],
    ['italic', '**|**', '***|***'],
    ['italic', '**«big»**', '***«big»***'],
    ['italic', '* 2 * 3 «is» 6', '* 2 * 3 *«is»* 6'],
    ['checklist', '|', '- [ ] |'],
    ['checklist', '«a\n\n  b»', '- [ ] «a\n\n  - [ ] b»'],
    ['list', '«a\n»b', '- «a\n»b'],
    ['list', '«a\r\nb»\r\n', '- «a\r\n- b»\r\n'],
    ['quote', '«a\n\n- b»', '> «a\n> \n> - b»'],
    ['codeBlock', '|', '```\n|\n```'],
    ['codeBlock', 'a\np«wd\nl»s\nb', 'a\n```\np«wd\nl»s\n```\nb'],
    ['codeBlock', '«a ``` b»', '````\n«a ``` b»\n````'],
  ];

  it.each(REVERSIBLE_CASES)('applies %s to %j', (format, plain, formatted) => {
    expect(applyFormat(format, plain)).toBe(formatted);
  });

  it.each(REVERSIBLE_CASES)(
    'removes %s again, giving %j',
    (format, plain, formatted) => {
      expect(applyFormat(format, formatted)).toBe(plain);
    },
  );

  it('keeps the trailing space of a selection outside the bold markers', () => {
    expect(applyFormat('bold', '«bold »')).toBe('**«bold»** ');
  });

  it.each<[Format, string, string]>([
    ['bold', '«**big**»', '«big»'],
    ['bold', '__«big»__', '«big»'],
    ['italic', 'a _b|ig_ day', 'a b|ig day'],
    ['italic', 'é_«big»_é', 'é_*«big»*_é'],
    ['bold', '«a **big** day»', '**«a big day»**'],
    ['bold', '**a b«ig** day»', '**a b«ig day»**'],
    ['bold', '**big|**', '**big**|'],
    ['bold', '**big |**', '**big** |'],
    ['heading2', '# Tr|ip', '## Tr|ip'],
    ['heading1', '|- a', '# |a'],
    ['list', '- [x] a|', '- a|'],
    ['list', '12. a|', '- a|'],
    ['checklist', '«- [x] a\n- b»', '«- [x] a\n- [ ] b»'],
    ['quote', '> > a|', '> a|'],
    ['codeBlock', '```j|s\r\npwd\r\n```\r\nb', '|pwd\r\nb'],
    ['codeBlock', '```\n```|', '|'],
    ['codeBlock', '> ```\n> a|\nb\n```\nc\n```', '> a|\nb\n```\nc\n```'],
    ['codeBlock', '~~~\npw|d', 'pw|d'],
    ['codeBlock', '```\na\n```\n|', '```\na\n```\n```\n|\n```'],
  ])('toggles %s on the formatted text %j', (format, before, after) => {
    expect(applyFormat(format, before)).toBe(after);
  });

  it.each([
    ['plain|', []],
    ['> ## a ***b|c***', ['heading2', 'bold', 'italic', 'quote']],
    ['**big**|', []],
    ['**|**', ['bold']],
    ['- [x] a|', ['checklist']],
    ['* a|', ['list']],
    ['```\n# a|\n```', ['codeBlock']],
    ['> ```\n> # a|\n\nb', ['codeBlock']],
    ['> ```\n> a\n\n- b|', ['list']],
    ['> > ```\n> b|', ['quote']],
    ['> ```\n> a\n```\n- b|\n```', ['codeBlock']],
    ['```\n> ```\n- a|\n```', ['codeBlock']],
  ])('reports the active formats of %j', (notation, expected) => {
    expect(listActiveFormats(parseSelection(notation))).toEqual(expected);
  });

  it('keeps every letter and a valid selection for any text and format', () => {
    const tokens = ['a', '猫', ' ', '\n', '\r\n', '*', '**', '- ', '> ', '# '];
    const texts = fc.string({ unit: fc.constantFrom(...tokens, '\n```\n') });
    const listLetters = (text: string) => text.match(/[a猫]/g);
    fc.assert(
      fc.property(
        texts,
        fc.nat(),
        fc.nat(),
        fc.constantFrom(...FORMATS),
        (text, first, second, format) => {
          const offsets = [first, second].map(
            value => value % (text.length + 1),
          );
          const selection = {
            start: Math.min(...offsets),
            end: Math.max(...offsets),
          };

          const result = toggleFormat({ text, selection }, format);

          expect(listLetters(result.text)).toEqual(listLetters(text));
          expect(result.selection.start).toBeGreaterThanOrEqual(0);
          expect(result.selection.end).toBeGreaterThanOrEqual(
            result.selection.start,
          );
          expect(result.selection.end).toBeLessThanOrEqual(result.text.length);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('Enter', () => {
  function pressEnter(notation: string): string | undefined {
    const { text, selection } = parseSelection(notation);
    const result = continueBlock(text, selection.start);
    return result && formatSelection(result);
  }

  it.each([
    ['- a|', '- a\n- |'],
    ['  * a|b', '  * a\n  * |b'],
    ['9. a|', '9. a\n10. |'],
    ['- [X] a|\nb', '- [X] a\n- [ ] |\nb'],
    ['> a|', '> a\n> |'],
    ['> 1) [ ] a|', '> 1) [ ] a\n> 2) [ ] |'],
  ])('continues %j', (before, after) => {
    expect(pressEnter(before)).toBe(after);
  });

  it.each([
    ['- |', '|'],
    ['- a\n- |', '- a\n\n|'],
    ['- [x] a\n- [ ] |\nb', '- [x] a\n\n|\nb'],
    ['> a\n> |', '> a\n\n|'],
    ['> - a\n> - |', '> - a\n>\n> |'],
  ])('ends the block at the empty item of %j', (before, after) => {
    expect(pressEnter(before)).toBe(after);
  });

  it.each(['a|', '# a|', '|- a', '-5 degrees|', '```\n- a|\n```', '- a\n|'])(
    'only breaks the line in %j',
    notation => {
      expect(pressEnter(notation)).toBeUndefined();
    },
  );
});

describe('findTextChange', () => {
  it.each([1, 2, 3])(
    'locates a newline typed among newlines at cursor %i',
    cursor => {
      expect(findTextChange('a\n\nb', 'a\n\n\nb', cursor)).toEqual({
        start: cursor,
        end: cursor,
        text: '\n',
      });
    },
  );

  it('returns an edit that reproduces the next text for any cursor', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', 'b', '\n') });
    fc.assert(
      fc.property(texts, texts, fc.nat(12), (previous, next, cursor) => {
        const { start, end, text } = findTextChange(previous, next, cursor);

        expect(previous.slice(0, start) + text + previous.slice(end)).toBe(
          next,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
