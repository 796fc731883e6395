import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { premiumStatus, type PremiumStatus } from '@/domain/entitlement';
import { useAction } from './use-action';
import { useApp, useSetting } from './use-app';
import { useNow } from './use-today';

export function usePremiumStatus(): PremiumStatus {
  return premiumStatus(useSetting('entitlement'), useNow());
}

/** Returns a function that runs a premium feature, or opens the Paywall for those without it. */
export function usePremiumGate(): (feature: () => void) => void {
  const { premium } = useApp();
  const navigation = useNavigation();
  return useAction(async (feature: () => void) => {
    if (await premium.isActive()) feature();
    else navigation.navigate('Paywall');
  }).run;
}

export function usePlans() {
  const { billing } = useApp().services;
  return useQuery({ queryKey: ['online', 'plans'], queryFn: () => billing.getPlans() });
}
