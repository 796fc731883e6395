import type { Filters } from '@/domain/search';
import { usePremiumStatus } from '@/hooks/use-premium';
import { useFiltersInUse } from '@/hooks/use-query-description';
import { t } from '@/i18n';
import { Chip, ChipLine, ChipWrap } from '../ui/chip';

const listKinds = () => [
  { label: t('Date'), spokenLabel: t('Filter by date') },
  { label: t('Amount'), spokenLabel: t('Filter by amount') },
  { label: t('Tags'), spokenLabel: t('Filter by tags') },
  { label: t('Folder'), spokenLabel: t('Filter by folder') },
];

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onOpen: () => void;
}

/** The filters in use, all in sight and each removed by a tap. With none, the kinds there are. */
export function FilterChips({ filters, onChange, onOpen }: Props) {
  const icon = usePremiumStatus() === 'active' ? 'chevron-down' : 'lock-closed';
  const inUse = useFiltersInUse(filters);

  if (inUse.length === 0) {
    return (
      <ChipLine>
        {listKinds().map((kind) => (
          <Chip key={kind.label} {...kind} icon={icon} onPress={onOpen} />
        ))}
      </ChipLine>
    );
  }
  return (
    <ChipWrap>
      {inUse.map(({ label, cleared }) => (
        <Chip
          key={label}
          label={label}
          spokenLabel={t('Remove filter {filter}', { filter: label })}
          icon="close"
          active
          onPress={() => onChange({ ...filters, ...cleared })}
        />
      ))}
      <Chip label={t('More')} spokenLabel={t('More filters')} icon={icon} onPress={onOpen} />
    </ChipWrap>
  );
}
