import { useState } from 'react';
import { View } from 'react-native';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { radius, shadow, size, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { themedSheet } from '../../hooks/usePalette';
import ActionButton from '../common/ActionButton';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import VehiclePicker from '../garage/VehiclePicker';
import Row from '../layout/Row';
import DriveHealth from './DriveHealth';
import ZonesHere from './ZonesHere';

/** The card at the foot of the map: where you are, in what, and start or end. */
export default function DriveDock({ onStart, onLayout }) {
  const styles = useSheet();
  const { isDriving, vehicle, trip, end, chooseVehicle } = useDrive();
  const [isPicking, setIsPicking] = useState(false);
  const action = isDriving
    ? { label: 'End drive', icon: 'stop', look: 'tonal', onPress: end }
    : { label: 'Start drive', icon: 'navigation-variant', onPress: onStart };

  return (
    <View style={styles.dock} onLayout={onLayout}>
      <DriveHealth destination={trip?.destination.label} />
      <View style={styles.zones}>
        <ZonesHere vehicle={vehicle} />
      </View>
      <Row wrap gap="sm" style={styles.actions}>
        <Tappable
          aria-label={
            vehicle &&
            `Vehicle: ${vehicleName(vehicle)}, ${formatRegistration(vehicle.registration)}`
          }
          onPress={() => setIsPicking(true)}
          style={styles.vehicle}
        >
          {vehicle ? (
            <View>
              <NumberPlate registration={vehicle.registration} size={13} />
            </View>
          ) : (
            <Words kind="strong">No vehicle</Words>
          )}
          <Glyph name="chevron-down" size={20} />
        </Tappable>
        <ActionButton scale="drive" style={styles.main} {...action} />
      </Row>
      {isPicking && (
        <VehiclePicker
          value={vehicle?.id}
          onChange={chooseVehicle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  dock: {
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: palette.isNight ? palette.card : palette.page,
    ...shadow.raised,
  },
  zones: { paddingHorizontal: space.md },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
  vehicle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.driveTouch,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.lg,
  },
  main: { flexGrow: 1, paddingHorizontal: space.md },
}));
