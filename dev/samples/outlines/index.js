// Drawn from general knowledge, so good for a preview and never for a driver.
import { BOUNDARY_ROADS } from '../roads/drawn/boundaryRoads.js';
import { readPoints, readRoads } from '../sketch/notation.js';
import { curveThrough, inset } from '../sketch/shapes.js';
import { FREEHAND_OUTLINES } from './freehandOutlines.js';

const ROAD_TO_EDGE_M = 25;

// Elsewhere the boundary road itself is free.
const CHARGES_ITS_RING_ROAD = ['sheffield-caz'];

function besideRoads(zoneId, sketch) {
  const legs = readRoads(sketch).map(road => curveThrough(road.points));
  const ring = [legs[0][0], ...legs.flatMap(leg => leg.slice(1))];
  const side = CHARGES_ITS_RING_ROAD.includes(zoneId) ? -1 : 1;
  return inset(ring, side * ROAD_TO_EDGE_M);
}

function closedRing(sketch) {
  const points = readPoints(sketch);
  return [...points, points[0]];
}

// GeoJSON winds an outer ring anticlockwise.
const multiPolygon = clockwiseRing => ({
  type: 'MultiPolygon',
  coordinates: [[clockwiseRing.reverse()]],
});

/** Gives `{ [zoneId]: MultiPolygon }`. */
export function sampleOutlines() {
  const outlines = {};
  for (const [id, sketch] of Object.entries(BOUNDARY_ROADS)) {
    outlines[id] = multiPolygon(besideRoads(id, sketch));
  }
  for (const [id, sketch] of Object.entries(FREEHAND_OUTLINES)) {
    outlines[id] = multiPolygon(closedRing(sketch));
  }
  return { ...outlines, 'london-lez': outlines['london-ulez'] };
}
