import { useIsOnline } from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';

const OFFLINE = {
  tone: 'neutral',
  icon: 'wifi-off',
  title: "You're offline",
  message:
    'Planning needs a connection. Saved trips and zone warnings still work.',
};

const TITLES = {
  'no-route': 'No route found',
  'planner-down': "Routes aren't available",
};

/** Why a trip cannot be planned, when no single field is to blame. */
export default function PlanProblem({ fault }) {
  const isOffline = !useIsOnline() || fault?.kind === 'offline';
  if (!fault && !isOffline) return null;
  const wording = isOffline
    ? OFFLINE
    : {
        tone: 'caution',
        title: TITLES[fault.code] ?? "That didn't work",
        message: fault.message,
      };
  return <Notice {...wording} />;
}
