import { type Adjustment, NO_ADJUSTMENT } from './adjustment';
import type { DocumentRecord, Page } from './document';
import { DEFAULT_TYPE, type DocumentForm, formOf } from './document-form';
import type { Size } from './image';

export interface Photo extends Size {
  fileName: string;
}

/** A page's photo as it stays on the phone after Save, so that its adjustment can be undone. */
export interface KeptPhoto extends Photo {
  bytes: number;
  /** False where the uncropped photo is gone, and the page as it once was stands in for it. */
  isWhole: boolean;
}

export interface DraftPage {
  page: Page;
  /** The finest image that the page can be made from. Null for a page whose image is missing. */
  photo: Photo | null;
  adjustment: Adjustment;
  keptPhoto?: KeptPhoto;
  /** The saved page that this is or replaces, and how that one was made from the photo. */
  source?: { pageId: string; adjustment: Adjustment };
  /** In a pile, it belongs to the same document as the page before it. */
  joinsPrevious?: boolean;
}

/** How a saved page was made. */
export type PageOrigin = Required<Pick<DraftPage, 'keptPhoto' | 'adjustment'>>;

/** A file just as the camera or the gallery gave it, which has not become a page yet. */
export interface WaitingPhoto {
  fileName: string;
  /** How often the app has closed while it was working on this photo. */
  interruptions: number;
}

/** A saved document, as much of it as an edit needs to know. */
export interface Original {
  form: DocumentForm;
  pages: Page[];
  settled: boolean;
  needsDetails: boolean;
}

/** A document being made or edited. It is stored at every change, so it outlives the app. */
export interface Draft {
  /** Also the id of the document that it becomes, so saving twice cannot make two. */
  id: string;
  /** The document as it was when the edit began. Null for a new one. */
  original: Original | null;
  /** Whether leaving would lose anything. */
  changed: boolean;
  form: DocumentForm;
  pages: DraftPage[];
  waitingPhotos: WaitingPhoto[];
  /** A pile becomes several documents, which all take the form's details. */
  isPile: boolean;
  /** Set once a pile is saved with photos still waiting: how many documents it has made so far. */
  savedCount: number | null;
}

export function newDraft(id: string, form: DocumentForm): Draft {
  return {
    id,
    original: null,
    changed: false,
    form,
    pages: [],
    waitingPhotos: [],
    isPile: false,
    savedCount: null,
  };
}

/** Without an origin, the page itself is all that can be adjusted. */
export function draftPageOf(page: Page, origin?: PageOrigin): DraftPage {
  const { id: pageId, fileName, width, height, bytes } = page;
  if (fileName === null) return { page, photo: null, adjustment: NO_ADJUSTMENT };

  const adjustment = origin?.adjustment ?? NO_ADJUSTMENT;
  const keptPhoto = origin?.keptPhoto ?? { fileName, width, height, bytes, isWhole: false };
  return { page, photo: keptPhoto, keptPhoto, adjustment, source: { pageId, adjustment } };
}

export function originalOf(record: DocumentRecord): Original {
  const needsDetails = record.needsDetailsSince !== null;
  return {
    form: { ...formOf(record), typeChosen: !needsDetails || record.type !== DEFAULT_TYPE },
    pages: record.pages,
    settled: record.settledAt !== null,
    needsDetails,
  };
}

export function draftOf(record: DocumentRecord): Draft {
  const original = originalOf(record);
  const pages = record.pages.map((page) => draftPageOf(page));
  return { ...newDraft(record.id, original.form), original, pages };
}

/** Stays the same through every adjustment, each of which gives the page itself a new id. */
export function keyOf({ source, photo, page }: DraftPage): string {
  return source?.pageId ?? photo?.fileName ?? page.id;
}

/** Those that are ready, and those still to come. */
export function countPages({ pages, waitingPhotos }: Draft): number {
  return pages.length + waitingPhotos.length;
}

/** The photos come after the pages that are ready. */
export function waitingPhotoAt({ pages, waitingPhotos }: Draft, index: number) {
  return waitingPhotos[index - pages.length];
}

export function isSavedPile({ savedCount }: Draft): boolean {
  return savedCount !== null;
}

export function fileNamesOf(pages: DraftPage[]): string[] {
  const images = pages.flatMap(({ page, photo, keptPhoto }) => [page, photo, keptPhoto]);
  return [...new Set(images.flatMap((image) => image?.fileName ?? []))];
}

export function fileNamesOfDraft({ pages, waitingPhotos }: Draft): string[] {
  return [...fileNamesOf(pages), ...waitingPhotos.map(({ fileName }) => fileName)];
}
