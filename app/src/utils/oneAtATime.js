/**
 * Wraps `work` so that runs never overlap. Calls made during a run share one
 * later run, so each caller's promise covers work begun after its call.
 */
export function oneAtATime(work) {
  let last = Promise.resolve();
  let next = null;
  return () => {
    if (!next) {
      const begin = () => {
        next = null;
        return work();
      };
      next = last = last.then(begin, begin);
    }
    return next;
  };
}
