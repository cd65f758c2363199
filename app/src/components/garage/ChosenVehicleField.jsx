import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { useGarage } from '../../hooks/useGarage';
import PickerField from '../common/PickerField';
import VehiclePicker from './VehiclePicker';

export default function ChosenVehicleField() {
  const { vehicles, chosen, choose } = useGarage();
  if (vehicles.length < 2) return null;
  return (
    <VehiclePicker value={chosen.id} onChange={choose}>
      {open => (
        <PickerField
          label="Warnings and prices are for"
          icon="swap-horizontal"
          text={vehicleName(chosen)}
          onPress={open}
        />
      )}
    </VehiclePicker>
  );
}
