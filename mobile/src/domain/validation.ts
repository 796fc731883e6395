import type { z } from 'zod';
import { UserError } from './errors/user-error';

/** The valid value, or a `UserError` that carries the first broken rule's message. */
export function parseOrThrow<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success)
    throw new UserError('broken_rule', { rule: result.error.issues[0]?.message ?? '' });
  return result.data;
}

export type FieldErrors<Form> = Partial<Record<keyof Form, string>>;

/** One message for each field that breaks a rule. */
export function findFieldErrors<Form extends object>(
  schema: z.ZodType,
  form: Form,
): FieldErrors<Form> {
  const errors: FieldErrors<Form> = {};
  for (const issue of schema.safeParse(form).error?.issues ?? []) {
    errors[issue.path[0] as keyof Form] ??= issue.message;
  }
  return errors;
}
