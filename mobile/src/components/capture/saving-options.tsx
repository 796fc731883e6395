import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { Draft } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  draft: Draft;
  canSave: boolean;
  saving: boolean;
  onSave: () => void;
}

export function SavingOptions({ draft: { id, isPile }, canSave, saving, onSave }: Props) {
  const { draftPages } = useApp().library;
  const toggle = useAction(() => draftPages.setPile(id, !isPile));
  return (
    <Row gap={0} style={styles.options}>
      <Touchable
        role="checkbox"
        aria-label={t('Separate documents')}
        aria-checked={isPile}
        onPress={toggle.run}
        style={styles.checkbox}
      >
        <Icon
          name={isPile ? 'checkbox' : 'square-outline'}
          tone={isPile ? 'accentText' : 'muted'}
        />
        <Text kind="small" tight grow>
          {t('Separate documents')}
        </Text>
      </Touchable>
      <Button
        kind="link"
        label={t('Save for later')}
        disabled={!canSave}
        busy={saving}
        onPress={onSave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { paddingLeft: SPACE.s },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
