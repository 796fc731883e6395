import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { TYPE_FIELDS } from '@/domain/document-types';
import { TextField } from '../ui/text-field';
import { AmountField } from './amount-field';
import { DeadlineField, TypedDateField } from './date-fields';
import type { FormSectionProps } from './form-section';
import { PartyField } from './party-field';

/** The fields that belong to the chosen type. */
export function TypeFields({
  documentId,
  amountRef,
  ...section
}: FormSectionProps & { documentId: string; amountRef: Ref<TextInput> }) {
  const { form, errors, onChange } = section;

  return TYPE_FIELDS[form.type].map((field) => {
    const { kind, key } = field;
    const label = field.label();
    if (kind === 'amount') return <AmountField key={key} ref={amountRef} {...section} />;
    if (key === 'secondaryDate')
      return <DeadlineField key={key} documentId={documentId} label={label} {...section} />;
    if (kind === 'date')
      return <TypedDateField key={key} dateKey={key} label={label} {...section} />;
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
