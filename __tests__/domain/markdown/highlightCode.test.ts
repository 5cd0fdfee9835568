import { highlightCode } from '../../../src/domain/markdown/highlightCode';

it('splits code into spans by role', () => {
  expect(highlightCode('const a = f(1, "b"); // c', 'js')).toEqual([
    { offset: 0, role: 'keyword', text: 'const' },
    { offset: 5, role: 'plain', text: ' a = ' },
    { offset: 10, role: 'function', text: 'f' },
    { offset: 11, role: 'plain', text: '(' },
    { offset: 12, role: 'number', text: '1' },
    { offset: 13, role: 'plain', text: ', ' },
    { offset: 15, role: 'string', text: '"b"' },
    { offset: 18, role: 'plain', text: '); ' },
    { offset: 21, role: 'comment', text: '// c' },
  ]);
});

it.each([
  ['sh', 'echo "$HOME" && ls'],
  ['c', 'int a = 1;'],
  ['C++', 'std::vector<int> a;'],
  ['c#', 'var a = new A();'],
  ['css', 'a { color: red; }'],
  ['diff', '-a\n+b\n'],
  ['go', 'func main() {}'],
  ['html', '<a href="b">&amp;\u00a0c</a>'],
  ['java', 'class A {}'],
  ['JSON', '{"a": 1}'],
  ['kt', 'val a = 1'],
  ['php', '<b><?php echo $a; ?></b>'],
  ['py', 'def f():\n\treturn 1'],
  ['rb', 'def f; end'],
  ['rs', 'fn main() {}'],
  ['sql', 'SELECT 1'],
  ['swift', 'let a = 1'],
  ['toml', 'a = "b"'],
  ['ts', 'type A = `a${B}`;'],
  ['tsx', 'const a = <A b={1}>c</A>;'],
  ['yml', 'a: 1'],
])('colours %s without changing its text', (language, code) => {
  const spans = highlightCode(code, language);

  expect(spans.some(span => span.role !== 'plain')).toBe(true);
  expect(spans.map(span => span.text).join('')).toBe(code);
});

it.each(['', 'unknown', 'extend', 'constructor'])(
  'leaves the language %j plain',
  language => {
    expect(highlightCode('let a', language)).toEqual([
      { offset: 0, role: 'plain', text: 'let a' },
    ]);
  },
);

it('leaves minified code plain', () => {
  const spans = highlightCode(`let ${'a.'.repeat(150)}`, 'js');

  expect(spans.map(span => span.role)).toEqual(['plain']);
});
