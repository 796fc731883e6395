import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@/domain/draft';
import { useStartEdit, useUnfinishedDrafts } from '@/hooks/use-drafts';
import { Banner } from '../ui/banner';

function describeDraft({ original, form }: Draft): string {
  const name = form.name.trim();
  if (name === '') return 'You have an unfinished document.';
  return original ? `Your changes to ${name} are not saved yet.` : `${name} is not saved yet.`;
}

/** Offers again whatever was being filled in when the app was closed. */
export function DraftBanners() {
  const navigation = useNavigation();
  const startEdit = useStartEdit();
  const carryOn = ({ id, original }: Draft) =>
    original ? startEdit(id) : navigation.navigate('DocumentForm', { draftId: id });

  return useUnfinishedDrafts().map((draft) => (
    <Banner
      key={draft.id}
      kind="tip"
      icon="create-outline"
      message={describeDraft(draft)}
      action={{
        label: 'Continue',
        onPress: () => carryOn(draft),
      }}
    />
  ));
}
