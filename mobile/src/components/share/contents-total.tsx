import { SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import type { DocumentRecord } from '@/domain/document';
import { countOf } from '@/domain/numbers';
import { countPages, totalsOf } from '@/export/pdf/contents';
import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

export function ContentsTotal({ records }: { records: DocumentRecord[] }) {
  return (
    <Card>
      <Column gap={SPACE.xs}>
        <Text kind="small" tone="muted">
          {countOf(records.length, 'document')} · {countOf(countPages(records), 'page')}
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
