import FaultState from '../common/FaultState';
import GhostCards from '../common/GhostCards';
import StateMessage from '../common/StateMessage';

/** An emailed link that is being checked, or has failed with `fault`. */
export default function LinkOutcome({ fault, onRetry, onRenew }) {
  if (!fault) return <GhostCards count={1} label="Checking your link" />;
  if (fault.isPassing) {
    return (
      <FaultState
        fault={fault}
        offlineHint="Reconnect to use your link."
        onRetry={onRetry}
      />
    );
  }
  return (
    <StateMessage
      icon="link-variant-off"
      tone="caution"
      title="This link no longer works"
      message="It has expired, has been used, or was replaced by a newer email."
      action={{ label: 'Get a new link', onPress: onRenew }}
    />
  );
}
