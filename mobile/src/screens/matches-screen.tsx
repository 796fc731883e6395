import type { StaticScreenProps } from '@react-navigation/native';
import { DocumentList } from '@/components/document/document-list';
import { ResultStrip } from '@/components/search/result-strip';
import { SortButton } from '@/components/search/sort-button';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import type { DocumentQuery } from '@/domain/search';
import { useSetting } from '@/hooks/use-app';
import { t } from '@/i18n';

function nameList({ leftOut, person, tags }: DocumentQuery): { title: string; name?: string } {
  if (leftOut) return { title: t('Left out') };
  if (person) return { title: person, name: person };
  const name = tags.join(', ');
  return { title: t('Tagged {name}', { name }), name };
}

/** The documents of one fixed query: a tag's, a person's, or those that a filter left out. */
export function MatchesScreen({ route }: StaticScreenProps<{ query: DocumentQuery }>) {
  const { title, name } = nameList(route.params.query);
  const query = { ...route.params.query, sort: useSetting('sort') };
  return (
    <PushedScreen title={title} actions={<SortButton />}>
      <DocumentList
        query={query}
        header={name === undefined ? undefined : <ResultStrip query={query} name={name} />}
        empty={<EmptyState icon="documents-outline" message={t('No documents are left here.')} />}
      />
    </PushedScreen>
  );
}
