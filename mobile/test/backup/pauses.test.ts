import { millisecondsInHour } from 'date-fns/constants';
import { DriveError } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import { type Phone, recordCalls } from '../support/backup-world';

const world = worldForEachTest();
let phone: Phone;
let id: string;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Biopsy report' });
  await phone.backup.backUpNow();
});

describe('a full drive', () => {
  beforeEach(async () => {
    phone.drives.beforeCall(({ method }) => {
      if (method === 'putChunk') throw new DriveError('full');
    });
    await phone.save();
    await phone.backup.backUpNow();
    await phone.relaunch();
  });

  test.each([
    ['is left alone for some hours', 5, false],
    ['is tried again after six hours', 6, true],
  ])('%s', async (_, hours, isTried) => {
    const calls = recordCalls(phone);
    phone.clock.advance(hours * millisecondsInHour);

    await phone.backup.runInBackground();

    expect(calls.length > 0).toBe(isTried);
    expect(phone.status()).toMatchObject({ phase: 'paused', reason: 'full' });
  });

  test('is tried at once when the user asks', async () => {
    const calls = recordCalls(phone);

    await phone.backup.backUpNow();

    expect(calls).toContain('findManifest');
  });

  test("still loses a deleted document's details at once", async () => {
    await phone.library.trash.delete([id]);

    await phone.backup.runInBackground();

    expect(world.manifestTexts().join()).not.toContain('Biopsy');
  });
});

describe('a revoked password, with nothing queued and away from Wi-Fi,', () => {
  beforeEach(async () => {
    world.drive.refuse('revoked');
    await phone.backup.backUpNow();
    phone.network.switchTo('mobile');
  });

  test('keeps backup paused', async () => {
    await phone.backup.runInBackground();

    expect(phone.status()).toMatchObject({ phase: 'paused', reason: 'revoked' });
  });

  test('no longer pauses it once the drive is linked again', async () => {
    await phone.backup.linkChanged();
    await phone.backup.runInBackground();

    expect(phone.status()).toEqual({ phase: 'idle' });
  });
});
