import { expect, test } from './support/fixtures.js';
import { shown } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, choose, heading, signIn } from './support/steps.js';
import { addKnownVehicle, garageOf } from './support/vehicles.js';

async function openVehicle({ page, driver }, reg, answers) {
  const vehicle = await addKnownVehicle(driver, reg, answers);
  await signIn(page, driver);
  await page.getByRole('button', { name: /MOT.*Insurance/ }).click();
  return vehicle;
}

async function inspectSection(page, title, name) {
  await heading(page, title).evaluate(element => element.scrollIntoView());
  await inspectScreen(page, name);
}

test('a vehicle shows its recall, mileage and MOT history', async ({
  page,
  driver,
}) => {
  const { tests } = await openVehicle({ page, driver }, 'RC17ALL');
  await expect(shown(page, 'Outstanding safety recall')).toBeVisible();
  await expect(shown(page, 'Test from Thu 18 Feb')).toBeVisible();
  await inspectScreen(page, 'vehicle-recall');

  await expect(page.getByRole('img', { name: /^Mileage/ })).toBeVisible();
  const steps = page
    .getByRole('list', { name: 'MOT tests' })
    .getByRole('listitem');
  await expect(steps).toHaveText([
    /Passed.*miles.*Advisory/,
    /Passed/,
    /Failed.*Dangerous/,
  ]);
  await inspectSection(page, 'MOT history', 'vehicle-history');
  await button(page, `Show all ${tests.length} tests`).click();
  await expect(steps).toHaveCount(tests.length);
});

test('an exemption frees one zone, and a new answer about emissions frees more', async ({
  page,
  driver,
}) => {
  await openVehicle({ page, driver }, 'LM63XKD', {
    insuranceExpiry: '2027-02-02',
  });
  await inspectScreen(page, 'vehicle');
  await expect(shown(page, 'May be banned from 4')).toBeVisible();
  await inspectSection(page, 'Charges and bans', 'vehicle-zones');
  const congestion = page
    .getByRole('button', { name: 'Congestion Charge' })
    .first();
  await expect(congestion).toContainText('£18');
  await congestion.click();
  await page.getByRole('switch', { name: 'I have an exemption here' }).click();
  await inspectScreen(page, 'vehicle-exemption');
  await button(page, 'Close').click();
  await expect(congestion).not.toContainText('£18');

  await button(page, 'Edit').click();
  await choose(page, 'Yes');
  await inspectScreen(page, 'vehicle-edit');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Grey Golf');
  await button(page, 'Save changes').click();
  await expect(heading(page, 'Grey Golf')).toBeVisible();
  await expect(shown(page, 'Banned from')).toHaveCount(0);
  await expect
    .poll(() => garageOf(driver))
    .toMatchObject([
      {
        zoneCompliant: true,
        exemptZoneIds: [expect.any(String)],
        typedFacts: [],
      },
    ]);
});

test('a stale or failed refresh keeps the record and its "last updated"', async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await backend.control.delete('/dvsa/lookups');
  await openVehicle({ page, driver }, 'ST14LED');
  await phone.setClock(Date.parse('2027-01-13T15:00:00Z'));
  await button(page, 'Refresh').click();
  await expect(shown(page, 'DVSA sent an older record')).toBeVisible();

  await phone.setOnline(false);
  await button(page, 'Refresh').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(shown(page, 'Last updated yesterday at 10:0')).toBeVisible();
  await expect(shown(page, 'until 19 Sep 2027')).toBeVisible();

  await phone.setOnline(true);
  await backend.control.delete('/dvsa/lookups');
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Last updated today at 15:0')).toBeVisible();
});

test('reminders stop when switched off, and when the vehicle is deleted', async ({
  page,
  phone,
  driver,
}) => {
  const { id } = await openVehicle({ page, driver }, 'AB12CDE', {
    insuranceExpiry: '2027-08-01',
  });
  const scheduled = async () => (await phone.state()).scheduled;
  await expect.poll(scheduled).toHaveLength(8);
  await page.getByRole('switch', { name: 'MOT reminders' }).click();
  await expect.poll(scheduled).toHaveLength(4);
  await inspectSection(page, 'Reminders', 'vehicle-reminders');

  await button(page, 'Delete vehicle').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
  await expect.poll(scheduled).toEqual([]);
  await expect.poll(() => garageOf(driver)).toEqual([]);

  await phone.openLink(`zoneahead://vehicle/${id}`);
  await button(page, 'Open the garage').click();
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
});
