import { CLEAN_PETROL, OLD_DIESEL, OLD_VAN } from '../dev/samples/vehicles.js';
import { expect, test } from './support/fixtures.js';
import { shown } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button } from './support/steps.js';
import {
  billLine,
  leaveAt,
  openPlan,
  priceTrip,
  total,
  zoneStep,
} from './support/tripSteps.js';

const EURO_5_DIESEL = { ...OLD_DIESEL, euroStandard: 5 };

const scrollTo = (page, name) =>
  page.getByRole('heading', { name }).evaluate(node => node.scrollIntoView());

test('Acceptance 5: an old diesel crossing London on a weekday owes both charges', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver }, EURO_5_DIESEL);
  await leaveAt(page, '2027-01-13', '10:00');
  await priceTrip(page, 'Camden Town', 'Brixton');

  await expect(zoneStep(page, 'Congestion Charge')).toContainText(
    /£18.*Active.*Applies/,
  );
  await expect(zoneStep(page, 'ULEZ')).toContainText(
    /£12\.50.*Active.*Applies/,
  );
  await expect(total(page)).toHaveText('£30.50');
  const congestion = billLine(page, 'Congestion Charge');
  await expect(congestion).toContainText('Pay £18 by midnight tomorrow');
  await expect(congestion).toContainText('on Wed 13 Jan');
  await expect(congestion.getByRole('link')).toHaveText(/Pay at tfl.gov.uk/);
  await inspectScreen(page, 'trip-summary');
  await scrollTo(page, 'Along the way');
  await inspectScreen(page, 'trip-zones');
  await scrollTo(page, 'What to pay');
  await inspectScreen(page, 'trip-bill');

  await page.getByRole('radio', { name: /Save £18, \+\d+\smin/ }).click();
  await expect(total(page)).toHaveText('£12.50');
  await expect(zoneStep(page, 'Congestion Charge')).toBeHidden();
  await expect(
    shown(page, /You start inside .* cannot be avoided/),
  ).toBeVisible();
  await button(page, 'Open the route map').click();
  await inspectScreen(page, 'trip-map');
});

test('Acceptance 6: a compliant petrol car owes only the Congestion Charge', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver }, CLEAN_PETROL);
  await leaveAt(page, '2027-01-13', '10:00');
  await priceTrip(page, 'Camden Town', 'Brixton');

  await expect(zoneStep(page, 'ULEZ')).toContainText(/£0.*Does not apply/);
  await expect(zoneStep(page, 'Congestion Charge')).toContainText(
    /£18.*Active.*Applies/,
  );
  await expect(total(page)).toHaveText('£18');
});

test('the time of arrival sets the price, and a cheaper departure is one tap away', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await leaveAt(page, '2027-01-13', '06:15');
  await priceTrip(page, 'Reading', 'Soho');

  await expect(zoneStep(page, 'Congestion Charge')).toContainText(
    'Not active when you leave, but it is while you are there.',
  );
  await expect(zoneStep(page, 'ULEZ')).toContainText('May apply');
  await expect(shown(page, /20 minutes early.*£12\.50/)).toBeVisible();
  await expect(total(page)).toHaveText('£30.50');
  await inspectScreen(page, 'trip-advice');

  await page
    .getByRole('button', { name: /Leave at 05:\d\d and save £18/ })
    .click();
  await expect(total(page)).toHaveText('£12.50');
  await expect(zoneStep(page, 'Congestion Charge')).toContainText('Not active');
  await scrollTo(page, 'Along the way');
  await inspectScreen(page, 'trip-unconfirmed');
  await button(page, 'Confirm this vehicle').click();
  await expect(
    page.getByRole('heading', { name: 'Edit vehicle' }),
  ).toBeVisible();
});

test('a ban stands out, and neither it nor a toll is called free', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver }, EURO_5_DIESEL);
  await leaveAt(page, '2027-01-16', '09:00');
  await priceTrip(page, 'Carlisle', 'Glasgow');
  await expect(
    page.getByRole('alert').filter({ hasText: 'Glasgow' }),
  ).toContainText('Do not enter, £60 penalty');
  await expect(billLine(page, 'Total estimate')).toContainText(
    'its penalty is not in the total',
  );
  await inspectScreen(page, 'trip-ban');

  await button(page, 'Back').click();
  await priceTrip(page, 'Brentwood', 'Sevenoaks');
  await expect(shown(page, '£0 + tolls')).toBeVisible();
  await expect(
    billLine(page, 'Dartford Crossing').getByRole('link'),
  ).toHaveText(/Pay at gov.uk/);
  await inspectScreen(page, 'trip-toll');
});

test("parking and zone details answer for the trip's vehicle and arrival", async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver }, CLEAN_PETROL, EURO_5_DIESEL);
  const carParks = page.getByTestId('nearby-place');
  await page.getByRole('button', { name: /^Vehicle: Ford Fiesta/ }).click();
  await page.getByRole('radio', { name: 'Passat' }).click();
  await leaveAt(page, '2027-01-16', '08:00');
  await priceTrip(page, 'Reading', 'Soho');

  await zoneStep(page, 'Congestion Charge').getByRole('button').click();
  await expect(shown(page, 'On this trip: nothing to pay')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Parking near the destination').click();
  await expect(shown(page, 'Arriving Sat 16 Jan')).toBeVisible();
  await expect(carParks.first()).toContainText('ULEZ£12.50 estimate');

  await button(page, 'Back').click();
  await expect(total(page)).toBeVisible();
  await button(page, 'Back').click();
  await priceTrip(page, 'Carlisle', 'Merchant City');
  await button(page, 'Find parking outside').click();
  const banned = carParks.filter({ hasText: 'Do not enter' });
  await expect(carParks.first()).toBeVisible();
  await expect(banned).toHaveCount(0);
  await inspectScreen(page, 'parking-outside');
  await page.getByRole('switch', { name: 'Avoid the Glasgow LEZ' }).click();
  await expect(banned.first()).toBeVisible();
});

test('a van pays in Bath and Bristol, and a car only in Bristol, even offline', async ({
  page,
  phone,
  driver,
}) => {
  await openPlan({ page, driver }, OLD_VAN, EURO_5_DIESEL);
  async function chooseVehicle(name) {
    await page
      .getByRole('button', { name: /^Vehicle:|Change vehicle/ })
      .click();
    await page.getByRole('radio', { name }).click();
  }
  await chooseVehicle('Vivaro');
  await priceTrip(page, 'Bath city centre', 'Bristol Temple Meads');
  await expect(total(page)).toHaveText('£18');
  await inspectScreen(page, 'trip-van');

  await phone.setOnline(false);
  await chooseVehicle('Passat');
  await expect(total(page)).toHaveText('£9');
  await expect(zoneStep(page, 'Bath')).toContainText('Does not apply');
});
