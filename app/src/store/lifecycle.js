// Moments in the app's life that any slice or watcher may act on.
import { createAction } from '@reduxjs/toolkit';

/** The phone-wide slices have been read: `{ stored }`. */
export const phoneOpened = createAction('lifecycle/phoneOpened');

/** An account's slices have been read: `{ accountId, status, stored }`. */
export const accountOpened = createAction('lifecycle/accountOpened');

/** Sign-out is next; what changes now is still saved for the account. */
export const accountClosing = createAction('lifecycle/accountClosing');

export const accountClosed = createAction('lifecycle/accountClosed');

/** The app has come back to the foreground. */
export const appResumed = createAction('lifecycle/appResumed');

/** Signed in and online, after a start, a resume or a gap: time to refresh. */
export const syncDue = createAction('lifecycle/syncDue');

/** Drive mode has begun: `{ tripId, vehicleId, at }`. The ids may be null. */
export const driveStarted = createAction('lifecycle/driveStarted');

/** Drive mode has ended: `{ tripId, hasMoved, at, summary }`. */
export const driveEnded = createAction('lifecycle/driveEnded');
