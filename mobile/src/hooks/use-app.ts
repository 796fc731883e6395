import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { App } from '@/create-app';
import type { Settings } from '@/store/settings-store';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settings, (settings) => settings[key]);
}

export function useIsLocked(): boolean {
  const enabled = useSetting('lockEnabled');
  return useStore(useApp().lock, ({ locked }) => enabled && locked);
}
