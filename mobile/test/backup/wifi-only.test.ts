import { worldForEachTest } from '../support/backup-each-test';
import { type Phone, recordCalls } from '../support/backup-world';
import { nextPhase } from '../support/backup-shortcuts';

const world = worldForEachTest();
let phone: Phone;
beforeEach(async () => {
  phone = await world.phoneWithBackup();
});

const PAGE_OF_MANY_PARTS = new Uint8Array(2_000_000);

test('leaving Wi-Fi stops a page before its next part', async () => {
  await phone.saveImage(PAGE_OF_MANY_PARTS);
  phone.drives.afterCall(({ method }) => method === 'putChunk' && phone.network.switchTo('mobile'));

  await phone.backup.backUpNow();

  expect(world.drive.files('pages/').size).toBe(1);
  expect(phone.status()).toEqual({ phase: 'waiting_for_wifi' });
});

describe('a document saved on mobile data, or under a VPN', () => {
  let id: string;
  let calls: string[];
  beforeEach(async () => {
    phone.network.switchTo('mobile');
    calls = recordCalls(phone);
    phone.start();
    [id] = await Promise.all([phone.save(), nextPhase(phone.backup.status, 'waiting_for_wifi')]);
  });

  test('stays queued, and not a byte is sent', async () => {
    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('queued');
    expect(calls).toEqual([]);
  });

  test.each<[string, () => unknown]>([
    ['Wi-Fi comes back', () => phone.network.switchTo('wifi')],
    ['Wi-Fi only is turned off', () => phone.settings.update({ wifiOnly: false })],
    ['the user allows mobile data this once', () => phone.backup.sendOnMobileDataOnce()],
  ])('is sent when %s', async (_, event) => {
    await Promise.all([nextPhase(phone.backup.status, 'idle'), event()]);

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('and allowed this once is still sent after the connection drops', async () => {
    world.drive.dropAfter(10, () => phone.network.switchTo('none'));
    await phone.backup.sendOnMobileDataOnce();

    phone.network.switchTo('mobile');
    await phone.backup.backUpNow();

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('and allowed this once does not let the next one through', async () => {
    await phone.backup.sendOnMobileDataOnce();

    const next = await phone.save();
    await phone.backup.backUpNow();

    expect(await phone.stateOf(next)).toBe('queued');
  });

  test('and allowed this once, then cut off, does not let a later one through', async () => {
    world.drive.dropAfter(10, () => phone.network.switchTo('none'));
    await phone.backup.sendOnMobileDataOnce();
    const later = await phone.save();

    phone.network.switchTo('mobile');
    await phone.backup.backUpNow();

    expect([await phone.stateOf(id), await phone.stateOf(later)]).toEqual(['backed_up', 'queued']);
    expect(phone.status()).toEqual({ phase: 'waiting_for_wifi' });
  });

  test('and allowed this once waits for Wi-Fi again after backup was paused', async () => {
    world.drive.refuse('full');
    await phone.backup.sendOnMobileDataOnce();
    world.drive.refuse(null);

    await phone.backup.backUpNow();

    expect(phone.status()).toEqual({ phase: 'waiting_for_wifi' });
  });
});

test("another phone's documents wait for Wi-Fi too", async () => {
  const other = await world.phoneWithBackup();
  await other.save();
  await other.backup.backUpNow();
  phone.network.switchTo('mobile');

  await phone.backup.backUpNow();

  expect(await phone.find()).toEqual([]);
});
