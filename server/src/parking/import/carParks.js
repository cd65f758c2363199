import { capitalise } from '@zoneahead/core/format/words';
import { isInUkBounds } from '@zoneahead/core/geometry/uk';
import { CAR_PARK_KINDS } from '@zoneahead/core/nearby/carParks';

const FOR_ANYONE = /\b(yes|public|permissive|designated|unknown)\b/i;
const FOR_CUSTOMERS = /\b(customers?|visitors?|destination)\b/i;
const NAMED_PRIVATE = /\b(staff|private|residents?|employees?|permit)\b/i;

const KIND_PATTERNS = Object.entries({
  'multi-storey': /multi/i,
  underground: /underground/i,
  rooftop: /roof/i,
  roadside: /street_side|lane|kerb|shoulder/i,
  'lay-by': /lay.?by/i,
});

const FEET_AND_INCHES = /^(\d\d?) ?(?:'|ft) ?(?:(\d\d?) ?(?:"|in)?)?$/;
const CM_PER_INCH = 2.54;

const LARGE_M2 = 2500;
const SMALL_M2 = 400;
const MOST_NAME_CHARACTERS = 120;
const MOST_HOURS_CHARACTERS = 255;

/** anyone, customers or null. The most specific access tag decides. */
function audienceOf(tags) {
  const access =
    tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  // motorcar=yes is often added only to say what the spaces are for.
  const deciding = FOR_ANYONE.test(access) ? (tags.access ?? access) : access;
  if (deciding) {
    if (FOR_ANYONE.test(deciding)) return 'anyone';
    return FOR_CUSTOMERS.test(deciding) ? 'customers' : null;
  }
  if (FOR_CUSTOMERS.test(tags.name)) return 'customers';
  const isLockUp = /garage_boxes|carports|sheds/.test(tags.parking);
  return isLockUp || NAMED_PRIVATE.test(tags.name) ? null : 'anyone';
}

function kindOf({ park_ride: parkAndRide = 'no', parking = '' }) {
  if (parkAndRide.toLowerCase() !== 'no') return 'park-and-ride';
  const [kind] = KIND_PATTERNS.find(([, is]) => is.test(parking)) ?? [];
  return kind ?? 'surface';
}

function sized(noun, areaM2) {
  if (areaM2 >= LARGE_M2) return `large ${noun}`;
  return `${areaM2 <= SMALL_M2 ? 'small' : 'mid-sized'} ${noun}`;
}

/** Nine in ten have no name, so they are told apart by what else is known. */
function labelFor(feature, kind, streetNear) {
  const { tags, areaM2 } = feature;
  if (tags.name) return tags.name;
  const noun = CAR_PARK_KINDS[kind].toLowerCase();
  const landmark =
    tags.brand ??
    tags['addr:housename'] ??
    tags['addr:street'] ??
    tags['addr:place'] ??
    tags.operator;
  if (/car ?park|parking/i.test(landmark)) return landmark;
  if (landmark) return `${landmark} ${noun}`;
  const described = kind === 'surface' && areaM2 ? sized(noun, areaM2) : noun;
  const street = streetNear(feature);
  return street ? `${described} near ${street}` : described;
}

/** Null where it is not known, or depends on the time or the stay. */
function isFree({ fee, 'fee:conditional': exceptions }) {
  if (/^yes$|£/i.test(fee)) return false;
  return /^(no|free)$/i.test(fee) && !exceptions ? true : null;
}

function numberLike(pattern, text = '') {
  return pattern.test(text) ? parseFloat(text) || null : null;
}

function heightM(text) {
  const [, feet, inches = 0] = FEET_AND_INCHES.exec(text) ?? [];
  if (!feet) return numberLike(/^\d(\.\d+)? ?m?$/, text);
  return Math.floor((feet * 12 + Number(inches)) * CM_PER_INCH) / 100;
}

function toCarPark(feature, audience, streetNear) {
  const { id, tags, lat, lng } = feature;
  const kind = kindOf(tags);
  const hours = tags.opening_hours;
  return {
    placeId: String(id ?? `at/${lat},${lng}`),
    name: capitalise(labelFor(feature, kind, streetNear)).slice(
      0,
      MOST_NAME_CHARACTERS,
    ),
    lat,
    lng,
    kind,
    isCustomersOnly: audience === 'customers',
    isFree: isFree(tags),
    spaces: numberLike(/^\d{1,5}$/, tags.capacity),
    maxHeightM: heightM(tags.maxheight),
    openingHours: hours?.length <= MOST_HOURS_CHARACTERS ? hours : null,
  };
}

/** The car parks that the public can use, from OpenStreetMap features. */
export async function* publicCarParks(features, { tally, streetNear }) {
  for await (const feature of features) {
    const audience = audienceOf(feature.tags);
    if (feature.tags.amenity?.toLowerCase() !== 'parking') {
      tally.drop('not tagged amenity=parking');
    } else if (!audience) {
      tally.drop('not open to the public');
    } else if (!Number.isFinite(feature.lat + feature.lng)) {
      tally.drop('no position (from Overpass, ask for "out center")');
    } else if (!isInUkBounds(feature)) {
      tally.drop('not a latitude and longitude in the UK');
    } else {
      if (!feature.tags.name) tally.mend('no name, so given a label');
      yield toCarPark(feature, audience, streetNear);
    }
  }
}
