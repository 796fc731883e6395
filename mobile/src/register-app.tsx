import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './app-root';
import type { App } from './create-app';

/** The last step of an entry point: puts the app on screen, behind the splash until it is ready. */
export function registerApp(app: App): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot app={app} />);
}
