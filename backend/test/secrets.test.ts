import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { unseal } from '../src/services/sealing';
import { type Api, LINK, newEmail, PASSWORD, startApi } from './support/requests';
import { newKey, TOKEN_SECRET } from './support/test-server';

const DRIVE_LINK_KEY = newKey();

let api: Api;
before(async () => {
  api = await startApi({ legacyLinkKey: DRIVE_LINK_KEY });
});
after(() => api.stop());

/** Goes through the routes that handle a secret, and gives those secrets. */
async function secretsOfNewUser() {
  const { email, accessToken, refreshToken, linkKey } = await api.newUserWithLink();
  await api.signIn(email);
  await api.getLink(accessToken);
  return [PASSWORD, accessToken, refreshToken, linkKey, ...Object.values(LINK)];
}

async function textOf(table: string) {
  return JSON.stringify(await api.database.query(`select * from ${table}`));
}

async function everyStoredValue(): Promise<string[]> {
  const tables = await api.database.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rows = await Promise.all(
    tables.map(({ tablename }) => api.database.query(`table ${tablename}`)),
  );
  return rows.flat().flatMap((row) => Object.values(row).map(String));
}

const foundIn = (text: string, secrets: string[]) => secrets.filter((one) => text.includes(one));

test("the server's database and settings cannot open a drive link", async () => {
  const { email, linkKey, link } = await api.newUserWithLink();
  await api.signIn(email);
  const stolen = [...(await everyStoredValue()), TOKEN_SECRET, DRIVE_LINK_KEY];

  // The last field of an Argon2 hash is 32 bytes in base64, just as a key is.
  const keys = stolen.flatMap((value) => value.split('$'));
  const opens = (key: string) => ['', ...stolen].some((data) => unseal(link.sealed, key, data));

  assert.ok(stolen.includes(link.sealed));
  assert.deepEqual([...keys, linkKey].filter(opens), [linkKey]);
});

test('a token alone never brings the link key', async () => {
  const { accessToken, refreshToken, linkKey } = await api.newUserWithLink();

  const answers = [await api.getLink(accessToken), await api.refresh(refreshToken)];

  assert.deepEqual(foundIn(JSON.stringify(answers), [linkKey]), []);
});

test('a copy of the database holds no password, token, key or link', async () => {
  const secrets = await secretsOfNewUser();

  assert.deepEqual(foundIn((await everyStoredValue()).join(), secrets), []);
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

test('no log line holds a password, token, key or link', async () => {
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
