import CheapRuler from 'cheap-ruler';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { CROSSINGS } from '@zoneahead/core/trips/crossings';

// Blackwall and Silvertown are about a kilometre apart.
const CROSSING_WITHIN_M = 400;
const ROAD_NUMBER = /^[ABM]\d/;
const ROADS_NAMED = 2;

const roadOf = ({ street_names: names = [] }) =>
  names.find(name => ROAD_NUMBER.test(name)) ?? names[0];

/** The roads that carry most of the route, in the order they are driven. */
function mainRoads(maneuvers) {
  const lengths = new Map();
  for (const maneuver of maneuvers.filter(roadOf)) {
    const road = roadOf(maneuver);
    lengths.set(road, (lengths.get(road) ?? 0) + maneuver.length);
  }
  const roads = [...lengths.keys()];
  const longest = roads
    .toSorted((a, b) => lengths.get(b) - lengths.get(a))
    .slice(0, ROADS_NAMED);
  return roads.filter(road => longest.includes(road));
}

function passes(line, { lat, lng }) {
  const ruler = new CheapRuler(lat, 'meters');
  const { point } = ruler.pointOnLine(line, [lng, lat]);
  return ruler.distance(point, [lng, lat]) < CROSSING_WITHIN_M;
}

// A maneuver has only the names that all of it shares, so Dartford comes as
// plain "A282". Known crossings are found by position.
function nameTolls(maneuver, points) {
  const line = points
    .slice(maneuver.begin_shape_index, maneuver.end_shape_index + 1)
    .map(({ lat, lng }) => [lng, lat]);
  const known = CROSSINGS.filter(crossing => passes(line, crossing));
  return known.length
    ? known.map(({ name }) => name)
    : [roadOf(maneuver) ?? 'Toll road'];
}

/** What ZoneAhead keeps of a Valhalla trip between two points. */
export function readRoute({ legs: [{ shape, maneuvers }], summary }) {
  const points = decodeRoute(shape);
  const tolls = maneuvers
    .filter(m => m.toll && m.end_shape_index > m.begin_shape_index)
    .flatMap(maneuver => nameTolls(maneuver, points));
  let elapsedS = 0;
  return {
    routePolyline: shape,
    timing: maneuvers.map(({ end_shape_index: point, time }) => [
      point,
      Math.round((elapsedS += time)),
    ]),
    distanceM: Math.round(summary.length * 1000),
    via: mainRoads(maneuvers),
    tolls: [...new Set(tolls)],
    hasFerry: maneuvers.some(maneuver => maneuver.ferry),
  };
}
