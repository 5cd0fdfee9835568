import { findMatchRanges } from '../../../src/domain/notes/search/matchRanges';
import { findPassage } from '../../../src/domain/notes/search/passage';
import {
  buildSearchIndex,
  searchNotes,
} from '../../../src/domain/notes/search/searchIndex';
import * as folding from '../../../src/utils/folding';
import { buildNote } from '../../../test/factories';

const { parseSearchTerms } = folding;
const DECOMPOSED_CARTAO = 'Carta\u0303o';

function countMatches(title: string, body: string, query: string): number {
  return searchNotes([buildNote({ title, body })], parseSearchTerms(query))
    .length;
}

describe('matching', () => {
  const MATCHES: [string, string, string[]][] = [
    ['Cartão', 'cartao', ['Cartão']],
    ['Cartão', 'CARTÃ', ['Cartã']],
    [DECOMPOSED_CARTAO, 'cartao', [DECOMPOSED_CARTAO]],
    [DECOMPOSED_CARTAO, 'CARTÃ', ['Carta\u0303']],
    ['Straße 5', 'strasse', ['Straße']],
    ['Straße 5', 'stras 5', ['Straß', '5']],
    ['ß e\u0301 x', 'e', ['e\u0301']],
    ['Łódź', 'lodz', ['Łódź']],
    ['İstanbul', 'istanbul', ['İstanbul']],
    ['it’s', "it's", ['it’s']],
    ['明天买猫粮', '猫', ['猫']],
    ['…😀 か\u3099っこう', 'がっ', ['か\u3099っ']],
    ['c++ (draft)', 'c++ (', ['c++', '(']],
    ['train to Lisbon', 'lisbon train', ['train', 'Lisbon']],
    ['training', 'train rainin', ['trainin']],
  ];

  it.each(MATCHES)('finds %j in a title or a body with %j', (text, query) => {
    expect([
      countMatches(text, '', query),
      countMatches('', text, query),
    ]).toEqual([1, 1]);
  });

  it.each(MATCHES)(
    'highlights the original characters of %j for %j',
    (text, query, expected) => {
      const ranges = findMatchRanges(text, parseSearchTerms(query));

      expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(
        expected,
      );
    },
  );

  it.each([
    ['がっこう', 'か'],
    ['train to Lisbon', 'lisbon bus'],
    ['abc', 'a.c'],
  ])('does not find %j with %j', (text, query) => {
    expect(countMatches('', text, query)).toBe(0);
  });

  it('finds words that are split between the title and the body', () => {
    expect(countMatches('Lisbon', 'By train', 'train lisbon')).toBe(1);
  });
});

describe('passages', () => {
  const FILLER = 'Some words that come first. '.repeat(2);

  it.each([
    ['One\n\n- [ ] The **café** opens\n- Two', 'cafe', 'The café opens · Two'],
    [`${FILLER}The café`, 'cafe', '…that come first. The café'],
    [
      `${FILLER.repeat(3000)}The **café**`,
      'cafe',
      '…that come first. The café',
    ],
    ['ßßß\n```\nx = a * b * c_d\n```', 'c_d', 'x = a * b * c_d'],
    ['> ```\n> a\n\nBuy **milk**', 'milk', 'Buy milk'],
    ['[Docs](https://example.com)', 'example', '[Docs](https://example.com)'],
    ['Trip notes\nBy train', 'trip train', 'By train'],
    ['## Day one ##\n| Tram | 3 |', 'day', 'Day one · Tram · 3'],
    ['Passports', 'trip', undefined],
  ])('shows the text around the match in case %#', (body, query, expected) => {
    const note = buildNote({ title: 'Trip', body });

    expect(findPassage(note, parseSearchTerms(query))).toBe(expected);
  });

  it('does not repeat a first line that stands in as the title', () => {
    const note = buildNote({ title: '', body: '# Trip\nPassports' });

    expect(findPassage(note, ['trip'])).toBeUndefined();
  });
});

describe('the index', () => {
  const buildLongNotes = () =>
    [1, 2, 3].map(() => buildNote({ body: 'a'.repeat(200_000) }));

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.restoreAllMocks());

  it('folds only the edited note again', async () => {
    const notes = buildLongNotes();
    void buildSearchIndex(notes, new AbortController().signal);
    await jest.runAllTimersAsync();
    const foldText = jest.spyOn(folding, 'foldText');

    searchNotes([...notes, buildNote({ title: 'New', body: 'Text' })], ['a']);

    expect(foldText.mock.calls).toEqual([['Text\nNew']]);
  });

  it('folds one slice at a time and stops when aborted', async () => {
    const foldText = jest.spyOn(folding, 'foldText');
    const controller = new AbortController();
    void buildSearchIndex(buildLongNotes(), controller.signal);

    jest.runOnlyPendingTimers();
    await Promise.resolve();
    controller.abort();
    await jest.runAllTimersAsync();

    expect(foldText).toHaveBeenCalledTimes(1);
  });
});
