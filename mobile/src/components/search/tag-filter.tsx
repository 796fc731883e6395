import { suggest } from '@/domain/search';
import { toggleTag } from '@/domain/tags';
import { useTagsByLastUse } from '@/hooks/use-tags';
import { t } from '@/i18n';
import type { TagInput } from '../tags/tag-field';
import { Chip, ChipWrap } from '../ui/chip';
import { Field, InputBox } from '../ui/field';
import { Input } from '../ui/text-field';

const TAGS_SHOWN = 16;

interface Props {
  value: TagInput;
  error?: string;
  onChange: (changes: Partial<TagInput>) => void;
}

/** The recent tags to choose from, and a box to find the others once there are too many to show. */
export function TagFilter({ value: { tags: chosen, typedTag }, error, onChange }: Props) {
  const tags = useTagsByLastUse();
  const shown = new Set([...suggest(tags, typedTag, TAGS_SHOWN), ...chosen]);

  return (
    <Field
      label={t('Tags (all must match)')}
      error={error}
      hint={tags.length === 0 ? t('No document has a tag yet.') : undefined}
    >
      {tags.length > TAGS_SHOWN && (
        <InputBox>
          <Input
            aria-label={t('Find a tag')}
            placeholder={t('Find a tag')}
            autoCapitalize="none"
            value={typedTag}
            onChangeText={(text) => onChange({ typedTag: text })}
          />
        </InputBox>
      )}
      <ChipWrap>
        {[...shown].map((tag) => (
          <Chip
            key={tag}
            label={tag}
            active={chosen.includes(tag)}
            onPress={() => onChange({ tags: toggleTag(chosen, tag), typedTag: '' })}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}
