import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resetPasswordSchema } from '@paperpeti/contract';

const { email, code, password } = resetPasswordSchema.shape;

for (const [field, typed, read] of [
  [email, ' Asha+Bills@Example.co.in\n', 'asha+bills@example.co.in'],
  [code, ' 012 345 ', '012345'],
  [code, '012-345', '012345'],
  [password, ' spaces count ', ' spaces count '],
] as const) {
  test(`${JSON.stringify(typed)} is read as "${read}"`, () => {
    assert.equal(field.parse(typed), read);
  });
}

for (const [field, typed, rule] of [
  [email, '  ', 'email_missing'],
  [email, 'asha@gmail', 'email_invalid'],
  [code, '12345', 'code_invalid'],
  [password, 'seven77', 'password_too_short'],
  [password, 'x'.repeat(129), 'password_too_long'],
] as const) {
  test(`"${typed.slice(0, 50)}" is refused as ${rule}`, () => {
    assert.equal(field.safeParse(typed).error?.issues[0]?.message, rule);
  });
}
