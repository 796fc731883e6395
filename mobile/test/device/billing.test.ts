import { createBilling } from '@/device/billing';
import { errorMessage } from '@/domain/errors/user-error';

const billing = createBilling();

test.each<[string, () => Promise<unknown>]>([
  ['listing plans', () => billing.getPlans()],
  ['buying', () => billing.buy('yearly')],
  ['restoring purchases', () => billing.restorePurchases()],
  ['checking for premium', () => billing.currentEntitlement()],
])('%s says that no store is connected', async (_action, act) => {
  expect(await act().catch(errorMessage)).toMatch('not connected to an app store');
});
