import { randomUUID } from 'node:crypto';
import { distancesAlong } from '@zoneahead/core/geometry/distance';
import { encodeRoute } from '@zoneahead/core/geometry/routeLine';

export const place = (label, lat, lng) => ({ label, lat, lng });

export const ACROSS_LONDON = {
  origin: place('Camden Town', 51.539, -0.1426),
  destination: place('Brixton', 51.4622, -0.115),
  departAt: '2027-01-12T10:00:00.000Z',
};

/** A body for POST /trips: ten minutes along straight lines through `points`. */
export const tripAlong = (points, details) => ({
  id: randomUUID(),
  origin: { label: 'Start', ...points[0] },
  destination: { label: 'Finish', ...points.at(-1) },
  departAt: ACROSS_LONDON.departAt,
  routePolyline: encodeRoute(points),
  timing: [[points.length - 1, 600]],
  distanceM: Math.round(distancesAlong(points).at(-1)),
  ...details,
});

export const tripAcrossLondon = details =>
  tripAlong([ACROSS_LONDON.origin, ACROSS_LONDON.destination], details);
