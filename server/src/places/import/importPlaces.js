import { replaceTable } from '../../imports/replaceTable.js';
import { nameKey, nameWords } from '../nameWords.js';
import { withTowns } from './townPlaces.js';

const COLUMNS = [
  'key',
  'place_id',
  'kind',
  'name',
  'area',
  'area_keys',
  'lat',
  'lng',
  'fame',
];

// On the scale of a town's fame, which is the logarithm of its population.
const USUAL_FAME = {
  airport: 5,
  station: 4,
  town: 3,
  district: 3,
  landmark: 2,
  street: 1,
  postcode: 1,
};
const PART_NAME_HANDICAP = 1;
const MINOR_WORDS =
  /^(a|and|by|de|in|la|le|of|on|the|under|upon|airport|centre|city|hospital|station|\d+)$/;

const OFTEN_LEFT_OFF = / (station|airport)$|[ -](on|under|upon)[ -].+/i;

/** "Kingston upon Hull" also gives "hull". */
function endings(name) {
  const words = nameWords(name);
  return words.flatMap((word, start) =>
    start && MINOR_WORDS.test(word) ? [] : words.slice(start).join(''),
  );
}

function keysOf(kind, name) {
  if (kind === 'postcode') return [nameKey(name)];
  if (kind === 'street') return [name, name.replace(/^The /, '')].map(nameKey);
  return [name, name.replace(OFTEN_LEFT_OFF, '')].flatMap(endings);
}

const asStation = name =>
  /\bstation\b/i.test(name) ? name : `${name} station`;

function toRows(place) {
  const { id, kind, lat, lng, fame = USUAL_FAME[kind] } = place;
  const names = [place.name, place.otherName]
    .filter(Boolean)
    .map(name => (kind === 'station' ? asStation(name) : name));
  const areas = [...new Set(place.areas)].filter(a => a && a !== names[0]);
  const wholeKeys = names.map(nameKey);
  const keys = new Set(names.flatMap(name => keysOf(kind, name)));
  return [...keys].map(key => ({
    key,
    placeId: id,
    kind,
    name: names[0],
    area: areas.join(', '),
    areaKeys: ` ${areas.flatMap(endings).join(' ')}`,
    lat,
    lng,
    fame: wholeKeys.some(whole => whole.startsWith(key))
      ? fame
      : fame - PART_NAME_HANDICAP,
  }));
}

/**
 * Replaces the searchable places, and gives the number of names stored. A place
 * is `{ id, kind, name, otherName?, areas, lat, lng, fame? }`, with the most
 * local of its `areas` first.
 */
export function importPlaces({ database, places, ...reporting }) {
  async function* rows() {
    for await (const place of withTowns(places)) yield* toRows(place);
  }
  return replaceTable(database, {
    table: 'place_names',
    columns: COLUMNS,
    rows: rows(),
    ...reporting,
  });
}
