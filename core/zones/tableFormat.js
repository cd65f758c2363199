// The zone table as it travels to a phone and is stored there. Each distinct
// outline appears once, as encoded polylines, and zones point at it.
import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import { withZoneDefaults } from './zoneDefaults.js';

const DECIMAL_PLACES = 6;
const TOLERANCE_M = 0.25;
const SMALLEST_RING = 4;
// Simplifying is quadratic at worst, so it works on short runs of a ring.
const RUN_LENGTH = 500;

function thinRing(ring) {
  const { kx, ky } = new CheapRuler(ring[0][1], 'meters');
  const points = ring.map(at => ({ x: at[0] * kx, y: at[1] * ky, at }));
  const kept = [points[0]];
  for (let start = 0; start < points.length - 1; start += RUN_LENGTH) {
    const run = points.slice(start, start + RUN_LENGTH + 1);
    kept.push(...simplify(run, TOLERANCE_M, true).slice(1));
  }
  return kept.length < SMALLEST_RING ? ring : kept.map(point => point.at);
}

const packRing = ring =>
  polyline.fromGeoJSON(
    { type: 'LineString', coordinates: thinRing(ring) },
    DECIMAL_PLACES,
  );

const unpackRing = text => polyline.toGeoJSON(text, DECIMAL_PLACES).coordinates;

const packOutline = ({ coordinates }) =>
  coordinates.map(rings => rings.map(packRing));

const unpackOutline = parts => ({
  type: 'MultiPolygon',
  coordinates: parts.map(rings => rings.map(unpackRing)),
});

export function packZoneTable({ version, updatedAt, zones }) {
  const outlines = [];
  const placeOf = new Map();
  function keepOutline(polygon) {
    const outline = packOutline(polygon);
    const key = JSON.stringify(outline);
    if (!placeOf.has(key)) placeOf.set(key, outlines.push(outline) - 1);
    return placeOf.get(key);
  }
  return {
    version,
    updatedAt,
    zones: zones.map(({ polygon, ...zone }) => ({
      ...zone,
      outline: polygon ? keepOutline(polygon) : null,
    })),
    outlines,
  };
}

/** The table's Zones. Those with the same outline share one polygon object. */
export function unpackZones({ zones, outlines }) {
  const polygons = outlines.map(unpackOutline);
  // A table cached before an app update may lack a newer field.
  return zones.map(({ outline, ...zone }) => ({
    ...withZoneDefaults(zone),
    polygon: polygons[outline] ?? null,
  }));
}

/** The ETag. The time tells versions apart when a database is restored. */
export const tableTag = ({ version, updatedAt }) =>
  `"${version}-${Date.parse(updatedAt)}"`;
