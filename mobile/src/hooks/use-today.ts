import { useEffect, useState } from 'react';
import { type Day, dayOf, shiftDays, startOf } from '@/domain/day';
import { useApp } from './use-app';
import { useOnReturn } from './use-on-return';

/** Read again on each return and at midnight, since a tab can stay mounted for weeks. */
export function useNow(): number {
  const { clock } = useApp().services;
  const [now, setNow] = useState(() => clock.now());
  useOnReturn(() => setNow(clock.now()));
  useEffect(() => {
    const midnight = startOf(shiftDays(dayOf(now), 1)).getTime();
    const timer = setTimeout(() => setNow(clock.now()), midnight - now);
    return () => clearTimeout(timer);
  }, [clock, now]);
  return now;
}

export function useToday(): Day {
  return dayOf(useNow());
}
