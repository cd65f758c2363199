import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { size } from '../../config/tokens';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Tappable from '../common/Tappable';
import VehiclePicker from '../garage/VehiclePicker';

/** The vehicle whose zone charges are shown. A tap chooses another. */
export default function PricedVehicle({ vehicle, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`Zone charges for ${formatRegistration(vehicle.registration)}. Change vehicle`}
        style={styles.opener}
        onPress={() => setIsOpen(true)}
      >
        <NumberPlate
          registration={vehicle.registration}
          size={12}
          style={styles.plate}
        />
        <Glyph name="chevron-down" />
      </Tappable>
      {isOpen && (
        <VehiclePicker
          value={vehicle.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch },
  plate: { alignSelf: 'center' },
});
