import { signInSchema } from '@paperpeti/contract';
import { useNavigation } from '@react-navigation/native';
import { EmailField } from '@/components/account/account-fields';
import { BrandColumn } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { PasswordField } from '@/components/ui/password-field';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { useSignIn } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { useTextForm } from '@/hooks/use-text-form';
import { t } from '@/i18n';

export function SignInScreen() {
  const { accounts } = useApp();
  const navigation = useNavigation();
  const finish = useFinishScreen();
  const lastEmail = useSignIn().email ?? '';
  const form = useTextForm(signInSchema, { email: lastEmail, password: '' }, (typed) =>
    accounts.signIn(typed).then(finish),
  );
  const { email } = form.values;

  return (
    <PushedScreen title={t('Sign in')}>
      <BrandColumn
        title="Paperpeti"
        message={t('An account is only for backup and restore. It never holds your documents.')}
      >
        <EmailField {...form.field('email')} />
        <PasswordField
          label={t('Password')}
          autoComplete="current-password"
          {...form.field('password')}
          onSubmitEditing={form.submit}
        />
        <ErrorText>{form.error}</ErrorText>
        <Column>
          <Button label={t('Sign in')} busy={form.busy} onPress={form.submit} />
          <Button
            kind="secondary"
            label={t('Create account')}
            onPress={() => navigation.navigate('CreateAccount', { email })}
          />
          <Button
            kind="link"
            label={t('Forgot password')}
            onPress={() => navigation.navigate('ForgotPassword', { email })}
          />
        </Column>
      </BrandColumn>
    </PushedScreen>
  );
}
