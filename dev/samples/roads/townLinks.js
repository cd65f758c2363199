import { createBoundary } from '@zoneahead/core/geometry/boundary';
import { Delaunay } from 'd3-delaunay';
import { sampleOutlines } from '../outlines/index.js';
import { landOf } from '../scenery/countries.js';
import { sampleRivers } from '../scenery/rivers.js';
import { swingAt } from '../sketch/chance.js';
import { between, legsOf } from '../sketch/plane.js';
import { curveThrough, metresApart, rulerAt } from '../sketch/shapes.js';
import { meetingsAmong } from './junctions.js';

const LONGEST_LINK_M = 45_000;
const TOWN_ROAD_UNDER_M = 2500;
const BRIDGEABLE_SEA_M = 1200;
const BRIDGEABLE_RIVER_M = 150;
const SOUNDING_GAP_M = 300;

// How far round a zone the streets are drawn by hand.
const HAND_DRAWN_M = { 'london-ccz': 3200, elsewhere: 700 };
const LONDON_WIDE = ['london-ulez', 'london-lez'];

const land = createBoundary(landOf(['United Kingdom', 'Ireland']));

function crossesSea(from, to) {
  const count = Math.ceil(metresApart(from, to) / SOUNDING_GAP_M);
  const atSea = Array.from({ length: count }, (_, i) =>
    between(from, to, (i + 0.5) / count),
  ).filter(([lng, lat]) => !land.contains({ lat, lng }));
  return atSea.length * SOUNDING_GAP_M > BRIDGEABLE_SEA_M;
}

/** A winding road between two points, or a ferry if the sea lies between. */
export function linkBetween(from, to) {
  const ruler = rulerAt(from);
  const lengthM = ruler.distance(from, to);
  const sideways = ruler.bearing(from, to) + 90;
  const bends = [1 / 3, 2 / 3]
    .map(share => between(from, to, share))
    .map(bend =>
      ruler.destination(bend, swingAt(bend) * lengthM * 0.07, sideways),
    );
  const road = lengthM < TOWN_ROAD_UNDER_M ? 'townRoad' : 'countryRoad';
  return {
    kind: crossesSea(from, to) ? 'ferry' : road,
    features: [],
    points: curveThrough([from, ...bends, to], 3),
  };
}

/** Pairs of points with no third between them: a thinned Gabriel graph. */
function neighbourPairs(points) {
  const { kx, ky } = rulerAt([0, 54]);
  const mesh = Delaunay.from(points.map(([x, y]) => [x * kx, y * ky]));
  const squared = (i, j) => metresApart(points[i], points[j]) ** 2;
  return points.flatMap((point, i) => {
    const around = [...mesh.neighbors(i)];
    const isDirect = j =>
      around.every(
        k => k === j || squared(i, k) + squared(k, j) > squared(i, j) * 1.15,
      );
    return around
      .filter(j => j > i && squared(i, j) < LONGEST_LINK_M ** 2 && isDirect(j))
      .map(j => [point, points[j]]);
  });
}

/**
 * Roads between neighbouring towns. They keep out of the hand-drawn cities and
 * off wide rivers, where one would be a free way round a toll.
 */
export function townLinks(towns) {
  const cities = Object.entries(sampleOutlines())
    .filter(([id]) => !LONDON_WIDE.includes(id))
    .map(([id, outline]) => ({
      zone: createBoundary(outline),
      marginM: HAND_DRAWN_M[id] ?? HAND_DRAWN_M.elsewhere,
    }));
  const isHandDrawn = ([lng, lat]) =>
    cities.some(
      ({ zone, marginM }) => zone.metresToBox({ lat, lng }) < marginM,
    );
  const riverCrossings = meetingsAmong(
    sampleRivers().filter(river => river.widthM > BRIDGEABLE_RIVER_M),
  );
  return neighbourPairs(towns)
    .map(ends => linkBetween(...ends))
    .filter(({ kind, points }) => kind !== 'ferry' && !points.some(isHandDrawn))
    .filter(
      ({ points }) => !legsOf(points).some(leg => riverCrossings(leg).length),
    );
}
