// The folders beside this file are what released versions stored. Add to them, and never edit them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parentOf } from '@/api/webdav/remote-folder';
import type { Services } from '@/services';
import type { FakeDrive } from '../fakes/fake-drive';

export const readFixture = (file: string) => readFileSync(path.join(__dirname, file));

function filesIn(listing: string) {
  const texts = JSON.parse(readFixture(listing).toString()) as Record<string, string>;
  return Object.entries(texts).map(([name, text]) => ({ name, bytes: Buffer.from(text) }));
}

/** For a phone whose app has not yet opened its database. */
export async function loadLibrary(folder: string, phone: Pick<Services, 'openSql' | 'files'>) {
  const sql = await phone.openSql();
  await sql.exec(readFixture(`${folder}/database.sql`).toString());
  for (const { name, bytes } of filesIn(`${folder}/pages.json`))
    await phone.files.write(name, bytes);
}

export async function loadDrive(folder: string, { server }: FakeDrive) {
  for (const { name, bytes } of filesIn(`${folder}/drive.json`)) {
    await server.folder.makeFolder(parentOf(name));
    await server.folder.write(name, bytes);
  }
}
