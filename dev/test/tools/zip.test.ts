import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { restoreFile, saveFile } from '@paperpeti/mobile/test/support/backup-files';
import { createWorld } from '@paperpeti/mobile/test/support/backup-world';

async function setUp(t: TestContext) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'paperpeti-zip-'));
  t.after(() => rmSync(cwd, { recursive: true }));
  const world = createWorld();
  const oldPhone = await world.newPhone();
  const folder = await oldPhone.library.filing.createFolder('घर');
  await oldPhone.save({ name: 'बिजली बिल', folderId: folder.id }, ['front '.repeat(500), 'back']);
  writeFileSync(path.join(cwd, 'saved.zip'), await saveFile(oldPhone));

  const run = (command: string, ...args: string[]) =>
    execFileSync(command, args, { cwd }).toString();
  function zipAgain(...options: string[]) {
    run('unzip', '-q', 'saved.zip', '-d', 'My papers');
    run('zip', '-qr', ...options, 'again.zip', 'My papers');
    return readFileSync(path.join(cwd, 'again.zip'));
  }
  return { oldPhone, phone: await world.newPhone(), run, zipAgain };
}

test('unzip -t accepts a saved file', async (t) => {
  const { run } = await setUp(t);

  assert.match(run('unzip', '-t', 'saved.zip'), /No errors detected/);
});

test('a file that unzip has unpacked and zip has packed again restores', async (t) => {
  const { oldPhone, phone, zipAgain } = await setUp(t);

  await restoreFile(phone, zipAgain());

  assert.deepEqual(await phone.contents(), await oldPhone.contents());
});

test('a file that zip has given a password is refused for that reason', async (t) => {
  const { phone, zipAgain } = await setUp(t);

  const state = await restoreFile(phone, zipAgain('--password', 'secret'));

  assert.equal('failure' in state && state.failure.code, 'file_encrypted');
});

test('a file in the 64-bit form that servers make of a folder restores', async (t) => {
  const { oldPhone, phone, zipAgain } = await setUp(t);

  await restoreFile(phone, zipAgain('--force-zip64'));

  assert.deepEqual(await phone.contents(), await oldPhone.contents());
});
