import type { Amount } from './amount';
import { type Day, type DayRange, financialYearOf, shiftMonths } from './day';
import { foldForSearch, withoutSpaces } from './search-text';

export interface MonthTotal {
  currency: string;
  /** Its first day, or null for the documents that have no date. */
  month: Day | null;
  amount: Amount;
  count: number;
}

export interface SpendingYear extends DayRange {
  total: Amount;
  /** Always twelve, from April. */
  months: { month: Day; amount: Amount }[];
}

/** What was spent in one currency. */
export interface Spending {
  currency: string;
  count: number;
  total: Amount;
  /** The financial years that have an amount, the earliest first. */
  years: SpendingYear[];
  undated: Pick<MonthTotal, 'amount' | 'count'> | null;
}

export interface MerchantTotal {
  name: string;
  amount: Amount;
}

const MERCHANTS_SHOWN = 5;

/** "2025–26" */
export function nameOfYear({ from, to }: DayRange): string {
  return `${from.slice(0, 4)}–${to.slice(2, 4)}`;
}

function sumOf(items: { amount: Amount }[]): Amount {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}

function groupByYear(totals: MonthTotal[]): SpendingYear[] {
  const amounts = new Map(totals.map(({ month, amount }) => [month, amount]));
  const aprils = totals.flatMap(({ month }) => (month ? financialYearOf(month).from : []));
  return [...new Set(aprils)].sort().map((april) => {
    const months = Array.from({ length: 12 }, (_, index) => {
      const month = shiftMonths(april, index);
      return { month, amount: amounts.get(month) ?? 0 };
    });
    return { ...financialYearOf(april), months, total: sumOf(months) };
  });
}

/** The currency of the most documents comes first. */
export function groupByCurrency(totals: MonthTotal[]): Spending[] {
  return [...new Set(totals.map(({ currency }) => currency))]
    .map((currency) => {
      const own = totals.filter((total) => total.currency === currency);
      return {
        currency,
        count: own.reduce((sum, { count }) => sum + count, 0),
        total: sumOf(own),
        years: groupByYear(own),
        undated: own.find(({ month }) => month === null) ?? null,
      };
    })
    .sort((a, b) => b.count - a.count);
}

/** "D Mart" and "DMart" are one merchant. */
export function largestMerchants(totals: MerchantTotal[]): MerchantTotal[] {
  const merchants = new Map<string, MerchantTotal>();
  for (const { name, amount } of totals) {
    const key = withoutSpaces(foldForSearch(name));
    const known = merchants.get(key) ?? { name, amount: 0 };
    merchants.set(key, { name: known.name, amount: known.amount + amount });
  }
  return [...merchants.values()].sort((a, b) => b.amount - a.amount).slice(0, MERCHANTS_SHOWN);
}
