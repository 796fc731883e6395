import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createPhone } from '../support/test-phone';
import { happen, open, tap } from '../support/user';

// Jest's screen is 750 wide, and the page lies between two gutters.
const PAGE_WIDTH = 734;

async function openDocument(pages = ['front']) {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Lease' }, pages);
  await open(phone);
  await tap(/^Lease, /);
}

const pager = () => screen.getByLabelText('Pages');

const swipeTo = (x: number) =>
  happen(() =>
    fireEvent.scroll(pager(), {
      nativeEvent: {
        contentOffset: { x, y: 0 },
        contentSize: { width: 3 * PAGE_WIDTH, height: 500 },
        layoutMeasurement: { width: PAGE_WIDTH, height: 500 },
      },
    }),
  );

/** A gesture begins, is recognised, moves and ends. */
function perform(gesture: string, from: object, to = from) {
  return happen(() => fireGestureHandler(getByGestureTestId(gesture), [from, from, to, to]));
}

const pinch = (scale: number, focalX = PAGE_WIDTH / 2) =>
  perform('pinch', { scale: 1, focalX }, { scale, focalX });
const drag = (translationX: number) => perform('drag', { translationX: 0 }, { translationX });
const doubleTap = () => perform('double-tap', { x: PAGE_WIDTH / 2, y: 0 });

function zoom(): object {
  const { transform } = getAnimatedStyle(screen.getByTestId('zoomed')) as { transform: object[] };
  return transform.reduce((all, one) => ({ ...all, ...one }));
}

test('swiping goes on to the next page', async () => {
  await openDocument(['one', 'two', 'three']);

  await swipeTo(PAGE_WIDTH);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('swiping past the last page stays on it', async () => {
  await openDocument(['one', 'two', 'three']);

  await swipeTo(2.7 * PAGE_WIDTH);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test.each([
  [2, 2],
  [20, 6],
  [0.5, 1],
])('pinching by %d shows the page at %d times its size', async (by, scale) => {
  await openDocument();

  await pinch(by);

  expect(zoom()).toMatchObject({ scale });
});

test('pinching keeps what is under the fingers in place', async () => {
  await openDocument();

  await pinch(2, PAGE_WIDTH / 2 - 100);

  expect(zoom()).toMatchObject({ translateX: 100 });
});

test('a zoomed page is dragged no further than its edge', async () => {
  await openDocument();
  await pinch(2);

  await drag(5000);

  expect(zoom()).toMatchObject({ translateX: PAGE_WIDTH / 2 });
});

test('a zoomed page cannot be swiped away', async () => {
  await openDocument();

  await pinch(2);

  expect(pager()).toHaveProp('scrollEnabled', false);
});

test('a double tap on a zoomed page lets it be swiped again', async () => {
  await openDocument();
  await pinch(2);

  await doubleTap();

  expect(pager()).toHaveProp('scrollEnabled', true);
});
