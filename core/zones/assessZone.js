import { londonDate } from '../time/london.js';
import { chargingDaysBetween } from './hours.js';
import { tariffOn } from './tariff.js';

export function outcomeOf(zone, isLiable) {
  if (!isLiable) return 'free';
  return zone.prohibits ? 'ban' : 'charge';
}

/**
 * What a zone means for a vehicle. `outcome` and `pence` are for `time`;
 * `applies`, `dailyPence` and `reason` ignore the hours. A null vehicle is
 * priced as an unconfirmed car.
 */
export function assessZone(zone, vehicle, time) {
  const [day] = chargingDaysBetween(zone, time, time);
  const isOperating = day !== undefined;
  const { applies, pence, penaltyPence, isUnconfirmed, reason } = tariffOn(
    zone,
    vehicle,
    day ?? londonDate(time),
  );
  return {
    outcome: outcomeOf(zone, isOperating && applies),
    isOperating,
    applies,
    pence: isOperating ? pence : 0,
    dailyPence: pence,
    penaltyPence,
    isUnconfirmed,
    reason,
  };
}
