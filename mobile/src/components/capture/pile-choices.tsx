import { changeType, type DocumentForm } from '@/domain/document-form';
import { SHORT_TYPE_LABELS } from '@/domain/document-types';
import type { Draft } from '@/domain/draft';
import { UNFILED } from '@/domain/folder';
import { useApp } from '@/hooks/use-app';
import { useFolderName } from '@/hooks/use-folders';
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
        title="Folder for all"
        chosenId={form.folderId ?? UNFILED.id}
        onChoose={(folder) => change({ folderId: folder.id })}
      />,
    );
  const chooseType = () =>
    show(
      <TypeSheet
        title="Type for all"
        chosen={form.type}
        onChoose={(type) => change(changeType(form, type))}
      />,
    );
  const chooseTags = () =>
    show(
      <TagsSheet title="Tags for all" chosen={form.tags} onChoose={(tags) => change({ tags })} />,
    );
  const choosePerson = () =>
    show(<PersonSheet title="Person for all" chosen={form} onChoose={change} />);

  return (
    <Card>
      <SideBySide>
        <PickerField label="Folder" icon="chevron-down" value={folderName} onPress={chooseFolder} />
        <PickerField
          label="Type"
          icon="chevron-down"
          value={SHORT_TYPE_LABELS[form.type]()}
          onPress={chooseType}
        />
      </SideBySide>
      <SideBySide>
        <PickerField
          label="Tags"
          icon="chevron-down"
          value={form.tags.join(', ') || null}
          onPress={chooseTags}
        />
        <PickerField
          label="Person"
          icon="chevron-down"
          value={form.contactName || null}
          onPress={choosePerson}
        />
      </SideBySide>
    </Card>
  );
}
