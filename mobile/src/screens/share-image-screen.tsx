import type { StaticScreenProps } from '@react-navigation/native';
import { ShareForm } from '@/components/share/share-form';
import { PendingScreen } from '@/components/ui/pending-screen';
import { type ImageRequest, pagesOfImage } from '@/export/page-sharing';
import { useApp } from '@/hooks/use-app';
import { useLiveDocuments } from '@/hooks/use-sharing';
import { t } from '@/i18n';

export function ShareImageScreen({ route: { params } }: StaticScreenProps<ImageRequest>) {
  const { pageSharing } = useApp();
  const query = useLiveDocuments([params.id]);
  const record = query.data?.[0];
  const title = t('Share as an image');
  if (!record) return <PendingScreen title={title} query={query} />;

  const pagesIn = (bothSides: boolean) =>
    pagesOfImage(record, params.pageIndex, bothSides).flatMap((at) => record.pages[at] ?? []);

  return (
    <ShareForm
      title={title}
      records={[record]}
      pagesIn={pagesIn}
      bothSidesLabel={pagesIn(true).length > 1 ? t('Both sides as one image') : undefined}
      prepare={(options) => pageSharing.prepareImage(params, options)}
    />
  );
}
