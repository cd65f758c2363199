import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { useGarage } from '../../hooks/useGarage';
import ActionButton from '../common/ActionButton';
import Glyph from '../common/Glyph';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Sheet from '../layout/Sheet';
import ShowMore from './ShowMore';
import { CATEGORY_ICONS } from './vehicleLooks';

const VEHICLES_AT_FIRST = 8;

function VehicleSheet({ value, onChange, onClose, onLeave }) {
  const navigation = useNavigation();
  const { vehicles } = useGarage();
  const [isWhole, setIsWhole] = useState(false);
  const shown = vehicles.filter(
    ({ id }, n) => isWhole || n < VEHICLES_AT_FIRST || id === value,
  );
  return (
    <Sheet title="Choose a vehicle" onClose={onClose}>
      {vehicles.length ? (
        <RowGroup role="radiogroup" aria-label="Vehicle">
          {shown.map(vehicle => (
            <MenuRow
              key={vehicle.id}
              role="radio"
              aria-checked={vehicle.id === value}
              icon={CATEGORY_ICONS[vehicle.category]}
              title={vehicleName(vehicle)}
              detail={formatRegistration(vehicle.registration)}
              trailing={
                <Glyph
                  name={
                    vehicle.id === value ? 'check-circle' : 'circle-outline'
                  }
                  size={24}
                />
              }
              onPress={() => {
                onChange(vehicle.id);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      ) : (
        <Words muted kind="lead">
          Charges depend on what you drive. Add your vehicle to see its own
          prices.
        </Words>
      )}
      {shown.length < vehicles.length && (
        <ShowMore
          label={`Show all ${vehicles.length} vehicles`}
          onPress={() => setIsWhole(true)}
        />
      )}
      <ActionButton
        label="Add a vehicle"
        icon="plus"
        look="tonal"
        onPress={() => {
          onClose();
          onLeave?.();
          navigation.navigate('AddVehicle');
        }}
      />
    </Sheet>
  );
}

/**
 * Draws `children(open)`, and the sheet once it is opened. `value` is a
 * vehicle's id. `onLeave` lets a sheet underneath close before Add vehicle opens.
 */
export default function VehiclePicker({ children, ...sheet }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && <VehicleSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
