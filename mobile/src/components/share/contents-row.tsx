import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { formatDay } from '@/domain/day';
import type { DocumentRecord } from '@/domain/document';
import { t } from '@/i18n';
import { type Action, ActionSheet } from '../ui/actions';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TICK_SIZE = 24;
export const CONTENTS_TEXT_INSET = SPACE.m + TICK_SIZE + ROW_GAP;

interface Props {
  record: DocumentRecord;
  included: boolean;
  index: number;
  lastIndex: number;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
}

/** A document of a PDF that is being put together. */
export function ContentsRow({ record, included, index, lastIndex, onToggle, onMove }: Props) {
  const { show } = useOverlays();
  const { name, primaryDate, party, amount, currency } = record;
  const tone = included ? 'text' : 'muted';
  const date = primaryDate ? formatDay(primaryDate) : t('No date');

  const upwards: Action[] = [
    { icon: 'arrow-up-circle-outline', label: t('Move to the top'), onPress: () => onMove(0) },
    { icon: 'arrow-up', label: t('Move up'), onPress: () => onMove(index - 1) },
  ];
  const downwards: Action[] = [
    { icon: 'arrow-down', label: t('Move down'), onPress: () => onMove(index + 1) },
    {
      icon: 'arrow-down-circle-outline',
      label: t('Move to the end'),
      onPress: () => onMove(lastIndex),
    },
  ];
  const moves = [...(index > 0 ? upwards : []), ...(index < lastIndex ? downwards : [])];

  return (
    <Row gap={0}>
      <Touchable role="checkbox" aria-checked={included} onPress={onToggle} style={styles.choice}>
        <Icon
          name={included ? 'checkmark-circle' : 'ellipse-outline'}
          size={TICK_SIZE}
          tone={included ? 'accentText' : 'muted'}
        />
        <Column grow gap={SPACE.xxs}>
          <Row style={styles.nameAndAmount}>
            <Text kind="rowTitle" tone={tone} numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {amount !== null && (
              <Text kind="rowTitle" tone={tone} whole style={!included && styles.leftOut}>
                {formatAmount(amount, currency)}
              </Text>
            )}
          </Row>
          <Text kind="meta" tone="muted" numberOfLines={1}>
            {party ? `${date} · ${party}` : date}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="swap-vertical"
        label={t('Move {name}', { name })}
        size={20}
        tone="muted"
        disabled={moves.length === 0}
        onPress={() => show(<ActionSheet title={name} actions={moves} />)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.s,
  },
  nameAndAmount: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
  leftOut: { textDecorationLine: 'line-through' },
});
