import { useState } from 'react';
import { optionalLine, type Person } from '@/domain/document-form';
import { DOCUMENT_TYPES, type DocumentType, TYPE_LABELS } from '@/domain/document-types';
import { addTypedTags, tagListSchema } from '@/domain/tags';
import { parseOrThrow } from '@/domain/validation';
import { useAttempt } from '@/hooks/use-action';
import { t } from '@/i18n';
import { TYPE_ICONS } from '../document/type-icons';
import { TagField } from '../tags/tag-field';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/field';
import { Spinner } from '../ui/loaded';
import { ChoiceRow } from '../ui/menu-row';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';
import { PersonField } from './person-field';

// Each of these sets one detail of several documents, and closes once `onChoose` has succeeded.

interface Props<Value> {
  title: string;
  onChoose: (value: Value) => Promise<void>;
}

export function TypeSheet({
  title,
  chosen,
  onChoose,
}: Props<DocumentType> & { chosen?: DocumentType }) {
  const { close } = useOwnLayer();
  const choose = useAttempt((type: DocumentType) => onChoose(type).then(close));
  return (
    <Sheet title={title}>
      {DOCUMENT_TYPES.map((type) => (
        <ChoiceRow
          key={type}
          icon={TYPE_ICONS[type]}
          label={TYPE_LABELS[type]()}
          chosen={type === chosen}
          onPress={() => choose.run(type)}
        />
      ))}
      {choose.busy && <Spinner />}
      <ErrorText>{choose.error}</ErrorText>
    </Sheet>
  );
}

export function TagsSheet({ title, chosen, onChoose }: Props<string[]> & { chosen: string[] }) {
  const { close } = useOwnLayer();
  const [input, setInput] = useState({ tags: chosen, typedTag: '' });
  const apply = useAttempt(async () => {
    await onChoose(parseOrThrow(tagListSchema, addTypedTags(input.tags, input.typedTag)));
    close();
  });
  return (
    <Sheet
      title={title}
      footer={<Button label={t('Apply')} busy={apply.busy} onPress={apply.run} />}
    >
      <TagField
        label={t('Tags')}
        value={input}
        error={apply.error}
        onChange={(next) => {
          setInput(next);
          apply.clearError();
        }}
      />
    </Sheet>
  );
}

export function PersonSheet({ title, chosen, onChoose }: Props<Person> & { chosen: Person }) {
  const { close } = useOwnLayer();
  const [{ contactId, contactName }, setPerson] = useState(chosen);
  const apply = useAttempt(async () => {
    await onChoose({ contactId, contactName: parseOrThrow(optionalLine, contactName) ?? '' });
    close();
  });
  const isNobody = contactName.trim() === '';
  const button = (
    <Button
      kind={isNobody ? 'link' : 'primary'}
      label={isNobody ? t('Set to nobody') : t('Apply')}
      busy={apply.busy}
      onPress={apply.run}
    />
  );
  return (
    <Sheet title={title} footer={button}>
      <PersonField
        person={{ contactId, contactName }}
        error={apply.error}
        onChange={(next) => {
          setPerson(next);
          apply.clearError();
        }}
      />
    </Sheet>
  );
}
