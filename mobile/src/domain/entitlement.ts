import { t } from '@/i18n';
import { dayOf, formatDay } from './day';

export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: number | null;
  lastVerifiedAt: number;
}

export type PremiumStatus = 'free' | 'active' | 'lapsed';

/** Someone who has never subscribed has no entitlement at all. */
export function premiumStatus(entitlement: Entitlement | null, now: number): PremiumStatus {
  if (entitlement === null) return 'free';
  return entitlement.isPremium && now < (entitlement.expiresAt ?? Infinity) ? 'active' : 'lapsed';
}

export function describeEntitlement(entitlement: Entitlement | null, now: number): string {
  const status = premiumStatus(entitlement, now);
  if (status !== 'active') return status === 'free' ? t('Free plan') : t('Ended');
  return entitlement?.expiresAt
    ? t('Until {date}', { date: formatDay(dayOf(entitlement.expiresAt)) })
    : t('On');
}

/** How much less a year costs than twelve months, in percent. Rounded down, so it never overstates. */
export function yearlySaving(yearly: number, monthly: number): number {
  const twelveMonths = 12 * monthly;
  return twelveMonths > yearly ? Math.floor((100 * (twelveMonths - yearly)) / twelveMonths) : 0;
}
