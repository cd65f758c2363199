import { useState } from 'react';
import { formatMetres } from '@zoneahead/core/format/amounts';
import { formatMoment } from '@zoneahead/core/format/dates';
import { listOf } from '@zoneahead/core/format/words';
import { PARKING_RADII_M } from '@zoneahead/core/nearby/radii';
import Choices from '../../components/common/Choices';
import SwitchRow from '../../components/common/SwitchRow';
import MapTag from '../../components/map/MapTag';
import CarParkCard from '../../components/nearby/CarParkCard';
import Finder from '../../components/nearby/Finder';
import SourceCredit from '../../components/nearby/SourceCredit';
import { useDirections } from '../../hooks/useDirections';
import { useGarage } from '../../hooks/useGarage';
import { useMinute } from '../../hooks/useMinute';
import { useNearbySearch } from '../../hooks/useNearbySearch';
import { usePreferences } from '../../hooks/usePreferences';
import { useVehicle } from '../../hooks/useVehicle';
import { useAvoidableZones } from '../../hooks/useZoneCost';

const CAR_PARKS = {
  title: 'Parking',
  noun: 'car park',
  icon: 'parking',
  idOf: carPark => carPark.placeId,
  nameOf: carPark => carPark.name,
  Card: CarParkCard,
  Pin: ({ isChosen }) => <MapTag icon="parking" isChosen={isChosen} />,
};

const RADII = PARKING_RADII_M.map(value => ({
  value,
  label: formatMetres(value),
}));

const CREDIT = {
  text: 'Car parks © OpenStreetMap contributors, under the Open Database Licence. Check the signs when you arrive.',
  link: {
    label: 'Report an error',
    url: 'https://www.openstreetmap.org/fixthemap',
  },
};

/** From a trip, `arrival` gives the vehicle and the time to answer for. */
export default function ParkingFinder({ route }) {
  const { place, arrival } = route.params ?? {};
  const [{ parkingRadiusM }, changePreferences] = usePreferences();
  const { chosen, choose } = useGarage();
  const [tripVehicleId, setTripVehicleId] = useState(arrival?.vehicleId);
  const vehicle = useVehicle(tripVehicleId) ?? chosen;
  const now = useMinute();
  const arriveAt = arrival?.at > now ? arrival.at : undefined;
  const search = useNearbySearch('parking', parkingRadiusM, place, arriveAt);
  const found = search.result?.places;
  const { zones, outside } = useAvoidableZones(found, vehicle, arriveAt ?? now);
  const [isAvoiding, setIsAvoiding] = useState(Boolean(arrival?.isBanned));
  const handOff = useDirections();

  function changeRadius(radiusM) {
    search.narrow();
    changePreferences({ parkingRadiusM: radiusM });
  }

  return (
    <Finder
      subject={CAR_PARKS}
      search={search}
      places={isAvoiding ? outside : found}
      vehicle={vehicle}
      arriveAt={arriveAt}
      onChangeVehicle={arrival ? setTripVehicleId : choose}
      onChoose={carPark => handOff(carPark, carPark.name)}
      listControls={
        <>
          <Choices
            joined
            label="Search radius"
            options={RADII}
            value={search.radiusM}
            onChange={changeRadius}
          />
          {zones.length > 0 && (
            <SwitchRow
              title={`Avoid the ${listOf(zones.map(zone => zone.shortName))}`}
              value={isAvoiding}
              onChange={setIsAvoiding}
            />
          )}
        </>
      }
      headline={arriveAt && `Arriving ${formatMoment(arriveAt, now)}`}
      credit={<SourceCredit {...CREDIT} />}
    />
  );
}
