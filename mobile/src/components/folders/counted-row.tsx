import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { t } from '@/i18n';
import { ActionSheet } from '../ui/actions';
import { Icon, type IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const ICON_SIZE = 24;
export const COUNTED_TEXT_INSET = SPACE.m + ICON_SIZE + ROW_GAP;

interface Dialogs {
  rename: ReactElement;
  delete: ReactElement;
}

interface Props {
  icon: IconName;
  name: string;
  count: number;
  /** What its sheet of actions opens. Without them it has no such sheet. */
  dialogs?: Dialogs;
  onOpen: () => void;
}

/** A folder or a tag, with the number of its documents. */
export function CountedRow({ icon, name, count, dialogs, onOpen }: Props) {
  const { show } = useOverlays();
  const documents = t('{count, plural, one {# document} other {# documents}}', { count });

  const showActions = (opens: Dialogs) =>
    show(
      <ActionSheet
        title={name}
        actions={[
          { icon: 'create-outline', label: t('Rename'), onPress: () => show(opens.rename) },
          {
            icon: 'trash-outline',
            label: t('Delete'),
            dangerous: true,
            onPress: () => show(opens.delete),
          },
        ]}
      />,
    );

  return (
    <Row gap={0} style={styles.row}>
      <Touchable aria-label={`${name}, ${documents}`} onPress={onOpen} style={styles.opener}>
        <Icon name={icon} size={ICON_SIZE} tone="accentText" />
        <Column grow gap={0}>
          <Text kind="rowTitle">{name}</Text>
          <Text kind="meta" tone="muted">
            {documents}
          </Text>
        </Column>
      </Touchable>
      {dialogs && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('Actions for {name}', { name })}
          size={20}
          tone="muted"
          onPress={() => showActions(dialogs)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.xs },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingLeft: SPACE.m,
    paddingVertical: ROW_GAP,
  },
});
