import { useState } from 'react';
import { DocumentList } from '@/components/document/document-list';
import { CapturePrompt } from '@/components/folders/capture-prompt';
import { FilterChips } from '@/components/search/filter-chips';
import { FilterSheet } from '@/components/search/filter-sheet';
import { ResultStrip } from '@/components/search/result-strip';
import { SearchBox } from '@/components/search/search-box';
import { Button } from '@/components/ui/button';
import { Chip, ChipLine } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useOverlays } from '@/components/ui/overlay-host';
import { TabScreen } from '@/components/ui/tab-screen';
import { DOCUMENT_TYPES, type DocumentType, TYPE_LABELS } from '@/domain/document-types';
import { type DocumentQuery, isEverything, NO_FILTERS } from '@/domain/search';
import { useExistingFolderId } from '@/hooks/use-folders';
import { usePremiumGate, usePremiumStatus } from '@/hooks/use-premium';
import { useTagsByLastUse } from '@/hooks/use-tags';

export function SearchScreen() {
  const overlays = useOverlays();
  const withPremium = usePremiumGate();
  const [text, setText] = useState('');
  const [type, setType] = useState<DocumentType | null>(null);
  const [chosen, setChosen] = useState(NO_FILTERS);

  // A chosen folder or tag may have been deleted or renamed since.
  const tags = useTagsByLastUse()
    .filter((tag) => chosen.tags.includes(tag))
    .sort();
  const folderId = useExistingFolderId(chosen.folderId);
  const filters = usePremiumStatus() === 'active' ? { ...chosen, tags, folderId } : NO_FILTERS;
  const query: DocumentQuery = { ...filters, text, type };

  const openFilters = () =>
    withPremium(() => overlays.show(<FilterSheet filters={filters} onApply={setChosen} />));

  function startOver() {
    setText('');
    setType(null);
    setChosen(NO_FILTERS);
  }

  const header = (
    <>
      <ChipLine>
        <Chip label="All types" active={type === null} onPress={() => setType(null)} />
        {DOCUMENT_TYPES.map((each) => (
          <Chip
            key={each}
            label={TYPE_LABELS[each]}
            active={each === type}
            onPress={() => setType(each === type ? null : each)}
          />
        ))}
      </ChipLine>
      <FilterChips filters={filters} onChange={setChosen} onOpen={openFilters} />
      <ResultStrip query={query} />
    </>
  );

  const empty = isEverything(query) ? (
    <CapturePrompt folderId={null} />
  ) : (
    <EmptyState icon="search-outline" message="Nothing matches. Try fewer words or filters.">
      <Button kind="secondary" label="Show everything" onPress={startOver} />
    </EmptyState>
  );

  return (
    <TabScreen
      title="Search"
      actions={<IconButton icon="options-outline" label="Filters" onPress={openFilters} />}
    >
      <SearchBox text={text} onChange={setText} />
      <DocumentList query={query} header={header} empty={empty} />
    </TabScreen>
  );
}
