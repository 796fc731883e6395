import type { Settings } from '@/store/settings-store';
import { useAction } from './use-action';
import { useApp } from './use-app';

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  return useAction(useApp().settings.update).run;
}
