import { screen } from '@testing-library/react-native';
import { selectValues } from '@/db/select';
import { fakeImage } from '../fakes/fake-compressor';
import { createPhoneWithBackup, type TestPhone } from '../support/test-phone';
import { open, tap, type } from '../support/user';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createPhoneWithBackup();
  await phone.papers.save({ name: 'Backed up', secondaryDate: '2026-07-01', tags: ['tax'] });
  await phone.app.backup.backUpNow();
  await phone.app.reminders.turnOn();
  phone.network.switchTo('mobile');
  await phone.papers.save({ name: 'Only here' });
  await phone.papers.startDraft();
  await open(phone);
  phone.disk.putInCache(fakeImage('a shared copy'));
  await tap('Settings', 'tab');
  await tap('Delete all local data');
});

async function confirmWith(typed: string) {
  await type('Type DELETE to confirm', typed);
  await tap('Delete all');
}

test('the question says how many documents exist nowhere else', () => {
  expect(screen.getByText(/1 document is in no backup or file/)).toBeOnTheScreen();
});

test('nothing is deleted without the typed confirmation', async () => {
  await confirmWith('yes');

  expect(await phone.papers.find()).toHaveLength(2);
});

test('it ends on Welcome', async () => {
  await confirmWith(' delete ');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('it leaves no row in any table', async () => {
  await confirmWith('DELETE');

  const rows = await phone.app.db.read(async (sql) => {
    const tables = await selectValues(
      sql,
      "SELECT name AS value FROM sqlite_schema WHERE type = 'table'",
    );
    return Promise.all(tables.map((table) => sql.all(`SELECT * FROM ${table}`)));
  });
  expect(rows.flat()).toEqual([]);
});

test('it leaves no page, cached copy, setting, sign-in or reminder', async () => {
  await confirmWith('DELETE');

  expect([
    ...(await phone.files.list()),
    ...phone.disk.listCache(),
    ...phone.preferences.entries,
    ...phone.secrets.entries,
    ...(await phone.notifications.listScheduled()),
  ]).toEqual([]);
});

test('it does not touch the drive', async () => {
  const before = phone.cloud.drive.files();

  await confirmWith('DELETE');

  expect(phone.cloud.drive.files()).toEqual(before);
});

test('a subscriber has premium again after starting afresh', async () => {
  await confirmWith('DELETE');

  await tap('Start');

  expect(await phone.app.premium.isActive()).toBe(true);
});
