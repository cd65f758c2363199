import { londonTime } from '@zoneahead/core/time/london';
import { button, openTab, signIn } from './steps.js';
import { addVehicle } from './vehicles.js';

export const banner = page => page.getByRole('alert', { name: 'Zone alert' });

export const zonesHere = page =>
  page
    .getByRole('group', { name: 'Zones here and nearby' })
    .getByRole('button');

export const tuesdayAt = clock => londonTime('2027-01-12', clock);

/** A second passes on the phone before each fix; null is a second with none. */
export const travel = (page, fixes) =>
  page.evaluate(all => {
    for (const fix of all) {
      window.phone.clock.advance(1000);
      if (fix) window.phone.sendFix(fix);
      window.phone.tick();
    }
  }, fixes);

export const wait = (page, seconds) => travel(page, Array(seconds).fill(null));

export const untilDriving = page =>
  page.waitForFunction(() => window.phone?.state().ongoing);

/** Signs in with one vehicle, and opens the Map with the car at `from`. */
export async function openMap(
  { page, phone, driver },
  { vehicle, from, time },
) {
  await addVehicle(driver, vehicle);
  await signIn(page, driver);
  await phone.update({ position: from });
  await openTab(page, 'Map');
  await zonesHere(page).waitFor();
  await page
    .getByRole('button', { name: `Vehicle: ${vehicle.make}` })
    .waitFor();
  if (time) await phone.setClock(tuesdayAt(time));
}

export async function startDriving(fixtures, options) {
  await openMap(fixtures, options);
  await button(fixtures.page, 'Start drive').click();
  await untilDriving(fixtures.page);
}

/** Gives the summary. */
export async function endDrive(page) {
  await button(page, 'End drive').click();
  return page.getByRole('dialog', { name: 'Drive summary' });
}
