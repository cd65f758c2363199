import { countOf } from '@zoneahead/core/format/amounts';
import { useSendNow, useSyncStatus } from '../../hooks/useSyncStatus';
import Row from '../layout/Row';
import ActionButton from './ActionButton';
import Notice from './Notice';

function Stalled({ count }) {
  const { run, isBusy } = useSendNow();
  return (
    <Notice
      tone="neutral"
      icon="cloud-alert"
      message={`Can't reach ZoneAhead. ${countOf(count, 'change')} will be sent when we can.`}
    >
      <ActionButton
        label="Send now"
        scale="small"
        isBusy={isBusy}
        onPress={run}
      />
    </Notice>
  );
}

function Damage() {
  const { hasDamage, dismissDamage } = useSyncStatus();
  return (
    hasDamage && (
      <Notice
        tone="danger"
        title="Some saved data couldn't be read"
        message="Check your recent changes, and any zone charge that you still have to pay."
      >
        <ActionButton
          label="Dismiss"
          look="plainDanger"
          scale="small"
          onPress={dismissDamage}
        />
      </Notice>
    )
  );
}

/** Says why writes are waiting, and what was refused or lost. */
export default function SyncNotices() {
  const { isOnline, isStalled, waitingCount, refused, resend, dismiss } =
    useSyncStatus();
  return (
    <>
      <Damage />
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          message={
            waitingCount
              ? `Offline. ${countOf(waitingCount, 'change')} will be sent when you reconnect.`
              : 'Offline. Showing what is saved on this phone.'
          }
        />
      )}
      {isOnline && isStalled && waitingCount > 0 && (
        <Stalled count={waitingCount} />
      )}
      {refused.map(({ id, label, reason }) => (
        <Notice
          key={id}
          tone="danger"
          title={`Not saved: ${label}`}
          message={reason}
        >
          <Row wrap gap="sm">
            <ActionButton
              label="Try again"
              look="plainDanger"
              scale="small"
              onPress={() => resend(id)}
            />
            <ActionButton
              label="Dismiss"
              look="plainDanger"
              scale="small"
              onPress={() => dismiss(id)}
            />
          </Row>
        </Notice>
      ))}
    </>
  );
}
