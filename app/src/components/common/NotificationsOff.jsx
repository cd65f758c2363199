import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import ActionButton from './ActionButton';
import Notice from './Notice';

/** Shows only while notifications are off. `message` says what is missed. */
export default function NotificationsOff({ message }) {
  const { notifications, obtain } = useDeviceAccess();
  if (!notifications || notifications === 'granted') return null;
  return (
    <Notice
      tone="caution"
      icon="bell-off"
      title="Notifications are off"
      message={message}
    >
      <ActionButton
        scale="small"
        label={
          notifications === 'blocked' ? 'Open Settings' : 'Allow notifications'
        }
        onPress={() => obtain('notifications')}
      />
    </Notice>
  );
}
