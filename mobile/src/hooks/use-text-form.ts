import { useState } from 'react';
import type { z } from 'zod';
import { type FieldErrors, findFieldErrors } from '@/domain/validation';
import { useAttempt } from './use-action';

/** A short form of text fields that is sent somewhere. Errors show from the first try at sending. */
export function useTextForm<Form extends Record<string, string>>(
  schema: z.ZodType,
  initial: Form,
  send: (form: Form) => Promise<unknown>,
) {
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const sending = useAttempt(send);
  const errors: FieldErrors<Form> = tried ? findFieldErrors(schema, form) : {};

  const submit = () => {
    setTried(true);
    if (schema.safeParse(form).success) sending.run(form);
  };

  /** The props for one field's input. */
  const field = (name: keyof Form) => ({
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => setForm((current) => ({ ...current, [name]: text })),
  });

  return { values: form, field, submit, busy: sending.busy, error: sending.error };
}
