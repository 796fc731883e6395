import type { CountedFolder } from '@/db/folders';
import { UNFILED } from '@/domain/folder';
import { caseless } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Card } from '../ui/card';
import { Chip, ChipWrap } from '../ui/chip';
import { Field } from '../ui/field';

const starterNames = () => [
  t('Bills'),
  t('Health'),
  t('IDs'),
  t('Warranties'),
  t('Tax'),
  t('Vehicle'),
];

/** Folders that most households want, a tap each. They are offered until a folder is in use. */
export function StarterFolders({ folders }: { folders: CountedFolder[] }) {
  const { filing } = useApp().library;
  const create = useAction((name: string) => filing.createFolder(name));
  const taken = folders.map(({ name }) => caseless(name));
  const offered = starterNames().filter((name) => !taken.includes(caseless(name)));
  const isAnyInUse = folders.some(({ id, count }) => id !== UNFILED.id && count > 0);
  if (isAnyInUse || offered.length === 0) return null;

  return (
    <Card>
      <Field label={t('Folders to start with')}>
        <ChipWrap>
          {offered.map((name) => (
            <Chip
              key={name}
              label={name}
              spokenLabel={t('Add the folder {name}', { name })}
              icon="add"
              onPress={() => create.run(name)}
            />
          ))}
        </ChipWrap>
      </Field>
    </Card>
  );
}
