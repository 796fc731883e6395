import {
  createStaticNavigation,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOverlays } from '@/components/ui/overlay-host';
import { useApp } from '@/hooks/use-app';
import { useColours } from '@/hooks/use-theme';
import { startApp } from '@/start-app';
import { RootStack } from './root-stack';
import { useLanguageRemount } from './use-language-remount';

const Navigation = createStaticNavigation(RootStack);

const AT_RESTORE = { routes: [{ name: 'Tabs' as const }, { name: 'Restore' as const }] };

export function AppNavigation({ startAtRestore }: { startAtRestore: boolean }) {
  const app = useApp();
  const overlays = useOverlays();
  const { dark, page, card, raised, text, accent } = useColours();
  const container = useNavigationContainerRef();
  const { language, initialState } = useLanguageRemount(container);
  const [ready, setReady] = useState(false);

  const openFromReminder = useEffectEvent((id: string) => {
    // A second form for the document could save its draft from under the first.
    const isBeingEdited = container
      .getRootState()
      ?.routes.some(({ params }) => params && 'draftId' in params && params.draftId === id);
    if (isBeingEdited) return;
    overlays.closeAll();
    container.dispatch(StackActions.push('DocumentDetail', { id }));
  });

  useEffect(() => (ready ? startApp(app) : undefined), [app, ready]);
  useEffect(
    () => (ready ? app.services.notifications.onTap((id) => openFromReminder(id)) : undefined),
    [app, ready],
  );

  const colors = {
    background: page,
    card,
    border: raised,
    text,
    primary: accent,
    notification: accent,
  };
  return (
    <Navigation
      key={language}
      ref={container}
      initialState={initialState ?? (startAtRestore ? AT_RESTORE : undefined)}
      theme={{ ...DefaultTheme, dark, colors }}
      onReady={() => setReady(true)}
    />
  );
}
