import { AccountError } from '@/domain/errors/account-error';
import { DriveError, isDriveError } from '@/domain/errors/drive-error';
import {
  chainParts,
  MANIFESTS_FOLDER,
  PAGES_FOLDER,
  manifestFileId,
  pageFolder,
  parseManifestFileId,
  parsePageFileId,
} from '@/domain/drive-layout';
import type { DriveLink } from '@/services/accounts';
import type { CloudDrive, Download } from '@/services/cloud-drive';
import type { Clock, Crypto } from '@/services/system';
import { parseSessionUrl, partName, sessionUrlOf } from './names';
import { README_NAME, README_TEXT } from './readme';
import type { RemoteFolder } from './remote-folder';

interface Dependencies {
  getLink: () => Promise<DriveLink | null>;
  openFolder: (link: DriveLink) => RemoteFolder;
  clock: Pick<Clock, 'now'>;
  crypto: Crypto;
}

const utf8 = (text: string) => new TextEncoder().encode(text);

/**
 * Keeps pages and manifests as files whose names are never written twice, because overwriting,
 * conditional requests and ranged uploads each lose data on some common server.
 */
export function createCloudDrive({ getLink, openFolder, clock, crypto }: Dependencies): CloudDrive {
  let opened: RemoteFolder | undefined;

  function remote(): RemoteFolder {
    if (!opened) throw new Error('Call signIn before using the drive.');
    return opened;
  }

  const randomName = () => crypto.randomId().slice(-12);

  async function writeManifest(bytes: Uint8Array) {
    const sha256 = await crypto.sha256(bytes);
    const fileId = manifestFileId(clock.now(), sha256);
    await remote().write(fileId, bytes);
    return { fileId, size: bytes.length, sha256 };
  }

  async function writeAndRemoveTrialFile() {
    const name = `write-test-${randomName()}.txt`;
    await remote().write(name, utf8('This file is safe to delete.\n'));
    await remote().remove(name);
  }

  const listParts = async (fileId: string) =>
    chainParts((await remote().list(pageFolder(fileId))) ?? []);
  const hasPage = async (fileId: string, size: number) => (await listParts(fileId)).end === size;

  // A download that is cut carries on without listing its page again.
  const partsOfCutPages = new Map<string, ReturnType<typeof chainParts>>();

  async function downloadParts(fileId: string, { size, from, onBytes }: Download): Promise<void> {
    const chain = partsOfCutPages.get(fileId) ?? (await listParts(fileId));
    partsOfCutPages.delete(fileId);
    if (chain.end !== size) throw new DriveError('missing');

    let position = from;
    try {
      for (const { name, offset, end } of chain.parts.filter((part) => part.end > from)) {
        await remote().read(pageFolder(fileId) + name, {
          size: end - offset,
          from: position - offset,
          onBytes,
        });
        position = end;
      }
    } catch (error) {
      if (isDriveError(error, 'offline')) partsOfCutPages.set(fileId, chain);
      throw error;
    }
  }

  return {
    async signIn() {
      const link = await getLink().catch(rethrowAsDriveError);
      if (!link) throw new DriveError('not_linked');
      opened = openFolder(link);
      const { address, username } = link;
      const id = await crypto.sha256(utf8(`${address}\n${username}`));
      return { id, host: new URL(address).host, username };
    },

    async prepare() {
      const entries = await remote().list('');
      if (!entries) await remote().makeFolder('');
      const absent = [PAGES_FOLDER, MANIFESTS_FOLDER].filter(
        (folder) => !entries?.some(({ name }) => `${name}/` === folder),
      );
      const readme = utf8(README_TEXT);
      const hasReadme = entries?.some(
        ({ name, size }) => name === README_NAME && size === readme.length,
      );

      await Promise.all([
        ...absent.map((folder) => remote().makeFolder(folder)),
        hasReadme ? writeAndRemoveTrialFile() : remote().write(README_NAME, readme),
      ]);
    },

    async findManifest() {
      const entries = (await remote().list(MANIFESTS_FOLDER)) ?? [];
      return entries
        .flatMap(({ name, size }) => {
          const fileId = MANIFESTS_FOLDER + name;
          const parsed = parseManifestFileId(fileId);
          if (!parsed) return [];
          // Leaving it out could make a backup look empty.
          if (size === null) throw new DriveError('unexpected');
          return [{ fileId, size, sha256: parsed.sha256 }];
        })
        .sort((a, b) => (a.fileId < b.fileId ? -1 : 1));
    },

    async putManifest(json) {
      try {
        return await writeManifest(utf8(json));
      } catch (error) {
        if (!isDriveError(error, 'missing')) throw error;
        await remote().makeFolder(MANIFESTS_FOLDER);
        return writeManifest(utf8(json));
      }
    },

    async startUpload(name, size) {
      await remote().makeFolder(pageFolder(name));
      return sessionUrlOf(name, size);
    },

    async queryOffset(sessionUrl) {
      const entries = await remote().list(parseSessionUrl(sessionUrl).folder);
      return entries && chainParts(entries).end;
    },

    async putChunk(sessionUrl, offset, bytes) {
      const { fileId, folder, size } = parseSessionUrl(sessionUrl);
      const name = partName({ offset, length: bytes.length, pageSize: size }, randomName());
      await remote().write(folder + name, bytes);
      return bytes.length === size ? folder + name : fileId;
    },

    hasPage,

    async download(fileId, download) {
      if (parseManifestFileId(fileId)) return remote().read(fileId, download);
      if (!parsePageFileId(fileId)?.isWhole) return downloadParts(fileId, download);
      try {
        await remote().read(fileId, download);
      } catch (error) {
        // A file of another length gets this error, and so does a login page. A listing tells which.
        const isDamaged =
          isDriveError(error, 'unexpected') && !(await hasPage(fileId, download.size));
        throw isDamaged ? new DriveError('missing') : error;
      }
    },

    async delete(fileId) {
      await remote().remove(parseManifestFileId(fileId) ? fileId : pageFolder(fileId));
    },
  };
}

function rethrowAsDriveError(error: unknown): never {
  const reason = error instanceof AccountError ? error.code : null;
  if (reason === 'offline') throw new DriveError('offline');
  if (reason === 'signed_out') throw new DriveError('expired');
  throw error;
}
