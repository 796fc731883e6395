import { randomUUID } from 'node:crypto';

import request from 'supertest';

import { replyEnvelope, type Session, sessionReply } from '@paperpeti/contract';
import { seal } from '../../src/services/sealing';
import { startTestServer } from './test-server';

export const newEmail = () => `${randomUUID()}@example.com`;
export const newPassword = (): string => randomUUID();

export const PASSWORD = newPassword();
export const LINK = {
  address: 'https://cloud.example.com/dav/',
  username: 'asha-on-the-drive',
  password: newPassword(),
};

/** What a phone with this session sends to link its drive. */
export const sealedLinkOf = ({ linkKey }: Session, link: object = LINK) => ({
  sealed: seal(JSON.stringify(link), linkKey),
});

/** Also checks that the reply came in the envelope. `outcome` is "ok" or the error's code. */
export async function answerTo(call: request.Test) {
  const response = await call;
  const { data, error } = replyEnvelope.parse(response.body);
  return { status: response.status, outcome: error?.code ?? 'ok', values: error?.values, data };
}

export function requestsTo(url: string) {
  const http = request(url);
  const post = (path: string, body: object) => answerTo(http.post(path).send(body));
  const as = (token: string, call: request.Test) => answerTo(call.auth(token, { type: 'bearer' }));
  const register = (email: string, password = PASSWORD) =>
    post('/auth/register', { email, password });
  const setLink = (token: string, link: object) => as(token, http.put('/drive-link').send(link));
  const newUser = async () => sessionReply.parse((await register(newEmail())).data);

  async function newUserWithLink() {
    const user = await newUser();
    const link = sealedLinkOf(user);
    await setLink(user.accessToken, link);
    return { ...user, link };
  }

  return {
    http,
    register,
    newUser,
    newUserWithLink,
    signIn: (email: string, password = PASSWORD) => post('/auth/login', { email, password }),
    refresh: (refreshToken: string) => post('/auth/refresh', { refreshToken }),
    signOut: (refreshToken: string) => post('/auth/logout', { refreshToken }),
    askForCode: (email: string) => post('/auth/forgot-password', { email }),
    resetPassword: (email: string, code: string | null, password = newPassword()) =>
      post('/auth/reset-password', { email, code, password }),
    deleteAccount: (token: string, password = PASSWORD) =>
      as(token, http.post('/auth/delete-account').send({ password })),
    getLink: (token: string) => as(token, http.get('/drive-link')),
    setLink,
    removeLink: (token: string) => as(token, http.delete('/drive-link')),
  };
}

export type Api = Awaited<ReturnType<typeof startApi>>;

export async function startApi(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  return { ...server, ...requestsTo(server.url) };
}

export function times<Result>(count: number, action: () => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, action));
}
