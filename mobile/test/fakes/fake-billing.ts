import { addMonths } from 'date-fns/addMonths';
import { UserError } from '@/domain/errors/user-error';
import type { Billing, Plan, Subscription } from '@/services/billing';
import type { Clock } from '@/services/system';

const PLANS: Plan[] = [
  { productId: 'premium.monthly', period: 'month', price: '₹79', amount: 79 },
  { productId: 'premium.yearly', period: 'year', price: '₹599', amount: 599 },
];

export type StoreMood = 'sells' | 'user_cancels' | 'refuses' | 'offline' | 'hangs';

export function createFakeBilling(clock: Clock) {
  let mood: StoreMood = 'sells';
  let subscription: Subscription | null = null;

  async function reachStore() {
    if (mood === 'hangs') await new Promise(() => undefined);
    if (mood === 'offline') throw new UserError('offline');
  }

  function subscribe(productId = 'premium.yearly'): Subscription {
    const months = productId === 'premium.monthly' ? 1 : 12;
    subscription = { productId, expiresAt: addMonths(clock.now(), months).getTime() };
    return subscription;
  }

  async function currentEntitlement() {
    await reachStore();
    return subscription && subscription.expiresAt > clock.now() ? subscription : null;
  }

  const billing: Billing = {
    currentEntitlement,
    restorePurchases: currentEntitlement,
    async getPlans() {
      await reachStore();
      return PLANS;
    },
    async buy(productId) {
      await reachStore();
      if (mood === 'refuses') throw new UserError('payment_declined');
      return mood === 'user_cancels' ? null : subscribe(productId);
    },
  };

  return {
    ...billing,
    /** A purchase or a renewal that the app has not heard of yet. */
    subscribe,
    refund() {
      subscription = null;
    },
    setMood(next: StoreMood) {
      mood = next;
    },
  };
}
