import type { NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/use-app';
import type { Language } from '@/i18n/languages';

interface Mount {
  language: Language | null;
  initialState?: NavigationState;
}

/**
 * React Compiler keeps a component's text for as long as it is mounted. So a change of language
 * mounts every screen anew, with the user left where they were.
 */
export function useLanguageRemount(container: {
  getRootState: () => NavigationState | undefined;
}): Mount {
  const { language: store, queryClient } = useApp();
  const [mount, setMount] = useState<Mount>({ language: store.getState() });

  useEffect(
    () =>
      store.subscribe((language) => {
        setMount({ language, initialState: container.getRootState() });
        void queryClient.invalidateQueries({ queryKey: ['library'] });
      }),
    [store, container, queryClient],
  );
  return mount;
}
