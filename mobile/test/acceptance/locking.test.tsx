import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { happen, leaveFor, open, tap } from '../support/user';

test('App lock: after more than 60 s away, the prompt appears and the content is hidden', async () => {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Passport' });
  await open(phone);
  await tap('Settings', 'tab');
  await tap(/App lock/, 'switch');
  await happen(() => phone.biometrics.answer(true));
  await tap('Home', 'tab');

  await leaveFor(phone, 61);

  expect(phone.biometrics.isPrompting()).toBe(true);
  expect(screen.getByText('Passport', { includeHiddenElements: true })).not.toBeVisible();
});
