import { LIMITS } from '@/constants/limits';
import { passOn } from '@/domain/covers';
import {
  countPages,
  type Draft,
  type DraftPage,
  fileNamesOf,
  fileNamesOfDraft,
  keyOf,
} from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { setJoined, withoutPage } from '@/domain/pile';
import { changeDraft, type DraftChange } from './change-draft';
import type { LibraryDependencies } from './dependencies';
import { importPhoto } from './import-photo';

export interface QueueOptions {
  /** For a draft that is open in the form, which can save only one document. */
  staysOneDocument?: boolean;
}

/** More photos than one document can hold make a new draft a pile. Its pages so far stay together. */
function withWaitingPhotos(
  draft: Draft,
  fileNames: string[],
  { staysOneDocument }: QueueOptions,
): ReturnType<DraftChange> {
  const count = countPages(draft) + fileNames.length;
  if (count > LIMITS.photosPerPile) throw new UserError('too_many_photos');

  const added = fileNames.map((fileName) => ({ fileName, interruptions: 0 }));
  const waitingPhotos = [...draft.waitingPhotos, ...added];
  const canBecomePile = !draft.isPile && !draft.original && !staysOneDocument;
  if (!canBecomePile || count <= LIMITS.pagesPerDocument) return { waitingPhotos };
  const pages = draft.pages.map((page, index) => ({ ...page, joinsPrevious: index > 0 }));
  return { waitingPhotos, pages, isPile: true };
}

const stillWaiting = ({ waitingPhotos }: Draft, done: string) =>
  waitingPhotos.filter(({ fileName }) => fileName !== done);

/** A `key` here is a draft page's, from `keyOf`. */
export function createDraftPages(dependencies: LibraryDependencies) {
  const { files, pageStore } = dependencies;

  /** Afterwards, whichever of the draft's earlier files or of `incoming` are no longer needed are deleted. */
  async function changePages(draftId: string, change: DraftChange, incoming: string[] = []) {
    const involved = [...incoming];
    try {
      await changeDraft(dependencies, draftId, (draft) => {
        involved.push(...fileNamesOfDraft(draft));
        return change(draft);
      });
    } finally {
      await pageStore.release(involved);
    }
  }

  /** Only the first waiting photo is ever being worked on. */
  const changeInterruptions = (draftId: string, change: (count: number) => number) =>
    changeDraft(dependencies, draftId, ({ waitingPhotos }) => ({
      waitingPhotos: waitingPhotos.map((photo, index) =>
        index === 0 ? { ...photo, interruptions: change(photo.interruptions) } : photo,
      ),
    }));

  return {
    /** Stores the photos before any is worked on, so that a kill loses none. Returns their file names. */
    async queue(draftId: string, uris: string[], options: QueueOptions = {}): Promise<string[]> {
      const fileNames = await Promise.all(uris.map((uri) => pageStore.moveIn(uri)));
      await changePages(
        draftId,
        (draft) => withWaitingPhotos(draft, fileNames, options),
        fileNames,
      );
      return fileNames;
    },

    async dropWaiting(draftId: string, fileName: string): Promise<void> {
      // The file goes first, since on a full disk only that makes room for the write.
      await files.delete(fileName);
      await changeDraft(dependencies, draftId, (draft) => ({
        waitingPhotos: stillWaiting(draft, fileName),
      }));
    },

    recordInterruption: (draftId: string) => changeInterruptions(draftId, (count) => count + 1),

    forgetInterruptions: (draftId: string) => changeInterruptions(draftId, () => 0),

    /**
     * Makes a waiting photo the last page. An image that makes one page goes through `crop` first,
     * so that a page never changes by itself once it is ready.
     */
    async add(draftId: string, fileName: string, crop = async (page: DraftPage) => page) {
      const imported = await importPhoto(dependencies, files.uri(fileName));
      const added = imported.length === 1 ? await Promise.all(imported.map(crop)) : imported;
      const append: DraftChange = (draft) => {
        const pages = [...draft.pages, ...added];
        if (!draft.isPile && pages.length > LIMITS.pagesPerDocument)
          throw new UserError('too_many_pages');
        return { pages, waitingPhotos: stillWaiting(draft, fileName) };
      };
      await changePages(draftId, append, fileNamesOf(added));
    },

    /** Puts pages that were made afresh from the same photos in their places. */
    replace(draftId: string, remade: DraftPage[]): Promise<void> {
      const swap = (old: DraftPage) => {
        const fresh = remade.find((each) => keyOf(each) === keyOf(old));
        if (!fresh) return old;
        const { page, adjustment } = fresh;
        // Save takes the covers from the saved page, but another phone may have removed that by then.
        const passedOn = old.source && passOn(old.page, old.adjustment, adjustment);
        return { ...old, page: { ...page, ...passedOn }, adjustment };
      };
      return changePages(draftId, ({ pages }) => ({ pages: pages.map(swap) }), fileNamesOf(remade));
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
