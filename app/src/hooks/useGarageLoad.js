import { useSelector } from 'react-redux';
import { refreshGarage, selectIsGarageLoaded } from '../store/slices/garage';
import { useRemote } from './useRemote';
import { useTask } from './useTask';

/** Tells an empty garage from one that this phone has never fetched. */
export function useGarageLoad() {
  const isLoaded = useSelector(selectIsGarageLoaded);
  const { fault, retry } = useRemote(refreshGarage, isLoaded ? null : {});
  return { isLoaded, fault, retry };
}

export const useGarageRefresh = () => useTask(refreshGarage);
