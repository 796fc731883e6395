import { CURRENCIES } from '@/constants/currencies';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { createPremiumPhone, reboot } from '../support/test-phone';
import { longPress, open, tap, type } from '../support/user';
import { listLatinWords, loadPseudoCatalogue, pseudo } from './pseudo-language';

const SAME_IN_EVERY_LANGUAGE = [
  ...['Paperpeti', 'KB', 'MB', 'CSV', 'JSON', 'jpg', 'pdf', 'am', 'pm', 'DELETE'],
  ...CURRENCIES.map(({ code }) => code),
  ...Object.values(LANGUAGE_NAMES).map(({ english }) => english),
];

/** A button's English name, or anything else that a user does. */
type Step = string | (() => Promise<void>);

const tab = (name: string) => () => tap(pseudo(name), 'tab');
const row = (name: string) => () => tap(RegExp(`^\\P{L}*${pseudo(name)}`, 'u'));
const fill = (label: string, text: string) => () => type(pseudo(label), text);
const BILL = RegExp(`^बिजली, ${pseudo('Receipt')}`);
const openBill = () => tap(BILL);

async function startClaimNotInEnglish() {
  await tap(pseudo('Send as one PDF'));
  await tap(RegExp(pseudo('Write the list in English')), 'switch');
}

const WALKS: Record<string, Step[]> = {
  'the camera': ['Capture', 'Take photo', 'Show page 1', 'Adjust'],
  'the form': ['Capture', 'Take photo', 'Next', fill('Amount', '4,5'), 'Save', 'Back'],
  'a pile': ['Capture', () => tap(RegExp(pseudo('Separate')), 'checkbox'), 'Take photo', 'Next'],
  'an edit': [openBill, 'Edit', 'Bill date: open the calendar', 'Close', row('Currency')],
  'a document': [openBill, 'Pin to Home', 'Move', 'Close', 'View full screen'],
  sharing: [openBill, 'Share image', row('Purpose stamp'), 'Close', row('Cover part')],
  'a claim': [tab('Search'), startClaimNotInEnglish, 'Next'],
  'the calendar': ['Open the calendar'],
  folders: [tab('Folders'), 'Tags', 'Back', 'People', 'Back', row('Unfiled')],
  deleting: [() => longPress(BILL), 'Delete', 'Delete', tab('Folders'), row('Recently deleted')],
  search: [tab('Search'), fill('Search documents', 'घर'), 'Sort', 'Close', row('1 result')],
  filters: [tab('Search'), 'Filters', 'This month', 'Apply', 'Export'],
  settings: [tab('Settings'), row('Theme'), 'Back', row('Language'), 'Back', row('Privacy')],
  premium: [tab('Settings'), row('Premium')],
  backup: [tab('Settings'), row('Backup'), 'Back', row('Restore from backup')],
  'saving to a file': [tab('Settings'), row('Save everything'), 'Save in a folder'],
  accounts: [
    tab('Settings'),
    row('Sign in'),
    'Sign in',
    'Create account',
    'Back',
    'Forgot password',
  ],
  'a wipe': [
    tab('Settings'),
    row('Delete all local data'),
    () => type(`${pseudo('Type DELETE or')} DELETE ${pseudo('to confirm')}`, 'DELETE'),
    'Delete all',
    'Restore from a file',
  ],
};

beforeEach(async () => {
  const phone = await createPremiumPhone();
  await phone.app.settings.update({ language: 'hi' });
  await phone.papers.save({
    name: 'बिजली',
    amount: '900',
    primaryDate: '2026-06-01',
    secondaryDate: '2026-06-20',
    tags: ['घर'],
  });
  const localization = { ...phone.localization, loadCatalogue: loadPseudoCatalogue };
  await open(reboot(phone, { localization }));
});

test.each(Object.entries(WALKS))('no English is left in %s', async (_, steps) => {
  const seen = listLatinWords();

  for (const step of steps) {
    await (typeof step === 'string' ? tap(pseudo(step)) : step());
    seen.push(...listLatinWords());
  }

  expect([...new Set(seen)].filter((word) => !SAME_IN_EVERY_LANGUAGE.includes(word))).toEqual([]);
});
