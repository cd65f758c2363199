import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { planReminders } from '@zoneahead/core/vehicles/reminders';
import { wordReminder } from '@zoneahead/core/vehicles/reminderWording';
import { LINKS } from '../../config/links';
import { selectGarage } from '../slices/garage';
import { selectProfile } from '../slices/profile';

const toNotice = (vehicle, reminder) => ({
  id: [reminder.kind, vehicle.id, reminder.dueDate, reminder.leadDays].join(
    '/',
  ),
  ...wordReminder(vehicle, reminder),
  fireAt: reminder.fireAt,
  link: LINKS.vehicle(vehicle.id),
  showIfMissed: reminder.showIfMissed,
  isMuted: reminder.isMuted,
});

// Remembered for each vehicle, so that editing one does not replan the rest.
const noticesFor = weakMapMemoize((vehicle, motLeadDays, insuranceLeadDays) =>
  planReminders(vehicle, { motLeadDays, insuranceLeadDays }).map(reminder =>
    toNotice(vehicle, reminder),
  ),
);

export const selectDeadlineNotices = createSelector(
  selectGarage,
  state => selectProfile(state)?.motLeadDays,
  state => selectProfile(state)?.insuranceLeadDays,
  (vehicles, ...leadDays) =>
    vehicles.flatMap(vehicle => noticesFor(vehicle, ...leadDays)),
);
