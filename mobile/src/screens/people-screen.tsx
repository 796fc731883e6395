import { COUNTED_TEXT_INSET, CountedRow } from '@/components/folders/counted-row';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { useOpenList } from '@/hooks/use-open-list';
import { usePeople } from '@/hooks/use-people';
import { t } from '@/i18n';

export function PeopleScreen() {
  const open = useOpenList();
  const people = usePeople();
  const empty = (
    <EmptyState
      icon="people-outline"
      message={t('No people yet. Link a person when you save or edit a document.')}
    />
  );

  return (
    <PushedScreen title={t('People')}>
      <Loaded query={people}>
        {(items) => (
          <CardList
            items={items}
            keyOf={({ name }) => name}
            renderRow={(person) => (
              <CountedRow
                {...person}
                icon="person-outline"
                onOpen={() => open.person(person.name)}
              />
            )}
            textInset={COUNTED_TEXT_INSET}
            empty={empty}
          />
        )}
      </Loaded>
    </PushedScreen>
  );
}
