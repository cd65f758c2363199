import { area } from '@turf/area';
import { fromNationalGrid } from '../../imports/nationalGrid.js';
import { cleanOutline } from '../cleanOutline.js';
import {
  boundsHold,
  mapPositions,
  OutlineFault,
  polygonsIn,
} from '../outlineChecks.js';
import { parseBoundaryFile } from './parseBoundaryFile.js';

// Tight enough to refuse Bristol's proposed boundary, which is 6% smaller.
const AREA_TOLERANCE = 0.05;

// The numbers decide, because London's file is labelled WGS84 and is not.
function toWgs84(parts) {
  const isInMetres = Math.abs(parts[0][0][0][1]) > 180;
  return mapPositions(parts, at =>
    (isInMetres ? fromNationalGrid(at) : at).map(degrees =>
      Number(degrees.toFixed(7)),
    ),
  );
}

function requireExpected(outline, { centre, areaKm2 }) {
  if (!boundsHold(outline, centre)) {
    throw new OutlineFault('It outlines somewhere else');
  }
  const foundKm2 = area(outline) / 1e6;
  if (areaKm2 && Math.abs(foundKm2 / areaKm2 - 1) > AREA_TOLERANCE) {
    throw new OutlineFault(
      `It covers ${foundKm2.toFixed(2)} km², but the zone is about ${areaKm2} km²`,
    );
  }
}

/** A published file as one clean WGS84 MultiPolygon, or an OutlineFault. */
export async function readBoundary(bytes, expected) {
  const parts = toWgs84(polygonsIn(await parseBoundaryFile(bytes)));
  const outline = cleanOutline(parts);
  requireExpected(outline, expected);
  return outline;
}
