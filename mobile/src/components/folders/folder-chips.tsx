import { ALL_FOLDERS, type Folder, UNFILED } from '@/domain/folder';
import { Chip } from '../ui/chip';

interface Props {
  folders: Folder[];
  chosenId: string | null;
  onChoose: (id: string | null) => void;
}

/** All, each folder, and Unfiled. */
export function FolderChips({ folders, chosenId, onChoose }: Props) {
  return [ALL_FOLDERS, ...folders, UNFILED].map(({ id, name }) => (
    <Chip key={id} label={name} active={id === chosenId} onPress={() => onChoose(id)} />
  ));
}
