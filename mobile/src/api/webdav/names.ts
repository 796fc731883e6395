import { pageFolder } from '@/domain/drive-layout';

// Padded so that any file manager lists a page's parts in order.
const OFFSET_DIGITS = 8;

export function partName(
  part: { offset: number; length: number; pageSize: number },
  random: string,
) {
  const offset = String(part.offset).padStart(OFFSET_DIGITS, '0');
  return `${offset}-${part.length}-${random}.${part.length === part.pageSize ? 'jpg' : 'bin'}`;
}

const SESSION_URL = /^(.+)\/\?size=(\d+)$/;

/** It is relative, so a stored one never names an earlier drive. */
export function sessionUrlOf(fileId: string, size: number): string {
  return `${pageFolder(fileId)}?size=${size}`;
}

export function parseSessionUrl(sessionUrl: string) {
  const [, fileId, size] = SESSION_URL.exec(sessionUrl) ?? [];
  if (!fileId || !size) throw new Error(`Not a session URL: ${sessionUrl}`);
  return { fileId, folder: pageFolder(fileId), size: Number(size) };
}
