import { DriveError, isDriveError, type DriveErrorCode } from '@/domain/errors/drive-error';
import { readFailure } from './failures';
import type { Reply, Send } from './http';
import { propfind, readEntries } from './propfind';

// Nextcloud and ownCloud both serve the signed-in user's files here, whatever the user's id is.
const CLOUD_FILES_PATH = 'remote.php/webdav/';
const CLOUD_WEB_PAGE = /\/(?:index\.php|apps|login|settings)\/.*$/;
// These answer in WebDAV too, but hold calendars and users, and take no files.
const CLOUD_DAV_INDEX = /remote\.php\/(?:dav\/(?:files\/)?)?$/;
const MOST_TRIES = 6;

/** The given address if a drive answers there, or else where one does on the same site. */
export async function findWebDavAddress(send: Send, given: string): Promise<string> {
  const candidates = new Set(guessesFrom(new URL(given)));
  let failure: DriveErrorCode = 'not_webdav';

  // The loop also visits the candidates that a redirect adds.
  for (const address of candidates) {
    const reply = await send(propfind(address, 0)).catch(rethrowAsUnreachable);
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

function guessesFrom({ origin, pathname }: URL): string[] {
  const path = pathname.replace(/\/*$/, '/');
  if (path.includes('/remote.php/'))
    return [origin + path.replace(CLOUD_DAV_INDEX, CLOUD_FILES_PATH)];
  return [origin + path, origin + path.replace(CLOUD_WEB_PAGE, '/') + CLOUD_FILES_PATH];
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
