import { MINUTE_MS } from '../../time/units.js';
import { strayReachM } from './leaps.js';

const PARKED_AFTER_MS = 3 * MINUTE_MS;
// A parked phone reports the odd burst of speed, but never for this far.
const PULL_AWAY_M = 20;
const LONGEST_BURST_S = 2;
// Drift stays within this many times the stated accuracy.
const DRIFT_SPREAD = 6;

/** Tells real movement from the drift of a standing car's fixes. */
export function createMovement() {
  let stillSince = null;
  let eastM = 0;
  let northM = 0;
  let strayM = 0;
  let burstM = 0;

  function metresMoved(car) {
    if (car.isDriving && (!car.isParked || burstM >= PULL_AWAY_M)) {
      return car.speedMps * car.gapS;
    }
    const awayM = Math.hypot(eastM, northM);
    const driftM = DRIFT_SPREAD * car.errorM + Math.max(strayM, car.doubtM);
    return awayM > driftM ? awayM : null;
  }

  /** Sets the car's `hasMoved`, `movedM` and `isParked` for its latest step. */
  return function follow(car) {
    eastM += car.stepEastM;
    northM += car.stepNorthM;
    strayM = Math.max(strayM, Math.min(car.leapM, strayReachM(car.errorM)));
    burstM = car.isDriving
      ? burstM + car.speedMps * Math.min(car.gapS, LONGEST_BURST_S)
      : 0;

    const movedM = metresMoved(car);
    car.hasMoved = movedM !== null;
    car.movedM = movedM ?? 0;
    if (car.hasMoved || stillSince === null) {
      stillSince = car.fix.time;
      eastM = northM = strayM = 0;
    }
    car.isParked = car.fix.time - stillSince >= PARKED_AFTER_MS;
  };
}
