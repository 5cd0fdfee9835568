import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Layers of src/, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'context',
  'store',
  'storage',
  'domain',
  'utils',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Ringleaf makes no network calls.';

const REACT_IMPORTS = {
  regex: '^(react|react-native.*|@react-.*|styled-components.*)(/|$)',
  message: 'This layer is independent of React and React Native.',
};

const FLASH_LIST_IMPORTS = {
  group: ['@shopify/flash-list'],
  allowTypeImports: true,
  message: 'Use VirtualList, which tolerates data that shrinks.',
};

function banDirectories(directoryNames) {
  return {
    regex: `^(\\.\\.?/)+(src/)?(${directoryNames.join('|')})(/(?!routes$)|$)`,
    message: 'This import violates the layer order in docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            banDirectories(['dev', 'test', 'services/device']),
            ...patterns,
          ],
        },
      ],
    },
  };
}

function restrictLayer(layer, extraPatterns = []) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return restrictImports(
    [`src/${layer}/**`],
    [banDirectories(higherLayers), ...extraPatterns],
  );
}

const UI_IMPORTS = banDirectories(['components', 'theme']);

export default defineConfig(
  globalIgnores(['android', 'ios', 'coverage', 'dist', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      // Libraries are typed through declaration merging.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [
      eslintReact.configs['recommended-typescript'],
      eslintReact.configs['disable-conflict-eslint-plugin-react-hooks'],
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    // Tests need no type annotations.
    files: ['__tests__/**'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictLayer('screens', [FLASH_LIST_IMPORTS]),
  restrictLayer('context'),
  restrictLayer('store', [UI_IMPORTS]),
  restrictLayer('storage', [UI_IMPORTS]),
  restrictLayer('domain', [UI_IMPORTS, REACT_IMPORTS]),
  restrictLayer('utils', [UI_IMPORTS, REACT_IMPORTS]),
  restrictImports(
    ['src/{components,theme,services}/**'],
    [
      banDirectories([
        'navigation',
        'screens',
        'context/StoreContext',
        'store',
        'storage',
      ]),
    ],
  ),
);
