import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { createNodeDrives } from '../drive/client';
import { startDrive } from '../drive/server';

for (const ending of ['Paperpeti', 'Paperpeti/?dir=/', '#/']) {
  test(`a WebDAV address that ends in ${ending} leads to the backup`, async (t) => {
    const { link, folder, stop } = await startDrive();
    t.after(stop);
    await mkdir(path.join(folder, 'Paperpeti/manifests'), { recursive: true });

    const checked = await createNodeDrives().check({ ...link, address: link.address + ending });

    assert.deepEqual(checked, link);
  });
}
