import { useNavigation } from '@react-navigation/native';
import { WhichDrivesBanner } from '@/components/paywall/which-drives-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorText } from '@/components/ui/field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { PasswordField } from '@/components/ui/password-field';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Footnote } from '@/components/ui/section-title';
import { TextField } from '@/components/ui/text-field';
import { whereDocumentsGo, whoKeepsTheLink } from '@/constants/drives';
import { driveLinkSchema } from '@/domain/link-form';
import { useLinkedDrive, useReportLinkChange, useSignIn } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { useTextForm } from '@/hooks/use-text-form';
import { t } from '@/i18n';

const signInAgain = () => t('Your sign-in has expired. Sign in again to link your drive.');
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
// Whether plain HTTP will do is for the drive service to say, and in a release it refuses.
const LINK_SHAPE = driveLinkSchema({ allowHttp: true });

export function LinkDriveScreen() {
  const drive = useLinkedDrive();
  const { signedIn } = useSignIn();
  if (drive.data === 'unreadable') return <LinkForm />;
  if (drive.data !== undefined) return <LinkForm {...drive.data} />;
  if (signedIn) return <PendingScreen title={t('Link your drive')} query={drive} />;
  return (
    <PushedScreen title={t('Link your drive')}>
      <ScrollBody>
        <EmptyState icon="person-circle-outline" message={signInAgain()}>
          <SignInButton />
        </EmptyState>
      </ScrollBody>
    </PushedScreen>
  );
}

function SignInButton() {
  const navigation = useNavigation();
  return <Button label={t('Sign in')} onPress={() => navigation.navigate('SignIn')} />;
}

function LinkForm({ address = '', username = '' }) {
  const { accounts, services, toasts } = useApp();
  const { signedIn } = useSignIn();
  const finish = useFinishScreen();
  const reportLinkChange = useReportLinkChange();

  const form = useTextForm(LINK_SHAPE, { address, username, password: '' }, async (typed) => {
    const link = await services.drives.check(typed);
    await accounts.setDriveLink(link);
    reportLinkChange(link);
    toasts.show(t('Drive linked'));
    finish();
  });
  const typed = form.values;
  const changed = typed.address !== address || typed.username !== username || typed.password !== '';

  // The form stays through a new sign-in, so that nothing typed is lost.
  const footer = signedIn ? (
    <>
      <ErrorText>{form.error}</ErrorText>
      <Button label={t('Link drive')} busy={form.busy} onPress={form.submit} />
    </>
  ) : (
    <>
      <ErrorText>{signInAgain()}</ErrorText>
      <SignInButton />
    </>
  );

  return (
    <PushedScreen title={t('Link your drive')} footer={footer}>
      <LeaveGuard
        when={changed}
        busy={form.busy}
        title={t('Discard these details?')}
        message={t('This drive has not been linked yet.')}
      />
      <ScrollBody>
        <WhichDrivesBanner />
        <Card>
          <TextField
            label={t('Drive address')}
            placeholder="https://cloud.example.com"
            hint={t(
              "For Nextcloud or ownCloud, the address of your site. For others, look for WebDAV in the drive's settings.",
            )}
            keyboardType="url"
            {...AS_TYPED}
            {...form.field('address')}
          />
          <TextField label={t('User name')} {...AS_TYPED} {...form.field('username')} />
          <PasswordField
            label={t('App password')}
            hint={t(
              'In Nextcloud or ownCloud, make one under Settings, then Security. On a NAS, make a user for Paperpeti.',
            )}
            {...form.field('password')}
            onSubmitEditing={form.submit}
          />
        </Card>
        <Footnote>{whoKeepsTheLink()}</Footnote>
        <Footnote>{whereDocumentsGo()}</Footnote>
      </ScrollBody>
    </PushedScreen>
  );
}
