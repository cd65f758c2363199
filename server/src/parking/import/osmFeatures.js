import { pipeline } from 'node:stream';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { parser } from 'stream-json/parser.js';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import { middleOf } from '@zoneahead/core/geometry/box';

const WANTED = /^((features|elements)\.\d+|remark)$/;
const LIMITS = { maxDepth: 32, maxPackedLength: 100_000 };
const PACKED_TAG = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;

/** ogr2ogr packs most tags into one string of "key"=>"value" pairs. */
const unpackTags = packed =>
  [...String(packed ?? '').matchAll(PACKED_TAG)].map(([, key, value]) => [
    key,
    value.replace(/\\(.)/g, '$1'),
  ]);

const asTags = entries =>
  Object.fromEntries(
    entries
      .map(([key, value]) => [
        key.toLowerCase(),
        String(value ?? '')
          .replace(/\s+/g, ' ')
          .trim(),
      ])
      .filter(([, value]) => value),
  );

// Left as it is, a null longitude would count as Greenwich's.
const asNumbers = value =>
  Array.isArray(value) ? value.map(asNumbers) : parseFloat(value);

function measure(geometry) {
  try {
    const shape = { ...geometry, coordinates: asNumbers(geometry.coordinates) };
    const [west, south, east, north] = bbox(shape, { recompute: true });
    return { ...middleOf({ west, south, east, north }), areaM2: area(shape) };
  } catch {
    return {};
  }
}

function fromGeoJson({ id, properties, geometry }) {
  const { other_tags: packed, tags: nested, ...plain } = properties;
  const tags = asTags([
    ...unpackTags(packed),
    ...Object.entries({ ...plain, ...nested }),
  ]);
  // An id is unique only within its type.
  const type = geometry?.type === 'Point' ? 'node' : 'relation';
  const osmId = tags.osm_way_id
    ? `way/${tags.osm_way_id}`
    : tags.osm_id && `${type}/${tags.osm_id}`;
  return { id: osmId ?? id, tags, ...measure(geometry) };
}

const toBox = ({ minlon, minlat, maxlon, maxlat }) => ({
  west: minlon,
  south: minlat,
  east: maxlon,
  north: maxlat,
});

function fromOverpass({ type, id, tags, center, bounds, ...node }) {
  const { lat, lon } = center ?? node;
  return {
    id: `${type}/${id}`,
    tags: asTags(Object.entries(tags ?? {})),
    ...(bounds
      ? middleOf(toBox(bounds))
      : { lat: parseFloat(lat), lng: parseFloat(lon) }),
  };
}

async function* wantedValues(stream) {
  const stages = [
    parser.asStream({ ...LIMITS, streamValues: false }),
    pick.asStream({ filter: WANTED }),
    streamValues.asStream(),
  ];
  try {
    // A failure at any stage destroys the last, whose iterator then throws.
    for await (const { value } of pipeline(stream, ...stages, () => {})) {
      yield value;
    }
  } catch (cause) {
    if (cause.syscall) throw cause;
    throw new Error(
      `The file is not whole, valid JSON in UTF-8 (${cause.message}).`,
    );
  }
}

/** Gives `{ id, tags, lat, lng, areaM2 }` from GeoJSON or Overpass JSON. */
export async function* osmFeatures(stream) {
  let isEmpty = true;
  for await (const value of wantedValues(stream)) {
    // Overpass answers 200 with a remark when it gives up part of the way.
    if (typeof value === 'string') {
      throw new Error(`Overpass did not finish: ${value}`);
    }
    if (!value) continue;
    isEmpty = false;
    yield value.properties ? fromGeoJson(value) : fromOverpass(value);
  }
  if (isEmpty) {
    throw new Error('The file has no GeoJSON features or Overpass elements.');
  }
}
