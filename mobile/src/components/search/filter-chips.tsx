import type { Filters } from '@/domain/search';
import { usePremiumStatus } from '@/hooks/use-premium';
import { useFiltersInUse } from '@/hooks/use-query-description';
import { Chip, ChipLine, ChipWrap } from '../ui/chip';

const KINDS = [
  { label: 'Date', spokenLabel: 'Filter by date' },
  { label: 'Amount', spokenLabel: 'Filter by amount' },
  { label: 'Tags', spokenLabel: 'Filter by tags' },
  { label: 'Folder', spokenLabel: 'Filter by folder' },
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
        {KINDS.map((kind) => (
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
          spokenLabel={`Remove filter ${label}`}
          icon="close"
          active
          onPress={() => onChange({ ...filters, ...cleared })}
        />
      ))}
      <Chip label="More" spokenLabel="More filters" icon={icon} onPress={onOpen} />
    </ChipWrap>
  );
}
