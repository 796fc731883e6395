import { useState } from 'react';
import {
  dateRangeShortcuts,
  type FilterForm,
  filterFormOf,
  readFilterForm,
} from '@/domain/filter-form';
import { type Filters, NO_FILTERS } from '@/domain/search';
import { useSetting } from '@/hooks/use-app';
import { useFolders } from '@/hooks/use-folders';
import { useTagsByLastUse } from '@/hooks/use-tags';
import { useToday } from '@/hooks/use-today';
import { t } from '@/i18n';
import { FolderChips } from '../folders/folder-chips';
import { Button } from '../ui/button';
import { DateField } from '../ui/calendar/date-field';
import { Chip, ChipWrap } from '../ui/chip';
import { ErrorText, Field } from '../ui/field';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';
import { SideBySide } from '../ui/side-by-side';
import { TextField } from '../ui/text-field';
import { TagFilter } from './tag-filter';

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
}

export function FilterSheet({ filters, onApply }: Props) {
  const { close } = useOwnLayer();
  const today = useToday();
  const folders = useFolders();
  const [form, setForm] = useState(filterFormOf(filters));
  const [refused, setRefused] = useState(false);
  const read = readFilterForm(form, useSetting('defaultCurrency'), useTagsByLastUse());
  const errors = refused ? read.errors : {};
  const change = (changes: Partial<FilterForm>) =>
    setForm((current) => ({ ...current, ...changes }));

  function apply(chosen: Filters | null) {
    if (!chosen) return setRefused(true);
    onApply(chosen);
    close();
  }

  const footer = (
    <>
      {refused && !read.filters && <ErrorText>{t('Check the filters above.')}</ErrorText>}
      <SideBySide>
        <Button stretch kind="secondary" label={t('Clear all')} onPress={() => apply(NO_FILTERS)} />
        <Button stretch label={t('Apply')} onPress={() => apply(read.filters)} />
      </SideBySide>
    </>
  );

  return (
    <Sheet title={t('Filters')} footer={footer}>
      <SideBySide>
        <DateField
          label={t('From')}
          value={form.from}
          error={errors.from}
          onChange={(from) => change({ from })}
        />
        <DateField label={t('To')} value={form.to} onChange={(to) => change({ to })} />
      </SideBySide>
      <ChipWrap>
        {dateRangeShortcuts(today).map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            active={range.from === form.from && range.to === form.to}
            onPress={() => change(range)}
          />
        ))}
      </ChipWrap>
      <SideBySide>
        <TextField
          label={t('Minimum amount')}
          keyboardType="decimal-pad"
          value={form.minAmount}
          error={errors.minAmount}
          onChangeText={(minAmount) => change({ minAmount })}
        />
        <TextField
          label={t('Maximum amount')}
          keyboardType="decimal-pad"
          value={form.maxAmount}
          error={errors.maxAmount}
          onChangeText={(maxAmount) => change({ maxAmount })}
        />
      </SideBySide>
      <TagFilter value={form} error={errors.typedTag} onChange={change} />
      <Field label={t('Folder')}>
        <ChipWrap>
          <FolderChips
            folders={folders}
            chosenId={form.folderId}
            onChoose={(folderId) => change({ folderId })}
          />
        </ChipWrap>
      </Field>
    </Sheet>
  );
}
