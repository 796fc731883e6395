import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deriveLinkKey } from '../src/services/passwords';
import { seal, unseal } from '../src/services/sealing';
import { newKey } from './support/test-server';

const KEY = newKey();

test('sealed text opens with its key', () => {
  assert.equal(unseal(seal('गुप्त', KEY), KEY), 'गुप्त');
});

test('a changed byte is noticed', () => {
  const bytes = Buffer.from(seal('secret', KEY), 'base64');

  bytes.writeUInt8(bytes.readUInt8(12) ^ 1, 12);

  assert.equal(unseal(bytes.toString('base64'), KEY), null);
});

test('the same text never seals the same way twice', () => {
  assert.notEqual(seal('secret', KEY), seal('secret', KEY));
});

test('link keys are derived as they always were, so stored links still open', async () => {
  const key = await deriveLinkKey('काग़ज़', '00000000-0000-4000-8000-000000000000');

  assert.equal(key, 'ayIZBtch+AnPFDgZH5IDKjpn8p4WPvxmZFu7udNPYFY=');
});
