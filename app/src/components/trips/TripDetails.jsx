import { useNavigation } from '@react-navigation/native';
import { isOpen } from '@zoneahead/core/trips/tripStatus';
import { useVehicle } from '../../hooks/useVehicle';
import { useZones } from '../../hooks/useZones';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Column from '../layout/Column';
import BanWarning from './BanWarning';
import DepartureAdvice from './DepartureAdvice';
import TripBill from './TripBill';
import TripMap from './TripMap';
import TripOverview from './TripOverview';
import TripVehicleField from './TripVehicleField';
import ZoneTimeline from './ZoneTimeline';

/**
 * All that is known of a priced trip. `onChange` is given a new `departAt` or
 * `vehicleId`. `routeOptions` go beneath the overview, and children after any
 * advice.
 */
export default function TripDetails({
  trip,
  otherRoute,
  isChanging,
  onChange,
  routeOptions,
  children,
}) {
  const navigation = useNavigation();
  const vehicle = useVehicle(trip.vehicleId);
  const { zoneById } = useZones();
  // A finished trip can name a zone that has since been withdrawn.
  const hits = trip.zoneHits
    .map(hit => ({ ...hit, zone: zoneById(hit.zoneId) }))
    .filter(hit => hit.zone);
  return (
    <>
      <Column>
        <TripMap trip={trip} otherRoute={otherRoute} />
        {hits
          .filter(hit => hit.outcome === 'ban')
          .map(hit => (
            <BanWarning key={hit.zoneId} hit={hit} vehicle={vehicle} />
          ))}
        <TripOverview trip={trip} vehicle={vehicle} />
        {routeOptions}
        {trip.status === 'planned' && (
          <DepartureAdvice
            trip={trip}
            vehicle={vehicle}
            isBusy={isChanging}
            onChoose={departAt => onChange({ departAt })}
          />
        )}
        {children}
      </Column>
      <ZoneTimeline trip={trip} hits={hits} vehicle={vehicle} />
      {trip.status !== 'cancelled' && (
        <TripBill trip={trip} hits={hits} vehicle={vehicle} />
      )}
      {isOpen(trip) && (
        <Column>
          <TripVehicleField
            vehicle={vehicle}
            onChange={vehicleId => onChange({ vehicleId })}
          />
          <RowGroup>
            <MenuRow
              icon="parking"
              title="Parking near the destination"
              onPress={() =>
                navigation.navigate('Parking', { place: trip.destination })
              }
            />
          </RowGroup>
        </Column>
      )}
    </>
  );
}
