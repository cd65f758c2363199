import CheapRuler from 'cheap-ruler';
import { lengthOf } from '../../geometry/distance.js';
import { SECOND_MS } from '../../time/units.js';
import { hasHeading, hasSpeed } from './fixes.js';
import { createLeaps, isDrivableGap, smallestLeapM } from './leaps.js';
import { createMovement, DRIVING_MPS } from './movement.js';

// Drift alone looks like this much speed for each metre of error.
const DRIFT_MPS_PER_M = 0.4;
const BEST_ERROR_M = 4;
const ERROR_BLEND = 0.2;
const VELOCITY_BLEND_S = 2;
const RULER_SPAN_DEG = 0.05;
const RADIANS = Math.PI / 180;

/**
 * Follows usable fixes, in order, and keeps `car` as the best account of where
 * it is and how it is moving. `car` is changed in place, once a fix.
 */
export function createCarTrack() {
  const car = {
    fix: null,
    previousFix: null,
    gapS: 0,
    usualGapS: 0,
    errorM: 0,
    usualErrorM: 0,
    stepEastM: 0,
    stepNorthM: 0,
    stepM: 0,
    /** Every step added up, so no fix is further than this from an earlier one. */
    odometerM: 0,
    leapM: 0,
    /** How far out the fix may be, on top of its error. */
    doubtM: 0,
    eastMps: 0,
    northMps: 0,
    speedMps: 0,
    isDriving: false,
    hasMoved: false,
    movedM: 0,
    isParked: false,
  };
  const leaps = createLeaps();
  const followMovement = createMovement();
  let ruler = null;
  let rulerLat = Infinity;
  let lastStepEastMps = 0;
  let lastStepNorthMps = 0;

  function takeStep(fix) {
    if (Math.abs(fix.lat - rulerLat) > RULER_SPAN_DEG) {
      rulerLat = fix.lat;
      ruler = new CheapRuler(rulerLat, 'meters');
    }
    const from = car.fix ?? fix;
    const gapS = (fix.time - from.time) / SECOND_MS;
    car.previousFix = car.fix;
    car.fix = fix;
    car.usualGapS = Math.min(gapS, car.gapS);
    car.gapS = gapS;
    car.stepEastM = (fix.lng - from.lng) * ruler.kx;
    car.stepNorthM = (fix.lat - from.lat) * ruler.ky;
    car.stepM = lengthOf(car.stepEastM, car.stepNorthM);
    car.odometerM += car.stepM;
  }

  // One flattering fix does not lower the error, and one poor fix does not
  // spoil those after it.
  function weighError({ accuracyM }) {
    const statedM = Math.max(accuracyM, BEST_ERROR_M);
    const usualM = car.usualErrorM || statedM;
    car.usualErrorM =
      usualM + ERROR_BLEND * (Math.min(statedM, 2 * usualM) - usualM);
    car.errorM = Math.max(statedM, car.usualErrorM);
  }

  function setVelocity(eastMps, northMps, slowestMps) {
    car.eastMps = eastMps;
    car.northMps = northMps;
    car.speedMps = lengthOf(eastMps, northMps);
    car.isDriving = car.speedMps >= slowestMps;
  }

  function takeReportedVelocity(fix) {
    if (!hasSpeed(fix)) return false;
    if (!hasHeading(fix) && fix.speedMps >= DRIVING_MPS) return false;
    const speedMps = hasHeading(fix) ? fix.speedMps : 0;
    const angle = hasHeading(fix) ? fix.headingDeg * RADIANS : 0;
    setVelocity(
      speedMps * Math.sin(angle),
      speedMps * Math.cos(angle),
      DRIVING_MPS,
    );
    return true;
  }

  function inferVelocity(blend) {
    setVelocity(
      car.eastMps + blend * (car.stepEastM / car.gapS - car.eastMps),
      car.northMps + blend * (car.stepNorthM / car.gapS - car.northMps),
      Math.max(DRIVING_MPS, DRIFT_MPS_PER_M * car.errorM),
    );
  }

  function explainStep(fix) {
    const { eastMps, northMps, stepEastM, stepNorthM, gapS } = car;
    const isReported = takeReportedVelocity(fix);
    const oddEastM = stepEastM - (gapS * (eastMps + car.eastMps)) / 2;
    const oddNorthM = stepNorthM - (gapS * (northMps + car.northMps)) / 2;
    const oddM = lengthOf(oddEastM, oddNorthM);
    const leastM = smallestLeapM(car.usualErrorM);

    car.leapM = 0;
    if (oddM < leastM) {
      if (!isReported && gapS > 0) {
        inferVelocity(Math.min(1, gapS / VELOCITY_BLEND_S));
      }
    } else if (repeatsLastStep(Math.min(leastM, oddM / 3))) {
      inferVelocity(1);
    } else {
      car.leapM = oddM;
      leaps.add(car, oddEastM, oddNorthM);
      if (!isReported && isDrivableGap(car)) inferVelocity(1);
    }
    if (gapS > 0) {
      lastStepEastMps = stepEastM / gapS;
      lastStepNorthMps = stepNorthM / gapS;
    }
  }

  // Two like steps are real travel, whatever speed the phone reports.
  const repeatsLastStep = withinM =>
    lengthOf(
      car.stepEastM - lastStepEastMps * car.gapS,
      car.stepNorthM - lastStepNorthMps * car.gapS,
    ) < withinM;

  function follow(fix) {
    takeStep(fix);
    weighError(fix);
    leaps.settle(fix.time);
    explainStep(fix);
    car.doubtM = leaps.doubtM(car);
    followMovement(car);
  }

  return { car, follow };
}
