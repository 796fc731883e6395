import type { StaticScreenProps } from '@react-navigation/native';
import { ShareForm } from '@/components/share/share-form';
import { PendingScreen } from '@/components/ui/pending-screen';
import type { PdfRequest } from '@/export/page-sharing';
import { useApp } from '@/hooks/use-app';
import { useLiveDocuments } from '@/hooks/use-sharing';
import { useTellOpener } from '@/hooks/use-tell-opener';
import { t } from '@/i18n';

export function SharePdfScreen({ route: { params } }: StaticScreenProps<PdfRequest>) {
  const { pageSharing } = useApp();
  const tellOpener = useTellOpener();
  const query = useLiveDocuments(params.ids);
  const records = query.data ?? [];
  const title = t('Share as PDF');
  if (records.length === 0) return <PendingScreen title={title} query={query} />;

  const ids = records.map(({ id }) => id);
  const pages = records.flatMap((record) => record.pages);
  return (
    <ShareForm
      title={title}
      records={records}
      pagesIn={() => pages}
      bothSidesLabel={pages.length > 1 ? t('Both sides on one sheet') : undefined}
      prepare={(options) => pageSharing.preparePdf({ ...params, ids }, options)}
      onShared={() => tellOpener({ shared: true })}
    />
  );
}
