import { useIsOnline } from '../../hooks/useSyncStatus';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import Row from '../layout/Row';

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
export default function PlanProblem({ fault, onRetry }) {
  const isOffline = !useIsOnline() || fault?.kind === 'offline';
  if (!fault && !isOffline) return null;
  const wording = isOffline
    ? OFFLINE
    : {
        tone: 'caution',
        title: TITLES[fault.code] ?? "That didn't work",
        message: fault.message,
      };
  return (
    <Notice {...wording}>
      {onRetry && (isOffline || fault.isNetwork) && (
        <Row>
          <ActionButton
            label="Try again"
            icon="refresh"
            scale="small"
            onPress={onRetry}
          />
        </Row>
      )}
    </Notice>
  );
}
