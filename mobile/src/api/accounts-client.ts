import { linkReply, replyEnvelope, sessionReply, tokensReply } from '@paperpeti/contract';
import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { AccountError } from '@/domain/errors/account-error';
import { currentLanguage } from '@/i18n';
import type { Accounts, Cipher, Session, SessionKeeper } from '@/services/accounts';

interface Call<Data> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  reply: z.ZodType<Data>;
}

const DEADLINE_MS = 20_000;
const SERVER_ERRORS = [500, 502, 503, 504];
const noData = z.null();
const openedLink = z.object({ address: z.string(), username: z.string(), password: z.string() });

const post = <Data>(path: string, body: object, reply: z.ZodType<Data>): Call<Data> => ({
  method: 'POST',
  path,
  body,
  reply,
});

const isRefusedToken = (error: unknown) =>
  error instanceof AccountError && error.code === 'signed_out';

function readReply<Data>(response: AxiosResponse<unknown>, expected: z.ZodType<Data>): Data {
  const { data: reply } = replyEnvelope.safeParse(response.data);
  // Something else answered: a gateway whose server is down, or a Wi-Fi login page.
  if (!reply)
    throw new AccountError(SERVER_ERRORS.includes(response.status) ? 'unavailable' : 'offline');
  if (!reply.success) throw new AccountError(reply.error.code, reply.error.values);

  const content = expected.safeParse(reply.data);
  if (!content.success) throw new AccountError('unavailable');
  return content.data;
}

export function createAccountsClient(options: {
  /** Undefined in a build that was made without the server's address. */
  baseUrl: string | undefined;
  keeper: SessionKeeper;
  cipher: Cipher;
  deadlineMs?: number;
}): Accounts {
  const { baseUrl, keeper, cipher, deadlineMs = DEADLINE_MS } = options;
  const http = axios.create({ baseURL: baseUrl, validateStatus: null, withCredentials: false });
  const requestsUnderWay = new Set<AbortController>();
  const renewalsUnderWay = new Map<string, Promise<string>>();

  async function send<Data>(call: Call<Data>, accessToken?: string): Promise<Data> {
    if (!baseUrl) throw new AccountError('no_server');
    const request = new AbortController();
    requestsUnderWay.add(request);
    // A timer of our own, since a platform's timeout can start again with every byte that arrives.
    const timer = setTimeout(() => request.abort(), deadlineMs);
    const headers = {
      'Accept-Language': currentLanguage(),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
    const response = await http
      .request({
        method: call.method,
        url: call.path,
        data: call.body,
        headers,
        signal: request.signal,
      })
      .catch(() => null);
    clearTimeout(timer);
    requestsUnderWay.delete(request);

    if (!response) throw new AccountError('offline');
    return readReply(response, call.reply);
  }

  /** Gives an access token to use in place of the refused session's. */
  async function renew(refused: Session): Promise<string> {
    const session = await keeper.read();
    // A call made as one user is never repeated as another, nor under a new password's key.
    if (session?.linkKey !== refused.linkKey) throw new AccountError('signed_out');
    const { accessToken, refreshToken } = session;
    if (refreshToken !== refused.refreshToken) return accessToken;

    try {
      const tokens = await send(post('/auth/refresh', { refreshToken }, tokensReply));
      await keeper.renew(session, tokens);
      return tokens.accessToken;
    } catch (error) {
      // Only the server's own refusal ends a sign-in; a failed connection never does.
      if (isRefusedToken(error)) await keeper.expire(session);
      throw error;
    }
  }

  function sharedRenewal(refused: Session): Promise<string> {
    const key = refused.refreshToken;
    const renewal =
      renewalsUnderWay.get(key) ?? renew(refused).finally(() => renewalsUnderWay.delete(key));
    renewalsUnderWay.set(key, renewal);
    return renewal;
  }

  async function requireSession(): Promise<Session> {
    const session = await keeper.read();
    if (!session) throw new AccountError('signed_out');
    return session;
  }

  async function sendAs<Data>(session: Session, call: Call<Data>): Promise<Data> {
    try {
      return await send(call, session.accessToken);
    } catch (error) {
      if (!isRefusedToken(error)) throw error;
      return send(call, await sharedRenewal(session));
    }
  }

  async function beginSession(path: string, body: object) {
    await keeper.begin(await send(post(path, body, sessionReply)));
  }

  return {
    register: (credentials) => beginSession('/auth/register', credentials),
    signIn: (credentials) => beginSession('/auth/login', credentials),
    async signOut() {
      const session = await keeper.read().catch(() => null);
      await keeper.clear();
      // Whatever is waiting on a server that hangs ends with the sign-in.
      requestsUnderWay.forEach((request) => request.abort());
      if (!session) return;
      // The tokens are gone from the only phone that had them, so a failure here leaves no way in.
      const { refreshToken } = session;
      send(post('/auth/logout', { refreshToken }, noData)).catch(() => null);
    },
    async requestPasswordReset(email) {
      await send(post('/auth/forgot-password', { email }, noData));
    },
    resetPassword: (reset) => beginSession('/auth/reset-password', reset),
    async deleteAccount(password) {
      await sendAs(await requireSession(), post('/auth/delete-account', { password }, noData));
      await keeper.clear();
    },
    async getDriveLink() {
      const session = await requireSession();
      const stored = await sendAs(session, {
        method: 'GET',
        path: '/drive-link',
        reply: linkReply,
      });
      if (!stored) return null;
      try {
        return openedLink.parse(JSON.parse(await cipher.open(stored.sealed, session.linkKey)));
      } catch {
        throw new AccountError('link_unreadable');
      }
    },
    async setDriveLink(link) {
      const session = await requireSession();
      const body = { sealed: await cipher.seal(JSON.stringify(link), session.linkKey) };
      await sendAs(session, { method: 'PUT', path: '/drive-link', body, reply: noData });
    },
    async removeDriveLink() {
      const session = await requireSession();
      await sendAs(session, { method: 'DELETE', path: '/drive-link', reply: noData });
    },
  };
}
