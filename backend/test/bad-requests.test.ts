import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { type Api, answerTo, startApi } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

const BODIES = [
  ['cut short', '{"email": "asha@exa', 400, /not valid JSON/],
  ['that is a list', '[]', 400, /must be a JSON object/],
  ['with no fields', '{}', 400, /Enter your email address/],
  ['with an object for an email', '{"email": {}, "password": "x"}', 400, /Enter your email/],
  ['with a NUL in the email', '{"email": "a\\u0000@example.com"}', 400, /email address like/],
  ['with a number for a password', '{"email": "a@example.com", "password": 1}', 400, /password/],
  ['the size of a small photo', JSON.stringify({ email: 'x'.repeat(50_000) }), 413, /too large/],
] as const;

for (const path of ['/auth/register', '/auth/login']) {
  for (const [kind, body, expectedStatus, reason] of BODIES) {
    test(`${path} refuses a body ${kind} and says why`, async () => {
      const { status, message } = await answerTo(api.http.post(path).type('json').send(body));

      assert.equal(status, expectedStatus);
      assert.match(message ?? '', reason);
    });
  }
}

for (const headers of [
  { 'Content-Type': 'image/jpeg' },
  { 'Content-Type': 'application/json; charset=latin1' },
  { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
]) {
  test(`a body sent as ${Object.values(headers).join(', ')} is refused`, async () => {
    const call = api.http.post('/auth/refresh').set(headers).send('{"refreshToken": "x"}');

    assert.equal((await answerTo(call)).status, 400);
  });
}

for (const path of ['/photos', '/%E0%A4%A']) {
  test(`${path} is not found`, async () => {
    assert.equal((await answerTo(api.http.get(path))).status, 404);
  });
}
