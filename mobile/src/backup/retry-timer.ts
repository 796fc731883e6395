import { millisecondsInMinute } from 'date-fns/constants';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 15 * millisecondsInMinute;

/** Waits twice as long before each retry, until it is reset. */
export function createRetryTimer(retry: () => void) {
  let waitMs = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(retry, waitMs);
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    },
    reset() {
      clearTimeout(timer);
      waitMs = FIRST_WAIT_MS;
    },
  };
}
