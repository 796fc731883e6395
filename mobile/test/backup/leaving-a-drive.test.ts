import { worldForEachTest } from '../support/backup-each-test';
import type { Phone } from '../support/backup-world';

const world = worldForEachTest();
let phone: Phone;
let id: string;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Blood test' });
  await phone.backup.backUpNow();
});

test('linking another drive while backup is off leaves nothing showing as backed up', async () => {
  await phone.backup.turnOff();
  await phone.accounts.setDriveLink(world.otherDrive.link);

  await phone.backup.linkChanged();

  expect(await phone.stateOf(id)).toBe('local');
});

describe('forgetting the drive', () => {
  test('turns backup off, and leaves nothing showing as backed up', async () => {
    await phone.backup.forgetDrive();

    expect(phone.settings.getState()).toMatchObject({ backupEnabled: false, lastBackupAt: null });
    expect(await phone.stateOf(id)).toBe('local');
  });

  test('takes nothing from the drive', async () => {
    const before = world.drive.files();

    await phone.backup.forgetDrive();

    expect(world.drive.files()).toEqual(before);
  });

  test('leaves no details on a phone that only looked at the backup', async () => {
    const borrowed = await world.newPhone();
    await borrowed.restorer.look();

    await borrowed.backup.forgetDrive();

    expect(await borrowed.everyStoredRow()).not.toContain('Blood test');
  });
});
