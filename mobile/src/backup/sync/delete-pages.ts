import { forgetRemovedPage, listPagesToDelete } from '@/db/backup/removed-pages';
import { pageFileId } from '@/domain/drive-layout';
import type { DriveRun } from '../connect';
import { inLanes } from '../lanes';
import { refreshIndex } from '../manifest-index';

export async function deleteRemovedPages(run: DriveRun): Promise<void> {
  const { db, drive } = run;
  if ((await db.read(listPagesToDelete)).length === 0) return;

  // A run can last for hours, in which another phone may have recorded one of these pages.
  await refreshIndex(run);
  await inLanes(await db.read(listPagesToDelete), async ({ documentId, pageId }) => {
    await drive.delete(pageFileId(documentId, pageId));
    await db.write('backup', (sql) => forgetRemovedPage(sql, pageId));
  });
}
