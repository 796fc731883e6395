import { driveLinkSchema } from '@paperpeti/contract';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { PasswordField } from '@/components/ui/password-field';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Footnote } from '@/components/ui/section-title';
import { TextField } from '@/components/ui/text-field';
import { WHICH_DRIVES, WHO_KEEPS_THE_LINK } from '@/constants/drives';
import { useLinkedDrive, useReportLinkChange } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { useTextForm } from '@/hooks/use-text-form';

const TITLE = 'Link your drive';
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
// Whether plain HTTP will do is for the drive service to say, and in a release it refuses.
const LINK_SHAPE = driveLinkSchema({ allowHttp: true });

export function LinkDriveScreen() {
  const drive = useLinkedDrive();
  if (drive.data === undefined) return <PendingScreen title={TITLE} query={drive} />;
  return <LinkForm {...drive.data} />;
}

function LinkForm({ address = '', username = '' }) {
  const { accounts, services, toasts } = useApp();
  const finish = useFinishScreen();
  const reportLinkChange = useReportLinkChange();

  const form = useTextForm(LINK_SHAPE, { address, username, password: '' }, async (typed) => {
    reportLinkChange(await accounts.setDriveLink(await services.drives.check(typed)));
    toasts.show('Drive linked');
    finish();
  });
  const typed = form.values;
  const changed = typed.address !== address || typed.username !== username || typed.password !== '';

  const footer = (
    <>
      <ErrorText>{form.error}</ErrorText>
      <Button label="Link drive" busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <PushedScreen title={TITLE} footer={footer}>
      <LeaveGuard
        when={changed}
        title="Discard these details?"
        message="This drive has not been linked yet."
      />
      <ScrollBody>
        <Banner kind="tip" message={WHICH_DRIVES} />
        <Card>
          <TextField
            label="Drive address"
            placeholder="https://cloud.example.com"
            hint="For Nextcloud or ownCloud, the address of your site. For others, look for WebDAV in the drive's settings."
            keyboardType="url"
            {...AS_TYPED}
            {...form.field('address')}
          />
          <TextField label="User name" {...AS_TYPED} {...form.field('username')} />
          <PasswordField
            label="App password"
            hint="In Nextcloud or ownCloud, make one under Settings, then Security. On a NAS, make a user for Paperpeti."
            {...form.field('password')}
            onSubmitEditing={form.submit}
          />
        </Card>
        <Footnote>{WHO_KEEPS_THE_LINK}</Footnote>
      </ScrollBody>
    </PushedScreen>
  );
}
