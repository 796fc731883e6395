import { useState } from 'react';
import { describeLeftOut } from '@/domain/filter-form';
import type { DocumentQuery } from '@/domain/search';
import { type ExportFormat, exportResults } from '@/export/export-results';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useResultTally } from '@/hooks/use-documents';
import { useQueryDescription } from '@/hooks/use-query-description';
import { useToday } from '@/hooks/use-today';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ErrorText, Field } from '../ui/field';
import { useOwnLayer } from '../ui/overlay-layer';
import { SegmentedChoice } from '../ui/segmented-choice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

const FORMATS = [
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

const USES: Record<ExportFormat, () => string> = {
  csv: () => t('One row for each document, for Excel or any other spreadsheet.'),
  json: () => t('A list of the documents with all their details, for other programs.'),
};

export function ExportFormatSheet({ query }: { query: DocumentQuery }) {
  const { db, services } = useApp();
  const { close } = useOwnLayer();
  const today = useToday();
  const { count = 0, leftOut = 0 } = useResultTally(query).data ?? {};
  const description = useQueryDescription(query);
  const [format, setFormat] = useState<ExportFormat>('csv');

  const send = useAttempt(async () => {
    await services.sharing.share(await exportResults(db, query, format, today));
    close();
  });

  return (
    <Sheet
      title={t('Export results')}
      footer={
        <Button
          label={
            count > 0
              ? t('{count, plural, one {Export # document} other {Export # documents}}', { count })
              : t('Nothing to export')
          }
          disabled={count === 0}
          busy={send.busy}
          onPress={send.run}
        />
      }
    >
      <Field label={t('What is exported')}>
        {description.map((part) => (
          <Text key={part} kind="rowTitle">
            {part}
          </Text>
        ))}
      </Field>
      <SegmentedChoice label={t('Format')} options={FORMATS} value={format} onChange={setFormat} />
      <Text kind="paragraph" tone="muted">
        {USES[format]()} {t('Images are not included.')}
      </Text>
      {leftOut > 0 && <Banner kind="tip" message={describeLeftOut(query, leftOut)} />}
      <ErrorText>{send.error}</ErrorText>
    </Sheet>
  );
}
