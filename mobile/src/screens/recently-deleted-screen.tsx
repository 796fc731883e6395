import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_TEXT_INSET, DocumentRow } from '@/components/document/document-row';
import { ActionSheet } from '@/components/ui/actions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useOverlays } from '@/components/ui/overlay-host';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { LIMITS } from '@/constants/limits';
import type { DeletedSummary } from '@/db/deleted-documents';
import { daysLeftToRecover } from '@/documents/trash';
import { dayOf, formatDay } from '@/domain/day';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDeletedCount, useDeletedDocuments } from '@/hooks/use-documents';
import { useNow } from '@/hooks/use-today';
import { t } from '@/i18n';

function describeDeletion({ deletedAt }: DeletedSummary, now: number): string {
  return [
    t('Deleted {date}', { date: formatDay(dayOf(deletedAt)) }),
    t('{count, plural, one {# day left} other {# days left}}', {
      count: daysLeftToRecover(deletedAt, now),
    }),
  ].join(' · ');
}

export function RecentlyDeletedScreen() {
  const { library, toasts } = useApp();
  const navigation = useNavigation();
  const { show } = useOverlays();
  const now = useNow();
  const { result, loadMore } = useDeletedDocuments();
  const count = useDeletedCount().data ?? 0;
  const { trash } = library;
  const rule = t('Deleted documents wait here for {days} days, and are then gone for good.', {
    days: LIMITS.daysInRecentlyDeleted,
  });

  const recover = useAction(({ id, name }: DeletedSummary) =>
    trash.recover([id]).then(() => toasts.show(t('Recovered {name}', { name }))),
  );
  const recoverAll = useAction(() =>
    trash
      .recoverAll()
      .then(() =>
        toasts.show(
          t('{count, plural, one {# document recovered} other {# documents recovered}}', { count }),
        ),
      ),
  );

  const confirmErasing = (question: string, erase: () => Promise<void>) =>
    show(
      <Dialog
        title={question}
        message={t('The pages and details will be gone from this phone. This cannot be undone.')}
        confirmLabel={t('Delete now')}
        dangerous
        onConfirm={erase}
      />,
    );

  const showActions = (item: DeletedSummary) =>
    show(
      <ActionSheet
        title={item.name}
        actions={[
          {
            icon: 'eye-outline',
            label: t('View'),
            onPress: () => navigation.navigate('PageViewer', { id: item.id, pageIndex: 0 }),
          },
          { icon: 'arrow-undo-outline', label: t('Recover'), onPress: () => recover.run(item) },
          {
            icon: 'trash-outline',
            label: t('Delete now'),
            dangerous: true,
            onPress: () =>
              confirmErasing(t('Delete this document for good?'), () => trash.erase([item.id])),
          },
        ]}
      />,
    );

  const footer = count > 0 && (
    <SideBySide>
      <Button
        stretch
        kind="secondary"
        label={t('Recover all')}
        busy={recoverAll.busy}
        onPress={recoverAll.run}
      />
      <Button
        stretch
        kind="danger"
        label={t('Delete all now')}
        onPress={() =>
          confirmErasing(
            t(
              '{count, plural, one {Delete # document for good?} other {Delete # documents for good?}}',
              { count },
            ),
            trash.eraseAll,
          )
        }
      />
    </SideBySide>
  );

  return (
    <PushedScreen title={t('Recently deleted')} footer={footer}>
      <Loaded query={result}>
        {(items) => (
          <CardList
            items={items}
            keyOf={({ id }) => id}
            renderRow={(item) => (
              <DocumentRow
                summary={item}
                footnotes={[describeDeletion(item, now)]}
                onPress={() => showActions(item)}
              />
            )}
            textInset={DOCUMENT_TEXT_INSET}
            header={items.length > 0 ? <Banner kind="tip" message={rule} /> : undefined}
            empty={<EmptyState icon="trash-outline" message={rule} />}
            onEndReached={loadMore}
          />
        )}
      </Loaded>
    </PushedScreen>
  );
}
