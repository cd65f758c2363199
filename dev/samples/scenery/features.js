const DEPTHS = {
  Point: 0,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};

/** GeoJSON that goes into `layer` of every tile at `fromZoom` or closer. */
export const feature = (layer, fromZoom, geometry, properties = {}) => ({
  type: 'Feature',
  layer,
  fromZoom,
  geometry,
  properties,
});

export const line = coordinates => ({ type: 'LineString', coordinates });

export const polygon = ring => ({ type: 'Polygon', coordinates: [ring] });

/** Of two labels of a kind that collide, the lower `rank` is kept. */
export const label = (kind, fromZoom, name, coordinates, rank = 0) =>
  feature(
    'labels',
    fromZoom,
    { type: 'Point', coordinates },
    { kind, name, rank },
  );

export const pointsOf = ({ geometry }) =>
  [geometry.coordinates].flat(DEPTHS[geometry.type]);
