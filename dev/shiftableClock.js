/** Where tests start: an ordinary weekday, inside every zone's hours. */
export const TUESDAY_10AM = Date.parse('2027-01-12T10:00:00Z');

/** A clock that runs at normal speed from wherever it was last set. */
export function createShiftableClock(startAt = Date.now()) {
  let shiftMs = startAt - Date.now();
  const listeners = new Set();
  const clock = {
    now: () => Date.now() + shiftMs,
    set(time) {
      shiftMs = time - Date.now();
      listeners.forEach(listener => listener());
    },
    advance: ms => clock.set(clock.now() + ms),
    onSet(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return clock;
}
