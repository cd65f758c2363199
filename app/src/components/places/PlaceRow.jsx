import { formatMiles } from '@zoneahead/core/format/amounts';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import MenuRow from '../common/MenuRow';
import Words from '../common/Words';

const ICONS = {
  town: 'city-variant-outline',
  district: 'home-group',
  station: 'train',
  airport: 'airplane',
  landmark: 'map-marker-outline',
  street: 'road-variant',
  postcode: 'mailbox-outline',
};

// The driver's position is known here only to about a kilometre.
const NEARBY_M = 2000;

function describeDistance(near, place) {
  const metres = metresBetween(near, place);
  return metres < NEARBY_M ? 'Nearby' : formatMiles(metres);
}

export default function PlaceRow({ place, near, icon, onPick }) {
  return (
    <MenuRow
      icon={icon ?? ICONS[place.kind]}
      title={place.name}
      detail={place.area}
      trailing={
        near && (
          <Words muted kind="detail">
            {describeDistance(near, place)}
          </Words>
        )
      }
      onPress={() => onPick(place)}
    />
  );
}
