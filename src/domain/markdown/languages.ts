import { refractor, type Syntax } from 'refractor/core';
import bash from 'refractor/bash';
import c from 'refractor/c';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import diff from 'refractor/diff';
import go from 'refractor/go';
import java from 'refractor/java';
import javascript from 'refractor/javascript';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import markup from 'refractor/markup';
import php from 'refractor/php';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';

const GRAMMARS: Syntax[] = [
  bash,
  c,
  cpp,
  csharp,
  css,
  diff,
  go,
  java,
  javascript,
  json,
  jsx,
  kotlin,
  markup,
  php,
  python,
  ruby,
  rust,
  sql,
  swift,
  toml,
  tsx,
  typescript,
  yaml,
];

/** Language tags in common use that the grammars do not declare as aliases. */
const EXTRA_ALIASES = new Map([
  ['zsh', 'bash'],
  ['console', 'bash'],
  ['c++', 'cpp'],
  ['c#', 'csharp'],
  ['golang', 'go'],
  ['jsonc', 'json'],
  ['rs', 'rust'],
]);

/** These extend each other as they register, so their order must not depend on the open note. */
const BASE_GRAMMARS = [markup, css, javascript];

/** Registers the grammar of the language `tag` on first use, and returns its name if there is one. */
export function loadLanguage(tag: string): string | undefined {
  const name = EXTRA_ALIASES.get(tag) ?? tag;
  const grammar = GRAMMARS.find(
    ({ displayName, aliases }) =>
      displayName === name || aliases?.includes(name),
  );
  if (grammar) {
    [...BASE_GRAMMARS, grammar].forEach(syntax => refractor.register(syntax));
  }
  return grammar?.displayName;
}
