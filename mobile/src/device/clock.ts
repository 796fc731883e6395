import type { Clock } from '@/services/system';

export function createClock(): Clock {
  return { now: () => Date.now(), uptime: () => performance.now() };
}
