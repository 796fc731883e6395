import { useNavigation } from '@react-navigation/native';
import { countPages, type Draft } from '@/domain/draft';
import { countOf } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCountNeedingDetails, useStartEdit, useUnfinishedDrafts } from '@/hooks/use-drafts';
import { Banner } from '../ui/banner';
import { MenuRow } from '../ui/menu-row';

function describeDraft({ original, form, isPile }: Draft): string {
  const name = form.name.trim();
  if (isPile) return 'You have photos that are not saved yet.';
  if (name === '') return 'You have an unfinished document.';
  return original ? `Your changes to ${name} are not saved yet.` : `${name} is not saved yet.`;
}

function DraftBanner({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const startEdit = useStartEdit();
  const { id, original, isPile, savedCount } = draft;

  if (savedCount !== null) {
    const left = countPages(draft);
    return (
      <Banner
        kind="tip"
        icon="hourglass-outline"
        message={`Saving ${countOf(left, 'more photo')}.`}
      />
    );
  }
  const carryOn = () =>
    original
      ? startEdit(id)
      : navigation.navigate(isPile ? 'Pile' : 'DocumentForm', { draftId: id });
  return (
    <Banner
      kind="tip"
      icon="create-outline"
      message={describeDraft(draft)}
      action={{ label: 'Continue', onPress: carryOn }}
    />
  );
}

function NeedsDetailsRow() {
  const { drafts } = useApp().library;
  const navigation = useNavigation();
  const count = useCountNeedingDetails();
  const start = useAction(async () => {
    const draftId = await drafts.startNextNeedingDetails(null, null);
    if (draftId) navigation.navigate('DocumentForm', { draftId });
  });
  if (count === 0) return null;
  const label = count === 1 ? '1 document needs details' : `${count} documents need details`;
  return <MenuRow icon="create-outline" label={label} onPress={start.run} />;
}

/** Home's unfinished business: drafts that the app was closed on, and documents saved for later. */
export function DraftBanners() {
  return (
    <>
      {useUnfinishedDrafts().map((draft) => (
        <DraftBanner key={draft.id} draft={draft} />
      ))}
      <NeedsDetailsRow />
    </>
  );
}
