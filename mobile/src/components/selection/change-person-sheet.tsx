import { NOBODY, type Person } from '@/domain/document-form';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { PersonSheet } from '../form/choice-sheets';

export function ChangePersonSheet({ ids, onChanged }: { ids: string[]; onChanged: () => void }) {
  const { library, toasts } = useApp();

  async function change(person: Person) {
    const undo = await library.bulkEdits.changePerson(ids, person);
    const name = person.contactName;
    toasts.show(
      name === '' ? t('The person was removed.') : t('The person is now {name}.', { name }),
      undo,
    );
    onChanged();
  }

  return <PersonSheet title={t('Person for all')} chosen={NOBODY} onChoose={change} />;
}
