// Drive mode: the zone tracker, joined to the zones' hours and to the clock.
import { HOUR_MS } from '../time/units.js';
import { withoutSpentAlerts } from './banner.js';
import { minuteOf } from './phases.js';
import { signalAfter, signalNews } from './signal.js';
import { createStays } from './stays.js';
import { draftStep } from './stepDraft.js';
import {
  mentionUncovered,
  renewApproach,
  retell,
  warnOfApproach,
} from './warnings.js';
import { createZoneTracker } from './zoneTracker.js';

// Long enough for a closed motorway, or for lunch at the services.
export const FORGOTTEN_AFTER_MS = 2 * HOUR_MS;

/** A drive's state. It is JSON, and holds times and zone ids but no position. */
export const newDrive = startedAt => ({
  startedAt,
  movedAt: null,
  signal: 'searching',
  tracking: null,
  warned: {},
  stays: {},
  passages: [],
  banner: [],
});

export const lastActiveAt = ({ movedAt, startedAt }) => movedAt ?? startedAt;

export const isForgotten = (state, now) =>
  now - lastActiveAt(state) >= FORGOTTEN_AFTER_MS;

/**
 * Each method gives a step: `{ state, alerts, passages, news, approaching }`.
 * `state` is the same object until it is worth storing.
 */
export function createDriveMachine({ zones, index }, saved, listeningSince) {
  const tracker = createZoneTracker(index, saved.tracking ?? undefined);
  const zonesById = new Map(zones.map(zone => [zone.id, zone]));
  const uncovered = zones.filter(({ polygon }) => !polygon);
  const stays = createStays(zonesById, index, lastActiveAt(saved));
  let state = saved;

  function noteMovement(step, { time }) {
    if (state.movedAt === null || minuteOf(state.movedAt) !== minuteOf(time)) {
      step.set('movedAt', time);
    }
  }

  function followEvent(step, event, standing) {
    if (event.kind === 'approach') {
      warnOfApproach(step, zonesById.get(event.zoneId), event);
    } else if (event.kind !== 'exit') {
      if (event.kind === 'entry') step.setForZone('warned', event.zoneId, null);
      stays.enter(step, event, standing);
    }
  }

  function advance(step, events, fix) {
    const { now } = step;
    const standing = tracker.standing();
    const { approaching, lastFixAt, lastMovedAt } = standing;
    const isUsed = fix?.time === lastFixAt;
    const hasMoved = isUsed && lastMovedAt === lastFixAt;
    const signal = signalAfter(state.signal, {
      lastFixAt,
      listeningSince,
      now,
    });
    const news = signalNews(state.signal, signal);

    step.set('signal', signal);
    step.set('banner', withoutSpentAlerts(step.state.banner, approaching, now));
    if (isUsed) stays.see(step, fix);
    if (hasMoved) noteMovement(step, fix);
    for (const event of events) followEvent(step, event, standing);
    stays.followSides(step, standing);
    stays.followHours(step);
    if (hasMoved) {
      stays.countMovement(step, fix, standing);
      for (const { zoneId, distanceM } of approaching) {
        renewApproach(step, zonesById.get(zoneId), distanceM);
      }
    }
    if (isUsed) for (const zone of uncovered) mentionUncovered(step, zone, fix);
    step.set('tracking', tracker.save());

    state = step.state;
    const { alerts, passages } = step;
    return { state, alerts, passages, news, approaching };
  }

  function amend(now, change) {
    const step = draftStep(state, now);
    change(step);
    return advance(step, []);
  }

  return {
    onFix: (fix, settings) =>
      advance(
        draftStep(state, settings.now),
        tracker.onFix(fix, settings),
        fix,
      ),
    onTick: now => advance(draftStep(state, now), tracker.onTick(now)),
    finish: now => advance(draftStep(state, now), tracker.finish(now)),
    clearBanner: now => amend(now, step => step.set('banner', [])),
    retell: (zoneIds, now) =>
      amend(now, step => zoneIds.forEach(zoneId => retell(step, zoneId))),
  };
}
