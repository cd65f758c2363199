import { iso1A2Code } from '@rapideditor/country-coder';
import { isInUkBounds } from '@zoneahead/core/geometry/uk';
import { Refusal } from '../http/refusal.js';

const aboutEnd = (end, code, message) =>
  Refusal.ofField(422, code, end, message);

// The UK's bounding box also holds most of Ireland, and the Isle of Man.
function isAbroad(place) {
  const country = iso1A2Code([place.lng, place.lat], { level: 'territory' });
  return !isInUkBounds(place) || (country !== null && country !== 'GB');
}

export const outsideUk = end =>
  aboutEnd(
    end,
    'outside-uk',
    'This place is outside the UK. ZoneAhead plans UK trips only.',
  );

/** Borders are only roughly known, so they explain a failure but cause none. */
export const unreachable = (end, place) =>
  isAbroad(place)
    ? outsideUk(end)
    : aboutEnd(
        end,
        'off-road',
        'There is no road near this point. Choose somewhere closer to one.',
      );

export const noRoute = () =>
  new Refusal(
    422,
    'no-route',
    'No road or ferry links these two places. Try another start or destination.',
  );

export const plannerDown = cause =>
  new Refusal(
    503,
    'planner-down',
    'The route planner is not answering. Try again shortly.',
  ).causedBy(cause);

/** With no zones imported, every route would look free. */
export const noZones = () =>
  new Refusal(
    503,
    'no-zones',
    'Zone prices are not available yet. Try again shortly.',
  );
