import type { StaticScreenProps } from '@react-navigation/native';
import { DocumentList } from '@/components/document/document-list';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { EVERYTHING } from '@/domain/search';

export function TagScreen({ route }: StaticScreenProps<{ tag: string }>) {
  const { tag } = route.params;
  return (
    <PushedScreen title={`Tagged ${tag}`}>
      <DocumentList
        query={{ ...EVERYTHING, tags: [tag] }}
        empty={<EmptyState icon="pricetag-outline" message="No document has this tag any more." />}
      />
    </PushedScreen>
  );
}
