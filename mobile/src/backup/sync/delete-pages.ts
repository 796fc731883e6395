import { forgetRemovedPage, listPagesToDelete } from '@/db/backup/removed-pages';
import { pageFileId } from '@/domain/drive-layout';
import { inLanes } from '../lanes';
import { refreshIndex } from '../manifest-index';
import { type SyncRun, tryToDelete } from './sync-run';

export async function deleteRemovedPages(run: SyncRun): Promise<void> {
  const { db } = run;
  if ((await db.read(listPagesToDelete)).length === 0) return;

  // A run can last for hours, in which another phone may have recorded one of these pages.
  await refreshIndex(run);
  await inLanes(await db.read(listPagesToDelete), async ({ documentId, pageId }) => {
    if (!(await tryToDelete(run, pageFileId(documentId, pageId)))) return;
    await db.write('backup', (sql) => forgetRemovedPage(sql, pageId));
  });
}
