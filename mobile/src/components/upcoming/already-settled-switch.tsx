import { suggestSettled } from '@/domain/deadline';
import type { DocumentDetails } from '@/domain/document';
import { DATE_RULES } from '@/domain/upcoming';
import { useDocument } from '@/hooks/use-documents';
import { useToday } from '@/hooks/use-today';
import { t } from '@/i18n';
import { SwitchRow } from '../ui/menu-row';
import { ScrollIntoView } from '../ui/scroll-into-view';

interface Props {
  documentId: string;
  deadline: Pick<DocumentDetails, 'type' | 'secondaryDate'>;
  /** Null until the user has touched the switch. */
  value: boolean | null;
  onChange: (settled: boolean) => void;
}

/** On the form, under a deadline that is entered after it has passed. */
export function AlreadySettledSwitch({ documentId, deadline, value, onChange }: Props) {
  const today = useToday();
  const saved = useDocument(documentId).data;
  const done = DATE_RULES[deadline.type]?.done;
  const suggestion = saved === undefined ? null : suggestSettled(deadline, saved, today);
  if (!done || suggestion === null) return null;

  const settled = value ?? suggestion;
  return (
    <ScrollIntoView>
      <SwitchRow
        label={done.already()}
        hint={settled ? t('It will not show as overdue.') : t('It will show as overdue.')}
        on={settled}
        onChange={onChange}
      />
    </ScrollIntoView>
  );
}
