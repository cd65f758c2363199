import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import ActionButton from './ActionButton';
import Notice from './Notice';

/** Shows only while notifications are off. `message` says what is missed. */
export default function NotificationsOff({ message }) {
  const { notifications, ask, openSettings } = useDeviceAccess();
  if (!notifications || notifications === 'granted') return null;
  const cure =
    notifications === 'blocked'
      ? { label: 'Open Settings', onPress: openSettings }
      : { label: 'Allow notifications', onPress: () => ask('notifications') };
  return (
    <Notice
      tone="caution"
      icon="bell-off"
      title="Notifications are off"
      message={message}
    >
      <ActionButton scale="small" {...cure} />
    </Notice>
  );
}
