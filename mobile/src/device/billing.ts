import { Problem } from '@/domain/problem';
import type { Billing } from '@/services/billing';

const NO_STORE =
  'Premium cannot be bought in this version, as it is not connected to an app store. Look for an update.';

/** No store is connected, so nobody is granted premium. docs/releasing.md says how to connect one. */
export function createBilling(): Billing {
  const refuse = () => Promise.reject(new Problem(NO_STORE));
  return { getPlans: refuse, buy: refuse, restorePurchases: refuse, currentEntitlement: refuse };
}
