import { useNavigation } from '@react-navigation/native';
import { useSignIn } from '@/hooks/use-account';
import { t } from '@/i18n';
import { MenuRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';
import { SignOutDialog } from './account-dialogs';

export function SignInRow() {
  const navigation = useNavigation();
  const { status, email, signedIn } = useSignIn();
  if (signedIn && email)
    return (
      <MenuRow
        icon="person-circle-outline"
        label={t('Account and drive')}
        hint={t('Signed in as {email}', { email })}
        onPress={() => navigation.navigate('Account')}
      />
    );

  const expired = status === 'expired';
  return (
    <>
      <MenuRow
        icon="person-circle-outline"
        label={t('Sign in')}
        hint={expired ? t('Your sign-in has expired') : t('Needed only for backup and restore')}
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
      label={t('Sign out')}
      trailing={null}
      onPress={() => show(<SignOutDialog onDone={onDone} />)}
    />
  );
}
