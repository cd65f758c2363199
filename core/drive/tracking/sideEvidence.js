// Which side of an edge is the car on? One fix settles it only when it is
// further from the edge than map and GPS error together can explain. Nearer
// than that, evidence is gathered along the way.
import { isOnSpur } from './probes.js';
import { REFLECTION_M, REFLECTION_MS } from './leaps.js';

// A boundary road's carriageway can lie several metres inside the official line.
const sureDepthM = errorM => 10 + 1.8 * errorM;
const likelyDepthM = errorM => 4 + errorM;
const leaningOutM = errorM => Math.max(4, 0.7 * errorM);

const LIKELY_RUN_M = 90;
const LONGEST_STRIDE_M = 45;
const LEAN_OVER_M = 300;
const LEAN_OVER_S = 40;

export function createSideEvidence(boundary) {
  let depthM = 0;
  let clearSince = null;
  let leanM = 0;
  let likelyRunM = 0;

  function isSure(car) {
    if (Math.abs(depthM) <= sureDepthM(car.errorM)) {
      clearSince = null;
      return false;
    }
    clearSince ??= car.fix.time;
    return (
      Math.abs(depthM) > sureDepthM(car.errorM) + car.doubtM ||
      car.fix.time - clearSince >= REFLECTION_MS
    );
  }

  function gather(car) {
    const share = car.hasMoved
      ? car.movedM / LEAN_OVER_M
      : car.gapS / LEAN_OVER_S;
    leanM += Math.min(share, 0.5) * (depthM - leanM);
    if (!car.hasMoved) return;
    const isLikely =
      depthM > likelyDepthM(car.errorM) || isOnSpur(boundary, car, depthM);
    const strideM = Math.min(car.movedM, LONGEST_STRIDE_M);
    likelyRunM += isLikely ? strideM : -strideM / 2;
    likelyRunM = Math.min(Math.max(likelyRunM, 0), LIKELY_RUN_M);
  }

  /**
   * Takes a fix's depth, which is negative outside. Gives "inside", "outside",
   * "perhaps", or null when there is no telling.
   */
  function weigh(car, newDepthM) {
    if (newDepthM > 0 !== depthM > 0) clearSince = null;
    depthM = newDepthM;
    const isSettled = isSure(car);
    if (car.isParked) return null;
    if (isSettled) {
      leanM = Math.sign(depthM) * car.errorM;
      likelyRunM = 0;
      return depthM > 0 ? 'inside' : 'outside';
    }
    if (clearSince !== null) return null;
    gather(car);
    if (likelyRunM >= LIKELY_RUN_M || leanM > likelyDepthM(car.errorM)) {
      leanM = Math.max(leanM, 0);
      return 'perhaps';
    }
    return leanM < -leaningOutM(car.errorM) && depthM < 0 ? 'outside' : null;
  }

  return {
    weigh,
    /** The fix is well inside, and only waits to be borne out. */
    isEntryPending: () => depthM > 0 && clearSince !== null,
    /** With no more fixes to go on, did the last leave the car likely inside? */
    endsInDoubt: car =>
      !car.isParked &&
      car.doubtM <= REFLECTION_M &&
      depthM > likelyDepthM(car.errorM),
  };
}
