// Made-up side streets, greens and buildings, for the eye only: no route uses
// them. The ground between roads is halved until the pieces are block-sized.
import { depthIn, MOST_REACH } from '../sketch/blob.js';
import { chanceAt, swingAt } from '../sketch/chance.js';
import { between, boxOf, indexByPlace } from '../sketch/plane.js';
import { cutAcross, extentAlong, grainOf, middleOf } from '../sketch/rings.js';
import { rulerAt } from '../sketch/shapes.js';
import { feature, line, polygon } from './features.js';

const LANES_FROM_ZOOM = 11;
const BUILDINGS_FROM_ZOOM = 15;
const BLOCK_M = 150;
const PLOT_M = 42;
const GREEN_SHARE = 0.035;
const BUILT_SHARE = 0.85;

const overlap = (a, b) =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

function longestExtent(ring) {
  const grain = grainOf(ring);
  const [along, across] = [grain, grain + Math.PI / 2].map(angle =>
    extentAlong(ring, angle),
  );
  return along.length > across.length ? along : across;
}

function buildingsOn(plot) {
  const middle = middleOf(plot);
  const { angle, length } = longestExtent(plot);
  if (length > PLOT_M) {
    const { halves } = cutAcross(plot, angle, 0.5 + swingAt(middle) * 0.15);
    return halves.flatMap(buildingsOn);
  }
  return chanceAt(middle) < BUILT_SHARE
    ? [plot.map(corner => between(corner, middle, 0.14))]
    : [];
}

function fillQuarter(quarter, towns, box, zoom) {
  const ruler = rulerAt(quarter[0]);
  const toDegrees = ([x, y]) => [x / ruler.kx, y / ruler.ky];
  const isInTown = point =>
    towns.within(boxOf([point])).some(town => depthIn(town, point, ruler) > 0);
  const features = [];
  const addShape = (layer, ring) =>
    features.push(
      feature(layer, zoom, polygon([...ring, ring[0]].map(toDegrees))),
    );

  function fillBlock(ring, middle) {
    if (!isInTown(toDegrees(middle))) return;
    if (chanceAt(middle, 3) < GREEN_SHARE) addShape('greens', ring);
    else if (zoom >= BUILDINGS_FROM_ZOOM)
      buildingsOn(ring).forEach(building => addShape('buildings', building));
  }

  function divide(ring) {
    const bounds = boxOf(ring.map(toDegrees));
    if (!overlap(bounds, box) || !towns.within(bounds).length) return;
    const middle = middleOf(ring);
    const { angle, length } = longestExtent(ring);
    if (length < BLOCK_M * (1 + chanceAt(middle)))
      return fillBlock(ring, middle);
    const { cut, halves } = cutAcross(
      ring,
      angle + swingAt(middle, 1) * Math.min(0.3, length / 5000),
      0.5 + swingAt(middle, 2) * 0.17,
    );
    const lane = cut.map(toDegrees);
    if (isInTown(middleOf(lane)))
      features.push(feature('lanes', zoom, line(lane)));
    halves.forEach(divide);
  }

  divide(quarter.map(([lng, lat]) => [lng * ruler.kx, lat * ruler.ky]));
  return features;
}

/** Gives a function that draws whatever falls in a box at a zoom. */
export function createTownTexture(scenery) {
  const quarters = indexByPlace(scenery.quarters, ring => ring);
  const towns = indexByPlace(scenery.towns, ({ centre, radiusM }) =>
    [-MOST_REACH, MOST_REACH].map(reach =>
      rulerAt(centre).offset(centre, reach * radiusM, reach * radiusM),
    ),
  );
  return (box, zoom) =>
    zoom < LANES_FROM_ZOOM
      ? []
      : quarters
          .within(box)
          .flatMap(ring => fillQuarter(ring, towns, box, zoom));
}
