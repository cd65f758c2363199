import { formatRegistration } from '@zoneahead/core/format/registration';
import { dotted } from '@zoneahead/core/format/words';
import { categoryOf, vehicleName } from '@zoneahead/core/vehicles/kinds';
import PickerField from '../common/PickerField';
import { CATEGORY_ICONS } from '../garage/vehicleLooks';
import VehiclePicker from '../garage/VehiclePicker';

const describe = vehicle =>
  dotted(
    ...new Set([
      vehicleName(vehicle),
      formatRegistration(vehicle.registration),
    ]),
  );

export default function TripVehicleField({ vehicle, onChange }) {
  return (
    <VehiclePicker value={vehicle?.id} onChange={onChange}>
      {open => (
        <PickerField
          label="Vehicle"
          icon={CATEGORY_ICONS[categoryOf(vehicle)]}
          text={vehicle && describe(vehicle)}
          emptyText="No vehicle yet"
          hint={
            !vehicle &&
            'Until you choose one, prices are for a car that misses the emission standard.'
          }
          onPress={open}
        />
      )}
    </VehiclePicker>
  );
}
