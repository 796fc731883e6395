import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { readDocuments } from '@/db/documents';
import type { FitOptions } from '@/export/fit/fit-pages';
import type { PreparedFile } from '@/export/page-sharing';
import { useRead } from './use-database';

/** In the order of `ids`, without any that have been deleted. */
export function useLiveDocuments(ids: string[]) {
  return useRead(['library', 'documents', ids], async (sql) => {
    const records = await readDocuments(sql, ids);
    return records.filter(({ deletedAt }) => deletedAt === null);
  });
}

interface Progress {
  key: string;
  fraction?: number;
  readableBytes?: number;
}

/** Makes the file again whenever `inputs` change, and stops work on the one before. */
export function usePreparedFile(
  inputs: unknown[],
  prepare: (options: FitOptions) => Promise<PreparedFile>,
) {
  const key = JSON.stringify([useId(), inputs]);
  const [reported, setReported] = useState<Progress>({ key });

  const { data, error, refetch } = useQuery({
    queryKey: ['share', key],
    async queryFn({ signal }) {
      const report = (news: Partial<Progress>) => {
        if (!signal.aborted) setReported((old) => ({ ...(old.key === key && old), ...news, key }));
      };
      const prepared = await prepare({
        signal,
        onProgress: (fraction) => report({ fraction }),
        onUnreadable: (readableBytes) => report({ readableBytes }),
      });
      // Behind a function, since React's development build lists every byte that it finds in a prop.
      return () => prepared;
    },
  });

  const progress = reported.key === key ? reported : { key };
  return {
    key,
    query: { data, error, refetch },
    fraction: progress.fraction ?? 0,
    readableBytes: data ? data().readableBytes : (progress.readableBytes ?? null),
  };
}

export type Preparation = ReturnType<typeof usePreparedFile>;
