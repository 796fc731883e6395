import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type {
  AppPhase,
  BackgroundSchedule,
  Clock,
  Connection,
  Crypto,
  Lifecycle,
  Network,
  WakeLock,
} from '@/services/system';
import { seededRandom } from '../support/seeded-random';
import { createListeners } from './listeners';

/** Stands still until it is moved. */
export function createFakeClock(start = new Date(2026, 5, 15, 12).getTime()) {
  let now = start;
  let uptime = 0;
  const clock: Clock = { now: () => now, uptime: () => uptime };
  return {
    ...clock,
    advance(milliseconds: number) {
      now += milliseconds;
      uptime += milliseconds;
    },
    /** What the user does in the phone's settings, and what sleep looks like: uptime stays put. */
    setTo(time: number | Date) {
      now = Number(time);
    },
  };
}

/** Real SHA-256, and ids that repeat from run to run. Two phones need two seeds. */
export function createFakeCrypto(seed = 1): Crypto {
  const random = seededRandom(seed);
  return {
    randomId: () =>
      bytesToHex(random.bytes(15)).replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
    sha256: async (bytes) => bytesToHex(sha256(bytes)),
  };
}

export function createFakeLifecycle() {
  const listeners = createListeners<AppPhase>();
  let phase: AppPhase = 'active';
  const lifecycle: Lifecycle = { phase: () => phase, onChange: listeners.add };
  return {
    ...lifecycle,
    enter(next: AppPhase) {
      phase = next;
      listeners.emit(next);
    },
  };
}

export function createFakeNetwork() {
  const listeners = createListeners<Connection>();
  let connection: Connection = 'wifi';
  const network: Network = { connection: async () => connection, onChange: listeners.add };
  return {
    ...network,
    switchTo(next: Connection) {
      connection = next;
      listeners.emit(next);
    },
  };
}

export function createFakeBackgroundSchedule() {
  let enabled = false;
  const schedule: BackgroundSchedule = {
    async setEnabled(next) {
      enabled = next;
    },
  };
  return { ...schedule, isEnabled: () => enabled };
}

export function createFakeWakeLock() {
  const holders = new Set<string>();
  const wakeLock: WakeLock = {
    setHeld: (holder, isHeld) => void (isHeld ? holders.add(holder) : holders.delete(holder)),
  };
  return { ...wakeLock, isHeld: () => holders.size > 0 };
}
