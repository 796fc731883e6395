// Reads a drive as its README.txt tells a person to, with none of the app's code.
import { createHash } from 'node:crypto';
import type { DocumentVersion, Manifest } from '@/backup/format/records';
import type { FakeDrive } from '../fakes/fake-drive';

const hashOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Every document record in the sound manifests, the latest first. */
export function readRecordsByHand(drive: FakeDrive): DocumentVersion[] {
  return [...drive.files('manifests/')]
    .filter(([path, bytes]) => path.endsWith(`-${hashOf(bytes)}.json`))
    .flatMap(([, bytes]) => (JSON.parse(new TextDecoder().decode(bytes)) as Manifest).documents)
    .reverse()
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

/** The hash of the image that the parts under a page's file id make up. */
export function hashPageByHand(drive: FakeDrive, remoteFileId: string): string {
  const parts = [...drive.files(remoteFileId)].flatMap(([path, bytes]) => {
    const [offset = 0, length] = path.replace(/.*\//, '').split('-').map(Number);
    return bytes.length === length ? [{ offset, bytes }] : [];
  });
  const image = new Uint8Array(
    Math.max(0, ...parts.map(({ offset, bytes }) => offset + bytes.length)),
  );
  for (const { offset, bytes } of parts) image.set(bytes, offset);
  return hashOf(image);
}

/** The hashes of all the images that the drive holds for a document. */
export function hashPagesOf(drive: FakeDrive, documentId: string): string[] {
  const folders = [...drive.files(`pages/${documentId}`).keys()].map((path) =>
    path.replace(/[^/]+$/, ''),
  );
  return [...new Set(folders)].map((folder) => hashPageByHand(drive, folder));
}
