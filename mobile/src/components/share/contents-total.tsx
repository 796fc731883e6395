import { SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import type { DocumentRecord } from '@/domain/document';
import { countPages, totalsOf } from '@/export/pdf/contents';
import { t } from '@/i18n';
import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

export function ContentsTotal({ records }: { records: DocumentRecord[] }) {
  return (
    <Card>
      <Column gap={SPACE.xs}>
        <Text kind="small" tone="muted">
          {t('{count, plural, one {# document} other {# documents}}', { count: records.length })} ·{' '}
          {t('{count, plural, one {# page} other {# pages}}', { count: countPages(records) })}
        </Text>
        {totalsOf(records).map(({ amount, currency }) => (
          <Text key={currency} kind="title" tone="accentText" whole>
            {formatAmount(amount, currency)}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
