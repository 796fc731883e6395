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
