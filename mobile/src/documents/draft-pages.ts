import { LIMITS } from '@/constants/limits';
import { countPages, type Draft, type DraftPage, fileNamesOf, keyOf } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { setJoined, withoutPage } from '@/domain/pile';
import { changeDraft, type DraftChange } from './change-draft';
import type { LibraryDependencies } from './dependencies';
import { importPhoto } from './import-photo';

/** More photos than one document can hold make a new draft a pile. Its pages so far stay together. */
function withWaitingPhotos(draft: Draft, uris: string[]): ReturnType<DraftChange> {
  const count = countPages(draft) + uris.length;
  if (count > LIMITS.photosPerPile) throw new UserError('too_many_photos');

  const waitingPhotos = [...draft.waitingPhotos, ...uris.map((uri) => ({ uri, interruptions: 0 }))];
  if (draft.isPile || draft.original || count <= LIMITS.pagesPerDocument) return { waitingPhotos };
  const pages = draft.pages.map((page, index) => ({ ...page, joinsPrevious: index > 0 }));
  return { waitingPhotos, pages, isPile: true };
}

const stillWaiting = ({ waitingPhotos }: Draft, doneUri: string) =>
  waitingPhotos.filter(({ uri }) => uri !== doneUri);

/** A `key` here is a draft page's, from `keyOf`. */
export function createDraftPages(dependencies: LibraryDependencies) {
  const { temporaryFiles, pageStore } = dependencies;

  /** Afterwards, whichever files of the pages before or of `incoming` are no longer needed are deleted. */
  async function changePages(draftId: string, change: DraftChange, incoming: DraftPage[] = []) {
    const involved = [...incoming];
    try {
      await changeDraft(dependencies, draftId, (draft) => {
        involved.push(...draft.pages);
        return change(draft);
      });
    } finally {
      await pageStore.release(fileNamesOf(involved));
    }
  }

  return {
    /** Records the photos before any is worked on, so that a kill loses none of them. */
    queue: (draftId: string, uris: string[]) =>
      changeDraft(dependencies, draftId, (draft) => withWaitingPhotos(draft, uris)),

    async dropWaiting(draftId: string, uri: string): Promise<void> {
      // The file goes first, since on a full disk only that makes room for the write.
      await temporaryFiles.discard(uri);
      await changeDraft(dependencies, draftId, (draft) => ({
        waitingPhotos: stillWaiting(draft, uri),
      }));
    },

    recordInterruption: (draftId: string) =>
      changeDraft(dependencies, draftId, ({ waitingPhotos }) => ({
        waitingPhotos: waitingPhotos.map((photo, index) =>
          index === 0 ? { ...photo, interruptions: photo.interruptions + 1 } : photo,
        ),
      })),

    /**
     * Adds a camera or gallery image at the end, and deletes its temporary copy. An image that makes
     * one page goes through `crop` first, so that a page never changes by itself once it shows.
     */
    async add(draftId: string, uri: string, crop = async (page: DraftPage) => page): Promise<void> {
      const imported = await importPhoto(dependencies, uri);
      const added = imported.length === 1 ? await Promise.all(imported.map(crop)) : imported;
      const append: DraftChange = (draft) => {
        const pages = [...draft.pages, ...added];
        if (!draft.isPile && pages.length > LIMITS.pagesPerDocument)
          throw new UserError('too_many_pages');
        return { pages, waitingPhotos: stillWaiting(draft, uri) };
      };
      await changePages(draftId, append, added);
      await temporaryFiles.discard(uri);
    },

    /** Puts pages that were made afresh from the same photos in their places. */
    replace(draftId: string, remade: DraftPage[]): Promise<void> {
      const swap = (old: DraftPage) => {
        const { page, adjustment } = remade.find((each) => keyOf(each) === keyOf(old)) ?? old;
        return { ...old, page, adjustment };
      };
      return changePages(draftId, ({ pages }) => ({ pages: pages.map(swap) }), remade);
    },

    remove: (draftId: string, key: string) =>
      changePages(draftId, ({ pages }) => ({ pages: withoutPage(pages, key) })),

    move: (draftId: string, key: string, toIndex: number) =>
      changeDraft(dependencies, draftId, ({ pages }) => {
        const moved = pages.filter((page) => keyOf(page) === key);
        const others = pages.filter((page) => keyOf(page) !== key);
        return { pages: [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)] };
      }),

    setJoined: (draftId: string, key: string, joined: boolean) =>
      changeDraft(dependencies, draftId, ({ pages }) => ({ pages: setJoined(pages, key, joined) })),

    setPile: (draftId: string, isPile: boolean) =>
      changeDraft(dependencies, draftId, (draft) => {
        if (!isPile && countPages(draft) > LIMITS.pagesPerDocument)
          throw new UserError('too_many_pages');
        return { isPile, changed: draft.changed };
      }),
  };
}
