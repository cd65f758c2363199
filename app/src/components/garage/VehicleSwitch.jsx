import { StyleSheet } from 'react-native';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { size } from '../../config/tokens';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Pill from '../common/Pill';
import Tappable from '../common/Tappable';
import VehiclePicker from './VehiclePicker';

const NONE = 'No vehicle';

/** The vehicle whose charges are shown. Given `onChange`, a tap picks another. */
export default function VehicleSwitch({ vehicle, plateSize, color, onChange }) {
  const name = vehicle ? formatRegistration(vehicle.registration) : NONE;
  const plate = vehicle ? (
    <NumberPlate
      registration={vehicle.registration}
      size={plateSize}
      style={styles.plate}
    />
  ) : (
    <Pill solid tone="caution" label={NONE} style={styles.plate} />
  );
  if (!onChange) return plate;
  return (
    <VehiclePicker value={vehicle?.id} onChange={onChange}>
      {open => (
        <Tappable
          aria-label={`Zone charges for ${name}. Change vehicle`}
          style={styles.opener}
          onPress={open}
        >
          {plate}
          <Glyph name="chevron-down" color={color} />
        </Tappable>
      )}
    </VehiclePicker>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch },
  plate: { alignSelf: 'center' },
});
