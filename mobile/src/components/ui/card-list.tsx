import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { tint } from '@/constants/themes';
import { useColours } from '@/hooks/use-theme';
import { Divider } from './card';
import { Row } from './layout';
import { Text } from './text';
import { useRoomForToast } from './toast-pill';

export interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'refreshControl'
> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Where this differs from the row above, a band with it as its label opens a new group. */
  groupOf?: (item: Item) => string;
  /** Where the rows' text starts, which is where their dividers do. */
  textInset: number;
  /** When this changes, the list is a different one and starts from its top. */
  identity?: string;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** A virtualised list whose rows read as one card. */
export function CardList<Item>({
  items,
  keyOf,
  renderRow,
  groupOf,
  textInset,
  identity,
  header,
  footer,
  empty,
  ...list
}: CardListProps<Item>) {
  const colours = useColours();
  const paddingBottom = useRoomForToast();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [identity]);

  function renderItem({ item, index }: { item: Item; index: number }) {
    const above = items[index - 1];
    const group = groupOf?.(item);
    const opensGroup = group !== undefined && (above === undefined || group !== groupOf?.(above));
    return (
      <View
        style={[
          { backgroundColor: colours.card },
          index === 0 && styles.first,
          index === items.length - 1 && styles.last,
        ]}
      >
        {opensGroup ? <Band label={group} /> : index > 0 && <Divider inset={textInset} />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingTop: SPACE.s, paddingBottom }}
      onEndReachedThreshold={2}
      // Left on, it would keep a newly added first row just out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      {...list}
    />
  );
}

function Band({ label }: { label: string }) {
  const colours = useColours();
  return (
    <Row style={[styles.band, { backgroundColor: tint(colours.accent, 0.08) }]}>
      <View style={[styles.tick, { backgroundColor: colours.accent }]} />
      <Text kind="small" role="heading" grow>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
  footer: { paddingTop: SPACE.s },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  band: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  tick: { width: 3, height: 13, borderRadius: RADIUS.round },
});
