/** Each layer may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'evidence',
  'document',
  'constants',
  'types',
].map(name => `./src/${name}`);

const SHIPPED = ['./App.tsx', './index.js', 'src/**', 'specs/**', 'assets/**'];

const importZones = [
  ...LAYERS.map((target, index) => ({
    target,
    from: ['./App.tsx', ...LAYERS.slice(0, index)],
    message: 'Imports go one way: see docs/architecture.md.',
  })),
  {
    target: ['./App.tsx', ...LAYERS.filter(name => name !== './src/services')],
    from: './specs',
    message: 'Only services call native modules.',
  },
  {
    target: ['./App.tsx', './index.js', './src', './specs', './assets'],
    from: ['./test', './dev'],
    message: 'A release must work with test/ and dev/ deleted.',
  },
];

const COLOUR =
  '/#[0-9a-fA-F]{3,8}\\b|\\b(rgb|hsl)a?\\(|^(white|black|gr[ae]y|red|green|blue|yellow|orange)$|\\b(bg|text|border|decoration|shadow)-(white|black|[a-z]+-[0-9]{2,3})\\b/';

const colourLiterals = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
].map(selector => ({
  selector,
  message: 'Take colours from src/constants/palette.ts.',
}));

const PROPERTY_ESCAPE = '/\\\\[pP]\\{/';

const runtimeUnicodeProperties = [
  `Literal:not([regex])[value=${PROPERTY_ESCAPE}]`,
  `TemplateElement[value.raw=${PROPERTY_ESCAPE}]`,
].map(selector => ({
  selector,
  message:
    'Babel expands Unicode properties for Hermes in regex literals only.',
}));

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NOT_ON_PHONES = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'crypto',
  'Buffer',
  'process',
  'structuredClone',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: SHIPPED,
      rules: {
        // A log line could carry a document's text off the phone.
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          ...colourLiterals,
          ...runtimeUnicodeProperties,
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({
            name,
            message: 'The app uses no network.',
          })),
          ...NOT_ON_PHONES.map(name => ({ name, message: 'Not on phones.' })),
          ...['global', 'globalThis'].map(name => ({
            name,
            message: 'Name a global directly, so that this rule can check it.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'Segmenter',
            'RelativeTimeFormat',
            'PluralRules',
            'ListFormat',
          ].map(property => ({
            object: 'Intl',
            property,
            message: 'Not in Hermes.',
          })),
        ],
      },
    },
    {
      files: ['src/constants/palette.ts'],
      rules: { 'no-restricted-syntax': 'off' },
    },
    {
      files: ['src/evidence/**', 'src/document/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['*react*', 'nativewind', 'node:*'],
                message: 'This layer has no React and no I/O.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['test/**', 'dev/**'],
      env: { node: true, browser: true, jest: true },
    },
  ],
};
