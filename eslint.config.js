const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');
const messages = require('./eslint.messages.config');

const CAPABILITIES = ['backup', 'export', 'scan', 'reminders'];

// A layer may import from the rows below its own, and from nothing above or beside it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  CAPABILITIES,
  ['documents'],
  ['store', 'db'],
  ['services'],
  ['domain'],
  ['constants'],
  ['i18n'],
];
const ADAPTERS = ['device', 'api'];
const PURE = ['domain', 'constants', 'i18n'];

const allBut = (open) => [...LAYERS.flat(), ...ADAPTERS].filter((name) => !open.includes(name));
const inSource = (folder) => `./mobile/src/${folder}`;
const forbid = (folder, others) => ({
  target: inSource(folder),
  from: others.filter((other) => other !== folder).map(inSource),
  // Backup's records and their merge are pure rules, which stand beside the domain's.
  except: ['./format'],
});

const zones = [
  ...LAYERS.flatMap((row, depth) =>
    row.map((folder) => forbid(folder, [...LAYERS.slice(0, depth + 1).flat(), ...ADAPTERS])),
  ),
  ...ADAPTERS.map((folder) => forbid(folder, allBut(['services', ...PURE]))),
  forbid('backup/format', allBut(PURE)),
  { target: ['./mobile', './backend'], from: './dev' },
  { target: ['./mobile/src', './mobile/index.ts'], from: './mobile/test' },
  { target: './backend/src', from: ['./backend/test', './mobile'] },
];

const PLAIN_TYPESCRIPT = [...CAPABILITIES, 'documents', 'store', 'db', 'domain', 'i18n', 'api'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '{mobile,dev}/{android,ios}', 'dev/{screenshots,public}']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['mobile/tsconfig.json'] },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // TypeScript makes these four checks, faster and with the real types.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['test', 'describe', 'suite'] },
          ],
        },
      ],
      // An async function with no await still turns a throw into a rejection, as its interface promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['mobile/src/**', 'mobile/index.ts'],
    rules: {
      'no-console': 'error',
      // Node has all of these, so tests would pass and the phone's Hermes engine would not.
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'formatToParts',
          'throwIfAborted',
          'toWellFormed',
          'isWellFormed',
          'toBase64',
          'toHex',
        ].map((property) => ({ property })),
        ...[
          'Intl.RelativeTimeFormat',
          'Intl.PluralRules',
          'Intl.ListFormat',
          'Intl.Segmenter',
          'Intl.DisplayNames',
          'Array.fromAsync',
          'Object.groupBy',
          'Map.groupBy',
        ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1] })),
      ],
    },
  },
  {
    files: [`mobile/src/{${PLAIN_TYPESCRIPT.join(',')}}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|react-native.*|expo|expo-.*|@shopify/.*)$',
              message: 'This layer is plain TypeScript: hand a service in.',
            },
          ],
        },
      ],
    },
  },
  messages,
]);
