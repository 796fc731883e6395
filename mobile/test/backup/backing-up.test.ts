import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { nextPhase } from '../support/backup-shortcuts';
import { beforeNext, createWorld, OWNER, recordCalls, type World } from '../support/backup-world';
import { present } from '../support/test-library';

let world: World;
beforeEach(() => {
  world = createWorld();
});
afterEach(() => world.dispose());

describe('turning backup on', () => {
  test('needs premium', async () => {
    const phone = await world.newPhone();

    await expect(phone.backup.turnOn()).rejects.toThrow('Backup needs Premium');
  });

  test('is refused by a drive that cannot be written, and backup stays off', async () => {
    const phone = await world.newPhone();
    world.drive.refuse('read_only');

    await expect(phone.turnOnBackup()).rejects.toThrow('does not let this user make changes');
    expect(phone.settings.getState().backupEnabled).toBe(false);
  });

  test('queues the documents that are already there', async () => {
    const phone = await world.newPhone();
    const id = await phone.save();

    await phone.turnOnBackup();

    expect(await phone.stateOf(id)).toBe('queued');
  });

  test('counts the wait from now, however old the documents are', async () => {
    const phone = await world.newPhone();
    await phone.saveImage(new Uint8Array(5000));
    phone.clock.advance(90 * millisecondsInDay);

    await phone.turnOnBackup();

    expect(await phone.figures()).toEqual({
      pending: 1,
      pendingBytes: 5000,
      failed: 0,
      waitingSince: phone.clock.now(),
    });
  });
});

describe('while backup is off', () => {
  test('nothing touches the network', async () => {
    const phone = await world.newPhone();
    const calls = recordCalls(phone);
    phone.start();

    await phone.save();
    phone.lifecycle.enter('active');
    phone.network.switchTo('wifi');
    await phone.accounts.signOut();
    await phone.accounts.signIn(OWNER);
    await phone.backup.runInBackground();

    expect(calls).toEqual([]);
  });

  test('what was queued is local again, and what was backed up stays so', async () => {
    const phone = await world.phoneWithBackup();
    const sent = await phone.save();
    await phone.backup.backUpNow();
    phone.network.switchTo('mobile');
    const waiting = await phone.save();
    await phone.backup.backUpNow();

    await phone.backup.turnOff();

    expect(await phone.stateOf(sent)).toBe('backed_up');
    expect(await phone.stateOf(waiting)).toBe('local');
  });

  test('a run that was under way sends no more', async () => {
    const phone = await world.phoneWithBackup();
    await phone.save();
    beforeNext(phone, 'startUpload', () => void phone.backup.turnOff());

    await phone.backup.backUpNow();

    expect(world.drive.files('pages/').size).toBe(0);
  });
});

describe('a sync', () => {
  test('takes a document through queued and uploading to backed up', async () => {
    const phone = await world.phoneWithBackup();
    const id = await phone.save();
    const states: string[] = [];
    beforeNext(phone, 'findManifest', async () => states.push(await phone.stateOf(id)));
    beforeNext(phone, 'putManifest', async () => states.push(await phone.stateOf(id)));

    await phone.backup.backUpNow();

    expect([...states, await phone.stateOf(id)]).toEqual(['queued', 'uploading', 'backed_up']);
  });

  test('sets the time of the last backup', async () => {
    const phone = await world.phoneWithBackup();
    await phone.save();

    await phone.backup.backUpNow();

    expect(phone.settings.getState().lastBackupAt).toBe(phone.clock.now());
  });

  test('sends only the changed record after an edit', async () => {
    const phone = await world.phoneWithBackup();
    await phone.save({ name: 'Untouched' });
    const id = await phone.save();
    await phone.backup.backUpNow();
    await phone.edit(id, { note: 'Paid by cheque' });
    const calls = recordCalls(phone);

    await phone.backup.backUpNow();

    expect(calls).not.toContain('putChunk');
    expect(world.manifestTexts().at(-1)).toContain('Paid by cheque');
    expect(world.manifestTexts().at(-1)).not.toContain('Untouched');
  });

  test.each(['putChunk', 'putManifest'] as const)(
    'also backs up an edit made during %s',
    async (method) => {
      const phone = await world.phoneWithBackup();
      const id = await phone.save({}, ['front']);
      beforeNext(phone, method, () => phone.addPage(id, 'back'));

      await phone.backup.backUpNow();

      expect(await (await world.restoredPhone()).pagesShown(id)).toEqual(['front', 'back']);
    },
  );

  test('does not record a page that was added meanwhile before it has sent it', async () => {
    const phone = await world.phoneWithBackup();
    const id = await phone.save({}, ['front']);
    beforeNext(phone, 'putChunk', () => phone.addPage(id, 'back'));
    phone.drives.afterCall(({ method }) => method === 'putManifest' && phone.life.killAfter());

    await phone.backup.backUpNow();

    expect(await (await world.restoredPhone()).pagesShown(id)).toEqual(['front', 'back']);
  });

  test('fails a document whose image is damaged on the phone, and sends the others', async () => {
    const phone = await world.phoneWithBackup();
    const [damaged, sound] = [await phone.save(), await phone.save()];
    const { fileName } = present((await phone.read(damaged)).pages[0]);
    await phone.disk.files.write(present(fileName), new Uint8Array(10));

    await phone.backup.backUpNow();

    expect(await phone.stateOf(damaged)).toBe('failed');
    expect(await phone.stateOf(sound)).toBe('backed_up');
  });

  test('asked for twice at once sends each page once', async () => {
    const phone = await world.phoneWithBackup();
    await phone.save();
    beforeNext(phone, 'putChunk', () => void phone.backup.backUpNow());

    await Promise.all([phone.backup.backUpNow(), phone.backup.runInBackground()]);

    expect(world.drive.files('pages/').size).toBe(1);
  });
});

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
    world.drive.refuse('full');
    phone.start();
    await nextPhase(phone.backup.status, 'paused');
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
