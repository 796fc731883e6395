import pLimit, { type Limit } from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import { listDrafts, readDraft } from '@/db/drafts';
import type { Library } from '@/documents/library';
import { type Adjustment, isSameAdjustment } from '@/domain/adjustment';
import { countPages, type DraftPage, fileNamesOf, isSavedPile, keyOf } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { addWaitingPhotos } from './add-waiting-photos';
import { createPageRenderer, type RendererServices } from './page-renderer';

interface Dependencies extends RendererServices {
  db: Database;
  library: Library;
}

type Change = (page: DraftPage) => Adjustment;

/** Turns photos into a draft's pages, and adjusts them, while the user carries on. */
export function createScanner({ db, library, ...services }: Dependencies) {
  const { draftPages, pageStore } = library;
  const { render, remake, crop } = createPageRenderer(services, pageStore);
  const queues = new Map<string, { add: Limit; adjust: Limit }>();
  /** By draft, while several of its pages are being made afresh. */
  const adjusting = createStore<Partial<Record<string, { done: number; total: number }>>>(
    () => ({}),
  );

  const read = (draftId: string) => db.read((sql) => readDraft(sql, draftId));

  /** Each draft has its own, so that a new receipt does not wait behind a whole pile. */
  function queuesOf(draftId: string) {
    const own = queues.get(draftId) ?? { add: pLimit(1), adjust: pLimit(1) };
    queues.set(draftId, own);
    return own;
  }

  const finishAdding = (draftId: string) =>
    queuesOf(draftId).add(() => addWaitingPhotos({ db, library, crop }, draftId));
  const finishAdjusting = (draftId: string) => queuesOf(draftId).adjust(() => undefined);

  /** A page that the user has removed meanwhile has taken its photo along. */
  async function remakeUnlessRemoved(draftId: string, page: DraftPage, change: Change) {
    try {
      return [await remake(page, change(page))];
    } catch (error) {
      const draft = await read(draftId);
      if (draft?.pages.some((each) => keyOf(each) === keyOf(page))) throw error;
      return [];
    }
  }

  /** The pages change together or not at all, so a kill never leaves half of them turned. */
  async function remakePages(
    draftId: string,
    change: Change,
    isChosen: (page: DraftPage) => boolean,
  ): Promise<void> {
    const draft = await read(draftId);
    const pages = (draft?.pages ?? [])
      .filter(isChosen)
      .filter((page) => !isSameAdjustment(page.adjustment, change(page)));
    const remade: DraftPage[] = [];
    try {
      for (const page of pages) {
        if (pages.length > 1)
          adjusting.setState({ [draftId]: { done: remade.length, total: pages.length } });
        remade.push(...(await remakeUnlessRemoved(draftId, page, change)));
      }
      await draftPages.replace(draftId, remade);
    } catch (error) {
      await pageStore.release(fileNamesOf(remade));
      throw error;
    } finally {
      adjusting.setState({ [draftId]: undefined });
    }
  }

  return {
    adjusting,
    finishAdding,
    finishAdjusting,
    preview: render,

    adjustPage: (draftId: string, key: string, change: Change) =>
      queuesOf(draftId).adjust(() => remakePages(draftId, change, (page) => keyOf(page) === key)),

    /** Those that are still waiting to be added are included. */
    adjustAllPages: (draftId: string, change: Change) =>
      queuesOf(draftId).adjust(async () => {
        await finishAdding(draftId);
        await remakePages(draftId, change, ({ photo }) => photo !== null);
      }),

    /** Resolves once the draft's pages are all there. Saving without one must be the user's choice. */
    async finishPages(draftId: string): Promise<void> {
      const before = await read(draftId);
      await finishAdding(draftId);
      await finishAdjusting(draftId);
      const after = await read(draftId);
      if (before && after && countPages(after) < countPages(before))
        throw new UserError('page_left_out');
    },

    /** For photos chosen while Android had closed the app: their draft was marked as the latest. */
    async queueForLatestDraft(uris: string[]): Promise<void> {
      const draft = (await db.read(listDrafts)).find((each) => !isSavedPile(each));
      if (draft && uris.length > 0) await draftPages.queue(draft.id, uris);
    },

    /** For those that were waiting for room. */
    async finishSavedPiles(): Promise<void> {
      const piles = (await db.read(listDrafts)).filter(isSavedPile);
      await Promise.all(piles.map(({ id }) => finishAdding(id)));
    },

    /** Carries on with the photos that were waiting when the app last closed. */
    async resume(): Promise<void> {
      const interrupted = (await db.read(listDrafts)).filter(
        (draft) => draft.waitingPhotos.length > 0 || isSavedPile(draft),
      );
      for (const { id } of interrupted) await draftPages.recordInterruption(id);
      await Promise.all(interrupted.map(({ id }) => finishAdding(id)));
    },
  };
}
