import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BrandScreen } from '@/components/ui/brand-column';
import { useApp, useSetting } from '@/hooks/use-app';
import { LockScreen } from '@/screens/lock-screen';

/**
 * Hides the app but keeps it mounted, so that unlocking returns to the same place. Hiding starts
 * when the app leaves the front: by the time it is back, a frame would already have been drawn.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { lock, services } = useApp();
  const enabled = useSetting('lockEnabled');
  const { locked, away } = useStore(lock);
  const hidden = enabled && (locked || away);

  useEffect(() => lock.start(), [lock]);
  useEffect(() => {
    // Set again on every return: Android may have replaced the window, or had none to set it on.
    if (!away) services.screenPrivacy.setEnabled(enabled).catch(() => undefined);
  }, [services, enabled, away]);

  return (
    <>
      <View
        style={[styles.content, hidden && styles.hidden]}
        collapsable={false}
        aria-hidden={hidden}
      >
        {children}
      </View>
      {hidden && (
        <View style={StyleSheet.absoluteFill}>
          {locked ? <LockScreen /> : <BrandScreen title="Paperpeti" />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
