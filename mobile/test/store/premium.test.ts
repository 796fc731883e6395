import { millisecondsInDay } from 'date-fns/constants';
import { createPhone, createPremiumPhone } from '../support/test-phone';

test.each(['refuses', 'offline', 'user_cancels'] as const)(
  'a purchase that ends as "%s" grants nothing',
  async (mood) => {
    const phone = await createPhone();
    phone.billing.setMood(mood);

    await Promise.allSettled([phone.app.premium.buy('premium.monthly')]);

    expect(await phone.app.premium.isActive()).toBe(false);
  },
);

test('a store that cannot be reached leaves the entitlement as it was', async () => {
  const phone = await createPremiumPhone();
  phone.billing.setMood('offline');

  await phone.app.premium.verify();

  expect(await phone.app.premium.isActive()).toBe(true);
});

test.each([
  [364, true],
  [366, false],
])('offline, %i days into a yearly plan, premium is %s', async (days, active) => {
  const phone = await createPremiumPhone();
  phone.billing.setMood('offline');

  phone.clock.advance(days * millisecondsInDay);

  expect(await phone.app.premium.isActive()).toBe(active);
});

test('a subscription that renewed is not declared lapsed', async () => {
  const phone = await createPremiumPhone();
  phone.clock.advance(366 * millisecondsInDay);

  phone.billing.subscribe();

  expect(await phone.app.premium.isActive()).toBe(true);
});

test('a refund ends premium once the store is asked again', async () => {
  const phone = await createPremiumPhone();
  phone.billing.refund();

  await phone.app.premium.verify();

  expect(await phone.app.premium.isActive()).toBe(false);
});
