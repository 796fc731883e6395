import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '@/app-root';
import { createBrowserRig } from './app/browser/browser-rig';
import { DevPanel } from './app/dev-panel';
import { createPhoneRig } from './app/phone-rig';
import type { Rig } from './app/rig';

function show({ app, commands }: Rig) {
  registerRootComponent(() => (
    <>
      <AppRoot app={app} />
      <DevPanel commands={commands} />
    </>
  ));
}

if (Platform.OS === 'web') void createBrowserRig().then(show);
else show(createPhoneRig());
