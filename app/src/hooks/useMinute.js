import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';
import { useClock } from './useDevice';

const checks = new Set();
let timer;

/** All share one timer, so a new minute is drawn once and not card by card. */
export function everySecond(check) {
  if (!checks.size) {
    timer = setInterval(() => checks.forEach(each => each()), SECOND_MS);
  }
  checks.add(check);
  return () => {
    checks.delete(check);
    if (!checks.size) clearInterval(timer);
  };
}

/** The time, rounded down to `stepMs`; renders again only when that changes. */
export function useTimeInSteps(stepMs) {
  const clock = useClock();
  return useSyncExternalStore(
    everySecond,
    () => Math.floor(clock.now() / stepMs) * stepMs,
  );
}

export const useMinute = () => useTimeInSteps(MINUTE_MS);
