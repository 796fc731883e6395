import { useState } from 'react';
import { formatAmount } from '@/domain/amount';
import { formatDay } from '@/domain/day';
import type { DocumentQuery } from '@/domain/search';
import { nameOfYear, type SpendingYear } from '@/domain/spending';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLargestMerchants } from '@/hooks/use-spending';
import { useToday } from '@/hooks/use-today';
import { t } from '@/i18n';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { AmountsCard } from './amounts-card';
import { MonthBars } from './month-bars';

interface Props {
  query: DocumentQuery;
  currency: string;
  years: SpendingYear[];
}

/** One financial year at a time, starting with the latest that has begun. */
export function SpendingYears(props: Props) {
  const { years } = props;
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(today);
  const year = years.findLast(({ from }) => from <= chosenDay) ?? years[0];
  return year && <Year {...props} year={year} onChoose={({ from }) => setChosenDay(from)} />;
}

interface YearProps extends Props {
  year: SpendingYear;
  onChoose: (year: SpendingYear) => void;
}

function Year({ query, currency, years, year, onChoose }: YearProps) {
  const merchants = useLargestMerchants(query, currency, year);
  const title = t('Financial year {year}', { year: nameOfYear(year) });
  const total = formatAmount(year.total, currency);
  useAnnouncement(`${title}: ${total}`);

  function stepBy(steps: number) {
    const other = years[years.indexOf(year) + steps];
    return { disabled: !other, onPress: () => other && onChoose(other) };
  }
  const months = year.months
    .filter(({ amount }) => amount > 0)
    .map(({ month, amount }) => ({ name: formatDay(month, 'MMMM'), amount }));

  return (
    <>
      <Card>
        <Column gap={0}>
          <Row gap={0}>
            <Text kind="small" tone="muted" role="heading" grow>
              {title}
            </Text>
            <IconButton icon="chevron-back" label={t('Earlier year')} size={20} {...stepBy(-1)} />
            <IconButton icon="chevron-forward" label={t('Later year')} size={20} {...stepBy(1)} />
          </Row>
          <Text kind="figure" tight whole>
            {total}
          </Text>
        </Column>
        <MonthBars months={year.months} currency={currency} />
      </Card>
      <AmountsCard title={t('Largest merchants')} currency={currency} rows={merchants} />
      <AmountsCard title={t('By month')} currency={currency} rows={months} />
    </>
  );
}
