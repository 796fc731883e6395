import { DriveError } from '@/domain/errors/drive-error';
import { readFailure, writeFailure } from './failures';
import type { Send } from './http';
import { createListingReader, propfind } from './propfind';
import { parentOf, type RemoteFolder } from './remote-folder';

const ROOT_FOLDER = 'Paperpeti/';

/**
 * Any web server can answer 200 or 404, a Wi-Fi login page included. So "done" and "not there" are
 * believed only in WebDAV's own statuses, or once the drive has backed them up with a listing.
 */
export function createWebDavFolder(send: Send, address: string): RemoteFolder {
  const urlOf = (path: string) => address + ROOT_FOLDER + path;

  async function find(url: string, depth: 0 | 1) {
    const listing = createListingReader();
    const { status } = await send({
      ...propfind(url, depth),
      streamTo: (head) => (head.status === 207 ? listing.write : null),
    });
    if (status === 404) return null;
    if (status !== 207) throw readFailure(status);
    return listing.end();
  }

  async function confirmDriveAnswers() {
    if (!(await find(address, 0))) throw new DriveError('moved');
  }

  async function makeFolder(folder: string): Promise<void> {
    const url = urlOf(folder);
    let { status } = await send({ method: 'MKCOL', url });
    if ((status === 409 || status === 404) && folder !== '') {
      await makeFolder(parentOf(folder));
      ({ status } = await send({ method: 'MKCOL', url }));
    }
    if (status === 201) return;

    // Servers word "already there" and "being made just now" in many ways, so look.
    const failure = writeFailure(status);
    if (failure.code === 'revoked' || !(await find(url, 0))) throw failure;
  }

  return {
    makeFolder,

    async list(folder) {
      const url = urlOf(folder);
      const entries = await find(url, 1);
      if (entries) return entries.filter(({ name }) => !url.endsWith(`/${name}/`));
      await confirmDriveAnswers();
      return null;
    },

    async write(path, bytes) {
      const url = urlOf(path);
      const headers = { 'Content-Type': 'application/octet-stream' };
      const { status } = await send({ method: 'PUT', url, headers, body: bytes.slice() });
      if (status === 201 || status === 204) return;
      if (status === 200 && (await find(url, 0))?.[0]?.size === bytes.length) return;

      // The statuses of a refusal are also those of a missing folder.
      const failure = writeFailure(status);
      const isFolderGone = failure.code === 'refused' && !(await find(urlOf(parentOf(path)), 0));
      throw isFolderGone ? new DriveError('missing') : failure;
    },

    async read(path, { size, from, onBytes }) {
      if (from === size) return;

      let position = from;
      const passOn = (piece: Uint8Array) => {
        position += piece.length;
        if (position > size) throw new DriveError('unexpected');
        onBytes(piece);
      };
      const { status, pieces } = await send({
        method: 'GET',
        url: urlOf(path),
        // A range counts the bytes as sent, so they must not be compressed.
        headers: { Range: `bytes=${from}-`, 'Accept-Encoding': 'identity' },
        streamTo(head) {
          if (head.status !== 206) return null;
          const range = head.headers.get('Content-Range');
          if (!range?.startsWith(`bytes ${from}-${size - 1}/`)) throw new DriveError('unexpected');
          return passOn;
        },
      });

      if (status === 404) {
        await confirmDriveAnswers();
        throw new DriveError('missing');
      }
      if (status === 200) tailOfWholeFile(pieces, size, from).forEach(passOn);
      else if (status !== 206) throw readFailure(status);
      if (position < size) throw new DriveError('offline');
    },

    async remove(path) {
      const url = urlOf(path);
      // Nextcloud would otherwise keep an erased document in its bin.
      const headers = { 'X-NC-Skip-Trashbin': 'true' };
      const { status } = await send({ method: 'DELETE', url, headers });
      if (status === 204) return;
      if (status !== 200 && status !== 404) throw writeFailure(status);
      await confirmDriveAnswers();
    },
  };
}

/** For a server that ignores ranges. Its length tells the file from a login page. */
function tailOfWholeFile(pieces: Uint8Array[], size: number, from: number): Uint8Array[] {
  const tail: Uint8Array[] = [];
  let length = 0;
  for (const piece of pieces) {
    tail.push(piece.subarray(Math.max(0, from - length)));
    length += piece.length;
  }
  if (length !== size) throw new DriveError('unexpected');
  return tail;
}
