import {
  between,
  boxOf,
  indexByPlace,
  legsOf,
  meetingShare,
} from '../sketch/plane.js';
import { metresApart, rounded, rulerAt } from '../sketch/shapes.js';

// How far a drawn road may stop short of the road that it is meant to join.
const REACH_M = 2500;

/** Gives a function that lists where a leg meets other roads, in order. */
export function meetingsAmong(roads) {
  const index = indexByPlace(
    roads.flatMap(road => legsOf(road.points).map(leg => ({ road, leg }))),
    ({ leg }) => leg,
  );
  return (leg, ownRoad) =>
    index
      .within(boxOf(leg))
      .filter(other => other.road !== ownRoad)
      .map(other => meetingShare(leg, other.leg))
      .filter(share => share !== null)
      .sort((a, b) => a - b)
      .map(share => between(...leg, share));
}

/** Slides each end along its own direction to the nearest road that it meets. */
export function joinLooseEnds(roads, otherRoads) {
  const meetings = meetingsAmong([...roads, ...otherRoads]);

  function joined(road, end, previous) {
    const ruler = rulerAt(end);
    const beyond = ruler.destination(
      end,
      REACH_M,
      ruler.bearing(previous, end),
    );
    const [nearest] = [
      ...meetings([between(previous, end, 0.1), end], road),
      ...meetings([end, beyond], road),
    ].sort((a, b) => metresApart(end, a) - metresApart(end, b));
    return nearest ?? end;
  }

  return roads.map(road => {
    const { points, features } = road;
    const start = joined(road, points[0], points[1]);
    const end = features.includes('noexit')
      ? points.at(-1)
      : joined(road, points.at(-1), points.at(-2));
    const isRing = String(points[0]) === String(points.at(-1));
    return isRing
      ? road
      : { ...road, points: [start, ...points.slice(1, -1), end] };
  });
}

/** Gives roads that cross a point in common, which is what makes a junction. */
export function withJunctions(roads) {
  const meetings = meetingsAmong(roads);
  return roads.map(road => ({
    ...road,
    points: legsOf(road.points)
      .flatMap(leg => [leg[0], ...meetings(leg, road), leg[1]])
      .map(rounded)
      .filter(([x, y], i, all) => x !== all[i - 1]?.[0] || y !== all[i - 1][1]),
  }));
}
