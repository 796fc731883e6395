import { useIsFocused, useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { Keyboard } from 'react-native';
import type { DocumentQuery, SearchResult } from '@/domain/search';
import { bandOf } from '@/domain/sort';
import { useAction } from '@/hooks/use-action';
import { useDocumentList, useFindAll } from '@/hooks/use-documents';
import { useSelection } from '@/hooks/use-selection';
import { t } from '@/i18n';
import { SelectionBar } from '../selection/selection-bar';
import { CardList, type CardListProps } from '../ui/card-list';
import { Loaded } from '../ui/loaded';
import { DOCUMENT_TEXT_INSET, DocumentRow } from './document-row';

interface Props extends Pick<CardListProps<SearchResult>, 'header' | 'empty' | 'refreshControl'> {
  query: DocumentQuery;
}

/** A query's documents, and then its close matches. A tap opens one; a long press starts selecting. */
export function DocumentList({ query, empty, ...list }: Props) {
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const identity = JSON.stringify(query);
  const { result, closeMatches, isStillLooking, loadMore } = useDocumentList(query);
  const selection = useSelection(inFront ? identity : null);
  const findAll = useFindAll(query);
  const selectAll = useAction(async () => selection.replace(await findAll()));
  const selecting = selection.ids.size > 0;

  function toggle(id: string) {
    Keyboard.dismiss();
    void selectionAsync();
    selection.toggle(id);
  }

  const renderRow = (summary: SearchResult) => (
    <DocumentRow
      summary={summary}
      footnotes={summary.reasons?.map(({ label, value }) => `${label}: ${value}`)}
      selected={selecting ? selection.ids.has(summary.id) : undefined}
      onPress={() =>
        selecting ? toggle(summary.id) : navigation.navigate('DocumentDetail', { id: summary.id })
      }
      onLongPress={() => toggle(summary.id)}
    />
  );

  return (
    <>
      <Loaded query={result}>
        {(items) => (
          <CardList
            {...list}
            empty={isStillLooking ? undefined : empty}
            identity={identity}
            items={[...items, ...closeMatches]}
            keyOf={({ id }) => id}
            groupOf={(row) =>
              closeMatches.includes(row) ? t('Close matches') : bandOf(query.sort ?? 'added', row)
            }
            renderRow={renderRow}
            textInset={DOCUMENT_TEXT_INSET}
            onEndReached={loadMore}
          />
        )}
      </Loaded>
      {selecting && (
        <SelectionBar
          ids={[...selection.ids]}
          onSelectAll={selectAll.run}
          onFinish={selection.clear}
        />
      )}
    </>
  );
}
