import { area } from '@turf/area';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { fromNationalGrid } from '../../imports/nationalGrid.js';
import {
  boundsHold,
  checkOutline,
  mapPositions,
  OutlineFault,
  polygonsIn,
  requireInUk,
  toJsts,
} from '../outlineChecks.js';
import { parseBoundaryFile } from './parseBoundaryFile.js';

// Tight enough to refuse Bristol's proposed boundary, which is 6% smaller.
const AREA_TOLERANCE = 0.05;
const SLIVER_M2 = 25;

// The numbers decide, because London's file is labelled WGS84 and is not.
function toWgs84(parts) {
  const isInMetres = Math.abs(parts[0][0][0][1]) > 180;
  return mapPositions(parts, at =>
    (isInMetres ? fromNationalGrid(at) : at).map(degrees =>
      Number(degrees.toFixed(7)),
    ),
  );
}

const outlineOf = coordinates => ({ type: 'MultiPolygon', coordinates });
const areaOf = parts => area(outlineOf(parts));
const isSliver = ring => areaOf([[ring]]) < SLIVER_M2;

const withoutSlivers = parts =>
  parts
    .filter(([outer]) => !isSliver(outer))
    .map(rings => rings.filter(ring => !isSliver(ring)));

/** Joins parts that touch or overlap, and unties a ring that touches itself. */
function dissolve(parts) {
  const geometry = toJsts(outlineOf(parts));
  return IsValidOp.isValid(geometry)
    ? parts
    : polygonsIn(new GeoJSONWriter().write(BufferOp.bufferOp(geometry, 0)));
}

function repair(part) {
  const repaired = dissolve([part]);
  if (Math.abs(areaOf(repaired) - areaOf([part])) > SLIVER_M2) {
    throw new OutlineFault('A ring crosses itself, so its inside is unclear');
  }
  return repaired;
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
  requireInUk(parts);
  const joined = dissolve(withoutSlivers(parts).flatMap(repair));
  const outline = checkOutline(outlineOf(withoutSlivers(joined)));
  requireExpected(outline, expected);
  return outline;
}
