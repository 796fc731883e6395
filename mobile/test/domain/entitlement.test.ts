import { yearlySaving } from '@/domain/entitlement';

test.each([
  [599, 79, 36],
  [600, 100, 50],
  [1200, 100, 0],
  [1300, 100, 0],
  [599, 0, 0],
])('%d a year against %d a month saves %d percent', (yearly, monthly, percent) => {
  expect(yearlySaving(yearly, monthly)).toBe(percent);
});
