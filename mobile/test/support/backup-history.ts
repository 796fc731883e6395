import { setImmediate as settle } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { readFailure, writeFailure } from '@/api/webdav/failures';
import { DriveError, RateLimitError } from '@/domain/errors/drive-error';
import type { DriveCall } from '../fakes/fake-drives';
import { OWNER, type Phone, STRANGER, type World } from './backup-world';
import type { SeededRandom } from './seeded-random';

interface History {
  world: World;
  phones: Phone[];
  random: SeededRandom;
  steps: number;
  /** What the user does on a phone. */
  act: (phone: Phone) => Promise<void>;
  afterEachStep?: () => Promise<void>;
}

const WRITES: DriveCall['method'][] = [
  'prepare',
  'startUpload',
  'putChunk',
  'putManifest',
  'delete',
];

/** The error that the WebDAV client makes of this status. */
function errorFor(status: number, { method }: DriveCall): DriveError {
  if (status === 429) return new RateLimitError(2000);
  return (WRITES.includes(method) ? writeFailure : readFailure)(status);
}

/** The user agrees only to the household's own drive. */
async function turnOnIfOurs(world: World, { backup }: Phone) {
  const drive = await backup.previewDrive();
  if (world.drive.link.address.includes(drive.host)) await backup.turnOn(drive);
}

/**
 * Plays one random history. Every request to the drive waits until it is picked, so the phones'
 * runs interleave in any order, and a killed app's request can still arrive long afterwards.
 */
export async function playHistory({ world, phones, random, steps, act, afterEachStep }: History) {
  const requests: { call: DriveCall; send: () => void; fail: (error: DriveError) => void }[] = [];
  const cut = () => new DriveError('offline');
  let losesReply = false;

  const hooks = phones.flatMap(({ drives }) => [
    drives.beforeCall(
      (call) => new Promise<void>((send, fail) => requests.push({ call, send, fail })),
    ),
    drives.afterCall(() => (losesReply ? Promise.reject(cut()) : null)),
  ]);
  const anyRequest = () => requests.splice(random.fraction() * requests.length, 1)[0];

  async function loseReply() {
    losesReply = true;
    anyRequest()?.send();
    await settle();
    losesReply = false;
  }

  async function kill(phone: Phone) {
    phone.life.killAfter(random.integer(0, 40));
    anyRequest()?.send();
    await settle();
    await phone.relaunch();
  }

  function refuse() {
    const request = anyRequest();
    request?.fail(errorFor(random.pick([401, 429, 500, 503, 507]), request.call));
  }

  /** A drive under load fails several downloads in a row. */
  function check({ backup, drives }: Phone) {
    let failures = random.pick([0, 4]);
    const stop = drives.beforeCall((call) => {
      const isPageDownload = call.method === 'download' && call.target?.startsWith('pages/');
      if (isPageDownload && failures-- > 0) throw errorFor(random.pick([500, 503]), call);
    });
    hooks.push(stop);
    void backup.checkBackup().catch(() => null);
  }

  async function signIn(phone: Phone, login: typeof OWNER) {
    await phone.accounts.signIn(login);
    void phone.backup.linkChanged();
  }

  /** What a user does who finds that backup is not running. */
  async function backUp(phone: Phone) {
    phone.clock.advance(1000);
    if (phone.settings.getState().backupEnabled)
      return void phone.backup.retryFailed().catch(() => null);
    if (phone.session.getState().email !== OWNER.email) await signIn(phone, OWNER);
    void turnOnIfOurs(world, phone).catch(() => null);
  }

  const moveClock = ({ clock }: Phone) =>
    clock.setTo(clock.now() + random.pick([-2, 2, 20]) * millisecondsInDay);

  const eventsByWeight: [number, (phone: Phone) => unknown][] = [
    [260, () => anyRequest()?.send()],
    [10, () => anyRequest()?.fail(cut())],
    [10, refuse],
    [10, loseReply],
    [5, () => world.drive.dropAfter(random.pick([20, 400, 40_000]))],
    [36, act],
    [20, backUp],
    [5, check],
    [3, ({ restorer }) => void restorer.preview().then(restorer.restore)],
    [1, (phone) => signIn(phone, STRANGER)],
    [4, kill],
    [2, moveClock],
  ];
  const events = eventsByWeight.flatMap(([weight, event]) =>
    Array<typeof event>(weight).fill(event),
  );

  for (let step = 0; step < steps; step += 1) {
    await random.pick(events)(random.pick(phones));
    await settle();
    await afterEachStep?.();
  }

  hooks.forEach((remove) => remove());
  world.drive.dropAfter(Infinity);
  requests.forEach(({ send }) => send());
  await settle();
}
