import { setImmediate as settle } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { DriveError } from '@/domain/errors/drive-error';
import type { Phone, World } from './backup-world';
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

/**
 * Plays one random history. Every request to the drive waits until it is picked, so the phones'
 * runs interleave in any order, and a killed app's request can still arrive long afterwards.
 */
export async function playHistory({ world, phones, random, steps, act, afterEachStep }: History) {
  const requests: { send: () => void; fail: (error: DriveError) => void }[] = [];
  const cut = () => new DriveError('offline');
  let losesReply = false;

  const hooks = phones.flatMap(({ drives }) => [
    drives.beforeCall(() => new Promise<void>((send, fail) => requests.push({ send, fail }))),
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

  const moveClock = ({ clock }: Phone) =>
    clock.setTo(clock.now() + random.pick([-2, 2, 20]) * millisecondsInDay);

  const eventsByWeight: [number, (phone: Phone) => unknown][] = [
    [130, () => anyRequest()?.send()],
    [8, () => anyRequest()?.fail(cut())],
    [2, () => anyRequest()?.fail(new DriveError('busy'))],
    [8, loseReply],
    [4, () => world.drive.dropAfter(random.pick([20, 400, 40_000]))],
    [22, act],
    [10, ({ backup }) => void backup.retryFailed().catch(() => null)],
    [1, ({ backup }) => void backup.checkBackup().catch(() => null)],
    [4, ({ restorer }) => void restorer.restore()],
    [3, kill],
    [1, moveClock],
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
