import { useNavigation } from '@react-navigation/native';
import { DeleteAccountDialog, UnlinkDriveDialog } from '@/components/account/account-dialogs';
import { SignInRow, SignOutRow } from '@/components/account/sign-in-row';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { MenuRow } from '@/components/ui/menu-row';
import { useOverlays } from '@/components/ui/overlay-host';
import { Point } from '@/components/ui/point';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionTitle } from '@/components/ui/section-title';
import { ACCOUNT_MESSAGES } from '@/domain/errors/account-messages';
import { type LinkedDrive, useLinkedDrive, useSignIn } from '@/hooks/use-account';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { t } from '@/i18n';

export function AccountScreen() {
  const { signedIn, email } = useSignIn();
  return (
    <PushedScreen title={t('Account')}>
      <ScrollBody>{signedIn && email ? <SignedIn email={email} /> : <SignInRow />}</ScrollBody>
    </PushedScreen>
  );
}

function SignedIn({ email }: { email: string }) {
  const { show } = useOverlays();
  const finish = useFinishScreen();
  const drive = useLinkedDrive();

  return (
    <>
      <Card>
        <Point
          icon="person-circle-outline"
          title={email}
          detail={t(
            'Your account holds no documents. It keeps the link to your drive, locked with your password.',
          )}
        />
      </Card>

      <SectionTitle>{t('Your drive')}</SectionTitle>
      <Loaded query={drive}>{(linked) => <DriveRows drive={linked} />}</Loaded>

      <SectionTitle>{t('Leaving')}</SectionTitle>
      <SignOutRow onDone={finish} />
      <MenuRow
        icon="trash-outline"
        label={t('Delete account')}
        dangerous
        trailing={null}
        onPress={() => show(<DeleteAccountDialog onDone={finish} />)}
      />
    </>
  );
}

function DriveRows({ drive }: { drive: LinkedDrive }) {
  const navigation = useNavigation();
  const { show } = useOverlays();
  const openLinkDrive = () => navigation.navigate('LinkDrive');

  if (drive === 'unreadable')
    return (
      <Banner
        kind="error"
        message={ACCOUNT_MESSAGES.link_unreadable()}
        action={{ label: t('Link your drive'), onPress: openLinkDrive }}
      />
    );
  if (!drive)
    return (
      <MenuRow
        icon="link-outline"
        label={t('Link your drive')}
        hint={t('Backups go to a drive that you own')}
        onPress={openLinkDrive}
      />
    );
  return (
    <>
      <MenuRow
        icon="server-outline"
        label={drive.username}
        hint={drive.address}
        value={t('Change')}
        onPress={openLinkDrive}
      />
      <MenuRow
        icon="unlink-outline"
        label={t('Unlink drive')}
        trailing={null}
        onPress={() => show(<UnlinkDriveDialog />)}
      />
    </>
  );
}
