// Seeded roads that meet a zone's outline in the ways that try a tracker.
import {
  metresBetween,
  pointAlong,
  pointOffset,
} from '../geometry/distance.js';
import { createBoundary } from '../geometry/boundary.js';
import { truePath } from './simulatedDrive.js';

const POST_EVERY_M = 20;
const WIDEST_STRIP_M = 40;
const NARROWEST_STRIP_M = 7;
const SHORTEST_STRIP_POSTS = 15;
const RING_ROAD_POSTS = 100;

function toward(point, headingDeg, metres) {
  const angle = (headingDeg * Math.PI) / 180;
  return pointOffset(point, metres * Math.sin(angle), metres * Math.cos(angle));
}

const beside = (post, metres) => toward(post, post.headingDeg + 90, metres);

/** The centre lines of the road-wide strips on one hand (1 or -1) of the edge. */
function stripsBeside(boundary, posts, hand) {
  const strips = [[]];
  for (const post of posts) {
    const far = beside(post, hand * WIDEST_STRIP_M);
    const [share = 0] = boundary.crossings(beside(post, hand * 0.1), far);
    if (share * WIDEST_STRIP_M < NARROWEST_STRIP_M) continue;
    const middle = pointAlong(post, far, share / 2);
    // The verge between two roads is a strip too, but nobody drives along it.
    const sides = [-WIDEST_STRIP_M, WIDEST_STRIP_M].map(metres =>
      beside({ ...post, ...middle }, metres),
    );
    if (boundary.contains(middle) && boundary.crossings(...sides).length > 2)
      continue;
    const last = strips.at(-1).at(-1) ?? middle;
    const isBroken =
      metresBetween(last, middle) > 3 * POST_EVERY_M ||
      boundary.crossings(last, middle).length > 0;
    if (isBroken) strips.push([]);
    strips.at(-1).push(middle);
  }
  return strips.filter(strip => strip.length >= SHORTEST_STRIP_POSTS);
}

/** Each kind of road is a function of a `seededRandom` that gives its points. */
export function roadsAround(polygon) {
  const boundary = createBoundary(polygon);
  const rings = polygon.coordinates.flat().map(ring =>
    truePath(
      ring.map(([lng, lat]) => ({ lat, lng })),
      POST_EVERY_M,
    ),
  );
  const [posts] = rings.toSorted((a, b) => b.length - a.length);
  const strips = rings.flatMap(ring =>
    [1, -1].flatMap(hand => stripsBeside(boundary, ring, hand)),
  );
  const pick = (list, { between }) =>
    list[Math.ceil(between(0, list.length)) - 1];

  const stripRoad = isCharged => {
    const choices = strips.filter(
      ([at]) => boundary.contains(at) === isCharged,
    );
    return random => pick(choices, random) ?? [];
  };

  function across(random, beforeM, afterM) {
    const post = pick(posts, random);
    const headingDeg = random.between(0, 360);
    return [-beforeM, afterM].map(metres => toward(post, headingDeg, metres));
  }

  function ringRoad(random) {
    const first = posts.indexOf(pick(posts, random));
    const outM = random.between(0, 12);
    return posts.slice(first, first + RING_ROAD_POSTS).map(post => ({
      ...beside(post, boundary.contains(beside(post, 0.1)) ? -outM : outM),
      waitS: random.chance(0.04) ? random.between(5, 45) : 0,
    }));
  }

  return {
    across,
    ringRoad,
    spur: stripRoad(true),
    corridor: stripRoad(false),
    /** Metres inside the zone; negative outside. */
    depthAt: point =>
      (boundary.contains(point) ? 1 : -1) *
      boundary.nearestEdge(point).distanceM,
  };
}
