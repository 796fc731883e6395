import pLimit from 'p-limit';

type Work<Result> = (signal: AbortSignal) => Promise<Result>;

/** Runs one piece of work at a time. */
export function createTurns() {
  const enqueue = pLimit(1);
  let stopper = new AbortController();
  let shared: Promise<void> | null = null;

  const take = <Result>(work: Work<Result>): Promise<Result> => enqueue(work, stopper.signal);

  /** Tells the work under way, and all that is waiting, to stop. Later turns still wait for it. */
  function interrupt(): void {
    stopper.abort();
    stopper = new AbortController();
    shared = null;
  }

  function takeOver<Result>(work: Work<Result>): Promise<Result> {
    interrupt();
    return take(work);
  }

  /** For work that is asked for again and again: all who ask before it begins share one turn. */
  function share(work: Work<void>): Promise<void> {
    shared ??= take((signal) => {
      if (!signal.aborted) shared = null;
      return work(signal);
    });
    return shared;
  }

  return { take, takeOver, share, interrupt };
}
