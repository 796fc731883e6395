// Paths are relative to the drive's Paperpeti folder, and a folder's path ends in a slash.
export const PAGES_FOLDER = 'pages/';
export const MANIFESTS_FOLDER = 'manifests/';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const PAGE_FILE_ID = new RegExp(`^${PAGES_FOLDER}(${UUID})-(${UUID})$`);
const MANIFEST_FILE_ID = new RegExp(`^${MANIFESTS_FOLDER}\\d{8}T\\d{9}Z-([0-9a-f]{64})\\.json$`);
const SESSION_URL = /^(.+)\/\?size=(\d+)$/;

/** Has no random part, so sending a page again changes no record. */
export function pageFileId(documentId: string, pageId: string): string {
  return `${PAGES_FOLDER}${documentId}-${pageId}`;
}

/** Null for anything that is not a page's file id. */
export function parsePageFileId(fileId: string) {
  const [, documentId, pageId] = PAGE_FILE_ID.exec(fileId) ?? [];
  return documentId && pageId ? { documentId, pageId } : null;
}

export function manifestFileId(time: number, sha256: string): string {
  const stamp = new Date(time).toISOString().replace(/[-:.]/g, '');
  return `${MANIFESTS_FOLDER}${stamp}-${sha256}.json`;
}

/** Null for anything that is not a manifest's file id. */
export function parseManifestFileId(fileId: string) {
  const [, sha256] = MANIFEST_FILE_ID.exec(fileId) ?? [];
  return sha256 ? { sha256 } : null;
}

/** Refuses any other path, so that no id can reach outside a page's own folder. */
export function pageFolder(fileId: string): string {
  if (!parsePageFileId(fileId)) throw new Error(`Not the file id of a page: ${fileId}`);
  return `${fileId}/`;
}

/** What `startUpload` resolves to. It is relative, so a stored one never names an earlier drive. */
export function sessionUrlOf(fileId: string, size: number): string {
  return `${pageFolder(fileId)}?size=${size}`;
}

export function parseSessionUrl(sessionUrl: string) {
  const [, fileId, size] = SESSION_URL.exec(sessionUrl) ?? [];
  if (!fileId || !size) throw new Error(`Not a session URL: ${sessionUrl}`);
  return { folder: pageFolder(fileId), size: Number(size) };
}
