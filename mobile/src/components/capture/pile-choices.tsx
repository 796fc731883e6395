import { changeType, type DocumentForm } from '@/domain/document-form';
import { SHORT_TYPE_LABELS } from '@/domain/document-types';
import type { Draft } from '@/domain/draft';
import { UNFILED } from '@/domain/folder';
import { useApp } from '@/hooks/use-app';
import { useFolderName } from '@/hooks/use-folders';
import { t } from '@/i18n';
import { FolderSheet } from '../folders/folder-sheet';
import { PersonSheet, TagsSheet, TypeSheet } from '../form/choice-sheets';
import { Card } from '../ui/card';
import { useOverlays } from '../ui/overlay-host';
import { PickerField } from '../ui/picker-field';
import { SideBySide } from '../ui/side-by-side';

/** The details that every document of a pile gets. */
export function PileChoices({ draft: { id, form } }: { draft: Draft }) {
  const { drafts } = useApp().library;
  const { show } = useOverlays();
  const folderName = useFolderName(form.folderId);
  const change = (changes: Partial<DocumentForm>) => drafts.changeForm(id, changes);

  const chooseFolder = () =>
    show(
      <FolderSheet
        title={t('Folder for all')}
        chosenId={form.folderId ?? UNFILED.id}
        onChoose={(folder) => change({ folderId: folder.id })}
      />,
    );
  const chooseType = () =>
    show(
      <TypeSheet
        title={t('Type for all')}
        chosen={form.type}
        onChoose={(type) => change(changeType(form, type))}
      />,
    );
  const chooseTags = () =>
    show(
      <TagsSheet
        title={t('Tags for all')}
        chosen={form.tags}
        onChoose={(tags) => change({ tags })}
      />,
    );
  const choosePerson = () =>
    show(<PersonSheet title={t('Person for all')} chosen={form} onChoose={change} />);

  return (
    <Card>
      <SideBySide>
        <PickerField
          label={t('Folder')}
          icon="chevron-down"
          value={folderName}
          onPress={chooseFolder}
        />
        <PickerField
          label={t('Type')}
          icon="chevron-down"
          value={SHORT_TYPE_LABELS[form.type]()}
          onPress={chooseType}
        />
      </SideBySide>
      <SideBySide>
        <PickerField
          label={t('Tags')}
          icon="chevron-down"
          value={form.tags.join(', ') || null}
          onPress={chooseTags}
        />
        <PickerField
          label={t('Person')}
          icon="chevron-down"
          value={form.contactName || null}
          onPress={choosePerson}
        />
      </SideBySide>
    </Card>
  );
}
