import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { createFakeClock } from '@paperpeti/mobile/test/fakes/fake-system';
import { Asset } from 'expo-asset';
import type { App } from '@/create-app';
import { findFolderNamed } from '@/db/folders';
import type { SkiaApi } from '@/device/imaging/skia-api';
import { changeDraft } from '@/documents/change-draft';
import { createLibrary } from '@/documents/library';
import { NO_ADJUSTMENT } from '@/domain/adjustment';
import { dayOf, shiftDays, startOf } from '@/domain/day';
import { blankForm } from '@/domain/document-form';
import type { DraftPage } from '@/domain/draft';
import { drawPage } from './draw-page';
import { sampleLibrary } from './samples';

export async function loadSampleLibrary(app: App, skia: SkiaApi): Promise<void> {
  const { db, services } = app;
  // A clock of its own, so that each document seems to have been filed on its own date.
  const clock = createFakeClock();
  const library = createLibrary(db, { ...services, clock });
  const now = services.clock.now();
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    await skia.Data.fromURI(Asset.fromModule(Inter_500Medium).uri),
  );
  if (!typeface) throw new Error('The font for the sample pages did not load.');

  async function folderIdOf(name: string) {
    const folder =
      (await db.read((sql) => findFolderNamed(sql, name))) ??
      (await library.filing.createFolder(name));
    return folder.id;
  }

  for (const sample of sampleLibrary(dayOf(now))) {
    clock.setTo(
      Math.min(now, startOf(sample.primaryDate ?? shiftDays(dayOf(now), -200)).getTime()),
    );
    const { folder, heading, pages: pageCount = 1, ...fields } = sample;
    const pages: DraftPage[] = [];
    for (let number = 1; number <= pageCount; number++) {
      // The app's own store, whose sweep knows which files are still waiting for their rows.
      const page = await app.library.pageStore.storePage(drawPage(skia, typeface, sample, number));
      pages.push({ page, photo: null, adjustment: NO_ADJUSTMENT });
    }

    const form = { ...blankForm('INR', folder ? await folderIdOf(folder) : null), ...fields };
    const id = await library.drafts.startNew(form);
    await changeDraft({ db, clock }, id, () => ({ pages }));
    await library.drafts.save(id, form);
  }
}
