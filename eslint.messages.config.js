const { defineConfig } = require('eslint/config');
const lingui = require('eslint-plugin-lingui');
const typescript = require('typescript-eslint');

const NOT_FOR_USERS = {
  oneWordWithNoCapital: '^[^A-Z\\s]\\S*$',
  capitalsOnly: '^[^a-z]+$',
  joinedWords: '^([A-Z][a-z]+){2,}$',
  colour: '^rgba\\(',
  datePattern: '^(?!a$)(([dMyEha])\\2*|mm|[ ,:])+$',
  productName: '^Paperpeti\\W*$',
};

/** These rules need no types, so they can also run alone: `npm run lint:messages`. */
module.exports = defineConfig({
  files: ['mobile/src/**/*.{ts,tsx}'],
  ignores: [
    // These hold SQL, HTTP and tables of sounds, and word nothing for the user.
    'mobile/src/{db,api}/**',
    'mobile/src/domain/sound-distance.ts',
    'mobile/src/i18n/languages.ts',
  ],
  languageOptions: { parser: typescript.parser },
  plugins: { lingui },
  rules: {
    'lingui/no-unlocalized-strings': [
      'error',
      {
        ignore: Object.values(NOT_FOR_USERS),
        // Any other string that users never read is marked `as const`.
        ignoreNames: ['screen', 'queryKey', 'FONTS'],
        ignoreFunctions: ['Error', 'RegExp', 'useRead', 'navigation.*', 'StackActions.*'],
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'CallExpression[callee.name="t"]:not(:function *)',
        message: 'At module load no language is chosen yet. Put this in a function.',
      },
      {
        selector: 'CallExpression[callee.name="t"][arguments.0.type!="Literal"]',
        message: 'A message is one literal with {placeholders}, or it cannot be extracted.',
      },
      {
        // Lingui's rule takes "{done} of {total}" for one word with no capital.
        selector: 'JSXText[value=/(^|\\s)[a-z]+(\\s|$)/]',
        message: 'Put the whole sentence in t().',
      },
    ],
  },
});
