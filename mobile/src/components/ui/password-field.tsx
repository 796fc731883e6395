import { useState } from 'react';
import { t } from '@/i18n';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

export function PasswordField(props: TextFieldProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? t('Hide password') : t('Show password')}
          size={20}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
