import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/slices/connection';
import { toastNetworkFault, withdrawRetry } from '../utils/toasts';

/**
 * Reads through `thunk(query)`, again whenever the query changes; null waits.
 * The last data stays while the next loads, and a failed read is repeated when
 * the signal returns.
 */
export function useRemote(thunk, query = {}) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [round, retry] = useReducer(count => count + 1, 0);
  const [answer, setAnswer] = useState({});
  const request = query && JSON.stringify({ query, round });

  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    dispatch(thunk(JSON.parse(request).query)).then(
      data => isCurrent && setAnswer({ request, data }),
      fault => {
        if (!isCurrent) return;
        setAnswer({ request, fault });
        toastNetworkFault(fault, retry);
      },
    );
    return () => {
      isCurrent = false;
      withdrawRetry(retry);
    };
  }, [dispatch, thunk, request]);

  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && answer.fault) retry();
  }

  const isAnswered = answer.request === request;
  return {
    data: answer.data,
    fault: isAnswered ? answer.fault : undefined,
    isLoading: Boolean(request) && !isAnswered,
    retry,
  };
}
