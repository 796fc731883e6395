import { useNavigation } from '@react-navigation/native';
import { useSignIn } from '@/hooks/use-account';
import { MenuRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';
import { SignOutDialog } from './account-dialogs';

export function SignInRow() {
  const navigation = useNavigation();
  const { status, email, signedIn } = useSignIn();
  if (signedIn)
    return (
      <MenuRow
        icon="person-circle-outline"
        label="Account and drive"
        hint={`Signed in as ${email}`}
        onPress={() => navigation.navigate('Account')}
      />
    );

  const expired = status === 'expired';
  return (
    <>
      <MenuRow
        icon="person-circle-outline"
        label="Sign in"
        hint={expired ? 'Your sign-in has expired' : 'Needed only for backup and restore'}
        onPress={() => navigation.navigate('SignIn')}
      />
      {expired && <SignOutRow />}
    </>
  );
}

export function SignOutRow({ onDone }: { onDone?: () => void }) {
  const { show } = useOverlays();
  return (
    <MenuRow
      icon="log-out-outline"
      label="Sign out"
      trailing={null}
      onPress={() => show(<SignOutDialog onDone={onDone} />)}
    />
  );
}
