import { formatDay, shiftMonths } from '@/domain/day';
import { DOCUMENT_TYPES, SHORT_TYPE_LABELS } from '@/domain/document-types';
import { safeFileName } from '@/domain/file-name';
import { EVERYTHING } from '@/domain/search';
import { parseTypedDay } from '@/domain/typed-day';
import { isWipeWord } from '@/domain/wipe-word';
import { exportResults } from '@/export/export-results';
import { t } from '@/i18n';
import { bestLanguage, type Language, LANGUAGES } from '@/i18n/languages';
import { cutBetweenLetters } from '@/i18n/letters';
import app from '../../app.json';
import { createPhone, type TestPhone } from '../support/test-phone';

async function phoneIn(language: Language): Promise<TestPhone> {
  const phone = await createPhone();
  await phone.app.settings.update({ language });
  return phone;
}

test.each([
  [['ta', 'en'], 'ta'],
  [['en', 'hi'], 'en'],
  [['gu', 'hi'], 'hi'],
  [['fr'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', (phoneLanguages, language) => {
  expect(bestLanguage(phoneLanguages)).toBe(language);
});

test.each([
  ['रक्षित', 4, 'र'],
  ['रक्षित', 5, 'रक्षि'],
  ['வாடகை', 4, 'வாட'],
  ['విద్యుత్', 5, 'వి'],
  ['Rent', 3, 'Ren'],
])('%s cut to %i characters is %s', (name, most, start) => {
  expect(cutBetweenLetters(name, most)).toBe(start);
});

test('a long file name does not end inside a letter', () => {
  expect(safeFileName(`र${'क्षि'.repeat(20)}`, 'pdf')).toBe(`र${'क्षि'.repeat(14)}.pdf`);
});

describe.each(LANGUAGES)('in %s', (language) => {
  const aDayOfEachMonth = Array.from({ length: 12 }, (_, index) =>
    shiftMonths('2026-01-14', index),
  );
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await phoneIn(language);
  });

  test.each(['d MMM yyyy', 'd MMMM yyyy'])('a date can be typed as it is shown: %s', (pattern) => {
    expect(aDayOfEachMonth.map((day) => parseTypedDay(formatDay(day, pattern)))).toEqual(
      aDayOfEachMonth,
    );
  });

  test('each month is found by its name', async () => {
    for (const [index, primaryDate] of aDayOfEachMonth.entries())
      await phone.papers.save({ name: `Rent ${index}`, primaryDate });

    for (const [index, day] of aDayOfEachMonth.entries())
      expect(await phone.papers.find({ text: formatDay(day, 'MMMM') })).toEqual([`Rent ${index}`]);
  });

  test('each type is found by its name', async () => {
    for (const [index, type] of DOCUMENT_TYPES.entries())
      await phone.papers.save({ name: `Paper ${index}`, type });

    for (const [index, type] of DOCUMENT_TYPES.entries())
      expect(await phone.papers.find({ text: SHORT_TYPE_LABELS[type]() })).toEqual([
        `Paper ${index}`,
      ]);
  });

  test('types and months are found in English too', async () => {
    await phone.papers.save({ name: 'Train', type: 'ticket', primaryDate: '2026-03-14' });

    expect(await phone.papers.find({ text: 'ticket march' })).toEqual(['Train']);
  });

  test('a wipe is confirmed in this language or in English, and by nothing else', () => {
    expect([t('DELETE'), ' delete ', '', 'yes'].map(isWipeWord)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('whatever the language', () => {
  async function saveBillIn(language: Language) {
    const phone = await phoneIn(language);
    await phone.papers.save({ amount: '1,23,456', primaryDate: '2026-03-14' });
    return phone.app.db;
  }

  test('a document is stored the same', async () => {
    const rowsIn = async (language: Language) =>
      (await saveBillIn(language)).read((sql) => sql.all('SELECT * FROM documents'));

    expect(await rowsIn('hi')).toEqual(await rowsIn('en'));
  });

  test.each(['csv', 'json'] as const)('a %s export is the same', async (format) => {
    const exportIn = async (language: Language) =>
      exportResults(await saveBillIn(language), EVERYTHING, format, '2026-06-15');

    expect(await exportIn('hi')).toEqual(await exportIn('en'));
  });
});

test('the system is told of every language', () => {
  expect(app.expo.plugins).toContainEqual([
    'expo-localization',
    expect.objectContaining({ supportedLocales: LANGUAGES }),
  ]);
  expect(['en', ...Object.keys(app.expo.locales)]).toEqual(LANGUAGES);
});

test.each([
  ['बिना फ़ोल्डर', ['Gas']],
  ['बिना', []],
])('in Hindi, where Unfiled is two words, "%s" finds %j', async (text, found) => {
  const { papers } = await phoneIn('hi');
  await papers.save({ name: 'Gas' });

  expect(await papers.find({ text })).toEqual(found);
});
