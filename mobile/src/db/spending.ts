import type { DayRange } from '@/domain/day';
import type { DocumentQuery } from '@/domain/search';
import {
  groupByCurrency,
  largestMerchants,
  type MerchantTotal,
  type MonthTotal,
  type Spending,
} from '@/domain/spending';
import type { Sql } from '@/services/sql';
import { matches } from './search-conditions';

export async function readSpending(sql: Sql, query: DocumentQuery): Promise<Spending[]> {
  const where = matches(query);
  const totals = await sql.all<MonthTotal>(
    `SELECT currency, substr(primary_date, 1, 8) || '01' AS month, sum(amount) AS amount, count(*) AS count
     FROM documents WHERE amount IS NOT NULL AND ${where.text} GROUP BY currency, month`,
    where.values,
  );
  return groupByCurrency(totals);
}

export async function listLargestMerchants(
  sql: Sql,
  query: DocumentQuery,
  currency: string,
  { from, to }: DayRange,
): Promise<MerchantTotal[]> {
  const where = matches(query);
  const totals = await sql.all<MerchantTotal>(
    `SELECT party AS name, sum(amount) AS amount FROM documents
     WHERE currency = ? AND primary_date BETWEEN ? AND ? AND amount > 0 AND party IS NOT NULL
       AND ${where.text} GROUP BY party`,
    [currency, from, to, ...where.values],
  );
  return largestMerchants(totals);
}
