import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import {
  bearingBetween,
  metresBetween,
  pointAlong,
  pointOffset,
} from '../geometry/distance.js';
import { SECOND_MS } from '../time/units.js';

export const DRIVE_START = Date.UTC(2027, 0, 12, 10);

/** GPS conditions. The chances are for each second. */
export const SKIES = {
  perfect: { driftM: 0, accuracyM: [5, 5], jumps: 0, dropouts: 0 },
  open: { driftM: 3, accuracyM: [4, 6], jumps: 0, dropouts: 0 },
  urban: { driftM: 8, accuracyM: [10, 16], jumps: 0.004, dropouts: 0.002 },
};

const DRIFT_KEPT = 0.95;
const STEPS = 2 ** 30;

export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed).jump();
  const between = (least, most) =>
    least +
    ((most - least) * unsafeUniformIntDistribution(1, STEPS, generator)) /
      STEPS;
  const normal = () =>
    Math.sqrt(-2 * Math.log(between(0, 1))) * Math.cos(between(0, 2 * Math.PI));
  return { between, normal, chance: share => between(0, 1) < share };
}

/** The car's true state each second. It stands at a point for its `waitS`. */
export function truePath(points, speedMps = 10) {
  const states = [];
  let aheadM = 0;
  points.forEach((from, i) => {
    const { lat, lng, waitS = 0 } = from;
    for (let s = 0; s < waitS; s++) {
      states.push({ lat, lng, speedMps: 0, headingDeg: null });
    }
    const to = points[i + 1];
    if (!to) return;
    const lengthM = metresBetween(from, to);
    const headingDeg = bearingBetween(from, to);
    for (; aheadM < lengthM; aheadM += speedMps) {
      const point = pointAlong(from, to, aheadM / lengthM);
      states.push({ ...point, speedMps, headingDeg });
    }
    aheadM -= lengthM;
  });
  return states.map((state, s) => ({
    time: DRIVE_START + s * SECOND_MS,
    ...state,
  }));
}

/** What a phone would report of a true path: drift, jumps and dropouts. */
export function fixesAlong(path, sky = SKIES.perfect, seed = 1) {
  const { between, normal, chance } = seededRandom(seed);
  const drifted = metres =>
    DRIFT_KEPT * metres +
    Math.sqrt(1 - DRIFT_KEPT ** 2) * sky.driftM * normal();
  const wobble = spread => (sky.driftM ? spread * normal() : 0);
  let drift = [sky.driftM * normal(), sky.driftM * normal()];
  let jump = { until: 0 };
  let silentUntil = 0;

  return path.flatMap((state, s) => {
    drift = drift.map(drifted);
    if (chance(sky.dropouts)) silentUntil = s + between(3, 12);
    if (s >= jump.until && chance(sky.jumps)) {
      const [sizeM, angle] = [between(40, 200), between(0, 2 * Math.PI)];
      jump = {
        until: s + between(0, 3),
        offset: [sizeM * Math.sin(angle), sizeM * Math.cos(angle)],
        accuracyM: chance(0.5) ? sizeM : undefined,
      };
    }
    if (s < silentUntil) return [];
    const { offset = [0, 0], accuracyM = between(...sky.accuracyM) } =
      s < jump.until ? jump : {};
    const isMoving = state.speedMps > 0;
    return {
      time: state.time,
      ...pointOffset(state, drift[0] + offset[0], drift[1] + offset[1]),
      accuracyM,
      speedMps: isMoving ? Math.max(0, state.speedMps + wobble(0.4)) : 0,
      headingDeg: isMoving ? (state.headingDeg + wobble(5) + 360) % 360 : null,
    };
  });
}
