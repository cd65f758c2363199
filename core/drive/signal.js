import { SECOND_MS } from '../time/units.js';

const SHOWN_AFTER_MS = 30 * SECOND_MS;
const ANNOUNCED_AFTER_MS = 60 * SECOND_MS;

/** searching (no fix yet), good, lost, or long-lost, which is announced. */
export function signalAfter(before, { lastFixAt, listeningSince, now }) {
  const hasFix =
    lastFixAt !== null && Math.abs(now - lastFixAt) < SHOWN_AFTER_MS;
  if (hasFix) return 'good';
  const silenceMs = now - Math.max(lastFixAt ?? 0, listeningSince);
  if (before === 'long-lost' || silenceMs >= ANNOUNCED_AFTER_MS)
    return 'long-lost';
  return silenceMs >= SHOWN_AFTER_MS ? 'lost' : 'searching';
}

export function signalNews(before, after) {
  if (before === after) return null;
  if (after === 'long-lost') return 'signal-lost';
  return before === 'long-lost' ? 'signal-back' : null;
}
