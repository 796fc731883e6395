import { DriveError } from '@/domain/errors/drive-error';
import { sessionUrlOf } from '@/api/webdav/names';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, pagePath, type Phone, recordCalls } from '../support/backup-world';
import { seededRandom } from '../support/seeded-random';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
});

const KIB = 1024;
const LARGE_PAGE = seededRandom(1).bytes(5_000_000);
const USUAL_PAGE = LARGE_PAGE.slice(0, 600 * KIB);

const partSizes = () => [...world.drive.files('pages/').values()].map((part) => part.length);
const restoredContents = async () => (await world.restoredPhone()).contents();

/** Returns a function that ends the cuts. */
const cutEveryPartOf = (id: string) =>
  phone.drives.beforeCall(({ method, target }) => {
    if (method === 'putChunk' && target?.includes(id)) throw new DriveError('offline');
  });

describe('a 5 MB page that is cut off at 52%', () => {
  let id: string;
  let bytesBeforeResume: number;
  const shareSentSince = () =>
    (world.drive.bytesReceived() - bytesBeforeResume) / LARGE_PAGE.length;

  beforeEach(async () => {
    id = await phone.saveImage(LARGE_PAGE);
    world.drive.dropAfter(LARGE_PAGE.length * 0.52, () => phone.network.switchTo('none'));
    await phone.backup.backUpNow();
    bytesBeforeResume = world.drive.bytesReceived();
    phone.network.switchTo('wifi');
  });

  test('goes back to the queue, with "No connection"', async () => {
    expect(await phone.stateOf(id)).toBe('queued');
    expect(phone.status().phase).toBe('offline');
  });

  test('resumes within five points of the cut, and arrives whole', async () => {
    await phone.backup.backUpNow();

    expect(shareSentSince()).toBeLessThan(0.53);
    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test('shows progress from where it stopped', async () => {
    const shares: number[] = [];
    phone.backup.status.subscribe((status) => {
      if (status.phase === 'running' && status.bytesTotal > 0)
        shares.push(status.bytesDone / status.bytesTotal);
    });

    await phone.backup.backUpNow();

    expect([Math.min(...shares), Math.max(...shares)]).toEqual([0.5, 1]);
  });
});

test('a page resumes from the confirmed byte after the system kills the app', async () => {
  await phone.saveImage(LARGE_PAGE);
  await new Promise((killed) => {
    world.drive.dropAfter(LARGE_PAGE.length * 0.52, () => killed(phone.relaunch()));
    void phone.backup.backUpNow();
  });

  await phone.backup.backUpNow();

  expect(world.drive.bytesReceived() / LARGE_PAGE.length).toBeLessThan(1.05);
  expect(await restoredContents()).toEqual(await phone.contents());
});

describe('parts', () => {
  test('on a steady link, a usual page goes whole, as a plain JPEG', async () => {
    await phone.saveImage(USUAL_PAGE);

    await phone.backup.backUpNow();

    expect([...world.drive.files('pages/').keys()]).toEqual([expect.stringMatching(/\.jpg$/)]);
  });

  test('are small at once after a cut, and grow while the link holds', async () => {
    await phone.saveImage(LARGE_PAGE);
    world.drive.dropAfter(1000);

    await phone.backup.backUpNow();

    expect(partSizes().slice(0, 3)).toEqual([1000, 32 * KIB, 32 * KIB]);
    expect(Math.max(...partSizes())).toBeGreaterThan(128 * KIB);
  });

  test('shrink until a drive with an upload limit takes them', async () => {
    const id = await phone.saveImage(USUAL_PAGE);
    world.drive.limitFileSize(50 * KIB);

    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('are not sent again when only the reply was lost', async () => {
    await phone.saveImage(USUAL_PAGE);
    phone.drives.loseNextReply('putChunk');

    await phone.backup.backUpNow();

    expect(partSizes()).toEqual([USUAL_PAGE.length]);
  });

  test('may arrive late and overlap those sent since', async () => {
    const id = await phone.saveImage(USUAL_PAGE);
    beforeNext(phone, 'putChunk', () => Promise.reject(new DriveError('offline')));
    await phone.backup.backUpNow();
    const sessionUrl = sessionUrlOf(await pagePath(phone, id), USUAL_PAGE.length);

    await (await world.openDrive()).putChunk(sessionUrl, 0, USUAL_PAGE.slice(0, 100_000));

    expect(await restoredContents()).toEqual(await phone.contents());
  });

  test('start again when their folder vanishes from the drive', async () => {
    await phone.saveImage(LARGE_PAGE);
    world.drive.dropAfter(1_000_000, () => world.drive.remove('pages/'));

    await phone.backup.backUpNow();

    expect(await restoredContents()).toEqual(await phone.contents());
  });
});

describe('a page that makes no progress', () => {
  test('fails after the drop and three resumes', async () => {
    const id = await phone.saveImage(USUAL_PAGE);
    const calls = recordCalls(phone);
    cutEveryPartOf(id);

    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('failed');
    expect(calls.filter((method) => method === 'putChunk')).toHaveLength(4);
  });

  test('does not hold up other documents', async () => {
    cutEveryPartOf(await phone.saveImage(USUAL_PAGE));
    await phone.save({ name: 'Rent receipt' });

    await phone.backup.backUpNow();

    expect(await phone.stats()).toMatchObject({ pending: 0, failed: 1 });
    expect(await restoredContents()).toMatchObject([{ name: 'Rent receipt' }]);
  });

  test('stays failed until Retry', async () => {
    const id = await phone.saveImage(USUAL_PAGE);
    const stopCutting = cutEveryPartOf(id);
    await phone.backup.backUpNow();
    stopCutting();
    await phone.backup.backUpNow();
    const beforeRetry = await phone.stateOf(id);

    await phone.backup.retryFailed();

    expect([beforeRetry, await phone.stateOf(id)]).toEqual(['failed', 'backed_up']);
  });

  test('fails when the drive keeps losing the parts that it took', async () => {
    const id = await phone.saveImage(LARGE_PAGE);
    phone.drives.afterCall(({ method }) => method === 'putChunk' && world.drive.remove('pages/'));

    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('failed');
  });

  test('never fails while the drive cannot be reached at all', async () => {
    const id = await phone.saveImage(USUAL_PAGE);
    phone.drives.beforeCall(({ method }) => {
      if (method === 'putChunk' || method === 'queryOffset') throw new DriveError('offline');
    });

    for (let run = 0; run < 5; run += 1) await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('queued');
  });
});

test('a page gets through when two parts in three are cut', async () => {
  const id = await phone.saveImage(USUAL_PAGE);
  let parts = 0;
  phone.drives.beforeCall(({ method }) => {
    if (method === 'putChunk' && ++parts % 3 !== 0) throw new DriveError('offline');
  });

  await phone.backup.backUpNow();

  expect(await phone.stateOf(id)).toBe('backed_up');
});
