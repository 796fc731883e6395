import { useEffect, useState } from 'react';
import { DocumentList } from '@/components/document/document-list';
import { CapturePrompt } from '@/components/folders/capture-prompt';
import { ExportFormatSheet } from '@/components/search/export-format-sheet';
import { FilterChips } from '@/components/search/filter-chips';
import { FilterSheet } from '@/components/search/filter-sheet';
import { ResultStrip } from '@/components/search/result-strip';
import { SearchBox } from '@/components/search/search-box';
import { SortButton } from '@/components/search/sort-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip, ChipLine } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { useOverlays } from '@/components/ui/overlay-host';
import { TabScreen } from '@/components/ui/tab-screen';
import { DOCUMENT_TYPES, type DocumentType, TYPE_LABELS } from '@/domain/document-types';
import { type DocumentQuery, hasFilters, NO_FILTERS } from '@/domain/search';
import { useApp, useSetting } from '@/hooks/use-app';
import { usePremiumGate, usePremiumStatus } from '@/hooks/use-premium';
import { t } from '@/i18n';

/** A filter follows a tag's rename, and is never dropped: an export would take in other papers. */
function useFilters() {
  const { tagging } = useApp().library;
  const [filters, setFilters] = useState(NO_FILTERS);
  useEffect(
    () =>
      tagging.onRename((name, newName) =>
        setFilters((current) => ({
          ...current,
          tags: [...new Set(current.tags.map((tag) => (tag === name ? newName : tag)))],
        })),
      ),
    [tagging],
  );
  return [filters, setFilters] as const;
}

export function SearchScreen() {
  const overlays = useOverlays();
  const withPremium = usePremiumGate();
  const hasLapsed = usePremiumStatus() === 'lapsed';
  const [text, setText] = useState('');
  const [type, setType] = useState<DocumentType | null>(null);
  const [filters, setFilters] = useFilters();
  const query: DocumentQuery = { ...filters, text, type, sort: useSetting('sort') };

  const openFilters = () =>
    withPremium(() => overlays.show(<FilterSheet filters={filters} onApply={setFilters} />));
  const openExport = () => withPremium(() => overlays.show(<ExportFormatSheet query={query} />));

  function startOver() {
    setText('');
    setType(null);
    setFilters(NO_FILTERS);
  }

  const header = (
    <Column>
      <Column gap={0}>
        <ChipLine>
          <Chip label={t('All types')} active={type === null} onPress={() => setType(null)} />
          {DOCUMENT_TYPES.map((each) => (
            <Chip
              key={each}
              label={TYPE_LABELS[each]()}
              active={each === type}
              onPress={() => setType(each === type ? null : each)}
            />
          ))}
        </ChipLine>
        <FilterChips filters={filters} onChange={setFilters} onOpen={openFilters} />
      </Column>
      {hasLapsed && hasFilters(filters) && (
        <Banner
          kind="tip"
          message={t(
            'Premium has ended. These filters stay until you remove them, but you cannot set others.',
          )}
        />
      )}
      <ResultStrip
        query={query}
        action={
          <Button kind="link" icon="download-outline" label={t('Export')} onPress={openExport} />
        }
      />
    </Column>
  );

  const isEverything = text === '' && type === null && !hasFilters(filters);
  const empty = isEverything ? (
    <CapturePrompt folderId={null} />
  ) : (
    <EmptyState icon="search-outline" message={t('Nothing matches. Try fewer words or filters.')}>
      <Button kind="secondary" label={t('Show everything')} onPress={startOver} />
    </EmptyState>
  );

  return (
    <TabScreen
      title={t('Search')}
      actions={
        <>
          <SortButton />
          <IconButton icon="options-outline" label={t('Filters')} onPress={openFilters} />
        </>
      }
    >
      <SearchBox text={text} onChange={setText} />
      <DocumentList query={query} header={header} empty={empty} />
    </TabScreen>
  );
}
