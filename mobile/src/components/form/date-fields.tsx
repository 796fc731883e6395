import { dateShortcuts } from '@/domain/date-shortcuts';
import { formatDay } from '@/domain/day';
import { type DateKey, dayIn } from '@/domain/document-form';
import { warnOfDateOrder } from '@/domain/form-dates';
import { useLargeText } from '@/hooks/use-large-text';
import { useToday } from '@/hooks/use-today';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { DateSheet } from '../ui/calendar/date-field';
import { IconButton } from '../ui/icon-button';
import { Column } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { ScrollIntoView } from '../ui/scroll-into-view';
import { TextField } from '../ui/text-field';
import { AlreadySettledSwitch } from '../upcoming/already-settled-switch';
import type { FormSectionProps } from './form-section';

type Props = FormSectionProps & { label: string };

/** A date that can be typed, set to today, or chosen from the calendar. */
export function TypedDateField({
  dateKey,
  label,
  form,
  errors,
  onChange,
}: Props & { dateKey: DateKey }) {
  const overlays = useOverlays();
  const today = useToday();
  const hasRoomToClear = !useLargeText();
  const typed = form[dateKey] ?? '';
  const day = dayIn(form, dateKey);
  const set = (text: string | null) => onChange({ [dateKey]: text || null });

  const openCalendar = () =>
    overlays.show(
      <DateSheet
        label={label}
        value={day}
        shortcuts={(from) => dateShortcuts(form, dateKey, from)}
        onChange={set}
      />,
    );

  return (
    <TextField
      label={label}
      placeholder={t('dd/mm/yy')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={day === typed ? formatDay(day) : typed}
      error={errors[dateKey]}
      onChangeText={set}
      // Writing the month out shows how the numbers were read.
      onBlur={() => day && day !== typed && set(day)}
      accessory={
        <>
          {typed === '' && (
            <Button
              kind="link"
              label={t('Today')}
              spokenLabel={t('Today as {label}', { label })}
              onPress={() => set(today)}
            />
          )}
          {typed !== '' && hasRoomToClear && (
            <IconButton
              icon="close-circle"
              label={t('Clear {label}', { label })}
              size={18}
              tone="muted"
              onPress={() => set(null)}
            />
          )}
          <IconButton
            icon="calendar-outline"
            label={t('{label}: open the calendar', { label })}
            size={20}
            tone="muted"
            onPress={openCalendar}
          />
        </>
      }
    />
  );
}

/** The due date, warranty end or expiry, with whatever its day gives reason to say or ask. */
export function DeadlineField({ documentId, ...field }: Props & { documentId: string }) {
  const { form, onChange } = field;
  const warning = warnOfDateOrder(form);
  const settledSwitch = (
    <AlreadySettledSwitch
      documentId={documentId}
      deadline={{ type: form.type, secondaryDate: dayIn(form, 'secondaryDate') }}
      value={form.alreadySettled}
      onChange={(alreadySettled) => onChange({ alreadySettled })}
    />
  );
  return (
    <Column>
      <TypedDateField dateKey="secondaryDate" {...field} />
      {warning ? (
        <ScrollIntoView>
          <Column>
            <Banner kind="tip" icon="alert-circle-outline" message={warning} />
            {settledSwitch}
          </Column>
        </ScrollIntoView>
      ) : (
        settledSwitch
      )}
    </Column>
  );
}
