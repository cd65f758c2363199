import StateMessage from './StateMessage';

/** A failed read. `offlineHint` says what needs the connection. */
export default function FaultState({ fault, offlineHint, onRetry }) {
  const action = { label: 'Try again', icon: 'refresh', onPress: onRetry };
  return fault.kind === 'offline' ? (
    <StateMessage
      icon="wifi-off"
      title="You're offline"
      message={offlineHint}
      action={action}
    />
  ) : (
    <StateMessage
      icon="cloud-alert"
      tone="caution"
      title="That didn't load"
      message={fault.message}
      action={action}
    />
  );
}
