import { lengthOf } from '../../geometry/distance.js';
import { MINUTE_MS } from '../../time/units.js';
import { hasSpeed } from './fixes.js';
import { isOpenSky, REFLECTION_M } from './leaps.js';

export const DRIVING_MPS = 2.5;

const PARKED_AFTER_MS = 3 * MINUTE_MS;
// A standing phone reports the odd burst of speed, but never for this far.
const PULL_AWAY_M = 20;
const LONGEST_BURST_S = 2;

// A rough first fix that settles on the true position is not movement either.
const widestDriftM = (errorM, firstErrorM) =>
  Math.max(50, 6 * errorM, 2 * firstErrorM);

/** Tells real movement from the drift of a standing car's fixes. */
export function createMovement() {
  let stillSince = null;
  let eastM = 0;
  let northM = 0;
  let strayM = 0;
  let firstErrorM = 0;
  let burstM = PULL_AWAY_M;

  function metresMoved(car) {
    if (burstM >= PULL_AWAY_M || (car.hasMoved && car.isDriving)) {
      return car.speedMps * car.gapS;
    }
    const awayM = lengthOf(eastM, northM);
    const driftM =
      widestDriftM(car.errorM, firstErrorM) + Math.max(strayM, car.doubtM);
    return awayM > driftM ? awayM : null;
  }

  /** Sets the car's `hasMoved`, `movedM` and `isParked` for its latest step. */
  return function follow(car) {
    const { fix, gapS } = car;
    eastM += car.stepEastM;
    northM += car.stepNorthM;
    // Among buildings, a standing phone can keep a wrong position for minutes.
    if (!isOpenSky(car.errorM)) {
      strayM = Math.max(strayM, Math.min(car.leapM, REFLECTION_M));
    }
    burstM =
      hasSpeed(fix) && fix.speedMps >= DRIVING_MPS
        ? burstM + fix.speedMps * Math.min(gapS, LONGEST_BURST_S)
        : 0;

    const movedM = metresMoved(car);
    car.hasMoved = movedM !== null;
    car.movedM = movedM ?? 0;
    if (car.hasMoved || stillSince === null) {
      stillSince = fix.time;
      firstErrorM = car.errorM;
      eastM = northM = strayM = 0;
    }
    car.isParked = fix.time - stillSince >= PARKED_AFTER_MS;
  };
}
