import { formatMetres } from '@zoneahead/core/format/amounts';
import { PARKING_RADII_M } from '@zoneahead/core/parking/carParks';
import Choices from '../../components/common/Choices';
import CarParkCard from '../../components/nearby/CarParkCard';
import Finder from '../../components/nearby/Finder';
import MapTag from '../../components/nearby/MapTag';
import SourceCredit from '../../components/nearby/SourceCredit';
import { useDirections } from '../../hooks/useDirections';
import { useGarage } from '../../hooks/useGarage';
import { useNearbySearch } from '../../hooks/useNearbySearch';
import { usePreferences } from '../../hooks/usePreferences';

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

export default function ParkingFinder({ route }) {
  const [{ parkingRadiusM }, changePreferences] = usePreferences();
  const { chosen, choose } = useGarage();
  const search = useNearbySearch(
    'parking',
    parkingRadiusM,
    route.params?.place,
  );
  const handOff = useDirections();
  return (
    <Finder
      subject={CAR_PARKS}
      search={search}
      places={search.result?.places}
      vehicle={chosen}
      onChangeVehicle={choose}
      onChoose={carPark => handOff(carPark, carPark.name)}
      controls={
        <Choices
          joined
          label="Search radius"
          options={RADII}
          value={parkingRadiusM}
          onChange={radius => changePreferences({ parkingRadiusM: radius })}
        />
      }
      credit={<SourceCredit {...CREDIT} />}
    />
  );
}
