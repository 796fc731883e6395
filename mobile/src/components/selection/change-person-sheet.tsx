import { NOBODY, type Person } from '@/domain/document-form';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { PersonSheet } from '../form/choice-sheets';

export function ChangePersonSheet({ ids, onChanged }: { ids: string[]; onChanged: () => void }) {
  const { library, toasts } = useApp();
  const name = useNameIfSingle(ids);

  async function change(person: Person) {
    const undo = await library.bulkEdits.changePerson(ids, person);
    toasts.show(
      name
        ? t('Changed the person on {name}', { name })
        : t(
            '{count, plural, one {Changed the person on # document} other {Changed the person on # documents}}',
            { count: ids.length },
          ),
      undo,
    );
    onChanged();
  }

  return <PersonSheet title={t('Person for all')} chosen={NOBODY} onChoose={change} />;
}
