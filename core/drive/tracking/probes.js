// Questions about the shape of a zone around the car, asked only when needed.
import { pointAlong, pointOffset } from '../../geometry/distance.js';

const SPUR_REACH_M = 30;
const HEAD_ON = Math.cos(Math.PI / 4);
const BLIND_GAP_S = { least: 60, most: 20 * 60 };
const BLIND_DEPTH_M = 150;
const FASTEST_AVERAGE_MPS = 35;

/**
 * Whether the car is driving along a road-wide strip of the zone, where it can
 * never get far from the edge.
 */
export function isOnSpur(boundary, car, depthM) {
  // Drift can hold every fix beside the strip, and a miss costs more than a doubt.
  if (!car.isDriving || depthM < -car.usualErrorM) return false;
  const eastM = (SPUR_REACH_M * car.northMps) / car.speedMps;
  const northM = (-SPUR_REACH_M * car.eastMps) / car.speedMps;
  const right = pointOffset(car.fix, eastM, northM);
  const left = pointOffset(car.fix, -eastM, -northM);
  return (
    boundary.crossings(left, right).length === 2 && !boundary.contains(left)
  );
}

/** Whether holding its course would take the car to the zone in `withinM`. */
export function isHeadingIn(boundary, car, edge, withinM) {
  if (!car.isDriving) return false;
  const east = car.eastMps / car.speedMps;
  const north = car.northMps / car.speedMps;
  const closing = (east * edge.eastM + north * edge.northM) / edge.distanceM;
  if (closing >= HEAD_ON && closing * withinM >= edge.distanceM) return true;
  const ahead = pointOffset(car.fix, east * withinM, north * withinM);
  return boundary.crossings(car.fix, ahead).length > 0;
}

/** Whether the car lost its signal on one side of the zone and found it on another. */
export function mayHaveCrossedBlind(boundary, car) {
  const { previousFix, fix, gapS, stepM } = car;
  if (gapS < BLIND_GAP_S.least || gapS > BLIND_GAP_S.most) return false;
  const wasDriven = previousFix.speedMps > 0 || fix.speedMps > 0;
  if (!wasDriven || stepM > FASTEST_AVERAGE_MPS * gapS) return false;
  const shares = boundary.crossings(previousFix, fix);
  return shares.slice(1).some((share, i) => {
    const middle = pointAlong(previousFix, fix, (shares[i] + share) / 2);
    return (
      boundary.contains(middle) &&
      boundary.nearestEdge(middle).distanceM >= BLIND_DEPTH_M
    );
  });
}
