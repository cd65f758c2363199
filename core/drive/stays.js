// The car's time inside zones: its entries, its passages, and changing hours.
import { MINUTE_MS, SECOND_MS } from '../time/units.js';
import {
  doubtAbout,
  narrowGap,
  passageAt,
  passagesInGap,
  withPassage,
} from './passages.js';
import { minuteOf, phaseAlert, phaseOf } from './phases.js';

const SHORTEST_GAP_MS = 20 * SECOND_MS;

/** `seenAt` is when the car was last known to be where the saved state has it. */
export function createStays(zonesById, index, seenAt) {
  const counted = new Map();
  let phasesMinute = null;
  let gap = null;

  function pass(step, passage) {
    const { hasMoved } = step.state.stays[passage.zoneId];
    const passages = withPassage(step.state.passages, passage);
    // A return is reported again, in case the driver denied the first visit.
    if (passages !== step.state.passages || !hasMoved) {
      step.passages.push(passage);
    }
    if (!hasMoved) step.setForZone('stays', passage.zoneId, { hasMoved: true });
    step.set('passages', passages);
  }

  function passAt(step, zoneId, at, lastDroveAt) {
    const doubt = doubtAbout(step.state.stays[zoneId], lastDroveAt, at);
    pass(step, passageAt(zonesById.get(zoneId), at, doubt));
  }

  function passUnseen(step, zoneId, span, lastDroveAt) {
    const doubt = doubtAbout(step.state.stays[zoneId], lastDroveAt, gap.from);
    for (const passage of passagesInGap(zonesById.get(zoneId), span, doubt)) {
      pass(step, passage);
    }
  }

  function begin(step, zoneId, isPossible) {
    if (step.state.stays[zoneId]?.isPossible === isPossible) return;
    const phase = phaseOf(zonesById.get(zoneId), step.now);
    step.setForZone('stays', zoneId, { isPossible, phase, hasMoved: false });
    counted.delete(zoneId);
  }

  function enter(step, event, { lastDroveAt }) {
    const { zoneId, kind, time } = event;
    const crossedAt = event.crossedAt ?? time;
    const wasUnseen = gap && gap.from <= crossedAt && crossedAt <= gap.until;
    begin(step, zoneId, kind === 'possible-entry');
    if (event.startedInside || (!wasUnseen && step.state.movedAt === null)) {
      step.raise({ ...event, startedInside: true });
    } else if (wasUnseen) {
      const span = narrowGap(gap, crossedAt);
      step.raise({ ...event, crossedAt: span.from, wasUnseen });
      passUnseen(step, zoneId, span, lastDroveAt);
    } else {
      step.raise(event);
      passAt(step, zoneId, crossedAt, lastDroveAt);
    }
  }

  function leave(step, zoneId, { lastDroveAt }) {
    const { isPossible, hasMoved } = step.state.stays[zoneId];
    if (!isPossible && zonesById.get(zoneId)?.polygon) {
      if (step.now - gap?.until < MINUTE_MS && gap.left.includes(zoneId)) {
        passUnseen(step, zoneId, gap, lastDroveAt);
      } else if (!hasMoved && step.state.movedAt !== null) {
        // A car that began near the edge can be out before it is seen to move.
        passAt(step, zoneId, step.now, lastDroveAt);
      }
    }
    step.setForZone('stays', zoneId, null);
  }

  return {
    /** Takes each usable fix, to know when the car has gone unseen. */
    see(step, fix) {
      if (fix.time - seenAt >= SHORTEST_GAP_MS) {
        const here = index.zonesAt(fix);
        const left = Object.keys(step.state.stays).filter(
          id => !here.includes(id),
        );
        gap = { from: seenAt, until: fix.time, left };
      }
      seenAt = fix.time;
    },

    enter,

    followSides(step, standing) {
      const { inside, perhapsInside } = standing;
      for (const zoneId of inside) begin(step, zoneId, false);
      for (const zoneId of Object.keys(step.state.stays)) {
        if (!inside.includes(zoneId) && !perhapsInside.includes(zoneId)) {
          leave(step, zoneId, standing);
        }
      }
    },

    followHours(step) {
      if (phasesMinute === minuteOf(step.now)) return;
      phasesMinute = minuteOf(step.now);
      for (const [zoneId, stay] of Object.entries(step.state.stays)) {
        const phase = phaseOf(zonesById.get(zoneId), step.now);
        const kind = phaseAlert(stay.phase, phase);
        if (kind) step.raise({ kind, zoneId });
        if (phase !== stay.phase) step.setForZone('stays', zoneId, { phase });
      }
    },

    countMovement(step, fix, { lastDroveAt }) {
      const minute = minuteOf(fix.time);
      for (const [zoneId, stay] of Object.entries(step.state.stays)) {
        const doubt = doubtAbout(stay, lastDroveAt, fix.time);
        const last = counted.get(zoneId);
        if (last?.minute === minute && last.doubt === doubt) continue;
        // An exit is confirmed late, which must not cost a day at midnight.
        if (!index.zonesAt(fix).includes(zoneId)) continue;
        counted.set(zoneId, { minute, doubt });
        passAt(step, zoneId, fix.time, lastDroveAt);
      }
    },
  };
}
