import { UNFILED } from '@/domain/folder';
import { useFolderName } from '@/hooks/use-folders';
import { t } from '@/i18n';
import { FolderSheet } from '../folders/folder-sheet';
import { TagField } from '../tags/tag-field';
import { useOverlays } from '../ui/overlay-host';
import { PickerField } from '../ui/picker-field';
import { TextField } from '../ui/text-field';
import type { FormSectionProps } from './form-section';
import { PersonField } from './person-field';

/** The fields that every type has, and that help to find the document again. */
export function FilingFields({ form, errors, onChange }: FormSectionProps) {
  const overlays = useOverlays();
  const folderName = useFolderName(form.folderId);
  const chooseFolder = () =>
    overlays.show(
      <FolderSheet
        title={t('Folder')}
        chosenId={form.folderId ?? UNFILED.id}
        onChoose={({ id }) => onChange({ folderId: id })}
      />,
    );

  return (
    <>
      <PickerField
        label={t('Folder')}
        icon="folder-outline"
        value={folderName}
        onPress={chooseFolder}
      />
      <TagField label={t('Tags')} value={form} error={errors.tags} onChange={onChange} />
      <TextField
        label={t('Note')}
        multiline
        value={form.note}
        error={errors.note}
        onChangeText={(note) => onChange({ note })}
      />
      <PersonField person={form} error={errors.contactName} onChange={onChange} />
    </>
  );
}
