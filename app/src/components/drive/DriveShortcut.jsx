import { useNavigation } from '@react-navigation/native';
import { useDriveHealth } from '../../hooks/useDriveAlerts';
import ActionButton from '../common/ActionButton';
import { DRIVE_HEALTH_LOOKS } from './driveHealthLooks';

const START = { title: 'Start drive mode', icon: 'navigation-variant' };

/** Home's main button: starts a drive, or goes back to the running one. */
export default function DriveShortcut() {
  const navigation = useNavigation();
  const health = useDriveHealth();
  const { title, icon, advice } = DRIVE_HEALTH_LOOKS[health] ?? START;
  return (
    <ActionButton
      label={title}
      icon={icon}
      look={advice ? 'danger' : 'lime'}
      scale="drive"
      onPress={() => navigation.navigate('Map', { start: !health })}
    />
  );
}
