import { isOpen, isUndriven } from '@zoneahead/core/trips/tripStatus';
import { useMinute } from '../../hooks/useMinute';
import { useTripParking } from '../../hooks/useTripParking';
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
import UncoveredZones from './UncoveredZones';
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
  const now = useMinute();
  const findParking = useTripParking(trip);
  const vehicle = useVehicle(trip.vehicleId);
  const { zoneById } = useZones();
  // A finished trip can name a zone that has since been withdrawn.
  const hits = trip.zoneHits
    .map(hit => ({ ...hit, zone: zoneById(hit.zoneId) }))
    .filter(hit => hit.zone);
  return (
    <>
      <Column>
        <TripMap
          trip={trip}
          otherRoute={otherRoute}
          routeOptions={routeOptions}
        />
        {hits
          .filter(hit => hit.outcome === 'ban')
          .map(hit => (
            <BanWarning key={hit.zoneId} hit={hit} vehicle={vehicle} />
          ))}
        <TripOverview {...{ trip, vehicle, isChanging, onChange }} />
        {routeOptions}
        {isOpen(trip) && <UncoveredZones trip={trip} vehicle={vehicle} />}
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
      {!isUndriven(trip, now) && (
        <TripBill trip={trip} hits={hits} vehicle={vehicle} />
      )}
      {isOpen(trip) && (
        <RowGroup>
          <MenuRow
            icon="parking"
            title="Parking near the destination"
            onPress={findParking}
          />
        </RowGroup>
      )}
    </>
  );
}
