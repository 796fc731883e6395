import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { DriveError, RateLimitError } from '@/domain/errors/drive-error';
import type { DriveLink } from '@/services/accounts';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

type ReplyHead = Pick<Response, 'status' | 'headers'>;

export interface DriveRequest {
  method: 'PROPFIND' | 'MKCOL' | 'PUT' | 'GET' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  /** May name a receiver, which then gets the body as it arrives in place of `pieces`. */
  streamTo?: (head: ReplyHead) => ((piece: Uint8Array) => void) | null;
}

export interface Reply extends ReplyHead {
  /** Android can pass a cut body off as a whole one, so the caller checks that it is complete. */
  pieces: Uint8Array[];
}

export type Send = (request: DriveRequest) => Promise<Reply>;

const LONGEST_SILENCE_MS = 30_000;
// An upload reports no progress. This is half of what each of three gets on a 400 kbit/s link.
const SLOWEST_UPLOAD_BYTES_PER_MS = 8;

/** `Retry-After` is in seconds, or a time by the drive's own clock. */
function throwIfRateLimited({ status, headers }: ReplyHead): void {
  const retryAfter = headers.get('Retry-After');
  if (status !== 429 && !(status === 503 && retryAfter)) return;
  const untilDate = Date.parse(retryAfter ?? '') - Date.parse(headers.get('Date') ?? '');
  const waitMs = Number(retryAfter) * 1000 || untilDate || millisecondsInMinute;
  throw new RateLimitError(Math.min(waitMs, millisecondsInDay));
}

export function createSender(fetch: Fetch, link: DriveLink, signal?: AbortSignal): Send {
  const login = new TextEncoder().encode(`${link.username}:${link.password}`);
  const authorization = `Basic ${btoa(String.fromCharCode(...login))}`;

  /** Keeps its own time, since on iOS a read of a failed body can hang even after an abort. */
  function within<Result>(limitMs: number, step: () => Promise<Result>): Promise<Result> {
    if (signal?.aborted) return Promise.reject(new DriveError('aborted'));

    return new Promise((resolve, reject) => {
      const timer = setTimeout(fail, limitMs);
      signal?.addEventListener('abort', fail);
      step().finally(stopWatching).then(resolve, fail);

      function stopWatching() {
        clearTimeout(timer);
        signal?.removeEventListener('abort', fail);
      }
      function fail() {
        stopWatching();
        reject(new DriveError(signal?.aborted ? 'aborted' : 'offline'));
      }
    });
  }

  async function readBody(response: Response, receive: (piece: Uint8Array) => void) {
    const reader = response.body?.getReader();
    if (!reader) return;
    const next = () => within(LONGEST_SILENCE_MS, () => reader.read());
    for (let read = await next(); !read.done; read = await next()) receive(read.value);
  }

  return async ({ method, url, headers, body, streamTo }) => {
    const connection = new AbortController();
    const uploadMs = (body?.length ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS;
    try {
      const response = await within(LONGEST_SILENCE_MS + uploadMs, () =>
        fetch(url, {
          method,
          body,
          headers: { Authorization: authorization, 'Cache-Control': 'no-store', ...headers },
          // Nextcloud's cookies outrank the login, which would mix up two accounts.
          credentials: 'omit',
          // Following one would lose the method, and could carry documents to another site.
          redirect: 'manual',
          signal: connection.signal,
        }),
      );
      throwIfRateLimited(response);
      const reply: Reply = { status: response.status, headers: response.headers, pieces: [] };
      await readBody(response, streamTo?.(reply) ?? ((piece) => reply.pieces.push(piece)));
      return reply;
    } catch (error) {
      connection.abort();
      throw error;
    }
  };
}
