import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readFakeImage } from '../fakes/fake-compressor';
import { giveRoom } from '../support/give-room';
import { present } from '../support/test-library';
import { createPhone, type TestPhone } from '../support/test-phone';
import { happen, open, tap, type, wait } from '../support/user';

const READY = /^Share \d+ KB/;
const SLOW_MS = 10_000;
const QR_CODE = { x: 0.75, y: 0.75, width: 0.25, height: 0.25 };

let phone: TestPhone;
let id: string;

beforeEach(async () => {
  phone = await createPhone();
  id = await phone.papers.save({ name: 'Aadhaar' }, ['front', 'back']);
  await open(phone);
  for (const step of [/^Aadhaar/, 'Share image']) await tap(step);
});

const sent = () => phone.sharing.shared.map(({ bytes }) => readFakeImage(bytes).shows);
const front = async () => present((await phone.papers.read(id)).pages[0]);

function slowDownDrawing() {
  const draw = phone.imaging.draw.bind(phone.imaging);
  jest.spyOn(phone.imaging, 'draw').mockImplementation(async (...request) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return draw(...request);
  });
}

/** Stores it behind the screens' backs, as a sync does. */
async function receiveCover() {
  const change = { [(await front()).id]: { before: [], after: [QR_CODE] } };
  await happen(() => phone.app.library.saveCovers(id, change));
}

test('a double tap on Share sends one file', async () => {
  const button = screen.getByRole('button', { name: READY });

  await happen(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(sent()).toEqual(['front']);
});

test('a cover that arrives after the file is made is in what is sent', async () => {
  await receiveCover();

  await tap(READY);

  expect(sent()).toEqual(['front, a box']);
});

describe('while a file is being made', () => {
  beforeEach(async () => {
    await receiveCover();
    await tap(/Send it covered/, 'switch');
    slowDownDrawing();
    await tap(/Send it covered/, 'switch');
  });

  test('Share does not send the one before', async () => {
    await tap('Share');
    await wait(SLOW_MS);

    expect(sent()).toEqual([]);
  });

  test('a new choice holds, even when the earlier file is finished last', async () => {
    await tap(/Send it covered/, 'switch');
    await wait(SLOW_MS);

    await tap(READY);

    expect(sent()).toEqual(['front']);
  });

  test('Back sends nothing, and leaves nothing on the disk', async () => {
    await tap('Back');
    await wait(SLOW_MS);

    expect([sent(), phone.disk.listCache()]).toEqual([[], []]);
  });
});

describe('a box with a finger still on it', () => {
  beforeEach(async () => {
    await tap('Cover part of a page');
    await giveRoom({ width: 300, height: 600 });
    // `fireGestureHandler` always lifts the finger.
    const { handlerTag } = getByGestureTestId('cover');
    const emit = (name: string, event: object) =>
      happen(() => DeviceEventEmitter.emit(name, { handlerTag, ...event }));
    const down = { state: State.BEGAN, oldState: State.UNDETERMINED, x: 10, y: 10 };
    await emit('onGestureHandlerStateChange', down);
    await emit('onGestureHandlerEvent', { state: State.ACTIVE, x: 100, y: 50 });
    screen.getByRole('button', { name: 'Black box' });
  });

  test('is saved by Done', async () => {
    for (const step of ['Done', READY]) await tap(step);

    expect(sent()).toEqual(['front, a box']);
  });

  test('is saved after a turn of the page', async () => {
    for (const step of ['Next page', 'Previous page', 'Add a box', 'Done']) await tap(step);

    expect((await front()).covers).toHaveLength(2);
  });
});

test('saving boxes keeps one that arrived while they were being drawn', async () => {
  for (const step of ['Cover part of a page', 'Add a box']) await tap(step);
  await receiveCover();

  await tap('Done');

  expect((await front()).covers).toEqual([expect.anything(), QR_CODE]);
});

describe('a typed stamp', () => {
  beforeEach(async () => {
    await tap(/Purpose stamp/);
    await type('What this copy is for', 'For the school only');
  });

  test('is still there when its sheet is closed and opened again', async () => {
    for (const step of ['Close', /Purpose stamp/]) await tap(step);

    expect(screen.getByDisplayValue('For the school only')).toBeOnTheScreen();
  });

  test.each(['Stamp it', 'Close'])(
    'is not lost to Back without a question, after %s',
    async (way) => {
      for (const step of [way, 'Back']) await tap(step);

      expect(screen.getByText('Discard this stamp?')).toBeOnTheScreen();
    },
  );

  test.each([[['Stamp it', READY]], [['No stamp']]])('can be left after %s', async (steps) => {
    for (const step of [...steps, 'Back']) await tap(step);

    expect(screen.getByRole('button', { name: 'Share image' })).toBeOnTheScreen();
  });
});
