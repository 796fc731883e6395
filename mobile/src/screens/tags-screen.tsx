import { COUNTED_TEXT_INSET, CountedRow } from '@/components/folders/counted-row';
import { DeleteTagDialog, RenameTagDialog } from '@/components/tags/tag-dialogs';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { PushedScreen } from '@/components/ui/pushed-screen';
import type { CountedTag } from '@/db/tags';
import { useOpenList } from '@/hooks/use-open-list';
import { useCountedTags } from '@/hooks/use-tags';
import { t } from '@/i18n';

export function TagsScreen() {
  const open = useOpenList();
  const tags = useCountedTags();

  const renderRow = (tag: CountedTag) => (
    <CountedRow
      {...tag}
      icon="pricetag-outline"
      dialogs={{ rename: <RenameTagDialog tag={tag} />, delete: <DeleteTagDialog tag={tag} /> }}
      onOpen={() => open.tag(tag.name)}
    />
  );
  const empty = (
    <EmptyState
      icon="pricetags-outline"
      message={t('No tags yet. Add them when you save or edit a document.')}
    />
  );

  return (
    <PushedScreen title={t('Tags')}>
      <Loaded query={tags}>
        {(items) => (
          <CardList
            items={items}
            keyOf={({ name }) => name}
            renderRow={renderRow}
            textInset={COUNTED_TEXT_INSET}
            empty={empty}
          />
        )}
      </Loaded>
    </PushedScreen>
  );
}
