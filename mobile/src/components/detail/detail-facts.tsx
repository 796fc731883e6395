import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { formatDay, formatTime } from '@/domain/day';
import type { DocumentRecord } from '@/domain/document';
import { TYPE_FIELDS, TYPE_LABELS, type TypeField } from '@/domain/document-types';
import { useFolderName } from '@/hooks/use-folders';
import { TYPE_ICONS } from '../document/type-icons';
import { Card, Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

function valueOf(record: DocumentRecord, field: TypeField): string | null {
  // The amount has its own place, under the name.
  if (field.kind === 'amount') return null;
  const value = record[field.key];
  return value !== null && field.kind === 'date' ? formatDay(value) : value;
}

interface Props {
  record: DocumentRecord;
  backupStatus: string;
}

/** Everything that is filled in, and nothing that is blank. */
export function DetailFacts({ record, backupStatus }: Props) {
  const folderName = useFolderName(record.folderId);
  const facts = [
    ...TYPE_FIELDS[record.type].map((field) => ({
      label: field.label,
      value: valueOf(record, field),
    })),
    { label: 'Folder', value: folderName },
    { label: 'Tags', value: record.tags.join(', ') },
    { label: 'Person', value: record.contactName },
    { label: 'Note', value: record.note },
    { label: 'Added', value: formatTime(record.createdAt) },
    { label: 'Backup', value: backupStatus },
  ].filter(({ value }) => value);

  return (
    <Card flush>
      <Column gap={SPACE.xs} style={styles.heading}>
        <Row gap={SPACE.xs}>
          <Icon name={TYPE_ICONS[record.type]} size={16} tone="accentText" />
          <Text kind="small" tone="accentText" grow>
            {TYPE_LABELS[record.type]}
          </Text>
        </Row>
        <Text kind="section" selectable>
          {record.name}
        </Text>
        {record.amount !== null && (
          <Text kind="title" selectable numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(record.amount, record.currency)}
          </Text>
        )}
      </Column>
      {facts.map(({ label, value }) => (
        <Fragment key={label}>
          <Divider inset={SPACE.m} />
          <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
            <Text kind="small" tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text kind="small" selectable grow>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.m },
  fact: {
    flexDirection: 'row',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: ROW_GAP,
  },
  label: { width: '38%' },
});
