import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { t } from '@/i18n';
import { CurrencySheet } from '../settings/currency-sheet';
import { Button } from '../ui/button';
import { useOverlays } from '../ui/overlay-host';
import { TextField } from '../ui/text-field';
import type { FormSectionProps } from './form-section';

export function AmountField({
  form,
  errors,
  onChange,
  ref,
}: FormSectionProps & { ref: Ref<TextInput> }) {
  const overlays = useOverlays();
  const chooseCurrency = () =>
    overlays.show(
      <CurrencySheet
        title={t('Currency')}
        chosen={form.currency}
        onChoose={(currency) => onChange({ currency })}
      />,
    );

  return (
    <TextField
      ref={ref}
      label={t('Amount')}
      keyboardType="decimal-pad"
      value={form.amount}
      error={errors.amount}
      onChangeText={(amount) => onChange({ amount })}
      accessory={
        <Button
          kind="link"
          icon="swap-vertical"
          label={form.currency}
          spokenLabel={t('Currency: {currency}', { currency: form.currency })}
          onPress={chooseCurrency}
        />
      }
    />
  );
}
