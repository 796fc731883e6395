import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@/domain/draft';
import { useUnfinishedDrafts } from '@/hooks/use-drafts';
import { Banner } from '../ui/banner';

function describeDraft({ isNew, form }: Draft): string {
  const name = form.name.trim();
  if (name === '') return 'You have an unfinished document.';
  return isNew ? `${name} is not saved yet.` : `Your changes to ${name} are not saved yet.`;
}

/** Offers again whatever was being filled in when the app was closed. */
export function DraftBanners() {
  const navigation = useNavigation();
  return useUnfinishedDrafts().map((draft) => (
    <Banner
      key={draft.id}
      kind="tip"
      icon="create-outline"
      message={describeDraft(draft)}
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('DocumentForm', { draftId: draft.id }),
      }}
    />
  ));
}
