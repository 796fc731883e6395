import { millisecondsInDay } from 'date-fns/constants';
import { listFailedDocuments } from '@/db/backup/queue';
import { worldForEachTest } from '../support/backup-each-test';
import { beforeNext, OWNER, recordCalls } from '../support/backup-world';
import { present } from '../support/test-library';

const world = worldForEachTest();

describe('turning backup on', () => {
  test('needs premium', async () => {
    const phone = await world.newPhone();

    await expect(phone.backup.turnOn(await phone.backup.previewDrive())).rejects.toThrow(
      'Backup needs Premium',
    );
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

    expect(await phone.stats()).toMatchObject({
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

    await new Promise((turnedOff) => {
      beforeNext(phone, 'startUpload', () => turnedOff(phone.backup.turnOff()));
      void phone.backup.backUpNow();
    });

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

  test('on a slow link records finished documents without waiting for the rest', async () => {
    const phone = await world.phoneWithBackup();
    const [small, large] = [await phone.save(), await phone.saveImage(new Uint8Array(2_000_000))];
    phone.drives.afterCall(({ method }) => method === 'putChunk' && phone.clock.advance(90_000));
    world.drive.dropAfter(1_900_000, () => phone.network.switchTo('none'));

    await phone.backup.backUpNow();

    expect([await phone.stateOf(small), await phone.stateOf(large)]).toEqual([
      'backed_up',
      'queued',
    ]);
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

  test('names a document that failed, with the reason, and still counts as a backup of the rest', async () => {
    const phone = await world.phoneWithBackup();
    const id = await phone.save({ name: 'Torn' });
    await phone.save();
    await phone.disk.files.delete(present((await phone.read(id)).pages[0]?.fileName));

    await phone.backup.backUpNow();

    expect(await phone.db.read((sql) => listFailedDocuments(sql, 5))).toEqual([
      { id, name: 'Torn', code: 'image_damaged' },
    ]);
    expect(phone.settings.getState().lastBackupAt).toBe(phone.clock.now());
  });

  test('asked for twice at once sends each page once', async () => {
    const phone = await world.phoneWithBackup();
    await phone.save();
    beforeNext(phone, 'putChunk', () => void phone.backup.backUpNow());

    await Promise.all([phone.backup.backUpNow(), phone.backup.runInBackground()]);

    expect(world.drive.files('pages/').size).toBe(1);
  });
});
