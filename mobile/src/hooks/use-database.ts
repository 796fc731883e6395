import {
  CancelledError,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { Database, Topic } from '@/db/database';
import { ROWS_PER_FETCH } from '@/db/search';
import type { Sql } from '@/services/sql';
import { useApp } from './use-app';

/** The topic whose writes outdate the query, then its name and everything that it depends on. */
type Key = [Topic, string, ...unknown[]];

/** Passes over a read that nobody is waiting for any more, so fast typing builds up no queue. */
function readIfWanted<Result>(
  db: Database,
  signal: AbortSignal,
  read: (sql: Sql) => Promise<Result>,
) {
  return db.read(async (sql) => {
    if (signal.aborted) throw new CancelledError();
    return read(sql);
  });
}

/** When the key changes, the last result stays on screen until the next is in, so nothing flickers. */
export function useRead<Result>(queryKey: Key, read: (sql: Sql) => Promise<Result>) {
  const { db } = useApp();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => readIfWanted(db, signal, read),
    placeholderData: keepPreviousData,
  });
}

export function usePagedRead<Row>(
  queryKey: Key,
  readAfter: (sql: Sql, last: Row | null) => Promise<Row[]>,
) {
  const { db } = useApp();
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      readIfWanted(db, signal, (sql) => readAfter(sql, pageParam as Row | null)),
    initialPageParam: null as Row | null,
    getNextPageParam: (rows) => (rows.length === ROWS_PER_FETCH ? rows.at(-1) : undefined),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });

  const loadMore = () => {
    // Cancelling a reload that a write has started would leave the rows above out of date.
    if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
  };
  return { result, loadMore };
}
