import { useState, useSyncExternalStore } from 'react';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { useClock } from './useDevice';
import { everySecond } from './useMinute';

/** `[secondsLeft, restart]`. It reads the clock, so time in another app counts. */
export function useCountdown(seconds) {
  const clock = useClock();
  const [startedAt, setStartedAt] = useState(clock.now);
  const secondsLeft = useSyncExternalStore(everySecond, () =>
    Math.max(0, seconds - Math.floor((clock.now() - startedAt) / SECOND_MS)),
  );
  return [secondsLeft, () => setStartedAt(clock.now())];
}
