import { randomUUID } from 'node:crypto';
import { createWebDavDrives } from '@/api/webdav/drives';
import { sessionUrlOf } from '@/api/webdav/names';
import { manifestFileId, pageFileId } from '@/domain/drive-layout';
import type { CloudDrive } from '@/services/cloud-drive';
import { createFakeClock, createFakeCrypto } from '../../fakes/fake-system';
import { makeUpPassword } from '../../support/logins';

export const LINK = {
  address: 'https://drive.example.com/dav/',
  username: 'asha',
  password: makeUpPassword(),
};
export const PAGE_ID = pageFileId(randomUUID(), randomUUID());
export const SESSION = sessionUrlOf(PAGE_ID, 10);
export const MANIFEST_ID = manifestFileId(0, 'a'.repeat(64));

export type Answer = (request: RequestInit & { url: string }) => Response | Promise<Response>;

/** The real client, with a function in place of the network. */
export function drivesAnswering(answer: Answer) {
  return createWebDavDrives({
    fetch: async (url, init) => answer({ ...init, url }),
    clock: createFakeClock(),
    crypto: createFakeCrypto(),
  });
}

export async function driveAnswering(answer: Answer, signal?: AbortSignal) {
  const drive = drivesAnswering(answer).open(async () => LINK, signal);
  await drive.signIn();
  return drive;
}

export const status = (code: number, headers?: Record<string, string>) =>
  new Response(null, { status: code, headers });

export const listing = (xml: string) => new Response(xml, { status: 207 });

export const emptyFolder = () =>
  listing(`<multistatus xmlns="DAV:"><response><href>/dav/</href><propstat><prop>
    <resourcetype><collection/></resourcetype></prop></propstat></response></multistatus>`);

/** Downloads a manifest that was listed as ten bytes long. */
export async function readManifest(drive: CloudDrive, from = 0) {
  const pieces: Uint8Array[] = [];
  await drive.download(MANIFEST_ID, { size: 10, from, onBytes: (piece) => pieces.push(piece) });
  return Buffer.concat(pieces).toString();
}
