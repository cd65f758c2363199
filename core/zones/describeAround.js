import { formatMetres, formatPence } from '../format/amounts.js';
import { listOf, unbroken } from '../format/words.js';
import { assessZone } from './assessZone.js';
import { describeStatus } from './hoursWording.js';
import { bySeriousness } from './seriousness.js';
import { NEARBY_M } from './zonesAround.js';

function describeCost(judged, now) {
  const { outcome, isUnconfirmed } = judged[0];
  if (outcome === 'ban') {
    return `This vehicle ${isUnconfirmed ? 'may be' : 'is'} banned`;
  }
  if (outcome === 'charge') {
    const total = judged.reduce((sum, { pence }) => sum + pence, 0);
    const isUnsure = judged.some(row => row.pence && row.isUnconfirmed);
    return `${isUnsure ? 'Up to ' : ''}${formatPence(total)} a day to drive (estimate)`;
  }
  const later = judged.find(({ applies }) => applies);
  return later ? describeStatus(later.zone, now) : 'No charge for this vehicle';
}

// In London a car is always in some zone, which must not hide the next one.
const WORTH_NAMING_M = 2000;

function chooseRows(rows) {
  const inside = rows.filter(({ isInside }) => isInside);
  if (inside.some(({ applies }) => applies)) return inside;
  const costly = rows.find(
    row => row.outcome !== 'free' && row.distanceM <= WORTH_NAMING_M,
  );
  if (inside.length && !costly) return inside;
  const { distanceM } = costly ?? rows[0];
  return rows.filter(row => !row.isInside && row.distanceM === distanceM);
}

/** Two lines on the zones that the driver is in, or on the nearest that matters. */
export function describeAround(rows, vehicle, now) {
  if (!rows.length) {
    return { title: `No zones within ${formatMetres(NEARBY_M)}` };
  }
  const judged = chooseRows(
    rows.map(row => ({ ...row, ...assessZone(row.zone, vehicle, now) })),
  ).sort((a, b) => bySeriousness(a, b) || b.dailyPence - a.dailyPence);
  const [{ zone, isInside, distanceM, outcome }] = judged;
  if (!zone.polygon) {
    const detail = "We can't warn you of it. Watch for signs.";
    return { zone, title: `${zone.shortName} is nearby`, detail };
  }
  const names = listOf(judged.map(row => row.zone.shortName));
  return {
    zone,
    outcome,
    title: isInside
      ? `In ${names}`
      : `${names}, ${unbroken(formatMetres(distanceM))}`,
    detail: describeCost(judged, now),
  };
}
