import { area } from '@turf/area';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import {
  OutlineFault,
  polygonsIn,
  requireInUk,
  requireUntangled,
} from './outlineChecks.js';

const SLIVER_M2 = 25;

export const toJsts = geometry =>
  new GeoJSONReader(new GeometryFactory()).read(geometry);

const outlineOf = coordinates => ({ type: 'MultiPolygon', coordinates });
const areaOf = parts => area(outlineOf(parts));
const isSliver = ring => areaOf([[ring]]) < SLIVER_M2;

/** Joins parts that touch or overlap, and unties a ring that touches itself. */
function dissolve(parts) {
  const geometry = toJsts(outlineOf(parts));
  const flaw = new IsValidOp(geometry).getValidationError();
  if (!flaw) return { parts };
  const mended = BufferOp.bufferOp(geometry, 0);
  return {
    flaw,
    parts: mended.isEmpty()
      ? []
      : polygonsIn(new GeoJSONWriter().write(mended)),
  };
}

/** Mending a figure of eight would drop one of its loops, so that is refused. */
function mend(part) {
  const { parts, flaw } = dissolve([part]);
  if (Math.abs(areaOf(parts) - areaOf([part])) <= SLIVER_M2) return parts;
  const { x, y } = flaw.getCoordinate();
  throw new OutlineFault(
    `${flaw.getMessage()} at [${x.toFixed(6)}, ${y.toFixed(6)}]`,
  );
}

/** WGS84 polygons as one valid MultiPolygon, or an OutlineFault. */
export function cleanOutline(parts) {
  requireInUk(parts);
  requireUntangled(parts);
  const kept = dissolve(parts.flatMap(mend))
    .parts.filter(([outer]) => !isSliver(outer))
    .map(rings => rings.filter(ring => !isSliver(ring)));
  if (!kept.length) throw new OutlineFault(`It covers under ${SLIVER_M2} m²`);
  return outlineOf(kept);
}
