import { MIN_PASSWORD_LENGTH } from '@paperpeti/contract';
import { PasswordField } from '../ui/password-field';
import { TextField, type TextFieldProps } from '../ui/text-field';

type Props = Partial<TextFieldProps>;

export function EmailField(props: Props) {
  return (
    <TextField
      label="Email"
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
      label="Password"
      hint={`Use at least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work best.`}
      autoComplete="new-password"
      {...props}
    />
  );
}
