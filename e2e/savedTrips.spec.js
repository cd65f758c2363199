import { OLD_DIESEL } from '../dev/samples/vehicles.js';
import { expect, test } from './support/fixtures.js';
import { shown } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, choose, openTab } from './support/steps.js';
import {
  endField,
  leaveAt,
  openPlan,
  priceTrip,
  total,
} from './support/tripSteps.js';

const tripCard = (page, name) =>
  page.getByRole('button', { name: new RegExp(`${name}.* from `) });

const statusesOf = (driver, list) => async () =>
  (await driver.api.get('/trips', { params: { list } })).data.trips.map(
    trip => trip.status,
  );

const tripNotices = phone => async () =>
  (await phone.state()).scheduled.filter(({ id }) => id.startsWith('trip/'));

test('a saved trip shows on Home, and its notification starts the drive', async ({
  page,
  phone,
  driver,
}) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await leaveAt(page, '2027-01-12', '10:10');
  await priceTrip(page, null, 'Brixton');
  await button(page, 'Save').dblclick({ delay: 60 });
  await expect(button(page, 'Saved')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(statusesOf(driver, 'upcoming')).toEqual(['planned']);
  await inspectScreen(page, 'trip-saved');

  await button(page, 'Back').click();
  await inspectScreen(page, 'plan-with-trip');
  await openTab(page, 'Home');
  await expect(tripCard(page, 'Brixton')).toContainText('£30.50 estimate');
  await inspectScreen(page, 'home-next-trip');

  await expect
    .poll(tripNotices(phone))
    .toMatchObject([{ fireAt: Date.parse('2027-01-12T10:10Z') }]);
  const [notice] = await tripNotices(phone)();
  await phone.openLink(notice.link);
  await expect.poll(statusesOf(driver, 'upcoming')).toEqual(['driving']);
  await button(page, 'End drive').click();
  await expect.poll(statusesOf(driver, 'past')).toEqual(['completed']);
});

test('Start drive saves the chosen route', async ({ page, phone, driver }) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await priceTrip(page, null, 'Brixton');
  await page.getByRole('radio', { name: 'Avoid zones' }).click();
  await button(page, 'Start drive').click();
  await expect(button(page, 'End drive')).toBeVisible();
  await expect
    .poll(async () => (await driver.api.get('/trips')).data.trips)
    .toMatchObject([{ status: 'driving', totalPence: 1250 }]);
  expect(JSON.stringify((await phone.state()).shown)).not.toContain(
    'Time to leave',
  );
});

test('starting an evening trip in the morning warns of the higher price', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await leaveAt(page, '2027-01-12', '20:00');
  await priceTrip(page, null, 'Brixton');
  await expect(total(page)).toHaveText('£12.50');
  await button(page, 'Start drive').click();
  await expect(
    shown(page, 'Leave now, and the estimate would be £30.50'),
  ).toBeVisible();
  await inspectScreen(page, 'trip-leave-now');
  await button(page, 'Start anyway').click();
  await expect(button(page, 'End drive')).toBeVisible();
});

test('a missed trip asks for no payment, and can be moved with no signal', async ({
  page,
  phone,
  driver,
}) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await priceTrip(page, null, 'Brixton');
  await button(page, 'Save').click();
  await expect.poll(statusesOf(driver, 'upcoming')).toEqual(['planned']);
  await phone.setOnline(false);
  await phone.setClock(Date.parse('2027-01-12T13:00Z'));
  await expect(shown(page, "This trip's time has passed")).toBeVisible();
  await expect(total(page)).toBeHidden();

  await page.getByRole('button', { name: 'Change time' }).click();
  await leaveAt(page, '2027-01-12', '20:00');
  await inspectScreen(page, 'trip-departure');
  await button(page, 'Update the price').click();
  await expect(total(page)).toHaveText('£12.50');
  await expect
    .poll(tripNotices(phone))
    .toMatchObject([{ fireAt: Date.parse('2027-01-12T20:00Z') }]);
});

test('a trip is saved and cancelled offline, and can be planned again', async ({
  page,
  phone,
  driver,
}) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await leaveAt(page, '2027-01-15', '09:00');
  await priceTrip(page, 'Reading', 'Soho');
  await expect(total(page)).toHaveText('£30.50');
  await phone.setOnline(false);
  await button(page, 'Save').click();
  await expect.poll(tripNotices(phone)).toHaveLength(1);

  await page.reload();
  await tripCard(page, 'Soho').click();
  await button(page, 'Cancel trip').click();
  await button(page.getByRole('dialog'), 'Cancel trip').click();
  await expect.poll(tripNotices(phone)).toEqual([]);
  await phone.setOnline(true);
  await expect.poll(statusesOf(driver, 'past')).toEqual(['cancelled']);

  await openTab(page, 'Plan');
  await button(page, 'See all saved trips').click();
  await expect(button(page, 'Plan a trip')).toBeVisible();
  await inspectScreen(page, 'trips-empty');
  await choose(page, 'Past');
  await expect(tripCard(page, 'Soho')).toContainText('Cancelled');
  await inspectScreen(page, 'trips-past');
  await tripCard(page, 'Soho').click();
  await inspectScreen(page, 'trip-cancelled');
  await button(page, 'Plan again').click();
  await expect(endField(page, 'From')).toContainText('Reading');
  await expect(endField(page, 'To')).toContainText('Soho');
});
