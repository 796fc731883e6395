import { listFolders } from '@/db/folders';
import { caseless } from '@/domain/text';
import type { Phone } from './backup-world';
import type { SeededRandom } from './seeded-random';

const FOLDER_NAMES = ['Bills', 'bills', 'Home', 'Car'];
const TAGS = ['tax', 'rent', '2026'];
const SEVERAL_PARTS_LONG = 12_000;

/** Does one of the things that the user can do to their papers, chosen at random. */
export async function actAtRandom(phone: Phone, random: SeededRandom): Promise<void> {
  const { filing, trash, draftPages } = phone.library;
  const records = await phone.records();
  const live = records.filter(({ deletedAt }) => deletedAt === null);
  const deleted = records.filter(({ deletedAt }) => deletedAt !== null);
  const folders = await phone.db.read(listFolders);

  const word = () => `word ${random.integer(0, 1e9)}`;
  const image = () => word().repeat(random.pick([1, 1, 1, SEVERAL_PARTS_LONG]));
  const folderId = random.pick([null, ...folders.map(({ id }) => id)]);
  const folderName = random.pick(FOLDER_NAMES);
  const isNameFree = folders.every(({ name }) => caseless(name) !== caseless(folderName));
  const save = () =>
    phone.save({ name: word(), folderId }, Array.from({ length: random.integer(1, 2) }, image));

  const actions: (() => Promise<unknown>)[] = [save];
  if (isNameFree) actions.push(() => filing.createFolder(folderName));
  if (folderId && isNameFree) actions.push(() => filing.renameFolder(folderId, folderName));
  if (folderId && !isNameFree) actions.push(() => filing.deleteFolder(folderId));

  if (live.length > 0) {
    const { id, pages } = random.pick(live);
    actions.push(
      () => phone.edit(id, { note: word(), tags: [random.pick(TAGS)] }),
      () => filing.move([id], folderId),
      () => trash.delete([id]),
    );
    if (pages.length < 4) actions.push(() => phone.addPage(id, image()));
    if (pages.length > 1) {
      actions.push(
        () => phone.removeFirstPage(id),
        () => phone.editPages(id, (first) => draftPages.move(id, first, 1)),
      );
    }
  }
  if (deleted.length > 0) {
    const { id } = random.pick(deleted);
    actions.push(
      () => trash.recover([id]),
      () => trash.erase([id]),
    );
  }
  await random.pick(actions)();
}
