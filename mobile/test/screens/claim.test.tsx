import { screen } from '@testing-library/react-native';
import type { SkiaApi } from '@/device/imaging/skia-api';
import type { DocumentForm } from '@/domain/document-form';
import { readPdf } from '../export/read-pdf';
import { loadNodeSkia } from '../support/node-skia';
import { linesOf } from '../support/picture-lines';
import { saveScans, withRealPixels } from '../support/real-pixels';
import { drawFlatScan } from '../support/scenes/flat-images';
import { PAPERS } from '../support/scenes/papers';
import { present } from '../support/test-library';
import { createPhone, type TestPhone } from '../support/test-phone';
import { longPress, open, tap, type } from '../support/user';

describe('A claim', () => {
  let skia: SkiaApi;
  let phone: TestPhone;
  let scans: Record<'pharmacy' | 'doctor' | 'opinion' | 'hospital', Uint8Array[]>;

  async function save(seeds: number[], fields: Partial<DocumentForm>): Promise<Uint8Array[]> {
    const photos = seeds.map((seed) => drawFlatScan(skia, PAPERS.bill, seed, 120));
    const { pages } = await phone.papers.read(await saveScans(phone, photos, fields));
    return Promise.all(pages.map(({ fileName }) => phone.files.read(present(fileName))));
  }

  async function send() {
    const draw = jest.spyOn(phone.imaging, 'draw');
    await tap('Next');
    await tap(/^Share \d+ KB/);
    const { name, bytes } = present(phone.sharing.shared[0]);
    const sheets = await readPdf(bytes);
    return {
      name,
      list: draw.mock.calls.flatMap(([picture]) => linesOf(picture)),
      images: sheets.flatMap(({ jpegs }) => jpegs),
      numbers: sheets.map(({ text }) => text),
    };
  }

  beforeAll(async () => {
    skia = await loadNodeSkia();
  });

  beforeEach(async () => {
    phone = withRealPixels(await createPhone(), skia);
    const bill = (name: string, party: string, amount: string, primaryDate: string) => ({
      name,
      party,
      amount,
      primaryDate,
    });
    scans = {
      pharmacy: await save([1], bill('Medicines', 'Apollo', '2340.50', '2026-03-20')),
      doctor: await save([2], bill('Consultation', 'Dr Rao', '800', '2026-03-02')),
      opinion: await save([3], {
        ...bill('Second opinion', '', '40', '2026-04-01'),
        currency: 'USD',
      }),
      hospital: await save([4, 5], bill('अस्पताल', 'Fortis', '1,20,000', '2026-03-14')),
    };
    await open(phone);
    await longPress(/^Medicines/);
    await tap('Select all');
    await tap('Send as one PDF');
  });

  test('opens with its name, a line for each document, and a total for each currency', async () => {
    await type('Name of the PDF', 'Knee surgery claim');

    const { name, list } = await send();

    expect(name).toBe('Knee surgery claim.pdf');
    expect(list).toEqual([
      ['Knee surgery claim'],
      ['Date', 'Name', 'Merchant', 'Amount', 'Page'],
      ['2 Mar 2026', 'Consultation', 'Dr Rao', '₹800', '2'],
      ['14 Mar 2026', 'अस्पताल', 'Fortis', '₹1,20,000', '3–4'],
      ['20 Mar 2026', 'Medicines', 'Apollo', '₹2,340.50', '5'],
      ['1 Apr 2026', 'Second opinion', '$40', '6'],
      ['Total in INR', '₹1,23,140.50'],
      ['Total in USD', '$40'],
    ]);
  });

  test('has its pages after the list, numbered and oldest first', async () => {
    const { images, numbers } = await send();

    expect(images.slice(1)).toEqual(
      [scans.doctor, scans.hospital, scans.pharmacy, scans.opinion].flat(),
    );
    expect(numbers).toEqual(['1 / 6', '2 / 6', '3 / 6', '4 / 6', '5 / 6', '6 / 6']);
  });

  test('lists and totals what is left, in the order chosen', async () => {
    await tap(/Consultation/, 'checkbox');
    await tap(/Second opinion/, 'checkbox');
    await tap('Move Medicines');
    await tap('Move to the top');

    const { list, images } = await send();

    expect(list.slice(2)).toEqual([
      ['20 Mar 2026', 'Medicines', 'Apollo', '₹2,340.50', '2'],
      ['14 Mar 2026', 'अस्पताल', 'Fortis', '₹1,20,000', '3–4'],
      ['Total in INR', '₹1,22,340.50'],
    ]);
    expect(images.slice(1)).toEqual([scans.pharmacy, scans.hospital].flat());
  });

  test('can go without its list', async () => {
    await tap(/Start with a list/, 'switch');

    const { images } = await send();

    expect(images).toEqual([scans.doctor, scans.hospital, scans.pharmacy, scans.opinion].flat());
  });

  test('is not lost to Back without a question', async () => {
    await type('Name of the PDF', 'Knee surgery claim');

    await tap('Back');

    expect(screen.getByText('Discard this PDF?')).toBeOnTheScreen();
  });

  test('can be left without a question once it is sent', async () => {
    await type('Name of the PDF', 'Knee surgery claim');
    await send();

    for (const step of ['Back', 'Back']) await tap(step);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('is asked about again when it is changed after sending', async () => {
    await send();
    await tap('Back');
    await type('Name of the PDF', 'Second claim');

    await tap('Back');

    expect(screen.getByText('Discard this PDF?')).toBeOnTheScreen();
  });
});
