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

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const [{ email, codeSent }, setStep] = useState({ email: route.params.email, codeSent: false });
  return (
    <PushedScreen title="Forgot password">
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
      title="Reset by email"
      message="We will send you a code, with which you can set a new password."
    >
      <Banner
        kind="tip"
        message="For your safety, a reset unlinks your drive. Link it again afterwards, and your backup will be there."
      />
      <EmailField {...form.field('email')} onSubmitEditing={form.submit} />
      <ErrorText>{form.error}</ErrorText>
      <Column>
        <Button label="Send code" busy={form.busy} onPress={form.submit} />
        <Button kind="link" label="I have a code" onPress={skipSending} />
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
      toasts.show('Password changed. Link your drive again to reach your backup.');
      finish();
    },
  );

  return (
    <BrandColumn
      title="Check your email"
      message={`If ${email} has an account, look there for our code. It works for ${RESET_CODE_MINUTES} minutes.`}
    >
      <TextField
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        {...form.field('code')}
      />
      <NewPasswordField
        label="New password"
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <ErrorText>{form.error}</ErrorText>
      <Column>
        <Button label="Set new password" busy={form.busy} onPress={form.submit} />
        <Button kind="link" label="Ask for another code" onPress={onAskAgain} />
      </Column>
    </BrandColumn>
  );
}
