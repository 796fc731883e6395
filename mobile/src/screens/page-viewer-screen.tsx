import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagePager } from '@/components/detail/page-pager';
import { AlwaysDark } from '@/components/ui/always-dark';
import { IconButton } from '@/components/ui/icon-button';
import { Measured } from '@/components/ui/measured';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { useDocument } from '@/hooks/use-documents';
import { useTellOpener } from '@/hooks/use-tell-opener';
import { t } from '@/i18n';

export function PageViewerScreen({ route }: StaticScreenProps<{ id: string; pageIndex: number }>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const tellOpener = useTellOpener();
  const query = useDocument(id);
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex);
  const record = query.data;
  const page = record?.pages[pageIndex];

  function turnTo(index: number) {
    if (index === pageIndex) return;
    setPageIndex(index);
    tellOpener({ pageId: record?.pages[index]?.id });
  }

  const actions = page?.fileName && record?.deletedAt === null && (
    <>
      <IconButton
        icon="eye-off-outline"
        label={t('Cover part of this page')}
        onPress={() => navigation.navigate('CoverPage', { id, pageId: page.id })}
      />
      <IconButton
        icon="share-outline"
        label={t('Share this page')}
        onPress={() => navigation.navigate('ShareImage', { id, pageIndex })}
      />
    </>
  );

  return (
    <AlwaysDark>
      {record ? (
        <PushedScreen title={record.name} actions={actions}>
          <Measured>
            {(size) => (
              <PagePager
                pages={record.pages}
                size={size}
                index={pageIndex}
                onIndexChange={turnTo}
              />
            )}
          </Measured>
        </PushedScreen>
      ) : (
        <PendingScreen title={t('Document')} query={query} />
      )}
    </AlwaysDark>
  );
}
