import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import {
  DOCUMENT_TYPES,
  type DocumentType,
  SHORT_TYPE_LABELS,
  TYPE_LABELS,
} from '@/domain/document-types';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { TYPE_ICONS } from '../document/type-icons';
import { useFill } from '../ui/card';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

// On anything narrower, "Warranty" would break in the middle.
const WIDTH_FOR_ONE_ROW = 360;

interface Props {
  value: DocumentType;
  onChange: (type: DocumentType) => void;
}

export function TypeGrid({ value, onChange }: Props) {
  const colours = useColours();
  const fill = useFill();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= WIDTH_FOR_ONE_ROW ? 'auto' : '30%';

  return (
    <Field label={t('Type')}>
      <View role="radiogroup" aria-label={t('Type')} style={styles.grid}>
        {DOCUMENT_TYPES.map((type) => {
          const chosen = type === value;
          const tone = chosen ? 'onAccent' : 'text';
          return (
            <Touchable
              key={type}
              role="radio"
              aria-label={TYPE_LABELS[type]()}
              aria-checked={chosen}
              onPress={() => onChange(type)}
              style={[styles.tile, { flexBasis, backgroundColor: chosen ? colours.accent : fill }]}
            >
              <Icon name={TYPE_ICONS[type]} size={20} tone={tone} />
              <Text kind="tab" tone={tone} centred tight>
                {SHORT_TYPE_LABELS[type]()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xxs },
  tile: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.xxs,
    borderRadius: RADIUS.control,
  },
});
