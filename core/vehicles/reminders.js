import { addDays } from '../time/calendar.js';
import { londonTime } from '../time/london.js';
import { dueDatesOf } from './deadlines.js';

export const REMINDER_CLOCK = '09:00';

/** The lead of the one reminder that follows an expiry, on the morning after. */
export const EXPIRED_LEAD = -1;

/**
 * Every reminder for a vehicle's dates, past or not, as `{ kind, basis,
 * dueDate, leadDays, fireAt, isMuted, showIfMissed }`. The lead days come from
 * the driver's `profile`.
 */
export const planReminders = (vehicle, profile) =>
  dueDatesOf(vehicle)
    .filter(due => due.dueDate)
    .flatMap(due =>
      [...new Set(profile[`${due.kind}LeadDays`]), EXPIRED_LEAD]
        .sort((a, b) => b - a)
        .map(leadDays => ({
          ...due,
          leadDays,
          fireAt: londonTime(addDays(due.dueDate, -leadDays), REMINDER_CLOCK),
          isMuted: !vehicle[`${due.kind}Reminders`],
          // An expiry is worth telling late; "due in 7 days" would be untrue.
          showIfMissed: leadDays === EXPIRED_LEAD,
        })),
    );
