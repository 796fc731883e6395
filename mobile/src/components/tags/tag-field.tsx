import { suggest } from '@/domain/search';
import { addTypedTags, TAG_SEPARATOR, toggleTag } from '@/domain/tags';
import { useTagsByLastUse } from '@/hooks/use-tags';
import { t } from '@/i18n';
import { Chip, ChipLine, ChipWrap } from '../ui/chip';
import { Column } from '../ui/layout';
import { TextField } from '../ui/text-field';

export interface TagInput {
  tags: string[];
  typedTag: string;
}

interface Props {
  label: string;
  value: TagInput;
  error?: string;
  onChange: (value: TagInput) => void;
}

/** A comma or Enter turns what is typed into a chip. Recent tags are a tap away. */
export function TagField({ label, value: { tags, typedTag }, error, onChange }: Props) {
  const unused = useTagsByLastUse().filter((tag) => !tags.includes(tag));
  const confirm = (typed: string) => onChange({ tags: addTypedTags(tags, typed), typedTag: '' });

  function type(text: string) {
    const finished = text.split(TAG_SEPARATOR);
    const unfinished = finished.pop() ?? '';
    onChange({ tags: finished.reduce(addTypedTags, tags), typedTag: unfinished.trimStart() });
  }

  return (
    <Column gap={0}>
      <TextField
        label={label}
        placeholder={t('Add a tag')}
        value={typedTag}
        error={error}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={() => confirm(typedTag)}
      />
      <ChipWrap>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            spokenLabel={t('Remove tag {tag}', { tag })}
            icon="close"
            active
            onPress={() => onChange({ tags: toggleTag(tags, tag), typedTag })}
          />
        ))}
      </ChipWrap>
      <ChipLine>
        {suggest(unused, typedTag).map((tag) => (
          <Chip
            key={tag}
            label={tag}
            spokenLabel={t('Add tag {tag}', { tag })}
            icon="add"
            onPress={() => confirm(tag)}
          />
        ))}
      </ChipLine>
    </Column>
  );
}
