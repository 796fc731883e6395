import { describeAmountRange, describeDateRange } from '@/domain/filter-form';
import type { Filters } from '@/domain/search';
import { useFolderName } from '@/hooks/use-folders';
import { usePremiumStatus } from '@/hooks/use-premium';
import { Chip, ChipLine } from '../ui/chip';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onOpen: () => void;
}

/** The filters in use, each removed by a tap, and then the others, which open the filter sheet. */
export function FilterChips({ filters, onChange, onOpen }: Props) {
  const unlocked = usePremiumStatus() === 'active';
  const folderName = useFolderName(filters.folderId);

  const kinds: { name: string; value: string | null; cleared: Partial<Filters> }[] = [
    { name: 'Date', value: describeDateRange(filters), cleared: { from: null, to: null } },
    {
      name: 'Amount',
      value: describeAmountRange(filters),
      cleared: { minAmount: null, maxAmount: null },
    },
    { name: 'Tags', value: filters.tags.join(' + ') || null, cleared: { tags: [] } },
    { name: 'Folder', value: filters.folderId && folderName, cleared: { folderId: null } },
  ];

  return (
    <ChipLine>
      {kinds.map(
        ({ name, value, cleared }) =>
          value !== null && (
            <Chip
              key={name}
              label={value}
              spokenLabel={`Remove filter ${value}`}
              icon="close"
              active
              onPress={() => onChange({ ...filters, ...cleared })}
            />
          ),
      )}
      {kinds.map(
        ({ name, value }) =>
          value === null && (
            <Chip
              key={name}
              label={name}
              spokenLabel={`Filter by ${name.toLowerCase()}`}
              icon={unlocked ? 'chevron-down' : 'lock-closed'}
              onPress={onOpen}
            />
          ),
      )}
    </ChipLine>
  );
}
