import { useState } from 'react';
import { type Day, dayOf } from '@/domain/day';
import { useApp } from './use-app';
import { useOnReturn } from './use-on-return';

/** Read again on each return, since a tab can stay mounted for weeks. */
export function useNow(): number {
  const { clock } = useApp().services;
  const [now, setNow] = useState(() => clock.now());
  useOnReturn(() => setNow(clock.now()));
  return now;
}

export function useToday(): Day {
  return dayOf(useNow());
}
