import { suggest } from '@/domain/search';
import { useEarlierParties } from '@/hooks/use-documents';
import { Chip, ChipLine } from '../ui/chip';
import { Column } from '../ui/layout';
import { TextField } from '../ui/text-field';
import type { FormSectionProps } from './form-section';

/** The merchant, courier, venue or provider, with those used before a tap away. */
export function PartyField({
  label,
  form,
  errors,
  onChange,
}: FormSectionProps & { label: string }) {
  const earlier = useEarlierParties(form.type).data ?? [];
  const suggestions = suggest(earlier, form.party).filter((party) => party !== form.party);
  return (
    <Column gap={0}>
      <TextField
        label={label}
        autoCapitalize="words"
        value={form.party}
        error={errors.party}
        onChangeText={(party) => onChange({ party })}
      />
      <ChipLine>
        {suggestions.map((party) => (
          <Chip key={party} label={party} onPress={() => onChange({ party })} />
        ))}
      </ChipLine>
    </Column>
  );
}
