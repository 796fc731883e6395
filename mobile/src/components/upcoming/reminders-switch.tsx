import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useApp, useSetting } from '@/hooks/use-app';
import { useOnReturn } from '@/hooks/use-on-return';
import { Banner } from '../ui/banner';
import { SwitchRow } from '../ui/menu-row';

export function RemindersSwitch() {
  const { reminders, services } = useApp();
  const enabled = useSetting('remindersEnabled');
  const [asked, setAsked] = useState(false);
  const permission = useQuery({
    queryKey: ['notification permission'],
    queryFn: () => services.notifications.hasPermission(),
  });
  useOnReturn(() => void permission.refetch());

  const openSettings = useAction(services.openSystemSettings);
  const change = useAction(async (on: boolean) => {
    await (on ? reminders.turnOn() : reminders.turnOff());
    await permission.refetch();
    setAsked(on);
  });

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label="Reminders"
        hint="At 9 in the morning, ahead of due dates, expiries and tickets"
        on={enabled}
        onChange={change.run}
      />
      {(enabled || asked) && permission.data === false && (
        <Banner
          kind="error"
          message="Paperpeti is not allowed to show notifications. Allow them in your phone's settings to get reminders."
          action={{ label: 'Open settings', onPress: openSettings.run }}
        />
      )}
    </>
  );
}
