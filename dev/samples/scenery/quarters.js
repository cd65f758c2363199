import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import Polygonizer from 'jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js';
import UnaryUnionOp from 'jsts/org/locationtech/jts/operation/union/UnaryUnionOp.js';
import { rounded } from '../sketch/shapes.js';

/** The open rings of the pieces of ground that `lines` enclose. */
export function quartersBetween(lines) {
  const network = new GeoJSONReader(new GeometryFactory()).read({
    type: 'MultiLineString',
    coordinates: lines.filter(points => points.length > 1),
  });
  const polygonizer = new Polygonizer();
  polygonizer.add(UnaryUnionOp.union(network));
  return polygonizer
    .getPolygons()
    .toArray()
    .map(piece =>
      piece
        .getExteriorRing()
        .getCoordinates()
        .slice(1)
        .map(({ x, y }) => rounded([x, y])),
    );
}
