import pLimit from 'p-limit';

type Task<Result> = (signal: AbortSignal) => Promise<Result>;

/** Runs one task at a time. */
export function createTaskQueue() {
  const enqueue = pLimit(1);
  let controller = new AbortController();
  let waiting: Promise<void> | null = null;

  const run = <Result>(task: Task<Result>): Promise<Result> => enqueue(task, controller.signal);

  /** Tells the task under way, and all that are waiting, to stop. Later tasks still wait for them. */
  function abort(): void {
    controller.abort();
    controller = new AbortController();
    waiting = null;
  }

  function preempt<Result>(task: Task<Result>): Promise<Result> {
    abort();
    return run(task);
  }

  /** For a task that is asked for again and again: all who ask before it begins share one run. */
  function coalesce(task: Task<void>): Promise<void> {
    waiting ??= run((signal) => {
      if (!signal.aborted) waiting = null;
      return task(signal);
    });
    return waiting;
  }

  return { run, preempt, coalesce, abort };
}

/** Enough to keep a link busy while one request waits for its reply. */
export const CONCURRENCY = 3;

/**
 * Works through the items in order, a few at a time. After a failure it starts no more, and waits
 * for those under way before it rejects, so that no work outlives the sync that began it.
 */
export async function forEachConcurrently<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const remaining = items.values();
  const errors: unknown[] = [];

  async function worker() {
    for (const item of remaining) {
      if (errors.length > 0) return;
      await work(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, worker));
  if (errors.length > 0) throw errors[0];
}
