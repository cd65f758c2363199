import { planReminders } from '@zoneahead/core/vehicles/reminders';
import { listVehicles, lockGarage } from '../vehicles/vehicles.sql.js';
import { storePlan } from './reminders.sql.js';

function toRow(vehicleId, reminder, now) {
  const isPast = reminder.fireAt <= now;
  const progress = isPast ? 'sent' : 'scheduled';
  return {
    ...reminder,
    vehicleId,
    fireAt: new Date(reminder.fireAt),
    state: reminder.isMuted ? 'dismissed' : progress,
    isMissed: isPast && !reminder.showIfMissed,
  };
}

/** Brings a driver's stored reminders, or `onlyVehicle`'s, up to date. */
export const replanReminders = (db, userId, now, onlyVehicle) =>
  db.transaction(async () => {
    const leadDays = await lockGarage(db, userId);
    const vehicles = onlyVehicle
      ? [onlyVehicle]
      : await listVehicles(db, userId);
    const plan = vehicles.flatMap(vehicle =>
      planReminders(vehicle, leadDays).map(reminder =>
        toRow(vehicle.id, reminder, now),
      ),
    );
    const ids = vehicles.map(({ id }) => id);
    await storePlan(db, ids, plan);
  });
