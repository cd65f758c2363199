import { View } from 'react-native';
import { radius, shadow, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedSheet } from '../../hooks/usePalette';
import ActionButton from '../common/ActionButton';
import Row from '../layout/Row';
import DriveHealth from './DriveHealth';
import VehicleButton from './VehicleButton';
import ZonesHere from './ZonesHere';

/** The card at the foot of the map: where you are, in what, and start or end. */
export default function DriveDock({ isCompact, onStart, onLayout }) {
  const styles = useSheet();
  const { isDriving, vehicle, trip, end } = useDrive();
  const hasRoomForVehicle = !(useIsCramped() && isCompact);
  const action = isDriving
    ? { label: 'End drive', icon: 'stop', look: 'tonal', onPress: end }
    : { label: 'Start drive', icon: 'navigation-variant', onPress: onStart };

  return (
    <View style={styles.dock} onLayout={onLayout}>
      <DriveHealth
        destination={trip?.destination.label}
        onlyTrouble={isCompact}
      />
      <View style={[styles.zones, isCompact && styles.hidden]}>
        <ZonesHere vehicle={vehicle} />
      </View>
      <Row wrap gap="sm" style={[styles.actions, isCompact && styles.alone]}>
        {hasRoomForVehicle && <VehicleButton />}
        <ActionButton scale="drive" style={styles.main} {...action} />
      </Row>
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  dock: {
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: palette.isNight ? 1 : 0,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    ...shadow.raised,
  },
  zones: { paddingHorizontal: space.md },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
  // Not removed, which would close its sheet under the driver.
  hidden: { display: 'none' },
  alone: { paddingTop: space.md },
  main: { flexGrow: 1, paddingHorizontal: space.md },
}));
