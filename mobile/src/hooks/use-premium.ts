import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { premiumStatus, type PremiumStatus } from '@/domain/entitlement';
import { useAction } from './use-action';
import { useApp, useSetting } from './use-app';
import { useOnFocus } from './use-on-focus';
import { useNow } from './use-today';

export function usePremiumStatus(): PremiumStatus {
  return premiumStatus(useSetting('entitlement'), useNow());
}

/**
 * Returns a function that runs a premium feature. Those without Premium get the Paywall, and the
 * feature when they come back having bought it.
 */
export function usePremiumGate(): (feature: () => void) => void {
  const { premium } = useApp();
  const navigation = useNavigation();
  const waiting = useRef<(() => void) | null>(null);

  useOnFocus(() => {
    if (premium.status() === 'active') waiting.current?.();
    waiting.current = null;
  });

  return useAction(async (feature: () => void) => {
    const isActive = await premium.isActiveForTap();
    if (!navigation.isFocused()) return;
    if (isActive) return feature();
    waiting.current = feature;
    navigation.navigate('Paywall');
  }).run;
}

export function usePlans() {
  const { billing } = useApp().services;
  return useQuery({ queryKey: ['online', 'plans'], queryFn: () => billing.getPlans() });
}
