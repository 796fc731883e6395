import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { dayOf, formatDay } from '@/domain/day';
import type { DocumentSummary } from '@/domain/document';
import { TYPE_LABELS } from '@/domain/document-types';
import { useColours } from '@/hooks/use-theme';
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
  /** Takes the place of the date and merchant. */
  remark?: string;
  remarkTone?: Tone;
  /** Given only while documents are being selected. */
  selected?: boolean;
  /** A control of its own beside the row. */
  accessory?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function DocumentRow({
  summary,
  remark,
  remarkTone = 'muted',
  selected,
  accessory,
  ...presses
}: Props) {
  const colours = useColours();
  const { name, type, party, primaryDate, createdAt } = summary;
  const amount = summary.amount === null ? null : formatAmount(summary.amount, summary.currency);
  const date = primaryDate ? formatDay(primaryDate) : `Added ${formatDay(dayOf(createdAt))}`;
  const meta = remark ?? (party ? `${date} · ${party}` : date);

  return (
    <Row gap={0}>
      <Touchable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        aria-label={[name, TYPE_LABELS[type], amount, meta].filter(Boolean).join(', ')}
        style={styles.row}
        {...presses}
      >
        <PageImage
          thumbnail
          fileName={summary.coverFileName}
          style={[
            styles.thumbnail,
            { backgroundColor: colours.raised, borderColor: colours.raised },
          ]}
        />
        <Column grow gap={SPACE.xxs}>
          <View style={styles.headline}>
            <Roomy>
              <Text kind="rowTitle" numberOfLines={2}>
                {name}
              </Text>
            </Roomy>
            {amount !== null && (
              <Text kind="strong" style={styles.amount}>
                {amount}
              </Text>
            )}
          </View>
          <Row gap={SPACE.xs}>
            <Icon name={TYPE_ICONS[type]} size={13} tone={remarkTone} />
            <Text kind="meta" tone={remarkTone} numberOfLines={remark ? 2 : 1} grow>
              {meta}
            </Text>
          </Row>
        </Column>
        {selected !== undefined && (
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            tone={selected ? 'accentText' : 'muted'}
          />
        )}
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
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
  amount: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  accessory: { maxWidth: '30%', paddingRight: SPACE.s },
});
