import { millisecondsInHour } from 'date-fns/constants';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, recordCalls } from '../support/backup-world';
import { nextPhase } from '../support/backup-shortcuts';

const world = worldForEachTest();

describe('backup runs by itself', () => {
  test('after a save', async () => {
    const phone = await world.phoneWithBackup();
    phone.start();
    await nextPhase(phone.backup.status, 'idle');

    const id = await phone.save();
    await nextPhase(phone.backup.status, 'idle');

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('on return to the app', async () => {
    const phone = await world.phoneWithBackup();
    const id = await phone.save();
    world.drive.refuse('busy');
    phone.start();
    await nextPhase(phone.backup.status, 'error');
    world.drive.refuse(null);

    phone.lifecycle.enter('active');
    await nextPhase(phone.backup.status, 'idle');

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('on reconnection', async () => {
    const phone = await world.phoneWithBackup();
    phone.network.switchTo('none');
    const id = await phone.save();
    phone.start();
    await nextPhase(phone.backup.status, 'offline');

    phone.network.switchTo('wifi');
    await nextPhase(phone.backup.status, 'idle');

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test('as a background task, in an app that the system has just launched', async () => {
    const phone = await world.phoneWithBackup();
    const id = await phone.save();
    await phone.relaunch();

    await phone.backup.runInBackground();

    expect(await phone.stateOf(id)).toBe('backed_up');
  });

  test.each([
    ['leaves the drive alone after a minute', 60_000, false],
    ['asks the drive for news after an hour', millisecondsInHour, true],
  ])('and with nothing to send, %s', async (_, away, asks) => {
    const phone = await world.phoneWithBackup();
    phone.start();
    await nextPhase(phone.backup.status, 'idle');
    const calls = recordCalls(phone);
    phone.clock.advance(away);

    phone.lifecycle.enter('active');
    await nextPhase(phone.backup.status, 'idle');

    expect(calls.length > 0).toBe(asks);
  });

  test('in the background only while it is on', async () => {
    const phone = await world.newPhone();
    phone.start();

    await phone.turnOnBackup();
    const whileOn = phone.backgroundSchedule.isEnabled();
    await phone.backup.turnOff();

    expect([whileOn, phone.backgroundSchedule.isEnabled()]).toEqual([true, false]);
  });
});

test('the screen stays awake for a first backup, and no longer', async () => {
  const phone = await world.phoneWithBackup();
  await phone.saveImage(new Uint8Array(2_000_000));
  let wasAwake = false;
  beforeNext(phone, 'putChunk', () => (wasAwake = phone.wakeLock.isHeld()));

  phone.start();
  await nextPhase(phone.backup.status, 'idle');

  expect([wasAwake, phone.wakeLock.isHeld()]).toEqual([true, false]);
});
