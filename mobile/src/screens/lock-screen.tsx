import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';

export function LockScreen() {
  const unlock = useAttempt(useApp().lock.unlock);
  // Neither Back nor the keyboard may reach the screens that wait underneath.
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BrandScreen
      title="Paperpeti is locked"
      message="Use your fingerprint or face. If that fails, your phone asks for its passcode."
    >
      <ErrorText>{unlock.problem}</ErrorText>
      <Button icon="finger-print" label="Unlock" onPress={unlock.run} />
    </BrandScreen>
  );
}
