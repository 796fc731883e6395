import { listDrafts } from '@/db/drafts';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { NO_ADJUSTMENT, WHOLE_PHOTO } from '@/domain/adjustment';
import { loadNodeSkia } from '../support/node-skia';
import { scoreCrop } from '../support/scenes/crop-score';
import { drawScene, type Scene } from '../support/scenes/scene';
import { present } from '../support/test-library';
import { createPhone, reboot, type TestPhone } from '../support/test-phone';
import { capturePage, open, tap } from '../support/user';

let imaging: ReturnType<typeof createSkiaImaging>;
let cardOnTable: Scene;
let phone: TestPhone;

beforeAll(async () => {
  const skia = await loadNodeSkia();
  imaging = createSkiaImaging(skia);
  cardOnTable = drawScene(skia, { paper: 'card', background: 'planks', hazards: [] }, 1, 1600);
});

beforeEach(async () => {
  const before = await createPhone();
  before.camera.pointAt(cardOnTable.photo.bytes);
  phone = await open(
    reboot(before, {
      imaging,
      compressor: {
        toJpeg: (uri, format) => imaging.render(before.disk.readUri(uri), NO_ADJUSTMENT, format),
      },
    }),
  );
});

async function cropOfFirstPage() {
  const [draft] = await phone.app.db.read(listDrafts);
  return present(draft?.pages[0]).adjustment.corners;
}

test('a photographed card is cut out with no extra tap', async () => {
  await capturePage();

  expect(scoreCrop(await cropOfFirstPage(), cardOnTable.corners).overlap).toBeGreaterThan(0.9);
});

test('Whole photo undoes the crop', async () => {
  await capturePage();

  for (const step of ['Adjust page 1', 'Whole photo', 'Done']) await tap(step);

  expect(await cropOfFirstPage()).toEqual(WHOLE_PHOTO);
});
