import { isDriveError } from '@/domain/errors/drive-error';
import type { CloudDrive, Download } from '@/services/cloud-drive';

// So many cuts in a row mean that there is no connection, whatever the phone says.
const TRIES = 5;

/**
 * The same drive, but a call that is cut is made again. `putChunk` is the exception: its caller
 * must first ask what arrived. `beforeCall` runs before every try, and throws to stop it.
 */
export function persistentDrive(drive: CloudDrive, beforeCall: () => Promise<void>): CloudDrive {
  async function retried<Result>(call: () => Promise<Result>, progress = () => 0) {
    let cutsInARow = 0;
    for (;;) {
      await beforeCall();
      const progressBefore = progress();
      try {
        return await call();
      } catch (error) {
        cutsInARow = progress() > progressBefore ? 0 : cutsInARow + 1;
        if (!isDriveError(error, 'offline') || cutsInARow === TRIES) throw error;
      }
    }
  }

  function download(fileId: string, { size, from, onBytes }: Download) {
    let held = from;
    const receive = (bytes: Uint8Array) => {
      held += bytes.length;
      onBytes(bytes);
    };
    return retried(
      () => drive.download(fileId, { size, from: held, onBytes: receive }),
      () => held,
    );
  }

  return {
    download,
    signIn: () => retried(() => drive.signIn()),
    prepare: () => retried(() => drive.prepare()),
    findManifest: () => retried(() => drive.findManifest()),
    putManifest: (json) => retried(() => drive.putManifest(json)),
    startUpload: (name, size) => retried(() => drive.startUpload(name, size)),
    queryOffset: (sessionUrl) => retried(() => drive.queryOffset(sessionUrl)),
    delete: (fileId) => retried(() => drive.delete(fileId)),
    listPages: () => retried(() => drive.listPages()),
    async putChunk(sessionUrl, offset, bytes) {
      await beforeCall();
      await drive.putChunk(sessionUrl, offset, bytes);
    },
  };
}
