import { useQuery } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useApp, useSetting } from '@/hooks/use-app';
import { useOnReturn } from '@/hooks/use-on-return';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { SwitchRow } from '../ui/menu-row';
import { ScrollIntoView } from '../ui/scroll-into-view';

export function RemindersSwitch() {
  const { reminders, services } = useApp();
  const wanted = useSetting('remindersEnabled');
  const permission = useQuery({
    queryKey: ['notification permission', wanted],
    queryFn: () => services.notifications.hasPermission(),
  });
  useOnReturn(() => void permission.refetch());
  const blocked = wanted && permission.data === false;

  const openSettings = useAction(services.openSystemSettings);
  const [tapped, setTapped] = useState(false);
  const change = useAction((on: boolean) => {
    setTapped(true);
    return on ? reminders.turnOn() : reminders.turnOff();
  });
  // A screen that opens with the banner on it should still start at its top.
  const Place = tapped ? ScrollIntoView : Fragment;

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('Reminders')}
        hint={t('At 9 in the morning, ahead of due dates, expiries and tickets')}
        on={wanted && !blocked}
        onChange={change.run}
      />
      {blocked && (
        <Place>
          <Banner
            kind="error"
            message={t(
              "Paperpeti is not allowed to show notifications. Allow them in your phone's settings to get reminders.",
            )}
            action={{ label: t('Open settings'), onPress: openSettings.run }}
            onDismiss={() => change.run(false)}
          />
        </Place>
      )}
    </>
  );
}
