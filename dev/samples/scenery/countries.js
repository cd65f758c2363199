import { createRequire } from 'node:module';
import { merge, mesh } from 'topojson-client';

// Natural Earth's 1:10m countries, which are in the public domain.
const atlas = createRequire(import.meta.url)('world-atlas/countries-10m.json');

const countries = names =>
  atlas.objects.countries.geometries.filter(country =>
    names.includes(country.properties.name),
  );

export const landOf = names => merge(atlas, countries(names));

export const bordersBetween = names =>
  mesh(
    atlas,
    { type: 'GeometryCollection', geometries: countries(names) },
    (a, b) => a !== b,
  );
