import { readFileSync, writeFileSync } from 'node:fs';
import { loadNodeSkia } from '@paperpeti/mobile/test/support/node-skia';
import { openSkiaScope } from '@/device/imaging/skia-scope';
import { drawPage } from '../app/samples/draw-page';

const FRAME = { width: 1200, height: 1600 };
const BILL = {
  name: 'Groceries',
  heading: 'Cash Memo',
  party: 'Annapurna Stores',
  amount: '1250.50',
};

/** Writes what Chromium's pretend camera sees: a bill lying askew on a table. */
export async function writeCameraFeed(file: string): Promise<void> {
  const skia = await loadNodeSkia();
  const font = readFileSync(
    require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  );
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(font));
  if (!typeface) throw new Error('The font for the camera feed did not load.');

  const scope = openSkiaScope(skia);
  const bill = scope.decode(drawPage(skia, typeface, BILL, 1).bytes);
  const photo = scope.drawImage(FRAME, (canvas) => {
    canvas.clear(skia.Color('#6B4A32'));
    canvas.rotate(5, FRAME.width / 2, FRAME.height / 2);
    canvas.translate(150, 160);
    canvas.scale(0.72, 0.72);
    canvas.drawImage(bill, 0, 0);
  });
  writeFileSync(file, scope.encode(photo, 0.9).bytes);
  scope.close();
}
