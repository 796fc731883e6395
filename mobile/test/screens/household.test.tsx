import { screen } from '@testing-library/react-native';
import { readDocuments } from '@/db/documents';
import { shiftMonths } from '@/domain/day';
import { blankForm, changeType } from '@/domain/document-form';
import { DOCUMENT_TYPES } from '@/domain/document-types';
import { createPhoneWithBackup, installApp, LOGIN, type TestPhone } from '../support/test-phone';
import { listedDocuments, open, signIn, tap } from '../support/user';

let phone: TestPhone;
let ids: string[];

// Thirty documents: one of each type, every four months back from June 2026.
beforeEach(async () => {
  phone = await createPhoneWithBackup();
  ids = [];
  for (let round = 0; round < 5; round++) {
    const primaryDate = shiftMonths('2026-06-01', -4 * round);
    const form = {
      ...blankForm('INR'),
      name: `काग़ज़ ${primaryDate}`,
      amount: '1000',
      primaryDate,
      tags: round === 2 ? [] : ['tax'],
    };
    for (const type of DOCUMENT_TYPES) ids.push(await phone.papers.save(changeType(form, type)));
  }
  await open(phone);
});

test("last year's tax receipts are found and totalled", async () => {
  await tap('Search', 'tab');

  for (const step of ['Receipt/bill', 'Filters', 'Last financial year', 'tax', 'Apply'])
    await tap(step);

  expect(listedDocuments()).toEqual(['काग़ज़ 2025-06-01', 'काग़ज़ 2026-02-01']);
  expect(screen.getByText('Total ₹2,000')).toBeOnTheScreen();
});

test('after the phone is lost, a new one gets every document back as it was', async () => {
  const readAll = ({ app }: TestPhone) => app.db.read((sql) => readDocuments(sql, ids));
  const withoutFileNames = (records: object) =>
    JSON.stringify(records, (key, value: unknown) => (key === 'fileName' ? typeof value : value));
  screen.unmount();
  const newPhone = await open(installApp({ seed: 2, cloud: phone.cloud }));

  await tap('Restore from backup');
  await tap('Sign in');
  await signIn(LOGIN);
  await tap('Restore');

  expect(screen.getByText('30 documents restored')).toBeOnTheScreen();
  expect(withoutFileNames(await readAll(newPhone))).toBe(withoutFileNames(await readAll(phone)));
});
