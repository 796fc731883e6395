import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { ErrorCode, Rule } from '@paperpeti/contract';
import { type Api, answerTo, startApi } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

const BODIES: [kind: string, body: string, code: ErrorCode, rule?: Rule][] = [
  ['cut short', '{"email": "asha@exa', 'invalid_input'],
  ['that is a list', '[]', 'invalid_input'],
  ['with no fields', '{}', 'invalid_input', 'email_missing'],
  ['with an object for an email', '{"email": {}}', 'invalid_input', 'email_missing'],
  [
    'with a NUL in the email',
    '{"email": "a\\u0000@example.com"}',
    'invalid_input',
    'email_invalid',
  ],
  [
    'with a number for a password',
    '{"email": "a@example.com", "password": 1}',
    'invalid_input',
    'password_missing',
  ],
  ['the size of a small photo', JSON.stringify({ email: 'x'.repeat(50_000) }), 'too_large'],
];

for (const path of ['/auth/register', '/auth/login']) {
  for (const [kind, body, code, rule] of BODIES) {
    test(`${path} refuses a body ${kind} and says why`, async () => {
      const { outcome, values } = await answerTo(api.http.post(path).type('json').send(body));

      assert.deepEqual([outcome, values?.rule], [code, rule]);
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
