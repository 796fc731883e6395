import { t } from '@/i18n';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

export function PageStepper({ index, count, onChange }: Props) {
  if (count === 1) return null;
  const number = index + 1;
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-back"
        label={t('Previous page')}
        size={20}
        disabled={number === 1}
        onPress={() => onChange(index - 1)}
      />
      <Text kind="meta" tight aria-live="polite">
        {t('{number} of {total}', { number, total: count })}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('Next page')}
        size={20}
        disabled={number === count}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
