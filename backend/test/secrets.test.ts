import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { type Api, LINK, newEmail, PASSWORD, startApi } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

/** Goes through the routes that handle a secret, and gives those secrets. */
async function secretsOfNewUser() {
  const { email, accessToken, refreshToken } = await api.newUser();
  await api.signIn(email);
  await api.setLink(accessToken);
  await api.getLink(accessToken);
  return [PASSWORD, accessToken, refreshToken, ...Object.values(LINK)];
}

async function textOf(table: string) {
  return JSON.stringify(await api.database.query(`select * from ${table}`));
}

const foundIn = (text: string, secrets: string[]) => secrets.filter((one) => text.includes(one));

test('a copy of the database holds no password, token or link', async () => {
  const secrets = await secretsOfNewUser();

  const tables = await Promise.all(['accounts', 'sessions', 'drive_links', 'attempts'].map(textOf));

  assert.deepEqual(foundIn(tables.join(''), secrets), []);
});

test('a copy of the database holds no reset code', async () => {
  const { email } = await api.newUser();

  await api.askForCode(email);

  assert.deepEqual(foundIn(await textOf('reset_codes'), [api.mailedCode(email) ?? '']), []);
});

test('passwords are hashed with Argon2id', async () => {
  await api.newUser();

  assert.match(await textOf('accounts'), /"password_hash":"\$argon2id\$/);
});

test('no log line holds a password, token or link', async () => {
  const secrets = await secretsOfNewUser();
  await api.http.get(`/${LINK.password}?user=${LINK.username}`);
  await api.http.post('/auth/login').type('json').send(`{"password": ${PASSWORD}}`);

  const log = api.logLines.join('');

  assert.match(log, /"route":"\/drive-link"/);
  assert.deepEqual(foundIn(log, secrets), []);
});

test('a failed query is logged with its cause and without its values', async (t) => {
  const broken = await startApi();
  t.after(broken.stop);
  await broken.database.query('alter table accounts add constraint refuse_all check (false)');
  const email = newEmail();

  await broken.register(email);

  const log = broken.logLines.join('');
  assert.match(log, /refuse_all/);
  assert.deepEqual(foundIn(log, [email, 'argon2id']), []);
});
