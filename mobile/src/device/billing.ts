import { UserError } from '@/domain/errors/user-error';
import type { Billing } from '@/services/billing';

/** No store is connected, so nobody is granted premium. docs/releasing.md says how to connect one. */
export function createBilling(): Billing {
  const refuse = () => Promise.reject(new UserError('no_store'));
  return { getPlans: refuse, buy: refuse, restorePurchases: refuse, currentEntitlement: refuse };
}
