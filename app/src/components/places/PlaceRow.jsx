import { formatMiles } from '@zoneahead/core/format/amounts';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import { useIsCramped } from '../../hooks/useIsCramped';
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
  const isCramped = useIsCramped();
  const distance = near && describeDistance(near, place);
  return (
    <MenuRow
      icon={icon ?? ICONS[place.kind]}
      title={place.name}
      detail={[place.area, isCramped && distance].filter(Boolean).join('\n')}
      trailing={
        distance && !isCramped ? (
          <Words muted kind="detail">
            {distance}
          </Words>
        ) : null
      }
      onPress={() => onPick(place)}
    />
  );
}
