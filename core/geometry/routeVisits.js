import { metresBetween, pointAlong } from './distance.js';

// Road maps and official boundaries disagree by a few metres, so a ring road
// dips into the zone that it goes round. A visit goes deeper than that, or
// keeps a lane's width inside for a good way, as along a charged spur.
const CLEARLY_INSIDE_M = 10;
const LANE_M = 3.5;
const RUN_ALONG_M = 80;
const SAMPLE_M = 2;
const BRIEFLY_OUT_M = 30;

/**
 * The stays in zones of a route of `{ lat, lng, atS }` points joined by
 * straight lines, as `{ zoneId, enterS, exitS }` in order of entry.
 */
export function routeVisits(index, route) {
  if (route.length === 0) return [];
  return index.areas
    .flatMap(({ zoneIds, boundary }) =>
      stretchesInside(boundary, route)
        .filter(stretch => isVisit(boundary, route, stretch))
        .flatMap(({ start, end }) =>
          zoneIds.map(zoneId => ({
            zoneId,
            enterS: pointAt(route, start).atS,
            exitS: pointAt(route, end).atS,
          })),
        ),
    )
    .sort((a, b) => a.enterS - b.enterS);
}

/** Whether a route crosses zones' edges over `most` times. It stops counting there. */
export function crossesMoreThan(index, route, most) {
  let count = 0;
  for (const { boundary } of index.areas) {
    for (let i = 1; i < route.length && count <= most; i++) {
      count += boundary.crossings(route[i - 1], route[i]).length;
    }
  }
  return count > most;
}

// A place on a route is a point's number plus a share of the way to the next.
function stretchesInside(boundary, route) {
  const cuts = [0];
  for (let i = 0; i < route.length - 1; i++) {
    for (const share of boundary.crossings(route[i], route[i + 1])) {
      cuts.push(i + share);
    }
  }
  cuts.push(route.length - 1);

  const stretches = [];
  for (let i = 1; i < cuts.length; i++) {
    const [start, end] = [cuts[i - 1], cuts[i]];
    if (!boundary.contains(pointAt(route, (start + end) / 2))) continue;
    const previous = stretches.at(-1);
    if (previous && isBrief(pathBetween(route, previous.end, start))) {
      previous.end = end;
    } else {
      stretches.push({ start, end });
    }
  }
  return stretches;
}

function isVisit(boundary, route, { start, end }) {
  const depthAt = point =>
    boundary.contains(point) ? boundary.nearestEdge(point).distanceM : 0;
  const path = pathBetween(route, start, end);
  if (start === 0 && depthAt(path[0]) >= LANE_M) return true;
  if (end === route.length - 1 && depthAt(path.at(-1)) >= LANE_M) return true;

  let runM = 0;
  for (let i = 1; i < path.length; i++) {
    const lengthM = metresBetween(path[i - 1], path[i]);
    const samples = Math.ceil(lengthM / SAMPLE_M);
    for (let sample = 1; sample <= samples; sample++) {
      const depthM = depthAt(pointAt(path, i - 1 + sample / samples));
      if (depthM >= LANE_M) runM += lengthM / samples;
      if (depthM >= CLEARLY_INSIDE_M || runM >= RUN_ALONG_M) return true;
    }
  }
  return false;
}

function isBrief(path) {
  let lengthM = 0;
  for (let i = 1; i < path.length && lengthM < BRIEFLY_OUT_M; i++) {
    lengthM += metresBetween(path[i - 1], path[i]);
  }
  return lengthM < BRIEFLY_OUT_M;
}

const pathBetween = (route, start, end) => [
  pointAt(route, start),
  ...route.slice(Math.floor(start) + 1, Math.ceil(end)),
  pointAt(route, end),
];

function pointAt(route, place) {
  const from = route[Math.floor(place)];
  const to = route[Math.ceil(place)];
  const share = place % 1;
  return {
    ...pointAlong(from, to, share),
    atS: from.atS + share * (to.atS - from.atS),
  };
}
