import { StyleSheet, View } from 'react-native';
import { formatPence } from '@zoneahead/core/format/amounts';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { brand } from '../../config/palettes';
import { radius } from '../../config/tokens';
import MapTag from '../nearby/MapTag';
import PlacePin from '../places/PlacePin';

export const endMarkers = points => [
  {
    ...points[0],
    id: 'start',
    label: 'Start',
    view: <View style={styles.start} />,
  },
  {
    ...points[points.length - 1],
    id: 'end',
    label: 'Destination',
    anchor: 'bottom',
    view: <PlacePin />,
  },
];

/** A route's price, pinned midway along the part that its rival does not share. */
export function priceTag(route, points, rivalPoints, isChosen) {
  const keyOf = ({ lat, lng }) => `${lat},${lng}`;
  const shared = new Set(rivalPoints.map(keyOf));
  const own = points.filter(point => !shared.has(keyOf(point)));
  const text = route.prohibited.length
    ? 'Banned'
    : formatPence(route.totalPence) + (hasUnpricedFees(route) ? '+' : '');
  return {
    ...(own[Math.floor(own.length / 2)] ?? points[0]),
    id: `${isChosen ? 'chosen' : 'other'}/${text}`,
    label: `${isChosen ? 'This' : 'Other'} route: ${text}`,
    anchor: 'bottom',
    zIndex: isChosen ? 2 : 1,
    view: <MapTag text={text} isChosen={isChosen} />,
  };
}

const styles = StyleSheet.create({
  start: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 5,
    borderColor: brand.navy,
    backgroundColor: brand.white,
    boxShadow: `0 0 0 2px ${brand.white}`,
  },
});
