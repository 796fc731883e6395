import { useState } from 'react';
import { addTypedTags, toggleTag } from '@/domain/tags';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { useTagsOf } from '@/hooks/use-tags';
import { t } from '@/i18n';
import { TagField, type TagInput } from '../tags/tag-field';
import { Button } from '../ui/button';
import { Chip, ChipWrap } from '../ui/chip';
import { Field } from '../ui/field';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';

interface Props {
  ids: string[];
  onChanged: () => void;
}

export function RetagSheet({ ids, onChanged }: Props) {
  const { library, toasts } = useApp();
  const { close } = useOwnLayer();
  const name = useNameIfSingle(ids);
  const present = useTagsOf(ids);
  const [added, setAdded] = useState<TagInput>({ tags: [], typedTag: '' });
  const [remove, setRemove] = useState<string[]>([]);

  const apply = useAttempt(async () => {
    const undo = await library.tagging.change(ids, {
      add: addTypedTags(added.tags, added.typedTag),
      remove,
    });
    toasts.show(
      name
        ? t('Changed the tags of {name}', { name })
        : t(
            '{count, plural, one {Changed the tags of # document} other {Changed the tags of # documents}}',
            { count: ids.length },
          ),
      undo,
    );
    close();
    onChanged();
  });

  function changeAdded(value: TagInput) {
    setAdded(value);
    apply.clearError();
  }

  return (
    <Sheet
      title={t('{count, plural, one {Tags of # document} other {Tags of # documents}}', {
        count: ids.length,
      })}
      footer={<Button label={t('Apply')} busy={apply.busy} onPress={apply.run} />}
    >
      <TagField label={t('Add tags')} value={added} error={apply.error} onChange={changeAdded} />
      {present.length > 0 && (
        <Field label={t('Remove tags')}>
          <ChipWrap>
            {present.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                spokenLabel={t('Take off {tag}', { tag })}
                active={remove.includes(tag)}
                icon={remove.includes(tag) ? 'trash-outline' : undefined}
                onPress={() => setRemove(toggleTag(remove, tag))}
              />
            ))}
          </ChipWrap>
        </Field>
      )}
    </Sheet>
  );
}
