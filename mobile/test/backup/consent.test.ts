import { setImmediate as settle } from 'node:timers/promises';
import { countOnlyOnPhone } from '@/db/upkeep';
import { worldForEachTest } from '../support/backup-each-test';
import { OWNER, type Phone, recordCalls, STRANGER } from '../support/backup-world';
import { makeUpLogin } from '../support/logins';

const world = worldForEachTest();
let phone: Phone;
let id: string;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Blood test' });
  await phone.backup.backUpNow();
});

async function expireAndSignIn(login: typeof OWNER) {
  phone.start();
  world.server.expireSignIns();
  await phone.backup.backUpNow();
  await phone.accounts.signIn(login);
  await settle();
}

describe('when the sign-in expires and another account signs in', () => {
  test("that account's drive is neither read nor written", async () => {
    const calls = recordCalls(phone);

    await expireAndSignIn(STRANGER);

    expect(new Set(calls)).toEqual(new Set(['signIn']));
  });

  test('backup turns off, and says why', async () => {
    await expireAndSignIn(STRANGER);

    expect(phone.settings.getState()).toMatchObject({
      backupEnabled: false,
      backupStoppedByChange: true,
    });
  });

  test('nothing shows as backed up, even though backup was off', async () => {
    await phone.backup.turnOff();

    await expireAndSignIn(STRANGER);

    expect(await phone.stateOf(id)).toBe('local');
  });
});

test('the same account signing in again keeps backup on', async () => {
  await expireAndSignIn(OWNER);

  expect(phone.status()).toEqual({ phase: 'idle' });
});

test('a new account with no drive turns backup off too', async () => {
  phone.start();

  await phone.accounts.register(makeUpLogin('new'));
  await settle();

  expect(phone.settings.getState().backupEnabled).toBe(false);
});

describe('when another phone links the account to another drive', () => {
  const linkOtherDrive = async () =>
    (await world.newPhone()).accounts.setDriveLink(world.otherDrive.link);

  test('this phone sends nothing there', async () => {
    await linkOtherDrive();

    await phone.backup.backUpNow();

    expect(world.otherDrive.bytesReceived()).toBe(0);
    expect(phone.status()).toEqual({ phase: 'off' });
  });

  test('agreeing to the drive that was shown before does not count', async () => {
    const shown = await phone.backup.previewDrive();
    await linkOtherDrive();

    await expect(phone.backup.turnOn(shown)).rejects.toMatchObject({ code: 'target_changed' });
  });

  test('a restore that was offered before does not begin', async () => {
    await phone.restorer.preview();
    await linkOtherDrive();

    await phone.restorer.restore();

    expect(phone.restorer.state.getState()).toMatchObject({ failure: { code: 'target_changed' } });
  });

  test('agreeing to it puts everything there, and takes nothing from the first', async () => {
    const before = world.drive.files();
    await linkOtherDrive();

    await phone.turnOnBackup();
    await phone.backup.backUpNow();

    expect(await (await world.restoredPhone()).contents()).toEqual(await phone.contents());
    expect(world.drive.files()).toEqual(before);
  });
});

test('before agreeing, the user is told whose drive it is and what it holds', async () => {
  expect(await (await world.newPhone()).backup.previewDrive()).toMatchObject({
    email: OWNER.email,
    host: 'drive.example.com',
    username: world.drive.link.username,
    documents: 1,
  });
});

describe('signing out or unlinking', () => {
  test('turns backup off, and leaves nothing showing as backed up', async () => {
    await phone.backup.disconnect();

    expect(phone.settings.getState()).toMatchObject({ backupEnabled: false, lastBackupAt: null });
    expect(await phone.stateOf(id)).toBe('local');
  });

  test('takes nothing from the drive', async () => {
    const before = world.drive.files();

    await phone.backup.disconnect();

    expect(world.drive.files()).toEqual(before);
  });

  test('leaves no details on a phone that only previewed the backup', async () => {
    const borrowed = await world.newPhone();
    await borrowed.restorer.preview();

    await borrowed.backup.disconnect();

    expect(await borrowed.everyStoredRow()).not.toContain('Blood test');
  });

  test('after a restore does not make the documents count as on this phone alone', async () => {
    const restored = await world.restoredPhone();

    await restored.backup.disconnect();

    expect(await restored.db.read(countOnlyOnPhone)).toBe(0);
  });

  test('and agreeing to the same drive again sends nothing a second time', async () => {
    await phone.backup.disconnect();
    await phone.turnOnBackup();
    const calls = recordCalls(phone);

    await phone.backup.backUpNow();

    expect(calls.filter((method) => method.startsWith('put'))).toEqual([]);
    expect(await phone.stateOf(id)).toBe('backed_up');
  });
});
