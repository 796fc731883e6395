import { createSettingsStore } from '@/store/settings-store';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

test('damaged settings start the app locked', async () => {
  const preferences = createFakeKeyValueStorage();
  await preferences.set('settings', '{"lockEn');
  const settings = createSettingsStore(preferences);

  await settings.load();

  expect(settings.getState().lockEnabled).toBe(true);
});

test('settings that once failed to load are not lost by the next change', async () => {
  const preferences = createFakeKeyValueStorage();
  await createSettingsStore(preferences).update({ backupEnabled: true });
  const settings = createSettingsStore(preferences);
  preferences.setReadable(false);
  await settings.load();
  preferences.setReadable(true);

  await settings.update({ theme: 'jamun' });

  expect(settings.getState()).toMatchObject({ backupEnabled: true, theme: 'jamun' });
});
