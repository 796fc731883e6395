import { useNavigation } from '@react-navigation/native';
import { countPages, type Draft, isSavedPile } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCountNeedingDetails, useStartEdit, useUnfinishedDrafts } from '@/hooks/use-drafts';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { MenuRow } from '../ui/menu-row';

function describeDraft({ original, form, isPile }: Draft): string {
  const name = form.name.trim();
  if (isPile) return t('You have photos that are not saved yet.');
  if (name === '') return t('You have an unfinished document.');
  return original
    ? t('Your changes to {name} are not saved yet.', { name })
    : t('{name} is not saved yet.', { name });
}

function DraftBanner({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const startEdit = useStartEdit();
  const { id, original, isPile } = draft;

  if (isSavedPile(draft)) {
    const count = countPages(draft);
    return (
      <Banner
        kind="tip"
        icon="hourglass-outline"
        message={t('{count, plural, one {Saving # more photo.} other {Saving # more photos.}}', {
          count,
        })}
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
      action={{ label: t('Continue'), onPress: carryOn }}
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
  const label = t(
    '{count, plural, one {# document needs details} other {# documents need details}}',
    { count },
  );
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
