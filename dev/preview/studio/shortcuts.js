// What a newcomer would otherwise tap through before seeing a warning.
import {
  isBankHoliday,
  isInChristmasBreak,
  isWeekend,
} from '@zoneahead/core/time/bankHolidays';
import { addDays } from '@zoneahead/core/time/calendar';
import { londonDate, londonTime } from '@zoneahead/core/time/london';
import { endRequested, startDrive } from '../../../app/src/store/slices/drive';
import { refreshGarage } from '../../../app/src/store/slices/garage';
import { askPermission } from '../../../app/src/store/slices/permissions';
import {
  selectIsSignedIn,
  signInWithPassword,
} from '../../../app/src/store/slices/session';
import { refreshZoneTable } from '../../../app/src/store/slices/zoneTable';
import { TEST_LOGIN } from '../../testLogin.js';

export async function signInAsTestDriver({ dispatch, getState }) {
  await dispatch(askPermission('location'));
  await dispatch(askPermission('notifications'));
  if (selectIsSignedIn(getState())) return;
  await dispatch(signInWithPassword(TEST_LOGIN));
  await Promise.all([dispatch(refreshGarage()), dispatch(refreshZoneTable())]);
}

const isWorkday = date =>
  !isWeekend(date) && !isBankHoliday(date) && !isInChristmasBreak(date);

function workdayAt(clock, now) {
  let date = londonDate(now);
  while (!isWorkday(date)) date = addDays(date, 1);
  return londonTime(date, clock);
}

/** Starts a fresh drive on the Map, and sends the car along its track. */
export async function playDrive({ phone, store }, { name, track, clock }) {
  store.dispatch(endRequested());
  phone.update({ hasGps: true });
  phone.car.placeAt(track[0]);
  if (clock) await phone.setClock(workdayAt(clock, phone.clock.now()));
  await signInAsTestDriver(store);
  store.dispatch(startDrive());
  phone.openLink('zoneahead://map');
  phone.car.follow(name, track);
}
