import { useRef, useState } from 'react';
import { type DocumentForm, readForm } from '@/domain/document-form';
import type { Draft } from '@/domain/draft';
import { errorMessage } from '@/domain/errors/user-error';
import { useApp } from './use-app';

/** A draft's form, stored at every change. Errors show from the first try at saving. */
export function useDocumentForm(draft: Draft) {
  const { library, toasts } = useApp();
  const [firstForm] = useState(draft.form);
  const [form, setForm] = useState(firstForm);
  const [showsErrors, setShowsErrors] = useState(false);
  // An open sheet keeps the `change` that it was given, which must still build on the newest form.
  const latest = useRef(form);

  const change = (changes: Partial<DocumentForm>) => {
    latest.current = { ...latest.current, ...changes };
    setForm(latest.current);
    library.drafts
      .keepForm(draft.id, latest.current)
      .catch((error: unknown) => toasts.show(errorMessage(error)));
  };

  const { errors } = readForm(form);
  const check = () => {
    setShowsErrors(true);
    return errors;
  };
  return { form, hasTyping: form !== firstForm, change, check, errors: showsErrors ? errors : {} };
}
