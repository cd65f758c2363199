import { CLEAN_PETROL } from '../dev/samples/vehicles.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab, signIn } from './support/steps.js';
import { addVehicle } from './support/vehicles.js';

const AWKWARD_NAME = 'Test O\'Driver & Co <b>"#1"</b> 100%';

const garages = page => page.getByTestId('nearby-place');
const bookingPage = page => page.frameLocator('iframe[title^="Booking page"]');

const referralsOf = ({ database }, { user }) =>
  database.rows(
    'SELECT vehicle_id, partner_id FROM booking_referrals WHERE user_id = $1',
    [user.id],
  );

async function openBookMot(page, driver, motExpiry = '2027-03-01') {
  const vehicle = await addVehicle(driver, {
    ...CLEAN_PETROL,
    motExpiry,
  });
  await signIn(page, driver);
  await openTab(page, 'Garage');
  await page
    .getByRole('button', { name: /Ford Fiesta/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Book MOT' }).click();
  return vehicle;
}

test('Acceptance 11: the partner page opens filled in, and a referral is stored', async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await driver.api.patch('/me', { name: AWKWARD_NAME, postcode: 'SW1A 1AA' });
  const vehicle = await openBookMot(page, driver);
  await expect(garages(page).first()).toBeVisible();
  await inspectScreen(page, 'book-mot');

  await garages(page).first().click();
  const sheet = page.getByRole('dialog');
  for (const shared of [
    'LP19 PET',
    AWKWARD_NAME,
    driver.email,
    'SW1A 1AA',
    '1 Mar 2027',
  ]) {
    await expect(sheet).toContainText(shared);
  }
  await inspectScreen(page, 'book-mot-sharing');
  expect(await referralsOf(backend, driver)).toEqual([]);
  await button(sheet, 'Share and continue').click();

  for (const [label, value] of Object.entries({
    Registration: 'LP19PET',
    Name: AWKWARD_NAME,
    Email: driver.email,
    Postcode: 'SW1A 1AA',
    'MOT expiry': '2027-03-01',
  })) {
    await expect(bookingPage(page).getByLabel(label)).toHaveValue(value);
  }
  await inspectScreen(page, 'book-mot-partner');
  const { position } = await phone.state();
  const [nearest] = (await driver.api.post('/partners/search', position)).data
    .places;
  await expect
    .poll(() => referralsOf(backend, driver))
    .toEqual([{ vehicleId: vehicle.id, partnerId: nearest.id }]);
});

test('a referral made as the signal drops is sent later', async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await openBookMot(page, driver);
  await garages(page).first().click();
  await phone.setOnline(false);
  await button(page, 'Share and continue').click();
  await expect(
    page.getByRole('heading', { name: "You're offline" }),
  ).toBeVisible();
  expect(await referralsOf(backend, driver)).toEqual([]);

  await phone.setOnline(true);
  await button(page, 'Try again').click();
  await expect(bookingPage(page).getByLabel('Registration')).toHaveValue(
    'LP19PET',
  );
  await expect.poll(() => referralsOf(backend, driver)).toHaveLength(1);
});

test('an expired MOT says how the car may still be driven', async ({
  page,
  driver,
}) => {
  await openBookMot(page, driver, '2027-01-04');
  await expect(page.getByText('Drive it only to a booked test')).toBeVisible();
  await expect(garages(page).first()).toBeVisible();
  await inspectScreen(page, 'book-mot-expired');
});

test.describe('in Belfast', () => {
  test.use({ phoneSetup: { position: { lat: 54.597, lng: -5.93 } } });

  test('the driver is sent to the DVA', async ({ page, driver }) => {
    await openBookMot(page, driver);
    await expect(
      page.getByRole('link', { name: /nidirect\.gov\.uk/ }),
    ).toBeVisible();
    await expect(button(page, 'Widen search')).toBeHidden();
    await inspectScreen(page, 'book-mot-northern-ireland');
  });
});
