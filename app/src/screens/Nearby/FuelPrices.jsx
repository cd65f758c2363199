import { useMemo, useState } from 'react';
import {
  averagePrice,
  formatPumpPrice,
  rankStations,
  usualGrade,
} from '@zoneahead/core/nearby/fuelPrices';
import { FUEL_RADIUS_M } from '@zoneahead/core/nearby/radii';
import Choices from '../../components/common/Choices';
import MapTag from '../../components/map/MapTag';
import Finder from '../../components/nearby/Finder';
import ForecourtCard from '../../components/nearby/ForecourtCard';
import SourceCredit from '../../components/nearby/SourceCredit';
import { useDirections } from '../../hooks/useDirections';
import { useGarage } from '../../hooks/useGarage';
import { useNearbySearch } from '../../hooks/useNearbySearch';

const STATIONS = {
  title: 'Fuel',
  noun: 'fuel station',
  icon: 'gas-station',
  idOf: station => station.siteId,
  nameOf: station => `${station.brand}, ${formatPumpPrice(station.price)}`,
  Card: ForecourtCard,
  Pin: ({ place, isChosen }) => (
    <MapTag
      text={formatPumpPrice(place.price)}
      isBest={place.isCheapest}
      isChosen={isChosen}
    />
  ),
};

const GRADES = [
  { value: 'E10', label: 'Petrol (E10)' },
  { value: 'B7', label: 'Diesel (B7)' },
];
const ORDERS = [
  { value: 'price', label: 'Price' },
  { value: 'distance', label: 'Distance' },
];

const CREDIT = {
  text: "Prices a litre, as forecourts report them to the government's Fuel Finder. Contains public sector information licensed under the Open Government Licence v3.0.",
  link: {
    label: 'Report an error',
    url: 'https://www.gov.uk/guidance/report-an-error-in-fuel-prices-or-forecourt-details',
  },
};

export default function FuelPrices({ route }) {
  const { chosen, choose } = useGarage();
  const [pickedGrade, setPickedGrade] = useState(null);
  const [order, setOrder] = useState('price');
  const grade = pickedGrade ?? usualGrade(chosen);
  const search = useNearbySearch('fuel', FUEL_RADIUS_M, route.params?.place);
  const stations = useMemo(
    () => rankStations(search.result?.places ?? [], grade, order),
    [search.result, grade, order],
  );
  const handOff = useDirections();

  function changeVehicle(id) {
    choose(id);
    setPickedGrade(null);
  }

  return (
    <Finder
      subject={STATIONS}
      search={search}
      places={stations}
      vehicle={chosen}
      onChangeVehicle={changeVehicle}
      onChoose={station => handOff(station, station.brand)}
      controls={
        <Choices
          joined
          label="Fuel"
          options={GRADES}
          value={grade}
          onChange={setPickedGrade}
        />
      }
      headline={
        stations.length > 1 &&
        `Average ${formatPumpPrice(averagePrice(stations))}`
      }
      sorting={
        <Choices
          joined
          label="Sort by"
          options={ORDERS}
          value={order}
          onChange={setOrder}
        />
      }
      credit={<SourceCredit {...CREDIT} />}
    />
  );
}
