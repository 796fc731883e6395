import { worldForEachTest } from '../support/backup-each-test';
import { backUpScans, beforeNext, type Phone, SCAN_BYTES } from '../support/backup-world';
import { nextPhase } from '../support/backup-shortcuts';

const world = worldForEachTest();
let oldPhone: Phone;
let phone: Phone;
beforeEach(async () => {
  oldPhone = await world.phoneWithBackup();
  phone = await world.newPhone();
});

const state = () => phone.restorer.state.getState();

describe('a restore that loses its connection', () => {
  beforeEach(async () => {
    await backUpScans(oldPhone, 10);
    await phone.restorer.preview();
    world.drive.dropAfter(5.5 * SCAN_BYTES, () => phone.network.switchTo('none'));
  });

  test('has brought the newest documents first, ready to use', async () => {
    await phone.restorer.restore();

    expect(state()).toMatchObject({ phase: 'interrupted', failure: { phase: 'offline' } });
    expect(await phone.find()).toEqual(['Scan 10', 'Scan 9', 'Scan 8', 'Scan 7', 'Scan 6']);
  });

  test('has told the lists about each of them', async () => {
    let shown = Promise.resolve<string[]>([]);
    phone.db.onWrite((topic) => {
      if (topic === 'library') shown = phone.find();
    });

    await phone.restorer.restore();

    expect(await shown).toHaveLength(5);
  });

  test('carries on by itself, and downloads no byte twice', async () => {
    const before = world.drive.bytesSent();
    await phone.restorer.restore();
    phone.start();

    phone.network.switchTo('mobile');
    await nextPhase(phone.restorer.state, 'done');

    expect(world.drive.bytesSent() - before).toBe(10 * SCAN_BYTES);
  });

  test('carries on by itself after the app is killed, and counts all that it brought', async () => {
    await phone.restorer.restore();
    await phone.relaunch();
    phone.network.switchTo('wifi');

    phone.start();

    expect(await nextPhase(phone.restorer.state, 'done')).toMatchObject({
      result: { restored: 10 },
    });
    expect(await phone.contents()).toEqual(await oldPhone.contents());
  });

  test('is carried on by the background task, with backup off', async () => {
    phone.start();
    await phone.restorer.restore();
    const isScheduled = phone.backgroundSchedule.isEnabled();
    await phone.relaunch();
    phone.network.switchTo('wifi');

    await phone.backup.runInBackground();

    expect([isScheduled, (await phone.find()).length]).toEqual([true, 10]);
  });

  test('keeps the screen awake only while it runs', async () => {
    let wasAwake = false;
    beforeNext(phone, 'download', () => (wasAwake = phone.wakeLock.isHeld()));
    phone.start();

    void phone.restorer.restore();
    await nextPhase(phone.restorer.state, 'interrupted');

    expect([wasAwake, phone.wakeLock.isHeld()]).toEqual([true, false]);
  });

  test('ends if another drive is linked meanwhile', async () => {
    await phone.restorer.restore();
    await phone.accounts.setDriveLink(world.otherDrive.link);
    phone.network.switchTo('wifi');

    await phone.restorer.restore();

    expect(state()).toMatchObject({ failure: { code: 'target_changed' } });
  });
});

describe('a paused restore', () => {
  beforeEach(async () => {
    await backUpScans(oldPhone, 5);
    await phone.restorer.preview();
    beforeNext(phone, 'download', () => void phone.restorer.pause());
    void phone.restorer.restore();
    await nextPhase(phone.restorer.state, 'paused');
  });

  test('is still paused after the app is killed', async () => {
    await phone.relaunch();

    phone.start();

    expect(await nextPhase(phone.restorer.state, 'paused')).toMatchObject({
      progress: { documentsTotal: 5, bytesTotal: 5 * SCAN_BYTES },
    });
  });

  test('finishes when resumed', async () => {
    await phone.restoreAll();

    expect(await phone.find()).toHaveLength(5);
  });

  test('that is dismissed makes way for a new preview', async () => {
    await phone.restorer.dismiss();
    await phone.restorer.preview();

    expect(state().phase).toBe('found');
  });
});
