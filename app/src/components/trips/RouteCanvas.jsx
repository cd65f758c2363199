import { useMemo, useState } from 'react';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { durationOf } from '@zoneahead/core/trips/timedRoute';
import { useDevice } from '../../hooks/useDevice';
import { usePalette } from '../../hooks/usePalette';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import { useZones } from '../../hooks/useZones';
import { endMarkers, entryMarkers, priceTag } from './routeMarkers';

const FIRST_ZOOM = 11;
// Room for the destination's pin, and for the button in the corner.
const PADDING = { top: 16, right: 32, bottom: 0, left: 16 };

const usePoints = route => {
  const routePolyline = route?.routePolyline ?? '';
  return useMemo(() => decodeRoute(routePolyline), [routePolyline]);
};

/** A zone round the whole trip would tint the whole map, and hide the others. */
function hitsWorthDrawing(trip, otherRoute) {
  const hits = [...(otherRoute?.zoneHits ?? []), ...trip.zoneHits];
  const allRound = trip.visits
    .filter(({ enterS, exitS }) => enterS === 0 && exitS === durationOf(trip))
    .map(({ zoneId }) => zoneId);
  const crossed = hits.filter(({ zoneId }) => !allRound.includes(zoneId));
  return crossed.some(hit => hit.outcome !== 'free') ? crossed : hits;
}

/** The trip's route over its zones, with `otherRoute` dashed beneath it. */
export default function RouteCanvas({ trip, otherRoute, isStill, style }) {
  const { MapCanvas } = useDevice();
  const palette = usePalette();
  const { zoneById } = useZones();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const points = usePoints(trip);
  const otherPoints = usePoints(otherRoute);

  const ownOutcomes = useMemo(() => {
    const hits = hitsWorthDrawing(trip, otherRoute);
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
          id: 'other-edge',
          points: otherPoints,
          color: palette.page,
          width: 6,
        },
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
        entryMarkers(trip, zoneById),
        otherRoute && !isStill
          ? [
              priceTag(otherRoute, otherPoints, points, false),
              priceTag(trip, points, otherPoints, true),
            ]
          : [],
      ),
    [trip, otherRoute, points, otherPoints, isStill, zoneById],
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
      isStill={isStill}
      style={style}
    />
  );
}
