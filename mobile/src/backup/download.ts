import type { DriveRun } from './connect';

/** Room for a whole file, and how much of it has arrived. */
export interface Arrival {
  bytes: Uint8Array;
  held: number;
}

export const awaitingBytes = (size: number): Arrival => ({ bytes: new Uint8Array(size), held: 0 });

/** Fetches what has not yet arrived of a file, and tells whether the whole matches its hash. */
export async function downloadRest(
  { drive, crypto }: DriveRun,
  { fileId, sha256 }: { fileId: string; sha256: string },
  arrival: Arrival,
  onProgress?: () => void,
): Promise<boolean> {
  const { bytes } = arrival;
  const onBytes = (piece: Uint8Array) => {
    bytes.set(piece, arrival.held);
    arrival.held += piece.length;
    onProgress?.();
  };
  if (arrival.held < bytes.length) {
    await drive.download(fileId, { size: bytes.length, from: arrival.held, onBytes });
  }
  return (await crypto.sha256(bytes)) === sha256;
}
