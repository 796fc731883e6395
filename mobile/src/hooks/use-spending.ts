import { listLargestMerchants, readSpending } from '@/db/spending';
import type { DayRange } from '@/domain/day';
import type { DocumentQuery } from '@/domain/search';
import { useRead } from './use-database';

export function useSpending(query: DocumentQuery) {
  return useRead(['library', 'spending', query], (sql) => readSpending(sql, query));
}

export function useLargestMerchants(query: DocumentQuery, currency: string, year: DayRange) {
  const { data, isPlaceholderData } = useRead(
    ['library', 'merchants', query, currency, year.from],
    (sql) => listLargestMerchants(sql, query, currency, year),
  );
  // The last year's figures would stand for a moment under this one's title and currency.
  return isPlaceholderData ? [] : (data ?? []);
}
