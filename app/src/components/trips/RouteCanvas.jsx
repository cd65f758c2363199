import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPence } from '@zoneahead/core/format/amounts';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { brand } from '../../config/palettes';
import { radius } from '../../config/tokens';
import { useDevice } from '../../hooks/useDevice';
import { usePalette } from '../../hooks/usePalette';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import MapTag from '../nearby/MapTag';
import PlacePin from '../places/PlacePin';

const FIRST_ZOOM = 11;
const PADDING = { top: 44, right: 24, bottom: 24, left: 24 };

const usePoints = route => {
  const routePolyline = route?.routePolyline ?? '';
  return useMemo(() => decodeRoute(routePolyline), [routePolyline]);
};

const endMarkers = points => [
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
function priceTag(route, points, rivalPoints, isChosen) {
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

/** The trip's route over its zones, with `otherRoute` dashed beneath it. */
export default function RouteCanvas({ trip, otherRoute, ...canvas }) {
  const { MapCanvas } = useDevice();
  const palette = usePalette();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const points = usePoints(trip);
  const otherPoints = usePoints(otherRoute);

  const ownOutcomes = useMemo(() => {
    const hits = [...(otherRoute?.zoneHits ?? []), ...trip.zoneHits];
    return Object.fromEntries(hits.map(hit => [hit.zoneId, hit.outcome]));
  }, [trip, otherRoute]);
  const areas = useZoneAreas({
    time: trip.departAt,
    zoom,
    zoneIds: Object.keys(ownOutcomes),
    ownOutcomes,
  });
  const drawing = useMemo(
    () => ({
      fitTo: [...points, ...otherPoints],
      lines: [
        {
          id: 'other',
          points: otherPoints,
          color: palette.muted,
          width: 3,
          isDashed: true,
        },
        { id: 'edge', points, color: palette.page, width: 8 },
        { id: 'route', points, color: palette.primary, width: 5 },
      ].filter(line => line.points.length),
    }),
    [points, otherPoints, palette],
  );
  const markers = useMemo(
    () =>
      endMarkers(points).concat(
        otherRoute
          ? [
              priceTag(otherRoute, otherPoints, points, false),
              priceTag(trip, points, otherPoints, true),
            ]
          : [],
      ),
    [trip, otherRoute, points, otherPoints],
  );

  return (
    <MapCanvas
      label={`Route from ${trip.origin.label} to ${trip.destination.label}`}
      initialCamera={{ ...points[0], zoom: FIRST_ZOOM }}
      padding={PADDING}
      areas={areas}
      markers={markers}
      onCameraChange={camera => setZoom(camera.zoom)}
      {...drawing}
      {...canvas}
    />
  );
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
