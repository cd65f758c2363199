// What the driver has been told of the zones ahead. A warning that said "no
// charge" is given again once it stops being true, quiet period or not.
import { metresBetween } from '../geometry/distance.js';
import { phaseAlert, phaseOf } from './phases.js';
import { QUIET_MS } from './tracking/zoneRecord.js';

/** A zone with no boundary counts as near within this of its centre. */
const UNCOVERED_REACH_M = 5000;

const isOutdated = ({ phase }, zone, now) =>
  phase !== 'soon' && phaseAlert(phase, phaseOf(zone, now)) !== null;

function warn(step, zone, alert, renewedAt = null) {
  const phase = phaseOf(zone, step.now);
  step.setForZone('warned', zone.id, { phase, renewedAt });
  step.raise({ ...alert, zoneId: zone.id });
}

/** The tracker's quiet period knows nothing of a renewed warning. */
export function warnOfApproach(step, zone, event) {
  const renewedAt = step.state.warned[zone.id]?.renewedAt;
  if (renewedAt && Math.abs(step.now - renewedAt) < QUIET_MS) return;
  warn(step, zone, event);
}

export function renewApproach(step, zone, distanceM) {
  const warned = step.state.warned[zone.id];
  if (warned && isOutdated(warned, zone, step.now)) {
    warn(step, zone, { kind: 'approach', distanceM }, step.now);
  }
}

export function mentionUncovered(step, zone, fix) {
  if (metresBetween(fix, zone.centre) > UNCOVERED_REACH_M) return;
  const warned = step.state.warned[zone.id];
  if (!warned || isOutdated(warned, zone, step.now)) {
    warn(step, zone, { kind: 'uncovered' });
  }
}

/** For a zone that was told of as free, and now applies to the vehicle. */
export function retell(step, zoneId) {
  const { stays, warned } = step.state;
  if (stays[zoneId]) {
    const kind = stays[zoneId].isPossible ? 'possible-entry' : 'entry';
    step.raise({ kind, zoneId, startedInside: true, isRetold: true });
  } else if (warned[zoneId]) {
    step.setForZone('warned', zoneId, { phase: 'shut' });
  }
}
