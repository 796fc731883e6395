import { createFakeBilling } from '@paperpeti/mobile/test/fakes/fake-billing';
import { type App, createApp } from '@/create-app';
import type { SkiaApi } from '@/device/imaging/skia-api';
import type { Services } from '@/services';
import { loadSampleLibrary } from './samples/load-samples';

/** Things that a developer can make happen, by the name that the panel shows. */
export type Commands = Record<string, () => unknown>;

/** The app, and the controls of the stand-ins that it was handed. */
export interface Rig {
  app: App;
  commands: Commands;
}

/** Adds what a phone and a browser both need: a stand-in app store, and sample documents. */
export function createRig(services: Omit<Services, 'billing'>, skia: SkiaApi): Rig {
  const billing = createFakeBilling(services.clock);
  const app = createApp({ ...services, billing });

  // A real store remembers a purchase across a reload.
  void app.settings.load().then(() => {
    if (app.settings.getState().entitlement?.isPremium) billing.subscribe();
  });

  return {
    app,
    commands: {
      'Load the sample library': () => loadSampleLibrary(app, skia),
      'Store: sell': () => billing.setMood('sells'),
      'Store: user cancels': () => billing.setMood('user_cancels'),
      'Store: refuse': () => billing.setMood('refuses'),
      'Store: no connection': () => billing.setMood('offline'),
      'Store: end the subscription': () => {
        billing.refund();
        return app.premium.verify();
      },
    },
  };
}
