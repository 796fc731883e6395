import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test, type TestContext } from 'node:test';
import type { Link } from '../bench/backup/links';
import { startProxy } from '../bench/backup/proxy';
import { listen, LOOPBACK } from '../drive/local-drive';

async function setUp(t: TestContext, cuts?: Link['cuts']) {
  const sink = createServer((socket) => socket.resume());
  const drive = {
    address: `http://${LOOPBACK}:${await listen(sink)}/`,
    username: '',
    password: '',
  };
  const proxy = await startProxy(
    drive,
    { bitsPerSecond: Infinity, roundTripMs: 0, speedUp: 1, cuts },
    1,
  );
  t.after(() => {
    proxy.stop();
    sink.close();
  });

  const open = () => connect(Number(new URL(proxy.link.address).port), LOOPBACK).resume();
  // A cut can show as an error, and is a close all the same.
  const send = (bytes: number) => once(open().end(Buffer.alloc(bytes)), 'close').catch(() => {});
  return { proxy, open, send };
}

test('a steady link counts every byte', async (t) => {
  const { proxy, send } = await setUp(t);
  await send(100_000);
  assert.equal(proxy.measure().bytesUp, 100_000);
});

test('cuts come, on average, as far apart as the link says', async (t) => {
  const { proxy, send } = await setUp(t, { meanBytes: 1000, drops: 'one connection' });
  for (let connection = 0; connection < 300; connection++) await send(50_000);
  const { bytesUp, cuts } = proxy.measure();
  assert(Math.abs(bytesUp / cuts - 1000) < 150, `${bytesUp} bytes in ${cuts} cuts`);
});

test('a cut of every connection takes the idle ones too', async (t) => {
  const { proxy, open, send } = await setUp(t, { meanBytes: 1000, drops: 'every connection' });
  const idle = open();
  await once(idle, 'connect');
  await Promise.all([once(idle, 'close'), send(50_000)]);
  assert.equal(proxy.measure().cuts, 1);
});
