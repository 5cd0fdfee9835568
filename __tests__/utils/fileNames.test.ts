import { toSafeFileName } from '../../src/utils/fileNames';

describe('toSafeFileName', () => {
  it.each([
    ['Beach trip', 'Beach trip'],
    ['Cartão 明天', 'Cartão 明天'],
    ['../../etc/passwd', 'etc passwd'],
    ['Q1: what? <50%> #2', 'Q1 what 50 2'],
    ['line\nbreak\u0000', 'line break'],
    ['.hidden. ', 'hidden'],
    ['CON', 'CON_'],
    ['nul.old', 'nul_.old'],
    ['Concert', 'Concert'],
  ])('converts %j to %j', (name, expected) => {
    expect(toSafeFileName(name, 'Note')).toBe(expected);
  });

  it.each(['', '  ', '..', '///'])('uses the fallback name for %j', name => {
    expect(toSafeFileName(name, 'Note')).toBe('Note');
  });

  it('shortens a long name without splitting a surrogate pair', () => {
    expect(toSafeFileName('🌴'.repeat(200), 'Note')).toBe('🌴'.repeat(50));
  });
});
