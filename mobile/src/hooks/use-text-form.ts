import { useState } from 'react';
import type { z } from 'zod';
import { ruleMessage } from '@/domain/errors/account-messages';
import { type FieldErrors, findFieldErrors } from '@/domain/validation';
import { useAttempt } from './use-action';

/**
 * A short form about an account or its drive, whose schema gives rule codes. Errors show from the
 * first try at sending.
 */
export function useTextForm<Form extends Record<string, string>>(
  schema: z.ZodType,
  initial: Form,
  send: (form: Form) => Promise<unknown>,
) {
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const sending = useAttempt(send);
  const brokenRules: FieldErrors<Form> = tried ? findFieldErrors(schema, form) : {};

  /** Shows each field's error, and says whether there are none. */
  const validate = () => {
    setTried(true);
    return schema.safeParse(form).success;
  };

  const submit = () => {
    if (validate()) sending.run(form);
  };

  /** The props for one field's input. */
  const field = (name: keyof Form) => ({
    value: form[name],
    error: brokenRules[name] && ruleMessage(brokenRules[name]),
    onChangeText: (text: string) => {
      setForm((current) => ({ ...current, [name]: text }));
      sending.clearError();
    },
  });

  return { values: form, field, validate, submit, busy: sending.busy, error: sending.error };
}
