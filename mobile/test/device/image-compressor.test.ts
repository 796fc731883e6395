import { createImageCompressor } from '@/device/image-compressor';
import type { SkiaApi } from '@/device/imaging/skia-api';
import { PAGE_FORMAT, THUMBNAIL_FORMAT } from '@/domain/image';
import { planBands } from '@/domain/long-image';
import type { ImageCompressor } from '@/services/photos';
import { disk } from './libraries/expo-file-system';
import { images, sharedSkia } from './libraries/expo-image';
import { colourAt, encodeAs, LATITUDE, markedPicture, withCameraExif } from './pictures';

jest.mock('expo-file-system', () => jest.requireActual<object>('./libraries/expo-file-system'));
jest.mock('expo-image', () => jest.requireActual<object>('./libraries/expo-image'));
jest.mock('expo-image-manipulator', () => jest.requireActual<object>('./libraries/expo-image'));

const PICKED = '/cache/ImagePicker/picked.jpg';
const ONE_PIXEL_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAICRAEAOw==',
  'base64',
);

let skia: SkiaApi;
let compressor: ImageCompressor;

beforeEach(async () => {
  disk.reset();
  images.mostPixelsAtOnce = 0;
  skia = await sharedSkia();
  compressor = createImageCompressor(() => skia);
});

const photo = (width: number, height: number) =>
  encodeAs('jpeg', markedPicture(skia, { width, height }));
const toPage = (bytes: Uint8Array) => compressor.toJpeg(disk.put(PICKED, bytes), PAGE_FORMAT);

test('a 4000x3000 photo with EXIF rotation 6 and a GPS position becomes an upright 1500x2000 page with no position', async () => {
  const page = await toPage(withCameraExif(photo(4000, 3000)));

  expect(page).toMatchObject({ width: 1500, height: 2000 });
  expect(colourAt(skia, page.bytes, 1490, 10)).toBe('#f00');
  expect(colourAt(skia, page.bytes, 10, 10)).toBe('#fff');
  expect(Buffer.from(page.bytes).includes(LATITUDE)).toBe(false);
});

test('an 800x600 photo is not enlarged', async () => {
  expect(await toPage(photo(800, 600))).toMatchObject({ width: 800, height: 600 });
});

test('a photo that needs no shrinking loses its position too', async () => {
  const page = await toPage(withCameraExif(photo(80, 60)));

  expect(Buffer.from(page.bytes).includes(LATITUDE)).toBe(false);
});

test('a lower quality gives a smaller file', async () => {
  const uri = disk.put(PICKED, photo(90, 60));

  const fine = await compressor.toJpeg(uri, { longestEdge: 90, quality: 0.95 });
  const coarse = await compressor.toJpeg(uri, { longestEdge: 90, quality: 0.3 });

  expect(coarse.bytes.length).toBeLessThan(fine.bytes.length);
});

test('a PNG with a clear background lands on white paper, whatever its file is called', async () => {
  const png = encodeAs('png', markedPicture(skia, { width: 80, height: 60 }, 'transparent'));

  const page = await toPage(png);

  expect(colourAt(skia, page.bytes, 70, 50)).toBe('#fff');
  expect(colourAt(skia, page.bytes, 5, 5)).toBe('#f00');
});

test('the bands of a long screenshot keep its width, start at its top, and overlap', async () => {
  const size = { width: 540, height: 3001 };
  const uri = disk.put(PICKED, photo(size.width, size.height));

  const pages = await Promise.all(
    planBands(size).map((band) => compressor.toJpeg(uri, PAGE_FORMAT, band)),
  );

  expect(pages.map(({ width }) => width)).toEqual([540, 540, 540, 540]);
  expect(pages.reduce((sum, { height }) => sum + height, 0)).toBe(3001 + 3 * 54);
  const leftEdges = pages.map(({ bytes }) => colourAt(skia, bytes, 5, 5));
  expect([leftEdges[0], leftEdges[3]]).toEqual(['#f00', '#fff']);
});

test('a GIF becomes a page of its first frame', async () => {
  expect(await toPage(ONE_PIXEL_GIF)).toMatchObject({ width: 1, height: 1 });
});

test('photos are in memory three at a time, and never at their full size', async () => {
  const uris = [...'abcdef'].map((name) => disk.put(`/cache/${name}.jpg`, photo(800, 600)));

  await Promise.all(uris.map((uri) => compressor.toJpeg(uri, THUMBNAIL_FORMAT)));

  expect(images.mostPixelsAtOnce).toBe(3 * 240 * 180);
});

test('compressing leaves no copy of the photo on the disk', async () => {
  await toPage(photo(80, 60));

  expect(disk.filePaths()).toEqual([PICKED]);
  expect(images.diskCache.size).toBe(0);
});

test('a file that is no image is refused in plain words', async () => {
  await expect(toPage(Buffer.from('not a photo'))).rejects.toThrow(
    'This image could not be opened',
  );
});

test('a disk that fills up gives an error, not half a page', async () => {
  const uri = disk.put(PICKED, photo(80, 60));
  disk.freeBytes = 200;

  await expect(compressor.toJpeg(uri, PAGE_FORMAT)).rejects.toThrow('storage is full');
});
