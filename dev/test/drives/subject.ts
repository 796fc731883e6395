import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, type TestContext } from 'node:test';
import { createSender } from '@/api/webdav/http';
import type { DriveLink } from '@/services/accounts';
import type { Drives } from '@/services/cloud-drive';
import { LINKS } from '../../bench/backup/links';
import { startProxy } from '../../bench/backup/proxy';
import { createNodeDrives } from '../../drive/client';
import type { LocalDrive } from '../../drive/local-drive';

/** An empty drive, and a phone's way to it. */
export interface Subject {
  drives: Drives;
  link: DriveLink;
  /** Every file's bytes, by its path under the Paperpeti folder. */
  files: () => Map<string, Uint8Array>;
  dropAfter: (bytes: number) => void;
}

/** Runs one server for the enclosing suite, and gives each test a folder of its own on it. */
export function subjectsOn(startServer: () => Promise<LocalDrive>) {
  let server: LocalDrive | undefined;
  before(async () => {
    server = await startServer();
  });
  after(() => server?.stop());

  return async (t: TestContext): Promise<Subject> => {
    assert(server);
    const name = `मेरे कागज़ & ${randomUUID()}`;
    const folder = join(server.folder, name);
    const address = `${server.link.address}${encodeURIComponent(name)}/`;
    await createSender(fetch, server.link)({ method: 'MKCOL', url: address });

    const proxy = await startProxy({ ...server.link, address }, LINKS.quick, 1);
    t.after(proxy.stop);
    return {
      drives: createNodeDrives(),
      link: proxy.link,
      files: () => readFiles(folder),
      dropAfter: proxy.cutAfter,
    };
  };
}

function readFiles(folder: string) {
  return new Map(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(join(folder, path)).isFile())
      .map((path) => [
        path.replace(/^Paperpeti\//, ''),
        new Uint8Array(readFileSync(join(folder, path))),
      ]),
  );
}
