import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';
import { useClock } from './useDevice';

export function everySecond(check) {
  const timer = setInterval(check, SECOND_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute; renders again only when that changes. */
export function useMinute() {
  const clock = useClock();
  return useSyncExternalStore(
    everySecond,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}
