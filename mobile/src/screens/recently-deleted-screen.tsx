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
import { countOf } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDeletedCount, useDeletedDocuments } from '@/hooks/use-documents';
import { useNow } from '@/hooks/use-today';

const RULE = `Deleted documents wait here for ${LIMITS.daysInRecentlyDeleted} days, and are then gone for good.`;

export function RecentlyDeletedScreen() {
  const { library, toasts } = useApp();
  const navigation = useNavigation();
  const { show } = useOverlays();
  const now = useNow();
  const { result, loadMore } = useDeletedDocuments();
  const count = useDeletedCount().data ?? 0;
  const { trash } = library;

  const recover = useAction(({ id, name }: DeletedSummary) =>
    trash.recover([id]).then(() => toasts.show(`Recovered ${name}`)),
  );
  const recoverAll = useAction(() =>
    trash.recoverAll().then(() => toasts.show(`${countOf(count, 'document')} recovered`)),
  );

  const confirmErasing = (what: string, erase: () => Promise<void>) =>
    show(
      <Dialog
        title={`Delete ${what} for good?`}
        message="The pages and details will be gone from this phone. This cannot be undone."
        confirmLabel="Delete now"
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
            label: 'View',
            onPress: () => navigation.navigate('PageViewer', { id: item.id, pageIndex: 0 }),
          },
          { icon: 'arrow-undo-outline', label: 'Recover', onPress: () => recover.run(item) },
          {
            icon: 'trash-outline',
            label: 'Delete now',
            dangerous: true,
            onPress: () => confirmErasing('this document', () => trash.erase([item.id])),
          },
        ]}
      />,
    );

  const footer = count > 0 && (
    <SideBySide>
      <Button
        kind="secondary"
        label="Recover all"
        busy={recoverAll.busy}
        onPress={recoverAll.run}
      />
      <Button
        kind="danger"
        label="Delete all now"
        onPress={() => confirmErasing(countOf(count, 'document'), trash.eraseAll)}
      />
    </SideBySide>
  );

  return (
    <PushedScreen title="Recently deleted" footer={footer}>
      <Loaded query={result}>
        {(items) => (
          <CardList
            items={items}
            keyOf={({ id }) => id}
            renderRow={(item) => (
              <DocumentRow
                summary={item}
                footnotes={[
                  `Deleted ${formatDay(dayOf(item.deletedAt))} · ${countOf(daysLeftToRecover(item.deletedAt, now), 'day')} left`,
                ]}
                onPress={() => showActions(item)}
              />
            )}
            textInset={DOCUMENT_TEXT_INSET}
            header={items.length > 0 ? <Banner kind="tip" message={RULE} /> : undefined}
            empty={<EmptyState icon="trash-outline" message={RULE} />}
            onEndReached={loadMore}
          />
        )}
      </Loaded>
    </PushedScreen>
  );
}
