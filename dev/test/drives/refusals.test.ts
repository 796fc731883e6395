import assert from 'node:assert/strict';
import { chmod } from 'node:fs/promises';
import { test, type TestContext } from 'node:test';
import { createNodeDrives } from '../../drive/client';
import { startApache, startNginx, startRclone } from '../../drive/debian-servers';
import type { LocalDrive } from '../../drive/local-drive';

async function signInTo(t: TestContext, startServer: () => Promise<LocalDrive>) {
  const { link, folder, stop } = await startServer();
  t.after(stop);
  const drive = createNodeDrives().open(async () => link);
  await drive.signIn();
  return { drive, folder };
}

test('nginx on its defaults refuses a file above 1 MiB as too large', async (t) => {
  const { drive } = await signInTo(t, startNginx);
  await assert.rejects(drive.putManifest(' '.repeat(2 ** 20 + 1)), { code: 'file_too_large' });
});

for (const [name, startServer] of Object.entries({
  Apache: startApache,
  nginx: startNginx,
  rclone: startRclone,
})) {
  test(`backup cannot be turned on in a folder that ${name} may only read`, async (t) => {
    const { drive, folder } = await signInTo(t, startServer);
    await chmod(folder, 0o555);
    await assert.rejects(drive.prepare(), { code: /^(read_only|refused)$/ });
  });
}
