import { errorMessage } from '@/domain/errors/user-error';
import { formatSizeLimit, limitAbove, parseSizeLimit, SIZE_LIMITS } from '@/export/fit/size-limit';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { Chip, ChipWrap } from '../ui/chip';
import { Field } from '../ui/field';
import { useOverlays } from '../ui/overlay-host';
import { PromptDialog } from '../ui/prompt-dialog';
import { ScrollIntoView } from '../ui/scroll-into-view';

interface Props {
  /** In bytes. No limit is `Infinity`. */
  limit: number;
  onChange: (limit: number) => void;
}

export function SizeLimitField({ limit, onChange }: Props) {
  const { show } = useOverlays();
  const isTyped = limit !== Infinity && !SIZE_LIMITS.includes(limit);

  const ask = () =>
    show(
      <PromptDialog
        title={t('Another size limit')}
        confirmLabel={t('Set limit')}
        field={{
          label: t('Largest size'),
          placeholder: formatSizeLimit(300_000),
          autoCorrect: false,
          maxLength: 12,
        }}
        initialText={isTyped ? formatSizeLimit(limit) : ''}
        onConfirm={async (text) => onChange(parseSizeLimit(text))}
      />,
    );

  return (
    <Field label={t('Size limit')}>
      <ChipWrap>
        <Chip
          label={t('No limit')}
          active={limit === Infinity}
          onPress={() => onChange(Infinity)}
        />
        {SIZE_LIMITS.map((bytes) => (
          <Chip
            key={bytes}
            label={formatSizeLimit(bytes)}
            active={bytes === limit}
            onPress={() => onChange(bytes)}
          />
        ))}
        <Chip
          label={isTyped ? formatSizeLimit(limit) : t('Other')}
          icon="pencil"
          active={isTyped}
          onPress={ask}
        />
      </ChipWrap>
    </Field>
  );
}

interface BannerProps extends Props {
  readableBytes: number;
  /** Why there is no file at this limit. */
  error: Error | null;
}

/** Offers a larger limit, at which the pages can be read. */
export function TooSmallBanner({ limit, readableBytes, error, onChange }: BannerProps) {
  const readableLimit = limitAbove(readableBytes);
  const offer = t('Allow {size} instead', { size: formatSizeLimit(readableLimit) });
  const warning = t(
    'At {size}, small print may be unreadable. Zoom in on the preview before you share it.',
    { size: formatSizeLimit(limit) },
  );
  return (
    <ScrollIntoView>
      <Banner
        kind="error"
        message={error ? errorMessage(error) : warning}
        action={{ label: offer, onPress: () => onChange(readableLimit) }}
      />
    </ScrollIntoView>
  );
}
