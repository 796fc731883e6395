import { useState } from 'react';
import { NOBODY, type Person } from '@/domain/document-form';
import { suggest } from '@/domain/search';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { usePeople } from '@/hooks/use-people';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { Chip, ChipLine } from '../ui/chip';
import { Field } from '../ui/field';
import { IconButton } from '../ui/icon-button';
import { Column } from '../ui/layout';
import { PickerField } from '../ui/picker-field';
import { SideBySide } from '../ui/side-by-side';
import { TextField } from '../ui/text-field';

interface Props {
  person: Person;
  error?: string;
  onChange: (person: Person) => void;
}

/** A person from the phone's contacts, from an earlier document, or a typed name. */
export function PersonField({ person: { contactId, contactName }, error, onChange }: Props) {
  const { contacts } = useApp().services;
  const [typing, setTyping] = useState<'by_choice' | 'no_contacts' | null>(null);
  const earlier = [...(usePeople().data ?? [])]
    .sort((a, b) => b.count - a.count)
    .map(({ name }) => name);

  const pick = useAction(async () => {
    const choice = await contacts.pick();
    if (choice.outcome === 'unavailable') setTyping('no_contacts');
    if (choice.outcome !== 'picked') return;
    setTyping(null);
    onChange({ contactId: choice.id, contactName: choice.name });
  });

  if (contactId !== null && !typing) {
    return (
      <PickerField
        label={t('Person')}
        icon="person-outline"
        value={contactName}
        error={error}
        onPress={pick.run}
        onClear={() => onChange(NOBODY)}
      />
    );
  }
  return (
    <Column gap={0}>
      {typing || contactName !== '' ? (
        <TextField
          label={t("Person's name")}
          hint={
            typing === 'no_contacts'
              ? t('Paperpeti cannot read your contacts, so type the name.')
              : undefined
          }
          autoFocus={typing !== null}
          autoCapitalize="words"
          value={contactName}
          error={error}
          onChangeText={(name) => {
            setTyping(typing ?? 'by_choice');
            onChange({ contactId: null, contactName: name });
          }}
          accessory={
            <IconButton
              icon="people-outline"
              label={t('Choose from contacts')}
              size={20}
              tone="muted"
              onPress={pick.run}
            />
          }
        />
      ) : (
        <Field label={t('Person')}>
          <SideBySide>
            <Button stretch kind="secondary" label={t('Link person')} onPress={pick.run} />
            <Button
              stretch
              kind="secondary"
              label={t('Type a name')}
              onPress={() => setTyping('by_choice')}
            />
          </SideBySide>
        </Field>
      )}
      <ChipLine>
        {suggest(earlier, contactName)
          .filter((name) => name !== contactName)
          .map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => onChange({ contactId: null, contactName: name })}
            />
          ))}
      </ChipLine>
    </Column>
  );
}
