import { SECOND_MS } from '../time/units.js';
import { outcomeOf } from './assessZone.js';
import { chargingDay, chargingDaysBetween, isOperatingAt } from './hours.js';
import { tariffOn } from './tariff.js';

const sum = amounts => amounts.reduce((total, amount) => total + amount, 0);

function priceStays(zone, stays, vehicle, departAt) {
  const { enterAt } = stays[0];
  const days = [
    ...new Set(
      stays.flatMap(stay =>
        chargingDaysBetween(zone, stay.enterAt, stay.exitAt),
      ),
    ),
  ];
  const tariffs = days.map(day => tariffOn(zone, vehicle, day));
  const owed = tariffs.find(tariff => tariff.applies);
  const { applies, isUnconfirmed, reason } =
    owed ?? tariffs[0] ?? tariffOn(zone, vehicle, chargingDay(zone, enterAt));
  return {
    zoneId: zone.id,
    enterAt,
    exitAt: stays[stays.length - 1].exitAt,
    active: days.length > 0,
    activeAtDeparture: isOperatingAt(zone, departAt),
    applies,
    outcome: outcomeOf(zone, Boolean(owed)),
    days,
    chargePence: sum(tariffs.map(tariff => tariff.pence)),
    isUnconfirmed,
    reason,
  };
}

/**
 * Prices the `visits` of `routeVisits`: one hit for each zone, in order of
 * first entry, charged once for each of its `days`.
 */
export function priceTrip({ zones, visits, vehicle, departAt }) {
  const timeAt = seconds => departAt + Math.round(seconds * SECOND_MS);
  const zoneIds = [...new Set(visits.map(visit => visit.zoneId))];
  const zoneHits = zoneIds.map(zoneId => {
    const stays = visits
      .filter(visit => visit.zoneId === zoneId)
      .map(({ enterS, exitS }) => ({
        enterAt: timeAt(enterS),
        exitAt: timeAt(exitS),
      }));
    const zone = zones.find(({ id }) => id === zoneId);
    return priceStays(zone, stays, vehicle, departAt);
  });
  return {
    zoneHits,
    totalPence: sum(zoneHits.map(hit => hit.chargePence)),
    prohibited: zoneHits
      .filter(hit => hit.outcome === 'ban')
      .map(hit => hit.zoneId),
  };
}
