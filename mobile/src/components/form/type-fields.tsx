import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { dateShortcuts } from '@/domain/date-shortcuts';
import { TYPE_FIELDS } from '@/domain/document-types';
import { DateField } from '../ui/calendar/date-field';
import { TextField } from '../ui/text-field';
import { AmountField } from './amount-field';
import type { FormSectionProps } from './form-section';
import { PartyField } from './party-field';

/** The fields that belong to the chosen type. */
export function TypeFields({
  amountRef,
  ...section
}: FormSectionProps & { amountRef: Ref<TextInput> }) {
  const { form, errors, onChange } = section;

  return TYPE_FIELDS[form.type].map(({ kind, key, label }) => {
    if (kind === 'amount') return <AmountField key={key} ref={amountRef} {...section} />;
    if (kind === 'date') {
      return (
        <DateField
          key={key}
          label={label}
          value={form[key]}
          shortcuts={(today) => dateShortcuts(form, key, today)}
          onChange={(day) => onChange({ [key]: day })}
        />
      );
    }
    if (key === 'party') return <PartyField key={key} label={label} {...section} />;
    return (
      <TextField
        key={key}
        label={label}
        autoCapitalize="characters"
        autoCorrect={false}
        value={form[key]}
        error={errors[key]}
        onChangeText={(text) => onChange({ [key]: text })}
      />
    );
  });
}
