import { useEffect, useState } from 'react';
import { useApp } from './use-app';
import { useOnReturn } from './use-on-return';

/** Asks once, then looks again whenever the user comes back, perhaps from the phone's settings. */
export function useCameraPermission(): 'asking' | 'granted' | 'denied' {
  const { camera } = useApp().services;
  const [granted, setGranted] = useState<boolean>();

  useEffect(() => {
    camera.requestPermission().then(setGranted, () => setGranted(false));
  }, [camera]);
  useOnReturn(() => void camera.hasPermission().then(setGranted));

  if (granted === undefined) return 'asking';
  return granted ? 'granted' : 'denied';
}
