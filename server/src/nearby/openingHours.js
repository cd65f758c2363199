import OpeningHours from 'opening_hours';
import dayjs from 'dayjs';
import { roughNationAt } from '@zoneahead/core/geometry/nations';
import { addDays, ISO_DATE } from '@zoneahead/core/time/calendar';
import { londonDate, londonTime } from '@zoneahead/core/time/london';

const DAYS_AHEAD = 8;
const OPENINGS_SENT = 2;

// The library reads dates on the server's own clock, whatever its zone. It is
// given London's clock readings, and its answers are read as London's.
const onServerClock = date => dayjs(date).toDate();
const asLondonMoment = reading =>
  new Date(
    londonTime(dayjs(reading).format(ISO_DATE), dayjs(reading).format('HH:mm')),
  );

function workOutOpenings([text, nation, lat, lon], today) {
  const state = nation.replace(' and Wales', '');
  try {
    const intervals = new OpeningHours(text, {
      lat,
      lon,
      address: { country_code: 'gb', state },
    }).getOpenIntervals(
      onServerClock(addDays(today, -1)),
      onServerClock(addDays(today, DAYS_AHEAD)),
    );
    if (intervals.some(([, , isUnknown]) => isUnknown)) return null;
    return intervals.map(([from, to]) => ({
      from: asLondonMoment(from),
      to: asLondonMoment(to),
    }));
  } catch {
    return null;
  }
}

// Parsing is slow, and a few spellings cover most places.
const known = new Map();
const MOST_KNOWN = 20_000;

function openingsAround(today, text, place) {
  if (known.size > MOST_KNOWN) known.clear();
  // The position serves only for sunrise and sunset.
  const sunPlace = /sun[rs]|dawn|dusk/i.test(text)
    ? [place.lat.toFixed(), place.lng.toFixed()]
    : [];
  const question = [text, roughNationAt(place), ...sunPlace];
  const key = [today, ...question].join('\n');
  if (!known.has(key)) {
    known.set(key, workOutOpenings(question, today));
  }
  return known.get(key);
}

/**
 * Swaps a place's OpenStreetMap `openingHours` for `openNow` and its coming
 * `openings`. Both are null when the hours are missing or cannot be read.
 */
export function withOpenings({ openingHours, ...place }, now) {
  const all =
    openingHours && openingsAround(londonDate(now), openingHours, place);
  if (!all) return { ...place, openNow: null, openings: null };
  const openings = all.filter(({ to }) => to > now).slice(0, OPENINGS_SENT);
  return { ...place, openNow: openings[0]?.from <= now, openings };
}
