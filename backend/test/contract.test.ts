import assert from 'node:assert/strict';
import { test } from 'node:test';

import { driveLinkSchema, resetPasswordSchema } from '@paperpeti/contract';

const { address, username, password: appPassword } = driveLinkSchema().shape;
const { email, code, password } = resetPasswordSchema.shape;

for (const [field, typed, read] of [
  [email, ' Asha+Bills@Example.co.in\n', 'asha+bills@example.co.in'],
  [code, ' 012 345 ', '012345'],
  [code, '012-345', '012345'],
  [password, ' spaces count ', ' spaces count '],
  [appPassword, 'abcde-fghij \n', 'abcde-fghij'],
  [address, 'cloud.example.com', 'https://cloud.example.com/'],
  [address, 'nas.example.com:5006/home', 'https://nas.example.com:5006/home/'],
  [address, ' Https://Cloud.Example.com:443/Dav// ', 'https://cloud.example.com/Dav/'],
  [address, 'https://example.com/My Papers', 'https://example.com/My%20Papers/'],
  [address, 'https://example.com/My%20Papers/', 'https://example.com/My%20Papers/'],
] as const) {
  test(`${JSON.stringify(typed)} is read as "${read}"`, () => {
    assert.equal(field.parse(typed), read);
  });
}

for (const [field, typed, reason] of [
  [email, '  ', /Enter your email address/],
  [email, 'asha@gmail', /like name@example.com/],
  [code, '12345', /6-digit code/],
  [password, 'seven77', /at least 8 characters/],
  [password, 'x'.repeat(129), /up to 128 characters/],
  [username, 'asha:rao', /colon/],
  [address, '', /Enter your drive address/],
  [address, 'my drive', /drive address like/],
  [address, 'https//cloud.example.com', /drive address like/],
  [address, 'asha@example.com', /user name and password out/],
  [address, 'http://cloud.example.com', /must start with https/],
  [address, 'ftp://cloud.example.com', /must start with https/],
  [address, 'https://cloud.example.com/apps/files/?dir=/', /WebDAV address/],
  [address, `example.com/${'आ'.repeat(200)}`, /too long/],
] as const) {
  test(`"${typed.slice(0, 50)}" is refused with its cause`, () => {
    assert.match(field.safeParse(typed).error?.issues[0]?.message ?? '', reason);
  });
}

test("a developer's own http:// drive can be allowed", () => {
  const { shape } = driveLinkSchema({ allowHttp: true });

  assert.equal(shape.address.parse('http://localhost:4001'), 'http://localhost:4001/');
});
