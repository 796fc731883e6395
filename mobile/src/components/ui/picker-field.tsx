import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { t } from '@/i18n';
import { Field, InputBox } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  icon: IconName;
  value: string | null;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens something to choose from. */
export function PickerField({ label, icon, value, error, onPress, onClear }: Props) {
  const clearable = onClear !== undefined && value !== null;
  return (
    <Field label={label} error={error}>
      <InputBox invalid={error !== undefined}>
        <Touchable
          aria-label={value === null ? t('{label}: not set', { label }) : `${label}: ${value}`}
          onPress={onPress}
          style={[styles.value, !clearable && styles.alone]}
        >
          <Text tone={value === null ? 'muted' : 'text'} grow>
            {value ?? t('Choose')}
          </Text>
          {!clearable && <Icon name={icon} tone="muted" />}
        </Touchable>
        {clearable && (
          <IconButton
            icon="close-circle"
            label={t('Clear {label}', { label })}
            size={18}
            tone="muted"
            onPress={onClear}
          />
        )}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: ROW_GAP,
  },
  alone: { paddingRight: ROW_GAP },
});
