import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { createPhone } from '../support/test-phone';
import { longPress, open, tap } from '../support/user';

const TAB_BAR = 82;
const SELECTION_BAR = 130;
const GAP = 16;

/** Jest lays nothing out, so this gives the bar around a control its height. */
function measureBarAround(name: string, height: number) {
  fireEvent(screen.getByRole('button', { name }), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

beforeEach(async () => {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Gas' });
  await open(phone);
  measureBarAround('Capture', TAB_BAR);
  await longPress(/^Gas, /);
  measureBarAround('Stop selecting', SELECTION_BAR);
});

test('a toast lies above both the tab bar and the selection bar', () => {
  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: TAB_BAR + SELECTION_BAR + GAP });
});

test('a toast comes down again when the selection ends', async () => {
  await tap('Stop selecting');

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: TAB_BAR + GAP });
});

test('the end of a list can be scrolled clear of a toast of several lines', async () => {
  const TALL_TOAST = 120;
  for (const step of ['Delete', 'Delete']) await tap(step);

  measureBarAround('Undo', TALL_TOAST);

  const [list] = screen.UNSAFE_getAllByType(ScrollView);
  const content = StyleSheet.flatten(list?.props.contentContainerStyle as ViewStyle);
  expect(content.paddingBottom).toBeGreaterThanOrEqual(TALL_TOAST + GAP);
});
