import { turnedClockwise } from '@/domain/adjustment';
import type { Area } from '@/domain/document';
import { worldForEachTest } from '../support/backup-each-test';
import type { Phone } from '../support/backup-world';
import { present } from '../support/test-library';

const NUMBER = { x: 0, y: 0.75, width: 0.5, height: 0.25 };
const NUMBER_TURNED = { x: 0, y: 0, width: 0.25, height: 0.5 };
const NUMBER_UPSIDE_DOWN = { x: 0.5, y: 0, width: 0.5, height: 0.25 };
const QR_CODE = { x: 0.75, y: 0.25, width: 0.25, height: 0.25 };

const world = worldForEachTest();
let phone: Phone;
let otherPhone: Phone;
let id: string;

beforeEach(async () => {
  phone = await world.phoneWithBackup();
  id = await phone.save({ name: 'Aadhaar' }, ['front']);
  await phone.backup.backUpNow();
  otherPhone = await world.syncedPhone();
});

async function cover(on: Phone, after: Area[]) {
  const page = present((await on.read(id)).pages[0]);
  await on.library.saveCovers(id, { [page.id]: { before: page.covers ?? [], after } });
}

const turnInDraft = (on: Phone) =>
  on.scanner.adjustAllPages(id, ({ adjustment }) => turnedClockwise(adjustment));
const turn = (on: Phone) => on.editPages(id, () => turnInDraft(on));

describe.each(['this phone', 'the other phone'])('when %s syncs first', (first) => {
  async function sync() {
    const order = first === 'this phone' ? [phone, otherPhone] : [otherPhone, phone];
    for (const each of [...order, ...order]) await each.backup.backUpNow();
  }

  /** On both phones, and on a third that restores. */
  async function expectCovers(...ofEachPage: Area[][]) {
    for (const each of [phone, otherPhone, await world.restoredPhone()]) {
      const { pages, backupState } = await each.read(id);
      expect(pages.map(({ covers }) => new Set(covers))).toEqual(
        ofEachPage.map((covers) => new Set(covers)),
      );
      expect(backupState).toBe('backed_up');
    }
  }

  test('boxes that each phone drew on one page all stay', async () => {
    await cover(phone, [NUMBER]);
    await cover(otherPhone, [QR_CODE]);

    await sync();

    await expectCovers([NUMBER, QR_CODE]);
  });

  test('a box that one phone removed stays removed', async () => {
    await cover(phone, [NUMBER]);
    await sync();
    await cover(otherPhone, []);
    await cover(phone, [NUMBER, QR_CODE]);

    await sync();

    await expectCovers([QR_CODE]);
  });

  test('a box follows a turn that was made without it', async () => {
    await cover(phone, [NUMBER]);
    await turn(otherPhone);

    await sync();

    await expectCovers([NUMBER_TURNED]);
  });

  test('a box follows two turns that were made without it', async () => {
    await cover(phone, [NUMBER]);
    await turn(otherPhone);
    await turn(otherPhone);

    await sync();

    await expectCovers([NUMBER_UPSIDE_DOWN]);
  });

  test('a box is on both copies of a page that both phones turned', async () => {
    await cover(phone, [NUMBER]);
    await turn(phone);
    await turn(otherPhone);

    await sync();

    await expectCovers([NUMBER_TURNED], [NUMBER_TURNED]);
  });

  test('a box that was removed after a turn stays removed', async () => {
    await cover(phone, [NUMBER]);
    await sync();
    await turn(otherPhone);
    await cover(otherPhone, []);

    await sync();

    await expectCovers([]);
  });
});

test('the phone that turned a page has the box as soon as it syncs', async () => {
  await cover(phone, [NUMBER]);
  await phone.backup.backUpNow();
  await turn(otherPhone);

  await otherPhone.backup.backUpNow();

  expect((await otherPhone.read(id)).pages).toMatchObject([{ covers: [NUMBER_TURNED] }]);
});

test('an unfinished edit keeps the box of a page that the other phone has replaced', async () => {
  await cover(phone, [NUMBER]);
  await phone.library.drafts.startEdit(id);
  await turnInDraft(phone);
  await otherPhone.addPage(id, 'back');
  await otherPhone.removeFirstPage(id);
  for (const each of [otherPhone, phone]) await each.backup.backUpNow();

  await turn(phone);

  expect((await phone.read(id)).pages[0]?.covers).toEqual([NUMBER_UPSIDE_DOWN]);
});

test('an unfinished turn gets the box that the other phone drew on its own turn of the page', async () => {
  await phone.library.drafts.startEdit(id);
  await turnInDraft(phone);
  await turn(otherPhone);
  await cover(otherPhone, [NUMBER_TURNED]);
  for (const each of [otherPhone, phone]) await each.backup.backUpNow();

  await phone.saveDraft(id);

  const { pages } = await phone.read(id);
  expect(pages.map(({ covers }) => covers)).toEqual([[NUMBER_TURNED], [NUMBER_TURNED]]);
});
