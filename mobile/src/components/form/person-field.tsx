import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { PickerField } from '../ui/picker-field';
import { TextField } from '../ui/text-field';
import type { FormSectionProps } from './form-section';

/** A person from the phone's contacts, or a typed name where those cannot be read. */
export function PersonField({ form, errors, onChange }: FormSectionProps) {
  const { contacts } = useApp().services;
  const [wasTyped] = useState(form.contactId === null && form.contactName !== '');
  const [contactsUnavailable, setContactsUnavailable] = useState(false);

  const pick = useAction(async () => {
    const choice = await contacts.pick();
    setContactsUnavailable(choice.outcome === 'unavailable');
    if (choice.outcome === 'picked') onChange({ contactId: choice.id, contactName: choice.name });
  });

  if (form.contactId !== null && !contactsUnavailable) {
    return (
      <PickerField
        label="Person"
        icon="person-outline"
        value={form.contactName}
        error={errors.contactName}
        onPress={pick.run}
        onClear={() => onChange({ contactId: null, contactName: '' })}
      />
    );
  }
  if (wasTyped || contactsUnavailable || form.contactName !== '') {
    return (
      <TextField
        label="Person's name"
        hint={
          contactsUnavailable ? 'Paperpeti cannot read your contacts, so type the name.' : undefined
        }
        autoFocus={contactsUnavailable}
        autoCapitalize="words"
        value={form.contactName}
        error={errors.contactName}
        onChangeText={(contactName) => onChange({ contactId: null, contactName })}
        accessory={
          <IconButton
            icon="people-outline"
            label="Choose from contacts"
            size={20}
            tone="muted"
            onPress={pick.run}
          />
        }
      />
    );
  }
  return (
    <Button kind="secondary" icon="person-add-outline" label="Link person" onPress={pick.run} />
  );
}
