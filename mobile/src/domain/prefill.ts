import type { DocumentDetails, DocumentRecord } from './document';
import { blankForm, changeType, type DocumentForm } from './document-form';
import { carriesOver } from './document-types';

/** A type that the user chose stays, and so does one under which they have entered something. */
function withTypeOf(form: DocumentForm, { type }: DocumentDetails): DocumentForm {
  const changed = changeType(form, type);
  return form.typeChosen || changed.hiddenValues.length > 0 ? form : changed;
}

/** Takes the type, folder, tags and person from an earlier document, where the form has none. */
export function fillFiling(form: DocumentForm, earlier: DocumentDetails): DocumentForm {
  const person = form.contactName === '' ? earlier : form;
  return {
    ...withTypeOf(form, earlier),
    folderId: form.folderId ?? earlier.folderId,
    tags: form.tags.length > 0 || form.typedTag !== '' ? form.tags : earlier.tags,
    contactId: person.contactId,
    contactName: person.contactName ?? '',
  };
}

/** The same, and the merchant. An amount, a date or a number belongs to one paper only. */
export function fillFromEarlier(form: DocumentForm, earlier: DocumentDetails): DocumentForm {
  const filled = fillFiling(form, earlier);
  const takesParty = filled.party.trim() === '' && carriesOver('party', earlier.type, filled.type);
  return takesParty ? { ...filled, party: earlier.party ?? '' } : filled;
}

/** The form for the next paper of the same kind. A name that the app made up is not handed on. */
export function formLike(earlier: DocumentRecord): DocumentForm {
  const name = earlier.needsDetailsSince === null ? earlier.name : '';
  return { ...fillFromEarlier(blankForm(earlier.currency), earlier), name };
}
