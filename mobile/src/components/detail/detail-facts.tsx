import { StyleSheet, View, type ViewProps } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { formatDay, formatTime } from '@/domain/day';
import type { DocumentRecord } from '@/domain/document';
import { TYPE_FIELDS, TYPE_LABELS, type TypeField } from '@/domain/document-types';
import { UNFILED } from '@/domain/folder';
import { sortByName } from '@/domain/search-text';
import { useFolderName } from '@/hooks/use-folders';
import { useLargeText } from '@/hooks/use-large-text';
import { useOpenList } from '@/hooks/use-open-list';
import { t } from '@/i18n';
import { TYPE_ICONS } from '../document/type-icons';
import { Card, Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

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
  const open = useOpenList();
  const { contactName, folderId } = record;

  return (
    <Card flush>
      <Column gap={SPACE.xs} style={styles.heading}>
        <Row gap={SPACE.xs}>
          <Icon name={TYPE_ICONS[record.type]} size={16} tone="accentText" />
          <Text kind="small" tone="accentText" grow>
            {TYPE_LABELS[record.type]()}
          </Text>
        </Row>
        <Text kind="section" selectable>
          {record.name}
        </Text>
        {record.amount !== null && (
          <Text kind="title" selectable whole>
            {formatAmount(record.amount, record.currency)}
          </Text>
        )}
      </Column>
      {TYPE_FIELDS[record.type].map((field) => (
        <Fact key={field.key} label={field.label()} value={valueOf(record, field)} />
      ))}
      <Links
        label={t('Folder')}
        names={[folderName]}
        onOpen={() => open.folder(folderId ?? UNFILED.id)}
      />
      <Links label={t('Tags')} names={sortByName(record.tags)} onOpen={open.tag} />
      <Links label={t('Person')} names={contactName ? [contactName] : []} onOpen={open.person} />
      <Fact label={t('Note')} value={record.note} />
      <Fact label={t('Added')} value={formatTime(record.createdAt)} />
      <Fact label={t('Backup')} value={backupStatus} />
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <LabelledRow label={label} accessible aria-label={`${label}: ${value}`}>
      <Text kind="small" selectable style={styles.text}>
        {value}
      </Text>
    </LabelledRow>
  );
}

interface LinksProps {
  label: string;
  names: string[];
  onOpen: (name: string) => void;
}

function Links({ label, names, onOpen }: LinksProps) {
  if (names.length === 0) return null;
  return (
    <LabelledRow label={label}>
      <View style={styles.links}>
        {names.map((name) => (
          <Touchable
            key={name}
            aria-label={`${label}: ${name}`}
            onPress={() => onOpen(name)}
            style={styles.link}
          >
            <Text kind="small" tone="accentText" style={styles.text}>
              {name}
            </Text>
            <Icon name="chevron-forward" size={14} tone="accentText" />
          </Touchable>
        ))}
      </View>
    </LabelledRow>
  );
}

function LabelledRow({ label, children, ...view }: ViewProps & { label: string }) {
  const stacked = useLargeText();
  return (
    <>
      <Divider inset={SPACE.m} />
      <View {...view} style={[styles.fact, !stacked && styles.sideBySide]}>
        <Text kind="small" tone="muted" style={stacked ? styles.labelAbove : styles.labelBeside}>
          {label}
        </Text>
        <Column grow={!stacked}>{children}</Column>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.m },
  fact: { paddingHorizontal: SPACE.m },
  sideBySide: { flexDirection: 'row', gap: SPACE.s },
  labelBeside: { width: '38%', paddingVertical: ROW_GAP },
  labelAbove: { paddingTop: ROW_GAP, marginBottom: -ROW_GAP },
  text: { flexShrink: 1, paddingVertical: ROW_GAP },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: ROW_GAP },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
});
