import { useDispatch, useSelector } from 'react-redux';
import { selectOnboardingStep } from '../store/slices/onboarding';
import { openStoredData, selectSession } from '../store/slices/session';

/** Which part shows: starting, unreadable, sign-in, onboarding or app. */
export function useEntryStage() {
  const dispatch = useDispatch();
  const { status, problem, arrival } = useSelector(selectSession);
  const step = useSelector(selectOnboardingStep);
  const stages = {
    'signed-out': 'sign-in',
    expired: 'sign-in',
    'signed-in': step ? 'onboarding' : 'app',
  };
  return {
    stage: stages[status] ?? status,
    firstTab: arrival.isNew ? 'Garage' : 'Home',
    problem,
    retry: () => dispatch(openStoredData()),
  };
}
