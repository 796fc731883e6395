import { type Sort, SORT_LABELS, SORTS } from '@/domain/sort';
import { useSetting } from '@/hooks/use-app';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { t } from '@/i18n';
import { IconButton } from '../ui/icon-button';
import { ChoiceRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';

export function SortButton() {
  const { show } = useOverlays();
  return <IconButton icon="swap-vertical" label={t('Sort')} onPress={() => show(<SortSheet />)} />;
}

function SortSheet() {
  const { close } = useOwnLayer();
  const chosen = useSetting('sort');
  const changeSettings = useChangeSettings();

  function choose(sort: Sort) {
    changeSettings({ sort });
    close();
  }

  return (
    <Sheet title={t('Sort by')}>
      {SORTS.map((sort) => (
        <ChoiceRow
          key={sort}
          {...SORT_LABELS[sort]()}
          chosen={sort === chosen}
          onPress={() => choose(sort)}
        />
      ))}
    </Sheet>
  );
}
