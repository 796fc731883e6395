import { editDocuments } from '@/db/document-edits';
import { listFolders } from '@/db/folders';
import type { DocumentRecord } from '@/domain/document';
import { changeType, formOf } from '@/domain/document-form';
import { caseless } from '@/domain/text';
import type { Intent } from './backup-ledger';
import type { Phone } from './backup-world';
import type { SeededRandom } from './seeded-random';

const FOLDER_NAMES = ['Bills', 'bills', 'Home', 'Car'];
const TAGS = ['tax', 'rent', '2026'];
const SEVERAL_CHUNKS_LONG = 6000;

type Action = [act: () => Promise<unknown>, ids?: string[], ...fields: string[]];

/** Does one of the things that the user can do to their papers, chosen at random. */
export async function actAtRandom(
  phone: Phone,
  records: DocumentRecord[],
  random: SeededRandom,
): Promise<Intent> {
  const { filing, tagging, trash, draftPages } = phone.library;
  const live = records.filter(({ deletedAt }) => deletedAt === null);
  const deleted = records.filter(({ deletedAt }) => deletedAt !== null);
  const folders = await phone.db.read(listFolders);

  const word = () => `word ${random.integer(0, 1e9)}`;
  const image = () => word().repeat(random.pick([1, 1, 1, SEVERAL_CHUNKS_LONG]));
  const folderId = random.pick([null, ...folders.map(({ id }) => id)]);
  const folderName = random.pick(FOLDER_NAMES);
  const isNameFree = folders.every(({ name }) => caseless(name) !== caseless(folderName));
  const tag = random.pick(TAGS);
  const otherTag = random.pick(TAGS.filter((each) => each !== tag));
  const tagged = records.filter(({ tags }) => tags.includes(tag)).map(({ id }) => id);

  const actions: Action[] = [[() => phone.save({ name: word(), folderId }, [image()])]];
  if (isNameFree) actions.push([() => filing.createFolder(folderName)]);
  if (folderId && isNameFree) actions.push([() => filing.renameFolder(folderId, folderName)]);
  if (folderId && !isNameFree) actions.push([() => filing.deleteFolder(folderId)]);
  if (tagged.length > 0)
    actions.push([() => tagging.rename(tag, otherTag), tagged, `tag ${otherTag}`]);

  if (live.length > 0) {
    const record = random.pick(live);
    const { id, pages } = record;
    const many = live.filter((each) => each === record || random.integer(0, 1)).map(({ id }) => id);
    const inForm = (act: Action[0], ...fields: string[]): Action => [
      act,
      [id],
      'exists',
      ...fields,
    ];
    const type = record.type === 'medical' ? 'receipt_bill' : 'medical';
    const now = phone.clock.now();

    actions.push(
      inForm(() => phone.edit(id, { name: word() })),
      inForm(() => phone.edit(id, { note: word(), tags: [tag] })),
      inForm(() => phone.edit(id, { amount: String(random.integer(1, 1e6)) })),
      inForm(() => phone.edit(id, { party: word() })),
      inForm(
        () => phone.edit(id, changeType(formOf(record), type)),
        `${type} deadline`,
        `${type} paid`,
      ),
      [() => filing.move(many, folderId), many, 'folderId'],
      [() => tagging.change(many, { add: [tag], remove: [] }), many, `tag ${tag}`],
      [
        () => phone.db.write('library', (sql) => editDocuments(sql, [id], now, { pinnedAt: now })),
        [id],
        'pinnedAt',
      ],
      [() => trash.delete([id])],
    );
    if (record.type === 'receipt_bill') {
      actions.push(
        inForm(() => phone.edit(id, { secondaryDate: `2040-01-${random.integer(10, 31)}` })),
        [() => filing.setSettled(id, true), [id], 'receipt_bill paid'],
      );
    }
    if (pages.length > 0 && pages.length < 4)
      actions.push(inForm(() => phone.addPage(id, image())));
    if (pages.length > 1) {
      actions.push(
        inForm(() => phone.removeFirstPage(id)),
        inForm(() => phone.editPages(id, (first) => draftPages.move(id, first, 1))),
      );
    }
    // Two phones have each removed one of its two pages, and the form would refuse it.
    if (pages.length === 0) actions.splice(0, Infinity, [() => trash.delete([id])]);
  }
  if (deleted.length > 0) {
    const { id } = random.pick(deleted);
    actions.push([() => trash.recover([id])], [() => trash.erase([id])]);
  }

  const [act, ids = [], ...fields] = random.pick(actions);
  await act();
  return { ids, fields };
}
