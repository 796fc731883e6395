import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from '@/app-root';
import { TYPE_LABELS } from '@/domain/document-types';
import { reboot, type TestPhone } from './test-phone';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';

/** Lets what is under way finish. A query can reveal a screen with queries of its own, hence the rounds. */
async function settle(): Promise<void> {
  for (let round = 0; round < 5; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** For what happens to the phone from outside: a prompt answered, the network lost. */
export async function happen(event: () => unknown): Promise<void> {
  await act(async () => void (await event()));
  await settle();
}

export function wait(milliseconds: number): Promise<void> {
  return happen(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function open(phone: TestPhone): Promise<TestPhone> {
  render(<AppRoot app={phone.app} />);
  await settle();
  return phone;
}

export function killAndReopen(phone: TestPhone): Promise<TestPhone> {
  screen.unmount();
  return open(reboot(phone));
}

export async function leaveFor(phone: TestPhone, seconds: number): Promise<void> {
  await happen(() => phone.lifecycle.enter('background'));
  phone.clock.advance(seconds * 1000);
  await happen(() => phone.lifecycle.enter('active'));
}

export async function tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function longPress(name: string | RegExp): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** From any tab to the form of a new one-page document. */
export async function capturePage(): Promise<void> {
  await tap('Capture');
  await tap('Take photo');
  await tap('Next');
}

export async function signIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

/** The names of the document rows in view. Sorted, since a list that reuses its rows holds them in any order. */
export function listedDocuments(): string[] {
  const types = Object.values(TYPE_LABELS).map((label) => label());
  const afterName = new RegExp(`, (${types.join('|')}), .*`);
  return screen
    .queryAllByLabelText(afterName)
    .map((row) => String(row.props.accessibilityLabel).replace(afterName, ''))
    .sort();
}
