import { formatMetres, formatPence } from '../format/amounts.js';
import { listOf } from '../format/words.js';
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
    return `${formatPence(total)} a day to drive (estimate)`;
  }
  const later = judged.find(({ applies }) => applies);
  return later ? describeStatus(later.zone, now) : 'No charge for this vehicle';
}

/** Two lines on the zones that the driver is in, or else on the nearest. */
export function describeAround(rows, vehicle, now) {
  if (!rows.length) {
    return { title: `No zones within ${formatMetres(NEARBY_M)}` };
  }
  const inside = rows.filter(({ isInside }) => isInside);
  const [{ zone, distanceM }] = rows;
  if (!inside.length && !zone.polygon) {
    const detail = 'Not covered: watch for signs';
    return { zone, title: `${zone.shortName} is nearby`, detail };
  }
  const judged = (
    inside.length ? inside : rows.filter(row => row.distanceM === distanceM)
  )
    .map(row => ({ ...row, ...assessZone(row.zone, vehicle, now) }))
    .sort((a, b) => bySeriousness(a, b) || b.dailyPence - a.dailyPence);
  const names = listOf(judged.map(row => row.zone.shortName));
  return {
    zone: judged[0].zone,
    outcome: judged[0].outcome,
    title: inside.length
      ? `In ${names}`
      : `${names}, ${formatMetres(distanceM)}`,
    detail: describeCost(judged, now),
  };
}
