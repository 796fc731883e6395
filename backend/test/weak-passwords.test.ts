import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { storedFormOf } from '../src/services/passwords';
import { type Api, newEmail, startApi } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

for (const password of [
  'password',
  '12345678',
  '        ',
  '  password  ',
  'ｐａｓｓｗｏｒｄ',
  'P@ssw0rd!',
  'qwertyuiop',
  'aaaaaaaaaaaa',
  'paperpeti',
  'India@123',
  'Rahul1990',
  'Pooja#143',
  'priyasharma',
  'Rajesh@kumar',
  'Rahulsharma1',
  'JaiShriRam@108',
  '14/03/1985',
  '+91 98201 54367',
  '१२३४५६७८',
]) {
  test(`"${password}" is refused as a new password`, async () => {
    assert.equal((await api.register(newEmail(), password)).outcome, 'weak_password');
  });
}

for (const password of ['kavita.deshmukh@example.com', 'Kavita.Deshmukh', 'deshmukhkavita']) {
  test(`"${password}" is refused when it comes from the email`, async () => {
    const { outcome } = await api.register('kavita.deshmukh@example.com', password);

    assert.equal(outcome, 'weak_password');
  });
}

for (const password of ['kettle monsoon ladder', 'नीला आम पुरानी छतरी', 'xK9#mP2q']) {
  test(`"${password}" is accepted as a new password`, async () => {
    assert.equal((await api.register(newEmail(), password)).outcome, 'ok');
  });
}

test('a weak password that was set earlier still signs in', async () => {
  const { email } = await api.newUser();
  const { passwordHash } = await storedFormOf('password');
  await api.database.query('update accounts set password_hash = $1 where email = $2', [
    passwordHash,
    email,
  ]);

  assert.equal((await api.signIn(email, 'password')).outcome, 'ok');
});
