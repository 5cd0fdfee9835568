// A time zone west of UTC exposes date conversions that bypass local date parts.
process.env.TZ = 'America/Sao_Paulo';

// Packages that publish untranspiled JSX or only ES modules.
const transformedPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@dr\\.pogodin',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  'yaml',
  'refractor',
  'hastscript',
  'hast-util-[^/]+',
  'property-information',
  '[^/]+-separated-tokens',
  'parse-entities',
  'character-[^/]+',
  'decode-named-character-reference',
  'is-(alphabetical|alphanumerical|decimal|hexadecimal)',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  // The first render of a suite loads the whole app.
  testTimeout: 120_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { lines: 90 } },
};
