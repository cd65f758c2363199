import axios from 'axios';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  useState,
  useSyncExternalStore,
} from 'react';
import { formatLondon } from '@zoneahead/core/time/london';

const POLL_MS = 2000;

export const control = axios.create({ baseURL: '/control' });

/** `{ phone, store }` */
export const StudioContext = createContext(null);
export const useStudio = () => useContext(StudioContext);

export function usePhoneState(name) {
  const { phone } = useStudio();
  return useSyncExternalStore(phone.subscribe, () => phone.state()[name]);
}

function often(check) {
  const timer = setInterval(check, 250);
  return () => clearInterval(timer);
}

export function usePhoneTime(pattern) {
  const { clock } = useStudio().phone;
  return useSyncExternalStore(often, () => formatLondon(clock.now(), pattern));
}

/** `[answer, readAgain]` for a control route, kept up to date. */
export function useControl(path) {
  const [answer, setAnswer] = useState();
  const [round, readAgain] = useReducer(count => count + 1, 0);
  useEffect(() => {
    control.get(path).then(
      ({ data }) => setAnswer(data),
      () => setAnswer(undefined),
    );
    const timer = setTimeout(readAgain, POLL_MS);
    return () => clearTimeout(timer);
  }, [path, round]);
  return [answer, readAgain];
}
