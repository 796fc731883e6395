import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { LANGUAGE_NAMES, LANGUAGES, loadCatalogue } from '@/i18n/languages';
import { findMessages } from '../messages/extractor';
import { formsOf } from '../messages/forms';

const MOBILE = path.join(__dirname, '../../mobile');
const read = (...names: string[]) => readFileSync(path.join(MOBILE, ...names), 'utf8');

const messages = readdirSync(path.join(MOBILE, 'src'), { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .flatMap((file) => findMessages(file, read('src', file)));

const placeholdersOf = (message: string) =>
  formsOf(message).map((form) => new Set(form.match(/\{\w+\}/g)));

test('every plural is of `count`', () => {
  assert.deepEqual(
    messages.filter((message) => /(?<!\{count), plural,/.test(message)),
    [],
  );
});

test('only a plural has a #', () => {
  assert.deepEqual(
    messages.filter((message) => formsOf(message).join().includes('#')),
    [],
  );
});

for (const language of LANGUAGES.filter((code) => code !== 'en')) {
  describe(LANGUAGE_NAMES[language].english, () => {
    const catalogue = loadCatalogue(language);
    const translated = Object.entries(catalogue).filter(([, text]) => text !== '');

    test('no translation is missing', () => {
      assert.deepEqual(
        messages.filter((message) => !catalogue[message]),
        [],
      );
    });

    test('no translation has outlived its message', () => {
      assert.deepEqual(
        Object.keys(catalogue).filter((message) => !messages.includes(message)),
        [],
      );
    });

    test('each plural form has the placeholders of the English one', () => {
      assert.deepEqual(
        translated.filter(
          ([message, text]) => !isDeepStrictEqual(placeholdersOf(text), placeholdersOf(message)),
        ),
        [],
      );
    });

    test('digits are 0 to 9', () => {
      assert.deepEqual(
        translated.filter(([, text]) => /[^\P{Nd}0-9]/u.test(text)),
        [],
      );
    });
  });
}
