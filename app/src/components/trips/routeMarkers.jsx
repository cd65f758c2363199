import { StyleSheet, View } from 'react-native';
import { formatPence } from '@zoneahead/core/format/amounts';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { costlyHits } from '@zoneahead/core/trips/ranking';
import { timedRoute } from '@zoneahead/core/trips/timedRoute';
import { brand } from '../../config/palettes';
import { radius } from '../../config/tokens';
import Glyph from '../common/Glyph';
import ZoneRoundel from '../common/ZoneRoundel';
import MapTag from '../map/MapTag';
import PlacePin from '../map/PlacePin';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

const SIGN_DP = 30;

const NoEntrySign = () => (
  <View style={styles.sign}>
    <Glyph name={OUTCOME_LOOKS.ban.icon} size={SIGN_DP} color={brand.red} />
  </View>
);

export const endMarkers = points => [
  {
    ...points[0],
    id: 'start',
    label: 'Start',
    zIndex: 2,
    view: <View style={styles.start} />,
  },
  {
    ...points[points.length - 1],
    id: 'end',
    label: 'Destination',
    anchor: 'bottom',
    zIndex: 2,
    view: <PlacePin />,
  },
];

/** A sign where the route enters each zone that bans or charges. */
export function entryMarkers(trip, zoneById) {
  const route = timedRoute(trip);
  return costlyHits(trip).flatMap(({ zoneId, outcome }) => {
    const zone = zoneById(zoneId);
    const { enterS } = trip.visits.find(visit => visit.zoneId === zoneId);
    if (!zone || enterS === 0) return [];
    const { lat, lng } = route.find(({ atS }) => atS >= enterS) ?? route.at(-1);
    return {
      id: zoneId,
      lat,
      lng,
      label: `Enters ${zone.name}`,
      zIndex: 1,
      view:
        outcome === 'ban' ? (
          <NoEntrySign />
        ) : (
          <ZoneRoundel type={zone.type} size={SIGN_DP} />
        ),
    };
  });
}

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
    zIndex: isChosen ? 4 : 3,
    view: <MapTag text={text} isChosen={isChosen} />,
  };
}

const styles = StyleSheet.create({
  sign: { borderRadius: radius.round, backgroundColor: brand.white },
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
