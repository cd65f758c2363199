import BackgroundTimer from 'react-native-background-timer';

/**
 * Gives whether `subscribe`'s listener was called within `limitMs`. Android
 * holds ordinary timers back while the app is off screen.
 */
export const happensWithin = (limitMs, subscribe) =>
  new Promise(resolve => {
    const timer = BackgroundTimer.setTimeout(() => finish(false), limitMs);
    const unsubscribe = subscribe(() => finish(true));
    function finish(hasHappened) {
      BackgroundTimer.clearTimeout(timer);
      unsubscribe();
      resolve(hasHappened);
    }
  });

/** Gives a function that runs each job once the last has settled. */
export function createTurns() {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
