import { registerSchema } from '@paperpeti/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { EmailField, NewPasswordField } from '@/components/account/account-fields';
import { BrandColumn } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { useTextForm } from '@/hooks/use-text-form';
import { t } from '@/i18n';

export function CreateAccountScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { accounts } = useApp();
  const finish = useFinishScreen('SignIn');
  const form = useTextForm(registerSchema, { email: route.params.email, password: '' }, (typed) =>
    accounts.register(typed).then(finish),
  );

  return (
    <PushedScreen title={t('Create account')}>
      <BrandColumn
        title={t('A new account')}
        message={t('You will sign in with it on a new phone to get your papers back.')}
      >
        <EmailField
          hint={t('Check it well: a forgotten password is reset through it.')}
          {...form.field('email')}
        />
        <NewPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
        <ErrorText>{form.error}</ErrorText>
        <Button label={t('Create account')} busy={form.busy} onPress={form.submit} />
      </BrandColumn>
    </PushedScreen>
  );
}
