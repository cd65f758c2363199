import { countOf } from '@zoneahead/core/format/amounts';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import Row from '../layout/Row';
import ActionButton from './ActionButton';
import Notice from './Notice';

/** Says when the phone is offline, and lists writes that the server refused. */
export default function SyncNotices() {
  const { isOnline, waitingCount, refused, resend, dismiss } = useSyncStatus();
  return (
    <>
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
