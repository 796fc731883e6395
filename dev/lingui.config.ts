import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-json';
import { LANGUAGES } from '../mobile/src/i18n/languages';
import { extractor } from './messages/extractor';

export default defineConfig({
  sourceLocale: 'en',
  locales: LANGUAGES.filter((language) => language !== 'en'),
  catalogs: [
    {
      path: '<rootDir>/../mobile/src/i18n/catalogues/{locale}',
      include: ['<rootDir>/../mobile/src'],
    },
  ],
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
  extractors: [extractor],
});
