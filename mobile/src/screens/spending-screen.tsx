import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AmountsCard } from '@/components/spending/amounts-card';
import { SpendingYears } from '@/components/spending/spending-years';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionTitle } from '@/components/ui/section-title';
import type { DocumentQuery } from '@/domain/search';
import { nameOfYear, type Spending } from '@/domain/spending';
import { useQueryDescription } from '@/hooks/use-query-description';
import { useSpending } from '@/hooks/use-spending';
import { t } from '@/i18n';

type Params = { query: DocumentQuery };

export function SpendingScreen({ route }: StaticScreenProps<Params>) {
  const { query } = route.params;
  const spending = useSpending(query);
  const description = useQueryDescription(query);
  return (
    <PushedScreen title={t('Spending')}>
      <ScrollBody>
        <SectionTitle>{description.join(' · ')}</SectionTitle>
        <Loaded query={spending}>{(all) => <ByCurrency all={all} query={query} />}</Loaded>
      </ScrollBody>
    </PushedScreen>
  );
}

function ByCurrency({ all, query }: Params & { all: Spending[] }) {
  const [chosen, setChosen] = useState<string>();
  const shown = all.find(({ currency }) => currency === chosen) ?? all[0];
  if (!shown)
    return (
      <EmptyState
        icon="stats-chart-outline"
        message={t('None of these documents has an amount.')}
      />
    );

  const { currency, years, undated, total } = shown;
  const parts = years.map((year) => ({ name: nameOfYear(year), amount: year.total })).reverse();
  if (undated)
    parts.push({
      name: t('{count, plural, one {# document with no date} other {# documents with no date}}', {
        count: undated.count,
      }),
      amount: undated.amount,
    });

  return (
    <>
      {all.length > 1 && (
        <ChipWrap>
          {all.map((each) => (
            <Chip
              key={each.currency}
              label={each.currency}
              active={each === shown}
              onPress={() => setChosen(each.currency)}
            />
          ))}
        </ChipWrap>
      )}
      <SpendingYears query={query} currency={currency} years={years} />
      {(years.length > 1 || undated) && (
        <AmountsCard title={t('In all')} total={total} currency={currency} rows={parts} />
      )}
    </>
  );
}
