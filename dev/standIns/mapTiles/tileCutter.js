import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { pointsOf } from '../../samples/scenery/features.js';
import { createTownTexture } from '../../samples/scenery/townTexture.js';
import { indexByPlace } from '../../samples/sketch/plane.js';

export const MOST_ZOOM = 15;

const EXTENT = 4096;
const BUFFER = 96;
const CUTTING = {
  extent: EXTENT,
  buffer: BUFFER,
  maxZoom: MOST_ZOOM,
  clip: true,
};

/** `[west, south, east, north]` of a tile and its buffer. */
function tileBox(z, x, y) {
  const spare = BUFFER / EXTENT;
  const lng = column => (column / 2 ** z) * 360 - 180;
  const lat = row =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [
    lng(x - spare),
    lat(y + 1 + spare),
    lng(x + 1 + spare),
    lat(y - spare),
  ];
}

/** Gives a function from a tile's address to its bytes. */
export function createTileCutter(scenery) {
  const drawn = indexByPlace(scenery.features, pointsOf);
  const textureIn = createTownTexture(scenery);

  return (z, x, y) => {
    const box = tileBox(z, x, y);
    const layers = {};
    for (const feature of [...drawn.within(box), ...textureIn(box, z)]) {
      if (feature.fromZoom <= z) (layers[feature.layer] ??= []).push(feature);
    }
    const cut = Object.entries(layers).map(([name, features]) => [
      name,
      geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, CUTTING),
    ]);
    return fromGeojsonVt(Object.fromEntries(cut.filter(([, tile]) => tile)), {
      version: 2,
      extent: EXTENT,
    });
  };
}
