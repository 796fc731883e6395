import { fireEvent, screen } from '@testing-library/react-native';
import { readFakeImage } from '../fakes/fake-compressor';
import { giveRoom } from '../support/give-room';
import { loadNodeSkia } from '../support/node-skia';
import { saveScans, withRealPixels } from '../support/real-pixels';
import { drawFlatScan } from '../support/scenes/flat-images';
import { PAPERS } from '../support/scenes/papers';
import { present } from '../support/test-library';
import { createPhone, type TestPhone } from '../support/test-phone';
import { happen, open, tap, type } from '../support/user';

let phone: TestPhone;

async function share() {
  await tap(/^Share \d+ KB/);
  return present(phone.sharing.shared.at(-1));
}

describe('after a swipe to page 3 in the viewer', () => {
  beforeEach(async () => {
    phone = await createPhone();
    await phone.papers.save({ name: 'Lease' }, ['first', 'second', 'third', 'fourth']);
    await open(phone);
    for (const step of [/^Lease/, 'View full screen']) await tap(step);
    const size = { width: 300, height: 600 };
    await giveRoom(size);
    const nativeEvent = { contentOffset: { x: 600 }, layoutMeasurement: size, contentSize: size };
    await happen(() => fireEvent.scroll(screen.getByLabelText('Pages'), { nativeEvent }));
  });

  test.each([[['Share this page']], [['Back', 'Share image']]])(
    '%j shares page 3',
    async (steps) => {
      for (const step of steps) await tap(step);

      const { name, bytes } = await share();

      expect([name, readFakeImage(bytes).shows]).toEqual(['Lease (3).jpg', 'third']);
    },
  );

  test('both sides as one image are pages 3 and 4', async () => {
    await tap('Share this page');

    await tap(/Both sides as one image/, 'switch');

    expect(readFakeImage((await share()).bytes).shows).toBe('third, fourth');
  });

  test("a suggested stamp carries today's date", async () => {
    for (const step of ['Share this page', /Purpose stamp/, 'Hotel', 'Stamp it']) await tap(step);

    const { shows } = readFakeImage((await share()).bytes);

    expect(shows).toContain('For hotel check-in only, 15 Jun 2026');
  });
});

describe('a full page under a size limit', () => {
  let openPhone: () => Promise<TestPhone>;

  beforeAll(async () => {
    const skia = await loadNodeSkia();
    const bill = drawFlatScan(skia, PAPERS.bill, 1, 1000);
    openPhone = async () => {
      const realPhone = withRealPixels(await createPhone(), skia);
      await saveScans(realPhone, [bill], { name: 'Bill' });
      return open(realPhone);
    };
  });

  beforeEach(async () => {
    phone = await openPhone();
    for (const step of [/^Bill,/, 'Share image']) await tap(step);
  });

  test('keeps to a limit that the user types', async () => {
    await tap('Other');
    await type('Largest size', '75 kb');
    await tap('Set limit');

    const { bytes } = await share();

    expect(bytes.length).toBeLessThanOrEqual(75_000);
    expect(bytes.length).toBeGreaterThan(60_000);
  });

  test('can go below what is readable, once the user has been told', async () => {
    await tap('20 KB');

    expect(screen.getByText(/At 20 KB, small print may be unreadable/)).toBeOnTheScreen();
    expect((await share()).bytes.length).toBeLessThanOrEqual(20_000);
  });

  test('is a tap away from a size that is readable', async () => {
    await tap('20 KB');

    await tap(/^Allow \d+ KB instead/);

    expect(screen.queryByText(/unreadable/)).toBeNull();
    expect((await share()).bytes.length).toBeGreaterThan(20_000);
  });

  test('leaves no preview on the disk once the screen is left', async () => {
    await tap('50 KB');
    expect(phone.disk.listCache()).toHaveLength(1);

    await tap('Back');

    expect(phone.disk.listCache()).toEqual([]);
  });
});

test('a limit that cannot be met at all offers a larger one, and no Retry', async () => {
  const skia = await loadNodeSkia();
  phone = withRealPixels(await createPhone(), skia);
  const pages = Array.from({ length: 10 }, () => drawFlatScan(skia, PAPERS.card, 1, 60));
  await saveScans(phone, pages, { name: 'Lease' });
  await open(phone);
  for (const step of [/^Lease/, 'Share PDF', 'Other']) await tap(step);

  await type('Largest size', '10');
  await tap('Set limit');

  expect(screen.getByText(/cannot be made that small/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Allow \d+ KB instead/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
