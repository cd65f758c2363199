import { MINUTE_MS } from '../time/units.js';

const QUIET_MS = 30 * MINUTE_MS;
const CLEAR_OF_EDGE_M = 30;

/** Turns a drive's fixes into approaches, entries and exits. */
export function createZoneTracker(index, saved) {
  let memory = saved ?? { inside: [], quietSince: {} };
  let approaching = [];
  let lastFixAt = null;
  let lastMovedAt = null;

  function onFix(fix, { alertDistanceM, now }) {
    const events = [];
    const tell = (kind, zoneId, details) => {
      events.push({ kind, zoneId, time: now, ...details });
      const others = memory.inside.filter(id => id !== zoneId);
      memory = {
        inside: kind === 'entry' ? [...others, zoneId] : others,
        quietSince: { ...memory.quietSince, [zoneId]: now },
      };
    };
    const near = index.near(fix, alertDistanceM);
    for (const zoneId of memory.inside) {
      const zone = near.find(found => found.zoneId === zoneId);
      if (!zone || (!zone.isInside && zone.distanceM > CLEAR_OF_EDGE_M)) {
        tell('exit', zoneId);
      }
    }
    approaching = [];
    for (const { zoneId, isInside, distanceM } of near) {
      if (memory.inside.includes(zoneId)) continue;
      if (isInside && distanceM > CLEAR_OF_EDGE_M) {
        const startedInside = lastFixAt === null;
        tell('entry', zoneId, { crossedAt: now, startedInside });
        continue;
      }
      approaching.push({ zoneId, distanceM });
      if (!(now - memory.quietSince[zoneId] < QUIET_MS)) {
        tell('approach', zoneId, { distanceM });
      }
    }
    lastFixAt = now;
    if (fix.speedMps > 1) lastMovedAt = now;
    return events;
  }

  return {
    onFix,
    onTick: () => [],
    finish: () => [],
    standing: () => ({
      inside: memory.inside,
      perhapsInside: [],
      approaching,
      lastFixAt,
      lastMovedAt,
    }),
    save: () => memory,
  };
}
