import { SECOND_MS } from '../time/units.js';
import { createCarTrack } from './tracking/carTrack.js';
import { isUsable } from './tracking/fixes.js';
import { createZoneGauge, warningReachM } from './tracking/zoneGauge.js';
import {
  afterDoubt,
  afterReading,
  eventsBetween,
  UNTOLD,
  withTimesShifted,
} from './tracking/zoneRecord.js';

const SILENCE_S = 20;
// Faster than anyone walks, even with the error in a phone's speed.
const WHEELED_MPS = 4;
const SHORTLIST_EVERY_M = 1000;
// A smaller step back is the phone correcting its clock, and fixes soon catch up.
const CLOCK_SET_BACK_MS = 2 * SECOND_MS;

/**
 * Turns a drive's fixes into events: approach, entry, possible-entry and exit.
 * It knows only geometry. `saved` is what an earlier tracker's `save` gave,
 * which holds no position and is the same object until it is worth storing.
 */
export function createZoneTracker(index, saved) {
  let memory = saved ?? { changedAt: null, records: {} };
  let clockAt = memory.changedAt ?? -Infinity;
  let lastFixAt = null;
  let lastMovedAt = null;
  let lastDroveAt = null;
  let track;
  let watches;
  let gauges;
  let shortlist;
  let shortlistUntilM;
  startMeasuring();

  function startMeasuring() {
    track = createCarTrack();
    shortlistUntilM = 0;
    watches = index.areas.map(({ zoneIds, boundary }) => ({
      zoneIds,
      gauge: createZoneGauge(boundary),
    }));
    gauges = new Map(
      watches.flatMap(({ zoneIds, gauge }) => zoneIds.map(id => [id, gauge])),
    );
  }

  const recordOf = zoneId => memory.records[zoneId] ?? UNTOLD;

  function store(zoneId, record) {
    const records = { ...memory.records, [zoneId]: record };
    memory = { changedAt: clockAt, records };
  }

  function report(zoneId, after, events) {
    const before = recordOf(zoneId);
    if (after === before) return;
    store(zoneId, after);
    const { reading } = gauges.get(zoneId);
    for (const event of eventsBetween(before, after, reading)) {
      events.push({ ...event, zoneId, time: clockAt });
    }
  }

  function readClock(now) {
    const byMs = now - clockAt;
    clockAt = now;
    if (byMs >= -CLOCK_SET_BACK_MS) return;
    for (const [zoneId, record] of Object.entries(memory.records)) {
      store(zoneId, withTimesShifted(record, byMs));
    }
    if (lastFixAt !== null) lastFixAt += byMs;
    startMeasuring();
  }

  function noteStart(fix) {
    memory = { ...memory, changedAt: clockAt };
    for (const zoneId of index.zonesAt(fix)) {
      store(zoneId, { ...UNTOLD, isStartingPlace: true });
    }
  }

  function drawUpShortlist(car) {
    shortlistUntilM = car.odometerM + SHORTLIST_EVERY_M;
    shortlist = watches.filter(({ gauge }) =>
      gauge.mayMatterBy(shortlistUntilM),
    );
  }

  function onFix(fix, { alertDistanceM, now }) {
    readClock(now);
    const events = [];
    const { car, follow } = track;
    if (!isUsable(fix, now) || fix.time < car.fix?.time) return events;
    if (memory.changedAt === null) noteStart(fix);
    follow(fix);
    lastFixAt = fix.time;
    if (car.hasMoved) lastMovedAt = fix.time;
    if (car.hasMoved && car.isDriving && car.speedMps >= WHEELED_MPS) {
      lastDroveAt = fix.time;
    }

    if (car.odometerM >= shortlistUntilM) drawUpShortlist(car);
    if (shortlist.length === 0) return events;
    const reachM = warningReachM(car, alertDistanceM);
    for (const { zoneIds, gauge } of shortlist) {
      if (!gauge.measure(car, alertDistanceM, reachM)) continue;
      for (const zoneId of zoneIds) {
        report(zoneId, afterReading(recordOf(zoneId), gauge, car, now), events);
      }
    }
    return events;
  }

  /** With no more fixes to wait for, owns up to any zone left in doubt. */
  function finish(now) {
    readClock(now);
    const events = [];
    for (const [zoneId, gauge] of gauges) {
      if (gauge.endsInDoubt(track.car)) {
        report(zoneId, afterDoubt(recordOf(zoneId), now), events);
      }
    }
    return events;
  }

  function onTick(now) {
    readClock(now);
    const { fix, usualGapS } = track.car;
    const isSilent = now - fix?.time >= (SILENCE_S + usualGapS) * SECOND_MS;
    return isSilent ? finish(now) : [];
  }

  function standing() {
    const inside = [];
    const perhapsInside = [];
    const approaching = [];
    for (const zoneId in memory.records) {
      const reading = gauges.get(zoneId)?.reading;
      if (!reading) continue;
      const { side, isLeftBehind } = memory.records[zoneId];
      if (side === 'inside') inside.push(zoneId);
      else if (side === 'perhaps') perhapsInside.push(zoneId);
      else if (reading.isNear && !isLeftBehind) {
        approaching.push({ zoneId, distanceM: reading.distanceM });
      }
    }
    return {
      inside,
      perhapsInside,
      approaching,
      lastFixAt,
      lastMovedAt,
      lastDroveAt,
    };
  }

  return { onFix, onTick, finish, standing, save: () => memory };
}
