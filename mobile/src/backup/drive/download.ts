import { isDriveError } from '@/domain/errors/drive-error';
import type { DownloadBuffer, DriveRun } from './connect';

interface RemoteFile {
  fileId: string;
  size: number;
  sha256: string;
}

/** Null when all of it arrived and it fails its hash. */
export async function download(
  { drive, crypto }: DriveRun,
  { fileId, size, sha256 }: RemoteFile,
  buffer: DownloadBuffer = { bytes: new Uint8Array(size), held: 0 },
  onProgress?: (held: number) => void,
): Promise<Uint8Array | null> {
  const onBytes = (piece: Uint8Array) => {
    buffer.bytes.set(piece, buffer.held);
    buffer.held += piece.length;
    onProgress?.(buffer.held);
  };
  if (buffer.held < size) await drive.download(fileId, { size, from: buffer.held, onBytes });
  return (await crypto.sha256(buffer.bytes)) === sha256 ? buffer.bytes : null;
}

/**
 * Null only on evidence: the drive says that the page is not there, or two full reads fail its hash.
 * Any other failure says nothing about the page, and is thrown.
 */
export async function downloadPage(
  run: DriveRun,
  {
    remoteFileId: fileId,
    bytes: size,
    sha256,
  }: { remoteFileId: string | null; bytes: number; sha256: string },
  onProgress?: (held: number) => void,
): Promise<Uint8Array | null> {
  if (!fileId) return null;
  const file = { fileId, size, sha256 };
  const buffer = run.buffers.get(fileId) ?? { bytes: new Uint8Array(size), held: 0 };
  run.buffers.delete(fileId);
  try {
    return (await download(run, file, buffer, onProgress)) ?? (await download(run, file));
  } catch (error) {
    if (isDriveError(error, 'missing')) return null;
    if (buffer.held > 0 && buffer.held < size) run.buffers.set(fileId, buffer);
    throw error;
  }
}
