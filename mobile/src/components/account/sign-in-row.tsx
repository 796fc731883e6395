import { useNavigation } from '@react-navigation/native';
import { useSignIn } from '@/hooks/use-account';
import { MenuRow } from '../ui/menu-row';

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
  return (
    <MenuRow
      icon="person-circle-outline"
      label="Sign in"
      hint={
        status === 'expired' ? 'Your sign-in has expired' : 'Needed only for backup and restore'
      }
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
