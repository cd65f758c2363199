import { SECOND_MS } from '../../time/units.js';
import { isOpenSky, REFLECTION_M } from './leaps.js';
import { isHeadingIn, mayHaveCrossedBlind } from './probes.js';
import { createSideEvidence } from './sideEvidence.js';

const NOTICE_S = 30;
const EARLIEST_WARNING_M = 2000;
// Out of range by more than any stray fix could undo.
const AWAY_MARGIN_M = REFLECTION_M + 50;
const NEAR_MARGIN_M = 50;
// A car is making for a zone if its course is at most this much the longer way in.
const SLANT_M = 200;
// Among buildings the signal can drop out just as a warning falls due.
const DROPOUT_S = 5;
// The car's and the zone's flat maps differ in scale, the more when far apart.
const SCALE_SAFETY = 0.75;
// A longer gap was spent parked out of signal, and the car crossed at its end.
const LONGEST_TUNNEL_S = 10 * 60;

// The car may be nearer than its fix, and a warning should never be late.
const allowanceM = car => Math.min(1.5 * car.usualErrorM, 30);

/** How far off a zone can earn a warning, allowing for the wait for the next fix. */
export function warningReachM(car, alertDistanceM) {
  const noticeM = Math.max(alertDistanceM, car.speedMps * NOTICE_S);
  const waitS = car.usualGapS + (isOpenSky(car.usualErrorM) ? 0 : DROPOUT_S);
  const waitM = car.speedMps * Math.min(waitS, NOTICE_S);
  return Math.min(noticeM + waitM, EARLIEST_WARNING_M);
}

/** Measures the car against one boundary. `reading` is changed in place. */
export function createZoneGauge(boundary) {
  const evidence = createSideEvidence(boundary);
  const reading = {
    side: null,
    /** To the zone, so 0 from inside. */
    distanceM: Infinity,
    awayBeyondM: Infinity,
    /** Close enough for a warning. */
    isNear: false,
    isEntryPending: false,
    crossedAt: null,
  };
  let isInside = false;
  let edge = null;
  let nearWithinM = -Infinity;
  let sameSideUntilM = -Infinity;
  let settledUntilM = -Infinity;

  function locate(car) {
    const { fix, odometerM } = car;
    const boxM = boundary.metresToBox(fix);
    const isFar = boxM > 2 * reading.awayBeyondM;
    edge = isFar ? null : boundary.nearestEdge(fix);
    const edgeM = isFar ? boxM : edge.distanceM;
    const wasInside = isInside;
    if (odometerM >= sameSideUntilM) isInside = boundary.contains(fix);
    sameSideUntilM = odometerM + SCALE_SAFETY * edgeM;
    if (isInside && (!wasInside || car.isParked)) {
      reading.crossedAt = crossingTime(car);
    }
    return isInside ? edgeM : -edgeM;
  }

  function crossingTime({ previousFix, fix, gapS }) {
    if (!previousFix || gapS > LONGEST_TUNNEL_S) return fix.time;
    const [share = 1] = boundary.crossings(previousFix, fix);
    return previousFix.time + Math.round(share * gapS * SECOND_MS);
  }

  function judgeNearness(car, alertDistanceM, reachM) {
    const { distanceM } = reading;
    const leastM = distanceM - Math.min(car.doubtM, REFLECTION_M);
    if (reading.isNear && leastM <= nearWithinM) return;
    reading.isNear =
      distanceM <= alertDistanceM + allowanceM(car) ||
      (distanceM <= reachM && isHeadingIn(boundary, car, edge, reachM));
    nearWithinM = Math.max(alertDistanceM, distanceM) + NEAR_MARGIN_M;
  }

  const mattersWithinM = reachM => AWAY_MARGIN_M + (isInside ? 0 : reachM);

  /** Gives false, without measuring, while the car is too far from the edge to matter. */
  function measure(car, alertDistanceM, reachM) {
    if (car.odometerM + mattersWithinM(reachM) < settledUntilM) return false;

    reading.awayBeyondM = reachM + AWAY_MARGIN_M;
    const wasInside = isInside;
    const depthM = locate(car);
    reading.side = evidence.weigh(car, depthM);
    reading.distanceM = Math.max(0, -depthM);
    reading.isEntryPending = evidence.isEntryPending();
    judgeNearness(car, alertDistanceM, reachM);
    settledUntilM = sameSideUntilM - car.doubtM;

    if (!wasInside && !isInside && mayHaveCrossedBlind(boundary, car)) {
      reading.side = 'perhaps';
      reading.crossedAt = crossingTime(car);
      settledUntilM = -Infinity;
    }
    return true;
  }

  return {
    reading,
    measure,
    endsInDoubt: evidence.endsInDoubt,
    mayMatterBy: odometerM =>
      odometerM + mattersWithinM(EARLIEST_WARNING_M) >= settledUntilM,
    isMakingForZone: car =>
      edge !== null &&
      isHeadingIn(boundary, car, edge, edge.distanceM + SLANT_M),
  };
}
