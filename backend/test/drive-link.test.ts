import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { sessionReply } from '@paperpeti/contract';
import { type Api, LINK, sealedLinkOf, startApi } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

test('a drive linked on one phone is there on the next', async () => {
  const { email, link } = await api.newUserWithLink();

  const nextPhone = sessionReply.parse((await api.signIn(email)).data);

  assert.deepEqual((await api.getLink(nextPhone.accessToken)).data, link);
});

test("one user never reads another's link", async () => {
  await api.newUserWithLink();
  const stranger = await api.newUser();

  const { outcome, data } = await api.getLink(stranger.accessToken);

  assert.deepEqual([outcome, data], ['ok', null]);
});

test("one user's changes never touch another's link", async () => {
  const owner = await api.newUserWithLink();
  const stranger = await api.newUser();

  await api.setLink(stranger.accessToken, { ...sealedLinkOf(stranger), email: owner.email });
  await api.removeLink(stranger.accessToken);

  assert.deepEqual((await api.getLink(owner.accessToken)).data, owner.link);
});

for (const [kind, body] of Object.entries({
  'in the clear': LINK,
  'that is not base64': { sealed: JSON.stringify(LINK) },
  'too short to be sealed': { sealed: 'AAAA' },
})) {
  test(`a link ${kind} is refused, and the earlier link is kept`, async () => {
    const { accessToken, link } = await api.newUserWithLink();

    const { outcome } = await api.setLink(accessToken, body);

    assert.equal(outcome, 'invalid_input');
    assert.deepEqual((await api.getLink(accessToken)).data, link);
  });
}

test('the phone is told not to cache the link', async () => {
  const { accessToken } = await api.newUserWithLink();

  const response = await api.http.get('/drive-link').auth(accessToken, { type: 'bearer' });

  assert.equal(response.get('Cache-Control'), 'no-store');
});
