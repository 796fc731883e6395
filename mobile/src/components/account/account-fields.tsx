import { MIN_PASSWORD_LENGTH } from '@paperpeti/contract';
import { t } from '@/i18n';
import { PasswordField } from '../ui/password-field';
import { TextField, type TextFieldProps } from '../ui/text-field';

type Props = Partial<TextFieldProps>;

export function EmailField(props: Props) {
  return (
    <TextField
      label={t('Email')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: Props) {
  return (
    <PasswordField
      label={t('Password')}
      hint={t('Use at least {length} characters. A few unrelated words work best.', {
        length: MIN_PASSWORD_LENGTH,
      })}
      autoComplete="new-password"
      {...props}
    />
  );
}
