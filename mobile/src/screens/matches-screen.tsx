import type { StaticScreenProps } from '@react-navigation/native';
import { DocumentList } from '@/components/document/document-list';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import type { DocumentQuery } from '@/domain/search';

/** The documents of one fixed query: those with a tag, or those that a filter left out. */
export function MatchesScreen({
  route,
}: StaticScreenProps<{ title: string; query: DocumentQuery }>) {
  const { title, query } = route.params;
  return (
    <PushedScreen title={title}>
      <DocumentList
        query={query}
        empty={<EmptyState icon="documents-outline" message="No documents are left here." />}
      />
    </PushedScreen>
  );
}
