import assert from 'node:assert/strict';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { after, before, test } from 'node:test';

import { answerTo, newEmail, PASSWORD, requestsTo, startApi, times } from './support/requests';
import { spawnServer } from './support/server-process';
import { startSmtpInbox } from './support/smtp-inbox';
import { createTestDatabase, type TestDatabase } from './support/test-database';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

test('the server will not start without a secret, and says which', async () => {
  const { firstLine, exitCode } = await spawnServer(database.url, { TOKEN_SECRET: '' });

  assert.match(firstLine, /TOKEN_SECRET must be/);
  assert.equal(await exitCode, 1);
});

test('the release server mails reset codes over SMTP', async (t) => {
  const inbox = await startSmtpInbox();
  t.after(inbox.stop);
  const server = await spawnServer(database.url, { SMTP_URL: inbox.url });
  t.after(server.stop);
  const api = requestsTo(server.url);
  const { email } = await api.newUser();

  const [mail] = await Promise.all([inbox.nextMail(), api.askForCode(email)]);

  assert.match(mail, RegExp(`From: Paperpeti .*To: ${email}.*Your code is \\d{6}`, 's'));
});

test('the server exits cleanly when told to stop', async () => {
  const server = await spawnServer(database.url);

  assert.equal(await server.stop(), 0);
});

test('a request under way is answered before the server stops', async () => {
  const api = await startApi({ sharedDatabase: database });
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const call = request(`${api.url}/auth/register`, { method: 'POST', headers, agent: false });
  await once(call, 'continue');

  const stopped = api.stop();
  call.end(JSON.stringify({ email: newEmail(), password: PASSWORD }));

  const [response] = (await once(call, 'response')) as [IncomingMessage];
  assert.equal(response.resume().statusCode, 201);
  await stopped;
});

test('copies that start together on an empty database serve the same accounts', async (t) => {
  const sharedDatabase = await createTestDatabase();
  t.after(() => sharedDatabase.drop());
  const email = newEmail();

  const copies = await times(3, () => startApi({ sharedDatabase }));
  copies.forEach((copy) => t.after(copy.stop));

  const answers = await Promise.all(copies.map((copy) => copy.register(email)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('the health route fails once the database is gone', async (t) => {
  const api = await startApi();
  t.after(api.stop);
  assert.equal((await answerTo(api.http.get('/health'))).status, 200);

  await api.database.drop();

  assert.equal((await answerTo(api.http.get('/health'))).status, 503);
});
