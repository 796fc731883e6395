import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls back each time that the screen comes to the front, the first time included. */
export function useOnFocus(callback: () => void): void {
  const navigation = useNavigation();
  const onFocus = useEffectEvent(callback);
  useEffect(() => navigation.addListener('focus', () => onFocus()), [navigation]);
}
