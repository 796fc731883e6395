import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { DriveError } from '@/domain/errors/drive-error';
import { worldForEachTest } from '../support/backup-each-test';
import { nextPhase } from '../support/backup-shortcuts';
import { beforeNext, OWNER, type Phone, recordCalls } from '../support/backup-world';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
});

describe('a refusal', () => {
  test.each([
    ['full', 'full'],
    ['refused', 'full'],
    ['revoked', 'revoked'],
    ['expired', 'expired'],
  ] as const)(
    'of "%s" pauses backup as %s, and keeps the document queued',
    async (refusal, reason) => {
      const id = await phone.save();
      world.drive.refuse(refusal);

      await phone.backup.backUpNow();

      expect(phone.status()).toMatchObject({ phase: 'paused', reason });
      expect(await phone.stateOf(id)).toBe('queued');
    },
  );

  test('that a drive does not repeat is no reason to pause', async () => {
    const id = await phone.save();
    beforeNext(phone, 'putChunk', () => Promise.reject(new DriveError('refused')));

    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('of one large page does not keep those that arrived from being backed up', async () => {
    const [large, small] = [await phone.saveImage(new Uint8Array(9000)), await phone.save()];
    phone.drives.beforeCall(({ method, target }) => {
      if (method === 'putChunk' && target?.includes(large)) throw new DriveError('full');
    });

    await phone.backup.backUpNow();

    expect(await phone.stateOf(small)).toBe('backed_up');
  });

  test('of an expired sign-in ends when the user signs in again', async () => {
    const id = await phone.save();
    world.server.expireSignIns();
    await phone.backup.backUpNow();
    phone.start();
    await nextPhase(phone.backup.status, 'paused');

    await Promise.all([nextPhase(phone.backup.status, 'idle'), phone.accounts.signIn(OWNER)]);

    expect(await phone.stateOf(id)).toBe('backed_up');
  });
});

test('when our server cannot be reached, backup says "No connection" and stays signed in', async () => {
  world.server.setOnline(false);

  await phone.backup.backUpNow();

  expect(phone.status().phase).toBe('offline');
  expect(phone.session.getState().status).toBe('signed_in');
});

test('a Wi-Fi login page in place of the drive is an error, and nothing shows as backed up', async () => {
  const id = await phone.save();
  beforeNext(phone, 'putManifest', () => world.drive.refuse('unexpected'));

  await phone.backup.backUpNow();

  expect(phone.status().phase).toBe('error');
  expect(await phone.stateOf(id)).toBe('queued');
});

describe('when premium lapses', () => {
  beforeEach(async () => {
    const id = await phone.save({ name: 'Sent in time' });
    await phone.backup.backUpNow();
    phone.clock.advance(400 * millisecondsInDay);
    await phone.library.trash.delete([id]);
    await phone.save({ name: 'Saved later' });
  });

  test('backup stops, and what is on the drive stays there', async () => {
    await phone.backup.backUpNow();

    expect(phone.status()).toEqual({ phase: 'lapsed' });
    expect(await (await world.restoredPhone()).find()).toEqual(['Sent in time']);
  });

  test('subscribing again carries backup on', async () => {
    phone.start();
    await nextPhase(phone.backup.status, 'lapsed');

    await Promise.all([
      nextPhase(phone.backup.status, 'idle'),
      phone.premium.buy('premium.yearly'),
    ]);

    expect(await (await world.restoredPhone()).find()).toEqual(['Saved later']);
  });
});

describe('switching', () => {
  let id: string;
  beforeEach(async () => {
    id = await phone.save();
    await phone.backup.backUpNow();
  });

  test('to another drive leaves nothing backed up, even away from Wi-Fi', async () => {
    phone.network.switchTo('mobile');
    await phone.accounts.setDriveLink(world.otherDrive.link);

    await phone.backup.linkChanged();

    expect(await phone.stateOf(id)).toBe('local');
    expect(phone.settings.getState().lastBackupAt).toBeNull();
  });

  test('to another drive puts everything there, and takes nothing from the first', async () => {
    const before = world.drive.files();
    await phone.accounts.setDriveLink(world.otherDrive.link);

    await phone.backup.turnOn();
    await phone.backup.backUpNow();

    expect(await (await world.restoredPhone()).contents()).toEqual(await phone.contents());
    expect(world.drive.files()).toEqual(before);
  });

  test('to another account with the same drive confirms the pages and resends none', async () => {
    await phone.accounts.register({ ...OWNER, email: 'asha@work.example.com' });
    await phone.accounts.setDriveLink(world.drive.link);
    const calls = recordCalls(phone);

    await phone.backup.turnOn();
    await phone.backup.backUpNow();

    expect(calls.filter((method) => method.startsWith('put'))).toEqual([]);
    expect(await phone.stateOf(id)).toBe('backed_up');
  });
});

describe('timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('an error is tried again, each time after twice as long', async () => {
    world.drive.refuse('busy');
    const calls = recordCalls(phone);
    phone.start();

    await jest.advanceTimersByTimeAsync((5 + 10 + 20 + 39) * 1000);

    expect(calls.filter((method) => method === 'signIn')).toHaveLength(4);
  });

  test('a revoked password is not tried again and again', async () => {
    world.drive.refuse('revoked');
    phone.start();

    await nextPhase(phone.backup.status, 'paused');

    expect(jest.getTimerCount()).toBe(0);
  });

  test('stopping the engine leaves none', async () => {
    world.drive.refuse('busy');
    const stop = phone.backup.start();
    await nextPhase(phone.backup.status, 'error');

    stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a background run stops at its deadline, and keeps its progress', async () => {
    await phone.saveImage(new Uint8Array(2_000_000));
    phone.drives.afterCall(({ method }) => {
      if (method === 'putChunk') jest.advanceTimersByTime(millisecondsInMinute);
    });

    await phone.backup.runInBackground();

    expect(await phone.figures()).toMatchObject({ pending: 1, pendingBytes: 1_800_000 });
  });
});
