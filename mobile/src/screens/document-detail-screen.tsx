import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DocumentBackupBanner } from '@/components/backup/banners';
import { AddAnotherButton } from '@/components/capture/add-another-button';
import { DeadlineRow, OverdueBanner } from '@/components/detail/deadline-row';
import { DetailActions } from '@/components/detail/detail-actions';
import { DetailFacts } from '@/components/detail/detail-facts';
import { PagePager } from '@/components/detail/page-pager';
import { PinButton } from '@/components/pins/pin-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SPACE } from '@/constants/layout';
import type { DocumentRecord } from '@/domain/document';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDocumentBackupStatus } from '@/hooks/use-backup';
import { useDocument } from '@/hooks/use-documents';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';

const PAGER_SHARE_OF_SCREEN = 0.42;

/** The page in view is a param, so that the full-screen viewer can turn it too. */
export function DocumentDetailScreen({
  route,
}: StaticScreenProps<{ id: string; pageId?: string }>) {
  const { library } = useApp();
  const query = useDocument(route.params.id);
  const recover = useAction(() => library.trash.recover([route.params.id]));
  const record = query.data;

  if (record === undefined) return <PendingScreen title={t('Document')} query={query} />;
  // Other pages are another pager, which starts again from the first.
  if (record?.deletedAt === null)
    return (
      <Detail
        key={record.pages.map(({ id }) => id).join()}
        record={record}
        pageId={route.params.pageId}
      />
    );
  return (
    <PushedScreen title={t('Document')}>
      <EmptyState icon="trash-outline" message={t('This document has been deleted.')}>
        {record && <Button label={t('Recover')} busy={recover.busy} onPress={recover.run} />}
      </EmptyState>
    </PushedScreen>
  );
}

function Detail({ record, pageId }: { record: DocumentRecord; pageId?: string }) {
  const colours = useColours();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const pageIndex = Math.max(
    0,
    record.pages.findIndex(({ id }) => id === pageId),
  );
  const backupStatus = useDocumentBackupStatus(record);
  const pagerSize = { width: width - 2 * SPACE.s, height: height * PAGER_SHARE_OF_SCREEN };

  function turnTo(index: number) {
    if (index === pageIndex) return;
    navigation.dispatch(CommonActions.setParams({ pageId: record.pages[index]?.id }));
  }

  return (
    <PushedScreen
      title={t('Document')}
      actions={<PinButton record={record} />}
      footer={<DetailActions record={record} pageIndex={pageIndex} />}
    >
      <ScrollBody>
        <OverdueBanner record={record} />
        <Card flush style={{ backgroundColor: colours.raised }}>
          <PagePager
            pages={record.pages}
            size={pagerSize}
            index={pageIndex}
            onIndexChange={turnTo}
          />
          <View style={styles.corner}>
            <IconButton
              icon="expand-outline"
              label={t('View full screen')}
              size={20}
              raised
              onPress={() => navigation.navigate('PageViewer', { id: record.id, pageIndex })}
            />
          </View>
        </Card>
        <DocumentBackupBanner record={record} />
        <DetailFacts record={record} backupStatus={backupStatus} />
        <DeadlineRow record={record} />
        <AddAnotherButton record={record} />
      </ScrollBody>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACE.s, bottom: SPACE.s },
});
