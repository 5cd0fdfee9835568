import { refractor } from 'refractor/core';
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

const GRAMMARS = [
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

const ALIASES = {
  bash: ['zsh', 'console'],
  cpp: ['c++'],
  csharp: ['c#'],
  go: ['golang'],
  json: ['jsonc', 'json5'],
  rust: ['rs'],
};

let languageNames: Set<string> | undefined;

/** Returns whether `name` has a grammar. The first call registers the grammars, so launch does not. */
export function loadLanguage(name: string): boolean {
  if (!languageNames) {
    GRAMMARS.forEach(grammar => refractor.register(grammar));
    refractor.alias(ALIASES);
    languageNames = new Set(refractor.listLanguages());
  }
  return languageNames.has(name);
}
