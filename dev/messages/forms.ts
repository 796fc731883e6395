import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

function spellOut(tokens: CompiledMessage, forms: string[]): string {
  const parts = tokens.map((token) => {
    if (typeof token === 'string') return token === '#' ? '{count}' : token;
    const [name, , choices] = token;
    if (!choices) return `{${name}}`;
    const byForm = choices as Record<string, CompiledMessage>;
    return spellOut(forms.map((form) => byForm[form]).find(Boolean) ?? [], forms);
  });
  return parts.join('');
}

/** How a message reads for a count of none, of one and of many, with its {placeholders} left in. */
export function formsOf(message: string): [none: string, one: string, many: string] {
  const tokens = compileMessageOrThrow(message);
  return [
    spellOut(tokens, ['0', 'other']),
    spellOut(tokens, ['1', 'one', 'other']),
    spellOut(tokens, ['other']),
  ];
}
