import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { dayOf, formatDay } from '@/domain/day';
import type { DocumentSummary } from '@/domain/document';
import { TYPE_LABELS } from '@/domain/document-types';
import { useLargeText } from '@/hooks/use-large-text';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Roomy } from '../ui/roomy';
import { Text, type Tone } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { PageImage } from './page-image';
import { TYPE_ICONS } from './type-icons';

const THUMBNAIL_WIDTH = 42;
export const DOCUMENT_TEXT_INSET = SPACE.m + THUMBNAIL_WIDTH + ROW_GAP;

interface Props {
  summary: DocumentSummary;
  /** Takes the place of the date and the merchant. */
  remark?: string;
  remarkTone?: Tone;
  /** Further lines, such as why it matched a search. */
  footnotes?: string[];
  /** Given only while documents are being selected. */
  selected?: boolean;
  /** A control of its own beside the row, or below it when the text is large. */
  accessory?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function DocumentRow({
  summary,
  remark,
  remarkTone = 'muted',
  footnotes = [],
  selected,
  accessory,
  ...presses
}: Props) {
  const colours = useColours();
  const largeText = useLargeText();
  const { name, type, party, contactName, primaryDate, createdAt } = summary;
  const amount = summary.amount === null ? null : formatAmount(summary.amount, summary.currency);
  const date = primaryDate
    ? formatDay(primaryDate)
    : t('Added {date}', { date: formatDay(dayOf(createdAt)) });
  const meta = (remark ? [remark, contactName] : [date, contactName, party])
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={!largeText && styles.withAccessory}>
      <Touchable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        aria-label={[name, TYPE_LABELS[type](), amount, meta, ...footnotes]
          .filter(Boolean)
          .join(', ')}
        style={[styles.row, !largeText && styles.grow]}
        {...presses}
      >
        {!largeText && (
          <PageImage
            thumbnail
            fileName={summary.coverFileName}
            style={[
              styles.thumbnail,
              { backgroundColor: colours.raised, borderColor: colours.raised },
            ]}
          />
        )}
        <Column grow gap={SPACE.xxs}>
          <View style={styles.headline}>
            <Roomy>
              <Text kind="rowTitle" numberOfLines={largeText ? 3 : 2}>
                {name}
              </Text>
            </Roomy>
            {amount !== null && (
              <Text kind="strong" whole style={styles.amount}>
                {amount}
              </Text>
            )}
          </View>
          <Row gap={SPACE.xs}>
            <Icon name={TYPE_ICONS[type]} size={13} tone={remarkTone} />
            <Text kind="meta" tone={remarkTone} numberOfLines={largeText ? 4 : 2} grow>
              {meta}
            </Text>
          </Row>
          {footnotes.map((footnote) => (
            <Text key={footnote} kind="meta" tone="accentText" numberOfLines={2}>
              {footnote}
            </Text>
          ))}
        </Column>
        {selected !== undefined && (
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            tone={selected ? 'accentText' : 'muted'}
          />
        )}
      </Touchable>
      {accessory && <View style={largeText ? styles.below : styles.beside}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  withAccessory: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 52,
    borderRadius: RADIUS.thumbnail,
    borderWidth: StyleSheet.hairlineWidth,
  },
  // An amount too wide to leave the name any room drops below it.
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  amount: { fontVariant: ['tabular-nums'] },
  beside: { maxWidth: '30%', paddingRight: SPACE.s },
  below: { alignItems: 'flex-start', paddingHorizontal: SPACE.s },
});
