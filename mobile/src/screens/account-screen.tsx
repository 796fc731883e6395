import { useNavigation } from '@react-navigation/native';
import {
  DeleteAccountDialog,
  SignOutDialog,
  UnlinkDriveDialog,
} from '@/components/account/account-dialogs';
import { SignInRow } from '@/components/account/sign-in-row';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { MenuRow } from '@/components/ui/menu-row';
import { useOverlays } from '@/components/ui/overlay-host';
import { Point } from '@/components/ui/point';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionTitle } from '@/components/ui/section-title';
import { useLinkedDrive, useSignIn } from '@/hooks/use-account';
import { useFinishScreen } from '@/hooks/use-finish-screen';

export function AccountScreen() {
  const { signedIn, email } = useSignIn();
  return (
    <PushedScreen title="Account">
      <ScrollBody>{signedIn && email ? <SignedIn email={email} /> : <SignInRow />}</ScrollBody>
    </PushedScreen>
  );
}

function SignedIn({ email }: { email: string }) {
  const navigation = useNavigation();
  const { show } = useOverlays();
  const finish = useFinishScreen();
  const drive = useLinkedDrive();
  const openLinkDrive = () => navigation.navigate('LinkDrive');

  return (
    <>
      <Card>
        <Point
          icon="person-circle-outline"
          title={email}
          detail="Your account holds only this email, your password and the link to your drive."
        />
      </Card>

      <SectionTitle>Your drive</SectionTitle>
      <Loaded query={drive}>
        {(linked) =>
          linked ? (
            <>
              <MenuRow
                icon="server-outline"
                label={linked.username}
                hint={linked.address}
                value="Change"
                onPress={openLinkDrive}
              />
              <MenuRow
                icon="unlink-outline"
                label="Unlink drive"
                trailing={null}
                onPress={() => show(<UnlinkDriveDialog />)}
              />
            </>
          ) : (
            <MenuRow
              icon="link-outline"
              label="Link your drive"
              hint="Backups go to a drive that you own"
              onPress={openLinkDrive}
            />
          )
        }
      </Loaded>

      <SectionTitle>Leaving</SectionTitle>
      <MenuRow
        icon="log-out-outline"
        label="Sign out"
        trailing={null}
        onPress={() => show(<SignOutDialog onDone={finish} />)}
      />
      <MenuRow
        icon="trash-outline"
        label="Delete account"
        dangerous
        trailing={null}
        onPress={() => show(<DeleteAccountDialog onDone={finish} />)}
      />
    </>
  );
}
