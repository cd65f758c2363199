import CheapRuler from 'cheap-ruler';
import JSZip from 'jszip';

/** A closed, clockwise ring. */
export const boxRing = ([west, south, east, north]) => [
  [west, south],
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

export const boxAround = ({ lat, lng }, areaKm2) =>
  new CheapRuler(lat).bufferPoint([lng, lat], Math.sqrt(areaKm2) / 2);

export const polygonOf = (...rings) => ({
  type: 'Polygon',
  coordinates: rings,
});

export const squareAround = (centre, areaKm2) =>
  polygonOf(boxRing(boxAround(centre, areaKm2)));

/** Points of a circle, out of order, so that its edges cross millions of times. */
export function tangleAround([lng, lat]) {
  const ring = Array.from({ length: 3000 }, (_, i) => [
    lng + Math.cos(2 * i) / 100,
    lat + Math.sin(2 * i) / 100,
  ]);
  return polygonOf([...ring, ring[0]]);
}

const littleEndian = (Kind, values) => Buffer.from(new Kind(values).buffer);
const bigEndian = values => littleEndian(Int32Array, values).swap32();

/** A zipped shapefile that holds one box and states no projection. */
export function zippedShapefile(box) {
  const POLYGON = 5;
  const ring = boxRing(box);
  const shape = Buffer.concat([
    littleEndian(Int32Array, [POLYGON]),
    littleEndian(Float64Array, box),
    littleEndian(Int32Array, [1, ring.length, 0]),
    littleEndian(Float64Array, ring.flat()),
  ]);
  const file = Buffer.concat([
    bigEndian([9994, 0, 0, 0, 0, 0, (108 + shape.length) / 2]),
    littleEndian(Int32Array, [1000, POLYGON]),
    littleEndian(Float64Array, [...box, 0, 0, 0, 0]),
    bigEndian([1, shape.length / 2]),
    shape,
  ]);
  return new JSZip()
    .file('Boundary.shp', file)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
