import { millisecondsInHour } from 'date-fns/constants';
import { DriveError, RateLimitError } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, type Phone, recordCalls } from '../support/backup-world';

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
    expect(phone.status()).toMatchObject({ phase: 'paused', code: 'full' });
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

    expect(phone.status()).toMatchObject({ phase: 'paused', code: 'revoked' });
  });

  test('no longer pauses it once the drive is linked again', async () => {
    await phone.backup.linkChanged();
    await phone.backup.runInBackground();

    expect(phone.status()).toEqual({ phase: 'idle' });
  });
});

test('a drive that was full is tried on Wi-Fi, after Try again on mobile data', async () => {
  const waiting = await phone.save();
  world.drive.refuse('full');
  await phone.backup.backUpNow();
  world.drive.refuse(null);
  phone.network.switchTo('mobile');
  await phone.backup.retryFailed();

  phone.network.switchTo('wifi');
  await phone.backup.runInBackground();

  expect(await phone.stateOf(waiting)).toBe('backed_up');
});

test('one passing refusal of a manifest costs seconds, not hours', async () => {
  const waiting = await phone.save();
  beforeNext(phone, 'putManifest', () => Promise.reject(new DriveError('refused')));
  await phone.backup.backUpNow();

  phone.clock.advance(5000);
  await phone.backup.runInBackground();

  expect(await phone.stateOf(waiting)).toBe('backed_up');
});

async function saveAndReopen(times: number) {
  for (let count = 0; count < times; count += 1) {
    await phone.save();
    await phone.relaunch();
    await phone.backup.runInBackground();
  }
}

test('a revoked password is not tried again until the user acts', async () => {
  world.drive.refuse('revoked');
  await phone.backup.backUpNow();
  const calls = recordCalls(phone);

  await saveAndReopen(11);

  expect(calls).toEqual([]);
});

describe('a drive that asks for an hour’s wait', () => {
  beforeEach(async () => {
    beforeNext(phone, 'findManifest', () => Promise.reject(new RateLimitError(millisecondsInHour)));
    await phone.backup.backUpNow();
  });

  test('gets it, through saves, launches and Back up now', async () => {
    const calls = recordCalls(phone);

    await saveAndReopen(3);
    await phone.backup.backUpNow();

    expect(calls).toEqual([]);
  });

  test('does not hold up another drive', async () => {
    await phone.accounts.setDriveLink(world.otherDrive.link);

    expect(await phone.backup.previewDrive()).toMatchObject({ host: 'nas.example.com' });
  });

  test('is asked again afterwards', async () => {
    phone.clock.advance(millisecondsInHour);

    await saveAndReopen(1);

    expect(phone.status()).toEqual({ phase: 'idle' });
  });
});
