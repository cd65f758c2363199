import { SECOND_MS } from '../time/units.js';
import {
  afterDoubt,
  afterReading,
  UNTOLD,
  withTimesShifted,
} from './tracking/alertRules.js';
import { createCarTrack } from './tracking/carTrack.js';
import { isUsable } from './tracking/fixes.js';
import { createZoneGauge, warningReachM } from './tracking/zoneGauge.js';

const SILENCE_S = 20;
// A smaller step back is the phone correcting its clock, and fixes soon catch up.
const CLOCK_SET_BACK_MS = 2 * SECOND_MS;

/**
 * Turns a drive's fixes into events: approach, entry, possible-entry and exit.
 * It knows only geometry. `saved` is what an earlier tracker's `save` gave.
 */
export function createZoneTracker(index, saved) {
  const watches = index.areas.map(({ zoneIds, boundary }) => ({
    zoneIds,
    gauge: createZoneGauge(boundary),
  }));
  const gauges = new Map(
    watches.flatMap(({ zoneIds, gauge }) => zoneIds.map(id => [id, gauge])),
  );
  let memory = saved ?? { changedAt: null, zones: {} };
  const isResumed = memory.changedAt !== null;
  let track = createCarTrack();
  let clockAt = memory.changedAt ?? -Infinity;
  let lastFixAt = null;
  let lastMovedAt = null;
  let events;
  let tellingOf;

  function begin(now) {
    events = [];
    if (now < clockAt - CLOCK_SET_BACK_MS) setClockBack(now);
    clockAt = now;
  }

  function setClockBack(now) {
    const byMs = now - clockAt;
    const zones = Object.entries(memory.zones).map(([zoneId, record]) => [
      zoneId,
      withTimesShifted(record, byMs),
    ]);
    if (memory.changedAt !== null) {
      memory = { changedAt: now, zones: Object.fromEntries(zones) };
    }
    if (lastFixAt !== null) lastFixAt += byMs;
    if (lastMovedAt !== null) lastMovedAt += byMs;
    track = createCarTrack();
  }

  function tell(kind) {
    const { distanceM, crossedAt, hasBeenOutside } =
      gauges.get(tellingOf).reading;
    const event = { kind, zoneId: tellingOf, time: clockAt };
    if (kind === 'approach') {
      event.distanceM = distanceM;
    } else if (kind !== 'exit') {
      event.crossedAt = crossedAt;
      event.startedInside = !isResumed && !hasBeenOutside;
    }
    events.push(event);
  }

  function recordOf(zoneId) {
    tellingOf = zoneId;
    return memory.zones[zoneId] ?? UNTOLD;
  }

  function remember(zoneId, record) {
    if (record === (memory.zones[zoneId] ?? UNTOLD)) return;
    memory = {
      changedAt: clockAt,
      zones: { ...memory.zones, [zoneId]: record },
    };
  }

  function onFix(fix, { alertDistanceM, now }) {
    begin(now);
    const { car, follow } = track;
    if (!isUsable(fix, now) || fix.time < car.fix?.time) return events;
    follow(fix);
    lastFixAt = fix.time;
    if (car.hasMoved) lastMovedAt = fix.time;
    if (memory.changedAt === null) memory = { ...memory, changedAt: now };

    const reachM = warningReachM(car, alertDistanceM);
    for (const { zoneIds, gauge } of watches) {
      if (!gauge.measure(car, alertDistanceM, reachM)) continue;
      for (const zoneId of zoneIds) {
        remember(zoneId, afterReading(recordOf(zoneId), gauge, car, now, tell));
      }
    }
    return events;
  }

  function voiceDoubts(now) {
    for (const [zoneId, gauge] of gauges) {
      if (gauge.endsInDoubt(track.car)) {
        remember(zoneId, afterDoubt(recordOf(zoneId), now, tell));
      }
    }
  }

  function onTick(now) {
    begin(now);
    const { fix, usualGapS } = track.car;
    if (fix && now - fix.time >= (SILENCE_S + usualGapS) * SECOND_MS) {
      voiceDoubts(now);
    }
    return events;
  }

  function finish(now) {
    begin(now);
    if (track.car.fix) voiceDoubts(now);
    return events;
  }

  function standing() {
    const inside = [];
    const perhapsInside = [];
    const approaching = [];
    for (const zoneId in memory.zones) {
      const reading = gauges.get(zoneId)?.reading;
      if (!reading) continue;
      const { side, isLeftBehind } = memory.zones[zoneId];
      if (side === 'inside') inside.push(zoneId);
      else if (side === 'perhaps') perhapsInside.push(zoneId);
      else if (reading.isNear && !isLeftBehind) {
        approaching.push({ zoneId, distanceM: reading.distanceM });
      }
    }
    return { inside, perhapsInside, approaching, lastFixAt, lastMovedAt };
  }

  return { onFix, onTick, finish, standing, save: () => memory };
}
