import { RESET_CODE_MINUTES, resetPasswordSchema, resetRequestSchema } from '@paperpeti/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { EmailField, NewPasswordField } from '@/components/account/account-fields';
import { Banner } from '@/components/ui/banner';
import { BrandColumn } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { useTextForm } from '@/hooks/use-text-form';
import { t } from '@/i18n';

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const [{ email, codeSent }, setStep] = useState({ email: route.params.email, codeSent: false });
  return (
    <PushedScreen title={t('Forgot password')}>
      {codeSent ? (
        <EnterCode email={email} onAskAgain={() => setStep({ email, codeSent: false })} />
      ) : (
        <AskForCode email={email} onNext={(to) => setStep({ email: to.trim(), codeSent: true })} />
      )}
    </PushedScreen>
  );
}

function AskForCode({ email, onNext }: { email: string; onNext: (email: string) => void }) {
  const { accounts } = useApp();
  const form = useTextForm(resetRequestSchema, { email }, async (typed) => {
    await accounts.requestPasswordReset(typed.email);
    onNext(typed.email);
  });

  // The phone may have closed the app while its user read the mail.
  function skipSending() {
    if (form.validate()) onNext(form.values.email);
  }

  return (
    <BrandColumn
      title={t('Reset by email')}
      message={t('We will send you a code, with which you can set a new password.')}
    >
      <Banner
        kind="tip"
        message={t(
          'For your safety, a reset unlinks your drive. Link it again afterwards, and your backup will be there.',
        )}
      />
      <EmailField {...form.field('email')} onSubmitEditing={form.submit} />
      <ErrorText>{form.error}</ErrorText>
      <Column>
        <Button label={t('Send code')} busy={form.busy} onPress={form.submit} />
        <Button kind="link" label={t('I have a code')} onPress={skipSending} />
      </Column>
    </BrandColumn>
  );
}

function EnterCode({ email, onAskAgain }: { email: string; onAskAgain: () => void }) {
  const { accounts, toasts } = useApp();
  const finish = useFinishScreen('SignIn');
  const form = useTextForm(
    resetPasswordSchema,
    { email, code: '', password: '' },
    async (typed) => {
      await accounts.resetPassword(typed);
      toasts.show(t('Password changed. Link your drive again to reach your backup.'));
      finish();
    },
  );

  return (
    <BrandColumn
      title={t('Check your email')}
      message={t(
        'If {email} has an account, look there for our code. It works for {minutes} minutes.',
        { email, minutes: RESET_CODE_MINUTES },
      )}
    >
      <TextField
        label={t('Code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        {...form.field('code')}
      />
      <NewPasswordField
        label={t('New password')}
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <ErrorText>{form.error}</ErrorText>
      <Column>
        <Button label={t('Set new password')} busy={form.busy} onPress={form.submit} />
        <Button kind="link" label={t('Ask for another code')} onPress={onAskAgain} />
      </Column>
    </BrandColumn>
  );
}
