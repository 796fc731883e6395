import { useState } from 'react';
import { suggest } from '@/domain/search';
import { toggleTag } from '@/domain/tags';
import { useTagsByLastUse } from '@/hooks/use-tags';
import { Chip, ChipWrap } from '../ui/chip';
import { Field, InputBox } from '../ui/field';
import { Input } from '../ui/text-field';

const TAGS_SHOWN = 16;

interface Props {
  chosen: string[];
  onChange: (tags: string[]) => void;
}

/** The recent tags to choose from, and a box to find the others once there are too many to show. */
export function TagFilter({ chosen, onChange }: Props) {
  const tags = useTagsByLastUse();
  const [typed, setTyped] = useState('');
  const shown = new Set([...suggest(tags, typed, TAGS_SHOWN), ...chosen]);

  return (
    <Field
      label="Tags (all must match)"
      hint={tags.length === 0 ? 'No document has a tag yet.' : undefined}
    >
      {tags.length > TAGS_SHOWN && (
        <InputBox>
          <Input
            aria-label="Find a tag"
            placeholder="Find a tag"
            autoCapitalize="none"
            value={typed}
            onChangeText={setTyped}
          />
        </InputBox>
      )}
      <ChipWrap>
        {[...shown].map((tag) => (
          <Chip
            key={tag}
            label={tag}
            active={chosen.includes(tag)}
            onPress={() => onChange(toggleTag(chosen, tag))}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}
