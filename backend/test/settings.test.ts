import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../src/config/settings';
import { ENVIRONMENT } from './support/server-process';

test('optional settings that are left blank take their defaults', () => {
  const { port, trustedProxies } = readSettings({ ...ENVIRONMENT, PORT: '' });

  assert.deepEqual({ port, trustedProxies }, { port: 4000, trustedProxies: 0 });
});

for (const name of Object.keys(ENVIRONMENT)) {
  test(`${name} has no default`, () => {
    assert.throws(
      () => readSettings({ ...ENVIRONMENT, [name]: undefined }),
      RegExp(`${name} must`),
    );
  });
}

for (const [name, value] of Object.entries({
  DATABASE_URL: 'mysql://root:hunter2@db.example.com',
  TOKEN_SECRET: 'change-me',
  DRIVE_LINK_KEY: 'dG9vIHNob3J0',
  SMTP_URL: 'mail.example.com',
  MAIL_FROM: 'Paperpeti',
  PORT: '99999',
  TRUSTED_PROXIES: 'true',
})) {
  test(`a wrong ${name} is named without quoting its value`, () => {
    assert.throws(
      () => readSettings({ ...ENVIRONMENT, [name]: value }),
      ({ message }: Error) => message.startsWith(`${name} must`) && !message.includes(value),
    );
  });
}
