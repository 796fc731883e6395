import type { StaticScreenProps } from '@react-navigation/native';
import { DocumentList } from '@/components/document/document-list';
import { ResultStrip } from '@/components/search/result-strip';
import { SortButton } from '@/components/search/sort-button';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import type { DocumentQuery } from '@/domain/search';
import { useSetting } from '@/hooks/use-app';

type Params = { title: string; query: DocumentQuery; name?: string };

/** The documents of one fixed query: a named tag's or person's, or those that a filter left out. */
export function MatchesScreen({ route }: StaticScreenProps<Params>) {
  const { title, name } = route.params;
  const query = { ...route.params.query, sort: useSetting('sort') };
  return (
    <PushedScreen title={title} actions={<SortButton />}>
      <DocumentList
        query={query}
        header={name === undefined ? undefined : <ResultStrip query={query} name={name} />}
        empty={<EmptyState icon="documents-outline" message="No documents are left here." />}
      />
    </PushedScreen>
  );
}
