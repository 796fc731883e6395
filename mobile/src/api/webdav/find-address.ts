import { MANIFESTS_FOLDER } from '@/domain/drive-layout';
import { DriveError, isDriveError, type DriveErrorCode } from '@/domain/errors/drive-error';
import { readFailure } from './failures';
import type { Reply, Send } from './http';
import { propfind, readEntries } from './propfind';

type Ask = (address: string) => Promise<Reply>;

// Nextcloud and ownCloud both serve the signed-in user's files here, whatever the user's id is.
const CLOUD_FILES_PATH = 'remote.php/webdav/';
const CLOUD_WEB_PAGE = /\/(?:index\.php|apps|login|settings|f)\/.*$/;
// These answer in WebDAV too, but hold calendars and users, and take no files.
const CLOUD_DAV_INDEX = /remote\.php\/(?:dav\/(?:files\/)?)?$/;
const BACKUP_FOLDER = 'Paperpeti/';
const ENDS_IN_BACKUP_FOLDER = new RegExp(`/${BACKUP_FOLDER}?$`);
const MOST_TRIES = 6;

/** The WebDAV address of the folder that holds the backup folder, or is going to. */
export async function findWebDavAddress(send: Send, given: string): Promise<string> {
  const ask: Ask = (address) => send(propfind(address, 0)).catch(rethrowAsUnreachable);
  const address = await findFolder(ask, given);
  if (!ENDS_IN_BACKUP_FOLDER.test(address)) return address;

  // This is the backup itself, or else a folder that the user made for it under the same name.
  const parent = address.replace(ENDS_IN_BACKUP_FOLDER, '/');
  if (await holdsBackup(ask, address)) return address;
  return (await holdsBackup(ask, parent)) ? parent : address;
}

async function holdsBackup(ask: Ask, address: string): Promise<boolean> {
  const reply = await ask(address + BACKUP_FOLDER + MANIFESTS_FOLDER);
  if (reply.status !== 207 && reply.status !== 404) throw readFailure(reply.status);
  return isFolder(reply);
}

/** The given address if a drive answers there, or else where one does on the same site. */
async function findFolder(ask: Ask, given: string): Promise<string> {
  const candidates = new Set(guessesFrom(new URL(given)));
  let failure: DriveErrorCode = 'not_webdav';

  // The loop also visits the candidates that a redirect adds.
  for (const address of candidates) {
    const reply = await ask(address);
    if (isFolder(reply)) return address;
    // Trying a wrong password at every guess could get the user locked out.
    if (reply.status === 401) throw new DriveError(loginFailure(reply));
    const { code } = readFailure(reply.status);
    if (code === 'busy') throw new DriveError(code);
    if (code === 'forbidden') failure = code;

    const location = reply.headers.get('Location');
    if (!location) continue;
    const target = URL.canParse(location, address) ? new URL(location, address) : null;
    if (target?.origin !== new URL(given).origin) failure = 'redirected';
    else if (candidates.size < MOST_TRIES)
      guessesFrom(target).forEach((guess) => candidates.add(guess));
  }
  throw new DriveError(failure);
}

function guessesFrom({ origin, pathname, searchParams }: URL): string[] {
  const path = pathname.replace(/\/*$/, '/');
  if (path.includes('/remote.php/'))
    return [origin + path.replace(CLOUD_DAV_INDEX, CLOUD_FILES_PATH)];

  const files = origin + path.replace(CLOUD_WEB_PAGE, '/') + CLOUD_FILES_PATH;
  return [origin + path, files + backupPathIn(searchParams.get('dir') ?? '')];
}

/** A browser's address names whichever folder was open, which matters only if that is the backup. */
function backupPathIn(openFolder: string): string {
  if (!ENDS_IN_BACKUP_FOLDER.test(openFolder)) return '';
  const names = openFolder.split('/').filter(Boolean);
  return `${names.map(encodeURIComponent).join('/')}/`;
}

function isFolder(reply: Reply): boolean {
  return reply.status === 207 && readEntries(reply)[0]?.size === null;
}

function loginFailure({ headers }: Reply): DriveErrorCode {
  const offered = headers.get('WWW-Authenticate') ?? '';
  const wantsAnotherKind =
    /\b(?:digest|ntlm|negotiate)\b/i.test(offered) && !/\bbasic\b/i.test(offered);
  return wantsAnotherKind ? 'unsupported_login' : 'wrong_login';
}

function rethrowAsUnreachable(error: unknown): never {
  throw isDriveError(error, 'offline') ? new DriveError('unreachable') : error;
}
