import { useState } from 'react';
import { suggestByParty } from '@/db/suggestions';
import { fillFromEarlier } from '@/domain/prefill';
import { useRead } from '@/hooks/use-database';
import { Chip, ChipLine } from '../ui/chip';
import { Column } from '../ui/layout';
import { TextField } from '../ui/text-field';
import type { FormSectionProps } from './form-section';

/** The merchant, courier, venue or provider. Choosing an earlier one files the document as before. */
export function PartyField({
  label,
  form,
  errors,
  onChange,
}: FormSectionProps & { label: string }) {
  const { type, party } = form;
  const [isTyping, setIsTyping] = useState(false);
  const earlier = useRead(['library', 'parties', type, party], (sql) =>
    suggestByParty(sql, type, party),
  ).data;
  return (
    <Column gap={0}>
      <TextField
        label={label}
        autoCapitalize="words"
        value={party}
        error={errors.party}
        onChangeText={(text) => {
          setIsTyping(true);
          onChange({ party: text });
        }}
      />
      <ChipLine>
        {(isTyping || party === '') &&
          earlier?.map((record) => (
            <Chip
              key={record.id}
              label={record.party ?? ''}
              onPress={() => {
                setIsTyping(false);
                onChange(fillFromEarlier({ ...form, party: '' }, record));
              }}
            />
          ))}
      </ChipLine>
    </Column>
  );
}
