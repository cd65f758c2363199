import { useDispatch, useSelector } from 'react-redux';
import {
  askInOnboarding,
  selectOnboardingStep,
  stepPassed,
} from '../store/slices/onboarding';
import { reclaimExplained } from '../store/slices/session';

export function useOnboarding() {
  const dispatch = useDispatch();
  const step = useSelector(selectOnboardingStep);
  return {
    step,
    ask: () => dispatch(askInOnboarding(step)),
    pass: () =>
      dispatch(step === 'reclaim' ? reclaimExplained() : stepPassed(step)),
  };
}
