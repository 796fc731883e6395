import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { DriveError } from '@/domain/errors/drive-error';
import type { DriveCall } from '../fakes/fake-drives';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, OWNER, type Phone, recordCalls } from '../support/backup-world';
import { nextPhase } from '../support/backup-shortcuts';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
});

describe('a refusal', () => {
  test.each(['full', 'refused', 'revoked', 'expired'] as const)(
    'of "%s" pauses backup, and keeps the document queued',
    async (code) => {
      const id = await phone.save();
      world.drive.refuse(code);

      await phone.backup.backUpNow();

      expect(phone.status()).toMatchObject({ phase: 'paused', code });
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

test('when our server cannot be reached, backup names it and stays signed in', async () => {
  world.server.setOnline(false);

  await phone.backup.backUpNow();

  expect(phone.status()).toMatchObject({ code: 'server_silent' });
  expect(phone.session.getState().status).toBe('signed_in');
});

test.each([
  ['refuses connections', 0, 5],
  ['hangs', 30_000, 1],
])(
  'a drive that %s is named as the cause on a phone that is online',
  async (_, silenceMs, tries) => {
    const calls = recordCalls(phone);
    phone.drives.beforeCall(({ method }) => {
      if (method === 'signIn') return;
      phone.clock.advance(silenceMs);
      throw new DriveError('offline');
    });

    await phone.restorer.preview();

    expect(phone.restorer.state.getState()).toMatchObject({ failure: { code: 'drive_silent' } });
    expect(calls.filter((method) => method !== 'signIn')).toHaveLength(tries);
  },
);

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

  test.each<[string, DriveCall['method'], () => Promise<unknown>]>([
    [
      "another phone's page that the drive will not serve",
      'download',
      async () => {
        const id = await phone.save();
        await phone.backup.backUpNow();
        const other = await world.syncedPhone();
        await other.addPage(id, 'annex');
        await other.backup.backUpNow();
        phone.clock.advance(15 * millisecondsInMinute);
      },
    ],
    [
      'a half-sent page that the drive will not take',
      'putChunk',
      async () => {
        await phone.saveImage(new Uint8Array(2_000_000));
        world.drive.dropAfter(1_000_000, () => phone.network.switchTo('none'));
        await phone.backup.backUpNow();
        phone.network.switchTo('wifi');
      },
    ],
  ])('%s is tried less and less often', async (_, refused, arrange) => {
    await arrange();
    phone.drives.beforeCall(({ method, target }) => {
      if (method === refused && target?.startsWith('pages/')) throw new DriveError('busy');
    });
    const calls = recordCalls(phone);
    phone.start();

    await jest.advanceTimersByTimeAsync((5 + 10 + 20 + 39) * 1000);

    expect(calls.filter((method) => method === 'signIn')).toHaveLength(4);
  });

  test('an open app asks for other phones’ changes every quarter of an hour', async () => {
    phone.start();
    await nextPhase(phone.backup.status, 'idle');
    const calls = recordCalls(phone);

    phone.clock.advance(15 * millisecondsInMinute);
    await jest.advanceTimersByTimeAsync(15 * millisecondsInMinute);

    expect(calls).toContain('findManifest');
  });

  test('stop with the engine', async () => {
    world.drive.refuse('busy');
    const stop = phone.backup.start();
    await nextPhase(phone.backup.status, 'error');
    const calls = recordCalls(phone);

    stop();
    await jest.runAllTimersAsync();

    expect(calls).toEqual([]);
  });

  test('a background run stops at its deadline, and keeps its progress', async () => {
    await phone.saveImage(new Uint8Array(2_000_000));
    phone.drives.afterCall(({ method }) => {
      if (method === 'putChunk') jest.advanceTimersByTime(millisecondsInMinute);
    });

    await phone.backup.runInBackground();

    expect(await phone.stats()).toMatchObject({ pending: 1, pendingBytes: 1_800_000 });
  });
});
