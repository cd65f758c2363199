import { rounded, rulerAt } from '../sketch/shapes.js';
import { feature, label, line } from './features.js';

const FROM_ZOOM = {
  motorway: 4,
  trunk: 4,
  arterial: 7,
  primary: 8,
  countryRoad: 8,
  townRoad: 8,
  secondary: 9,
  street: 11,
};

const SIGNS = {
  motorway: { badge: 'motorway', fromZoom: 6 },
  trunk: { badge: 'a-road', fromZoom: 7 },
  arterial: { badge: 'a-road', fromZoom: 9 },
  primary: { badge: 'a-road', fromZoom: 11 },
};
const SIGN_GAP_M = 2500;
const EVERY_SIGN_FROM_ZOOM = 12;

/** A road's number along its length: half as often with each zoom out. */
function signsAlong({ kind, ref, points }) {
  if (!ref || !SIGNS[kind]) return [];
  const ruler = rulerAt(points[0]);
  const lengthM = ruler.lineDistance(points);
  const count = Math.round(lengthM / SIGN_GAP_M);
  return Array.from({ length: count }, (_, i) => {
    const halvingsSurvived = Math.log2((i + 1) & -(i + 1));
    return label(
      SIGNS[kind].badge,
      Math.max(SIGNS[kind].fromZoom, EVERY_SIGN_FROM_ZOOM - halvingsSurvived),
      ref,
      rounded(ruler.along(points, (lengthM * (i + 0.5)) / count)),
    );
  });
}

export const roadFeatures = roads =>
  roads.flatMap(road => {
    const { kind, name, points } = road;
    if (points.length < 2) return [];
    if (kind === 'ferry') return feature('ferries', 7, line(points));
    const properties = { kind, ...(name && { name }) };
    return [
      feature('roads', FROM_ZOOM[kind], line(points), properties),
      ...signsAlong(road),
    ];
  });
