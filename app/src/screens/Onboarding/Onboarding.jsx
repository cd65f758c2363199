import { useOnboarding } from '../../hooks/useOnboarding';
import PermissionStep from './PermissionStep';
import ReclaimStep from './ReclaimStep';

export default function Onboarding() {
  const { step, ask, pass } = useOnboarding();
  if (!step) return null;
  if (step === 'reclaim') return <ReclaimStep onDone={pass} />;
  return <PermissionStep key={step} name={step} onAsk={ask} onSkip={pass} />;
}
