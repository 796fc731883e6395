import assert from 'node:assert/strict';
import { test } from 'node:test';

import { seal, unseal } from '../src/services/sealing';

const KEY = Buffer.alloc(32, 'key');

test('sealed text opens for its owner', () => {
  assert.equal(unseal(KEY, 'asha', seal(KEY, 'asha', 'गुप्त')), 'गुप्त');
});

test("a sealed link copied into another account's row does not open", () => {
  assert.throws(() => unseal(KEY, 'ravi', seal(KEY, 'asha', 'secret')), /authenticate/);
});

test('a changed byte is noticed', () => {
  const bytes = Buffer.from(seal(KEY, 'asha', 'secret'), 'base64');

  bytes.writeUInt8(bytes.readUInt8(12) ^ 1, 12);

  assert.throws(() => unseal(KEY, 'asha', bytes.toString('base64')), /authenticate/);
});

test('the same text never seals the same way twice', () => {
  assert.notEqual(seal(KEY, 'asha', 'secret'), seal(KEY, 'asha', 'secret'));
});
