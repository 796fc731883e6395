import { premiumStatus } from '@/domain/entitlement';
import type { Billing, Subscription } from '@/services/billing';
import type { Clock } from '@/services/system';
import type { SettingsStore } from './settings-store';

export type Premium = ReturnType<typeof createPremium>;

interface Dependencies {
  billing: Billing;
  settings: SettingsStore;
  clock: Clock;
}

const LONGEST_WAIT_AFTER_A_TAP_MS = 700;

/** Keeps the stored entitlement in step with the app store. A failure leaves it as it was. */
export function createPremium({ billing, settings, clock }: Dependencies) {
  const status = () => premiumStatus(settings.getState().entitlement, clock.now());

  async function record(subscription: Subscription | null): Promise<void> {
    const known = subscription ?? settings.getState().entitlement;
    if (!known) return;
    await settings.update({
      entitlement: { ...known, isPremium: subscription !== null, lastVerifiedAt: clock.now() },
    });
  }

  async function verify(): Promise<void> {
    try {
      await record(await billing.currentEntitlement());
    } catch {
      // With no answer from the store, what is stored holds until it expires.
    }
  }

  return {
    status,
    verify,

    /** Asks the store before declaring a lapse, since the subscription may have renewed. */
    async isActive(): Promise<boolean> {
      if (status() === 'lapsed') await verify();
      return status() === 'active';
    },

    /** The same for a user who is waiting: a slow store's answer is recorded when it comes. */
    async isActiveForTap(): Promise<boolean> {
      if (status() === 'lapsed') {
        const timeout = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_AFTER_A_TAP_MS));
        await Promise.race([verify(), timeout]);
      }
      return status() === 'active';
    },

    /** False when the user cancels. */
    async buy(productId: string): Promise<boolean> {
      const subscription = await billing.buy(productId);
      if (subscription) await record(subscription);
      return subscription !== null;
    },

    /** False when the store knows of no current subscription. */
    async restorePurchases(): Promise<boolean> {
      await record(await billing.restorePurchases());
      return status() === 'active';
    },
  };
}
