import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { toastNetworkFault, withdrawRetry } from '../utils/toasts';

const IDLE = { isBusy: false, fault: null };

/**
 * Runs a thunk for the driver. `run` never throws: it gives `{ ok, value }` or
 * `{ ok, fault }`. A network fault also gets a toast whose Retry runs it again,
 * so what follows success belongs in `onDone`.
 */
export function useTask(thunk, { onDone } = {}) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(IDLE);
  const latestOnDone = useRef();
  latestOnDone.current = onDone;
  const retry = useRef();
  // Once the driver has left, Retry would do what they have walked away from.
  useEffect(() => () => withdrawRetry(retry.current), []);

  const run = useCallback(
    async function attempt(...args) {
      withdrawRetry(retry.current);
      setProgress({ isBusy: true, fault: null });
      try {
        const value = await dispatch(thunk(...args));
        setProgress(IDLE);
        latestOnDone.current?.(value);
        return { ok: true, value };
      } catch (fault) {
        setProgress({ isBusy: false, fault });
        retry.current = () => attempt(...args);
        toastNetworkFault(fault, retry.current);
        return { ok: false, fault };
      }
    },
    [dispatch, thunk],
  );
  const reset = useCallback(() => setProgress(IDLE), []);

  return { ...progress, run, reset };
}
