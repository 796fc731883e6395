import type { DocumentType } from '@/domain/document-types';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { TypeSheet } from '../form/choice-sheets';
import { LossDialog } from '../form/loss-dialog';
import { useOverlays } from '../ui/overlay-host';

export function ChangeTypeSheet({ ids, onChanged }: { ids: string[]; onChanged: () => void }) {
  const { library, toasts } = useApp();
  const overlays = useOverlays();
  const name = useNameIfSingle(ids);

  async function change(type: DocumentType) {
    await library.bulkEdits.changeType(ids, type);
    toasts.show(
      name
        ? t('Changed the type of {name}', { name })
        : t(
            '{count, plural, one {Changed the type of # document} other {Changed the type of # documents}}',
            { count: ids.length },
          ),
    );
    onChanged();
  }

  async function choose(type: DocumentType) {
    const losses = await library.bulkEdits.listLosses(ids, type);
    if (losses.length === 0) return change(type);
    overlays.show(<LossDialog type={type} losses={losses} onConfirm={() => change(type)} />);
  }

  return <TypeSheet title={t('Type for all')} onChoose={choose} />;
}
