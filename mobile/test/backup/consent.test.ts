import { setImmediate as settle } from 'node:timers/promises';
import { worldForEachTest } from '../support/backup-each-test';
import type { Phone } from '../support/backup-world';

const world = worldForEachTest();
let phone: Phone;
let id: string;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save();
  await phone.backup.backUpNow();
  phone.start();
});

async function signInAsSomeoneElse() {
  await phone.accounts.register({ email: 'other@example.com', password: 'seven green mangoes' });
  await phone.accounts.setDriveLink(world.otherDrive.link);
  await phone.accounts.signOut();
  await phone.accounts.signIn({ email: 'other@example.com', password: 'seven green mangoes' });
  await settle();
}

describe('signing in to another account', () => {
  test("sends nothing to that account's drive", async () => {
    await signInAsSomeoneElse();

    expect(world.otherDrive.bytesReceived()).toBe(0);
  });

  test('turns backup off', async () => {
    await signInAsSomeoneElse();

    expect(phone.settings.getState().backupEnabled).toBe(false);
  });

  test('with backup off leaves nothing showing as backed up', async () => {
    await phone.backup.turnOff();

    await signInAsSomeoneElse();

    expect(await phone.stateOf(id)).toBe('local');
  });
});
