import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';
import { t } from '@/i18n';

export function LockScreen() {
  const { lock, services } = useApp();
  const unlock = useAttempt(lock.unlock);
  // Back, the keyboard and the share sheet all lie outside the app's window, and could reach under the lock.
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
    services.sharing.withdraw();
  }, [services]);

  return (
    <BrandScreen
      title={t('Paperpeti is locked')}
      message={t('Use your fingerprint or face. If that fails, your phone asks for its passcode.')}
    >
      <ErrorText>{unlock.error}</ErrorText>
      <Button icon="finger-print" label={t('Unlock')} onPress={unlock.run} />
    </BrandScreen>
  );
}
