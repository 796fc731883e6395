import { createHash } from 'node:crypto';
import type { DocumentVersion, Manifest } from '@/domain/manifest';
import type { FakeDrive } from '../fakes/fake-drive';

// Reads a drive as its README.txt tells a person to, with none of the app's code.

const hashOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Every document record in the sound manifests, the latest first. */
export function readRecordsByHand(drive: FakeDrive): DocumentVersion[] {
  return [...drive.files('manifests/')]
    .filter(([path, bytes]) => path.endsWith(`-${hashOf(bytes)}.json`))
    .flatMap(([, bytes]) => (JSON.parse(new TextDecoder().decode(bytes)) as Manifest).documents)
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

/** The hash of the image that a page's parts make up. */
export function hashPageByHand(drive: FakeDrive, page: { remoteFileId: string; bytes: number }) {
  const image = new Uint8Array(page.bytes);
  for (const [path, part] of drive.files(`${page.remoteFileId}/`)) {
    const [offset, length] = path.slice(page.remoteFileId.length + 1).split('-');
    if (part.length === Number(length)) image.set(part, Number(offset));
  }
  return hashOf(image);
}
