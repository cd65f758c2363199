import { useDispatch, useSelector } from 'react-redux';
import { openStoredData, selectSession } from '../store/slices/session';

/** Which part of the app shows: starting, unreadable, sign-in or app. */
export function useEntryStage() {
  const dispatch = useDispatch();
  const { status, problem } = useSelector(selectSession);
  const stages = {
    'signed-out': 'sign-in',
    expired: 'sign-in',
    'signed-in': 'app',
  };
  return {
    stage: stages[status] ?? status,
    firstTab: 'Home',
    problem,
    retry: () => dispatch(openStoredData()),
  };
}
