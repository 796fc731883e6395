import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { suggestByName } from '@/db/suggestions';
import { fillFromEarlier } from '@/domain/prefill';
import { useRead } from '@/hooks/use-database';
import { t } from '@/i18n';
import { Chip, ChipLine } from '../ui/chip';
import { Column } from '../ui/layout';
import { TextField } from '../ui/text-field';
import type { FormSectionProps } from './form-section';

interface Props extends FormSectionProps {
  ref: Ref<TextInput>;
  /** A name that the app made up. It starts selected, so that typing replaces it. */
  madeUpName?: string;
  onNext: () => void;
}

/** Typing offers earlier names. Choosing one fills in the rest as that document had it. */
export function NameField({ ref, form, madeUpName, errors, onChange, onNext }: Props) {
  const [typed, setTyped] = useState('');
  const earlier = useRead(['library', 'names', typed], (sql) => suggestByName(sql, typed)).data;
  const isMadeUp = form.name === madeUpName;

  return (
    <Column gap={0}>
      <TextField
        ref={ref}
        label={t('Name')}
        placeholder={t('What is this document?')}
        autoFocus={form.name === '' || isMadeUp}
        selectTextOnFocus={isMadeUp}
        returnKeyType="next"
        value={form.name}
        error={errors.name}
        onChangeText={(name) => {
          setTyped(name);
          onChange({ name });
        }}
        onSubmitEditing={onNext}
      />
      <ChipLine>
        {earlier?.map((record) => (
          <Chip
            key={record.id}
            label={record.name}
            onPress={() => {
              setTyped('');
              onChange({ ...fillFromEarlier(form, record), name: record.name });
            }}
          />
        ))}
      </ChipLine>
    </Column>
  );
}
