// A leap is the part of a step between fixes that the car's motion does not
// explain. Most are signals bouncing off buildings, and are soon undone. Until
// one is undone or has lasted, the car's position is in doubt by its size.
import { lengthOf } from '../../geometry/distance.js';
import { SECOND_MS } from '../../time/units.js';

export const REFLECTION_M = 250;
export const REFLECTION_MS = 12 * SECOND_MS;

const OPEN_SKY_ERROR_M = 8;
const OPEN_SKY_STRAY_M = 80;
const SETTLE_MS = 3.5 * SECOND_MS;
const UNBROKEN_S = 3;
const UNSEEN_SPURT_MPS = 15;

export const isOpenSky = errorM => errorM <= OPEN_SKY_ERROR_M;

/** How far out a fix can be while still claiming its accuracy. */
const strayReachM = errorM =>
  isOpenSky(errorM) ? OPEN_SKY_STRAY_M : REFLECTION_M;

export const smallestLeapM = errorM => Math.max(20, 1.5 * errorM);

/** Whether the car could have made its latest step unseen. */
export const isDrivableGap = ({ gapS, stepM, speedMps }) =>
  gapS > UNBROKEN_S && stepM <= (speedMps + UNSEEN_SPURT_MPS) * gapS;

export function createLeaps() {
  let open = [];
  let firstSettlesAt = null;

  // For each open leap, how far out the fix is if the trouble began with it.
  const offsetsM = () =>
    open.map((_, first) => {
      const since = open.slice(first);
      return lengthOf(
        since.reduce((sum, leap) => sum + leap.eastM, 0),
        since.reduce((sum, leap) => sum + leap.northM, 0),
      );
    });

  function add(car, eastM, northM) {
    const sizeM = lengthOf(eastM, northM);
    const isUnbroken = car.gapS <= UNBROKEN_S;
    const reachM =
      isUnbroken && car.isDriving ? REFLECTION_M : strayReachM(car.errorM);
    const isReflection = isUnbroken && sizeM <= reachM;
    // A car can turn anywhere in a gap, so then only the new fix is in doubt.
    const share = isDrivableGap(car) ? Math.min(1, reachM / sizeM) : 1;
    open.push({
      eastM: eastM * share,
      northM: northM * share,
      settlesAt: car.fix.time + (isReflection ? REFLECTION_MS : SETTLE_MS),
    });
    const leastM = smallestLeapM(car.usualErrorM);
    const firstUndone = offsetsM().findIndex(offsetM => offsetM < leastM);
    if (firstUndone >= 0) open = open.slice(0, firstUndone);
  }

  function settle(time) {
    firstSettlesAt ??= time + SETTLE_MS;
    if (open.length > 0) open = open.filter(leap => leap.settlesAt > time);
  }

  function doubtM({ fix, errorM }) {
    const uncheckedM = fix.time < firstSettlesAt ? strayReachM(errorM) : 0;
    return open.length > 0 ? Math.max(uncheckedM, ...offsetsM()) : uncheckedM;
  }

  return { add, settle, doubtM };
}
