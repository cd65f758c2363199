// Drive mode: the zone tracker, joined to the zones' hours and to the clock.
import { metresBetween } from '../geometry/distance.js';
import { HOUR_MS, MINUTE_MS } from '../time/units.js';
import { withAlert, withoutSpentAlerts } from './banner.js';
import { signalAfter, signalNews } from './signal.js';
import { passageAt, phaseAlert, phaseOf, withPassage } from './stays.js';
import { createZoneTracker } from './zoneTracker.js';

// Long enough for a closed motorway, or for lunch at the services.
export const FORGOTTEN_AFTER_MS = 2 * HOUR_MS;

/** A zone with no boundary counts as near within this of its centre. */
export const UNCOVERED_REACH_M = 5000;

const minuteOf = time => Math.floor(time / MINUTE_MS);

/** A drive's state. It is JSON, and holds times and zone ids but no position. */
export const newDrive = startedAt => ({
  startedAt,
  movedAt: null,
  signal: 'searching',
  tracking: null,
  stays: {},
  passages: [],
  banner: [],
  toldUncovered: [],
});

export const isForgotten = ({ movedAt, startedAt }, now) =>
  now - (movedAt ?? startedAt) >= FORGOTTEN_AFTER_MS;

/**
 * `onFix`, `onTick` and `finish` each give a step: `{ state, alerts, passages,
 * news, approaching }`. `state` is the same object until it is worth storing.
 */
export function createDriveMachine({ zones, index }, saved, listeningSince) {
  const tracker = createZoneTracker(index, saved.tracking ?? undefined);
  const zonesById = new Map(zones.map(zone => [zone.id, zone]));
  const uncovered = zones.filter(({ polygon }) => !polygon);
  const countedMinutes = new Map();
  let phasesMinute = null;
  let seenMoveAt = tracker.standing().lastMovedAt;
  let state = saved;
  let step;

  function set(name, value) {
    if (state[name] !== value) state = { ...state, [name]: value };
  }

  const setStay = (zoneId, changes) =>
    set('stays', {
      ...state.stays,
      [zoneId]: { ...state.stays[zoneId], ...changes },
    });

  function raise(alert) {
    step.alerts.push(alert);
    set('banner', withAlert(state.banner, alert));
  }

  function pass(zoneId, at) {
    const { isPossible, hasMoved } = state.stays[zoneId];
    const passage = passageAt(zonesById.get(zoneId), at, isPossible);
    const passages = withPassage(state.passages, passage);
    // A return is reported again, in case the driver denied the first visit.
    if (passages !== state.passages || !hasMoved) step.passages.push(passage);
    if (!hasMoved) setStay(zoneId, { hasMoved: true });
    set('passages', passages);
  }

  function beginStay(zoneId, isPossible, now) {
    if (state.stays[zoneId]?.isPossible === isPossible) return;
    const phase = phaseOf(zonesById.get(zoneId), now);
    setStay(zoneId, { isPossible, phase, hasMoved: false });
    countedMinutes.delete(zoneId);
  }

  function endStay(zoneId, now) {
    const stay = state.stays[zoneId];
    // A car that began near the edge can be out before it is seen to move.
    if (!stay.isPossible && !stay.hasMoved && zonesById.has(zoneId)) {
      pass(zoneId, now);
    }
    const { [zoneId]: ended, ...others } = state.stays;
    set('stays', others);
  }

  function followZones(events, { inside, perhapsInside }, now) {
    for (const event of events) {
      if (event.kind === 'exit') continue;
      raise(event);
      if (event.kind === 'approach') continue;
      beginStay(event.zoneId, event.kind === 'possible-entry', now);
      if (!event.startedInside)
        pass(event.zoneId, event.crossedAt ?? event.time);
    }
    for (const zoneId of inside) beginStay(zoneId, false, now);
    for (const zoneId of Object.keys(state.stays)) {
      if (!inside.includes(zoneId) && !perhapsInside.includes(zoneId)) {
        endStay(zoneId, now);
      }
    }
  }

  function countMovement(fix, movedAt) {
    const minute = minuteOf(movedAt);
    if (state.movedAt === null || minuteOf(state.movedAt) !== minute) {
      set('movedAt', movedAt);
    }
    for (const zoneId of Object.keys(state.stays)) {
      // An exit is confirmed late, which must not cost a day at midnight.
      if (
        countedMinutes.get(zoneId) !== minute &&
        index.zonesAt(fix).includes(zoneId)
      ) {
        countedMinutes.set(zoneId, minute);
        pass(zoneId, movedAt);
      }
    }
  }

  function followHours(now) {
    if (phasesMinute === minuteOf(now)) return;
    phasesMinute = minuteOf(now);
    for (const [zoneId, stay] of Object.entries(state.stays)) {
      const phase = phaseOf(zonesById.get(zoneId), now);
      const kind = phaseAlert(stay.phase, phase);
      if (kind) raise({ kind, zoneId, time: now });
      if (phase !== stay.phase) setStay(zoneId, { phase });
    }
  }

  function mentionUncovered(fix, now) {
    for (const { id, centre } of uncovered) {
      if (
        !state.toldUncovered.includes(id) &&
        metresBetween(fix, centre) <= UNCOVERED_REACH_M
      ) {
        set('toldUncovered', [...state.toldUncovered, id]);
        raise({ kind: 'uncovered', zoneId: id, time: now });
      }
    }
  }

  function advance(events, now, fix) {
    const standing = tracker.standing();
    const { approaching, lastFixAt, lastMovedAt } = standing;
    const signal = signalAfter(state.signal, {
      lastFixAt,
      listeningSince,
      now,
    });
    const news = signalNews(state.signal, signal);
    step = { alerts: [], passages: [], news, approaching };

    set('signal', signal);
    set('banner', withoutSpentAlerts(state.banner, approaching, now));
    followZones(events, standing, now);
    followHours(now);
    if (fix && lastMovedAt !== seenMoveAt) countMovement(fix, lastMovedAt);
    if (fix) mentionUncovered(fix, now);
    seenMoveAt = lastMovedAt;
    set('tracking', tracker.save());
    return { ...step, state };
  }

  return {
    onFix: (fix, settings) =>
      advance(tracker.onFix(fix, settings), settings.now, fix),
    onTick: now => advance(tracker.onTick(now), now),
    finish: now => advance(tracker.finish(now), now),
    clearBanner(now) {
      set('banner', []);
      return advance([], now);
    },
  };
}
