import { View } from 'react-native';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { radius, size, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { themedSheet } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import VehiclePicker from '../garage/VehiclePicker';

/** Shows which vehicle a drive is priced for, and changes it. */
export default function VehicleButton({ onLeave }) {
  const styles = useSheet();
  const { vehicle, chooseVehicle } = useDrive();
  return (
    <VehiclePicker
      value={vehicle?.id}
      onChange={chooseVehicle}
      onLeave={onLeave}
    >
      {open => (
        <Tappable
          aria-label={
            vehicle &&
            `Vehicle: ${vehicleName(vehicle)}, ${formatRegistration(vehicle.registration)}`
          }
          onPress={open}
          style={styles.button}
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
      )}
    </VehiclePicker>
  );
}

const useSheet = themedSheet(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.driveTouch,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.lg,
  },
}));
