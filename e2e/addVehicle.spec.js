import { OLD_DIESEL } from '../dev/samples/vehicles.js';
import { expect, test } from './support/fixtures.js';
import {
  backToHome,
  cardFor,
  findPlate,
  saveVehicle,
  shown,
} from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, choose, openTab, pickDate, signIn } from './support/steps.js';
import { addVehicle, garageOf } from './support/vehicles.js';

test.beforeEach(({ page, driver }) => signIn(page, driver));

async function confirmAsCar(page) {
  await button(page, "Yes, that's my vehicle").click();
  await choose(page, 'Car');
}

test('Acceptance 1: a looked-up vehicle shows on Home with its MOT days left', async ({
  page,
  driver,
}) => {
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
  await inspectScreen(page, 'home-empty');
  await openTab(page, 'Garage');
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  await inspectScreen(page, 'garage-empty');

  await findPlate(page, 'ab12 cde');
  for (const fact of ['Ford Focus', 'Petrol', '21 Mar 2012', '4 Jun 2027']) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await inspectScreen(page, 'add-found');
  await button(page, "Yes, that's my vehicle").click();
  await button(page, 'Save vehicle').click();
  await expect(shown(page, 'Choose the type of vehicle').first()).toBeVisible();
  await choose(page, 'Car');
  await expect(shown(page, 'Meets clean air standard')).toBeVisible();
  await inspectScreen(page, 'add-answers');
  await saveVehicle(page);

  await backToHome(page);
  await expect(cardFor(page, 'AB12 CDE')).toContainText('MOT143 days left');
  await inspectScreen(page, 'home-single');
  expect(await garageOf(driver)).toMatchObject([
    { registration: 'AB12CDE', lookupStatus: 'ok', zoneCompliant: null },
  ]);
});

test('Acceptance 2: an unknown registration is entered by hand', async ({
  page,
  driver,
}) => {
  await findPlate(page, 'ZZ99 ZZZ');
  await expect(shown(page, 'not found')).toBeVisible();
  await choose(page, 'Van');
  await choose(page, 'Diesel');
  await inspectScreen(page, 'add-manual');
  await page.getByRole('textbox', { name: 'Make' }).fill('Renault');
  await page.getByRole('textbox', { name: 'Model' }).fill('Trafic');
  await pickDate(page, 'First used', '2016-03-01');
  await expect(shown(page, 'Emissions not confirmed')).toBeVisible();
  await button(page, 'I know its Euro standard').click();
  await choose(page, 'Euro 5');
  await expect(shown(page, 'Below clean air standard')).toBeVisible();
  await inspectScreen(page, 'add-emissions');
  await saveVehicle(page);
  await inspectScreen(page, 'vehicle-manual');

  expect(await garageOf(driver)).toMatchObject([
    {
      lookupStatus: 'manual',
      make: 'Renault',
      category: 'van',
      fuelType: 'diesel',
      euroStandard: 5,
    },
  ]);
});

test('Acceptance 3: a registration cannot be added twice', async ({
  page,
  driver,
}) => {
  await findPlate(page, 'AB12CDE');
  await confirmAsCar(page);
  await saveVehicle(page);
  await backToHome(page);
  await findPlate(page, 'ab12 cde');
  await expect(shown(page, 'Already in your garage')).toBeVisible();
  await inspectScreen(page, 'add-duplicate');
  expect(await garageOf(driver)).toHaveLength(1);
  await cardFor(page, 'Ford Focus').click();
  await expect(button(page, 'Book MOT')).toBeVisible();
});

test('a plate added meanwhile on another phone is refused, and no answer is lost', async ({
  page,
  driver,
}) => {
  await findPlate(page, 'AB12-CDE');
  await expect(shown(page, 'Use 2 to 8 letters and numbers')).toBeVisible();
  await page.getByRole('textbox', { name: 'Registration' }).fill('AB12CDE');
  await page.keyboard.press('Enter');
  await confirmAsCar(page);
  const nickname = page.getByRole('textbox', { name: 'Nickname' });
  await nickname.fill('Runabout');
  await addVehicle(driver, { ...OLD_DIESEL, registration: 'AB12CDE' });
  await button(page, 'Save vehicle').click();
  await expect(shown(page, 'Already in your garage')).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, 'Is this your vehicle?')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: 'Registration' }).fill('exo9 prd');
  await button(page, 'Find vehicle').click();
  await expect(page.getByRole('textbox')).toHaveValue('EX09 PRD');
  await button(page, "Yes, that's my vehicle").click();
  await expect(nickname).toHaveValue('Runabout');
  await saveVehicle(page);
});

test('a vehicle added offline survives a restart and fills in once online', async ({
  page,
  phone,
  driver,
}) => {
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
  await phone.setOnline(false);
  await findPlate(page, 'AB12CDE');
  await expect(button(page, 'Retry')).toBeVisible();
  await inspectScreen(page, 'add-offline');
  await page.getByRole('button', { name: 'Add now, check later' }).click();
  await choose(page, 'Car');
  await saveVehicle(page);
  await pickDate(page, 'Insurance expiry', '2027-03-13');
  await inspectScreen(page, 'vehicle-pending');

  await page.reload();
  const card = cardFor(page, /AB12 CDE.*Insurance/);
  await expect(card).toContainText('MOT check pending');
  await expect(card).not.toContainText('In date');
  await inspectScreen(page, 'home-pending');
  expect(await garageOf(driver)).toEqual([]);
  await phone.setOnline(true);
  await expect(card).toContainText('Ford Focus');
  await expect(card).toContainText('Insurance60 days left');
});

test('a vehicle is saved as pending when DVSA fails', async ({
  page,
  driver,
}) => {
  await findPlate(page, 'ER50ROR');
  await expect(shown(page, "The MOT service isn't answering")).toBeVisible();
  await page.getByRole('button', { name: 'Add now, check later' }).click();
  await choose(page, 'Motorcycle');
  await saveVehicle(page);
  expect(await garageOf(driver)).toMatchObject([{ lookupStatus: 'pending' }]);
});
