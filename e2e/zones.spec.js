import { CLEAN_PETROL, OLD_DIESEL, OLD_VAN } from '../dev/samples/vehicles.js';
import { createAdminClient } from '../server/src/zones/import/adminClient.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab, signIn } from './support/steps.js';
import { priceTrip } from './support/tripSteps.js';
import { addVehicle } from './support/vehicles.js';

const EURO_5_DIESEL = { ...OLD_DIESEL, euroStandard: 5 };

const row = (page, name) => page.getByRole('button', { name });

async function openDirectory({ page, phone, driver }, ...vehicles) {
  for (const vehicle of vehicles) await addVehicle(driver, vehicle);
  await signIn(page, driver);
  await phone.openLink('zoneahead://zones');
}

async function openZone(page, name) {
  await row(page, name).click();
  const sheet = page.getByRole('dialog', { name });
  await expect(button(sheet, 'Close')).toBeInViewport();
  return sheet;
}

const bringToTop = locator => locator.evaluate(node => node.scrollIntoView());

test('a charged zone gives its price, hours, deadline, penalty and official link', async ({
  page,
  phone,
  driver,
}) => {
  await openDirectory({ page, phone, driver }, EURO_5_DIESEL);
  const sheet = await openZone(page, 'London Congestion Charge');
  for (const fact of [
    '£18Estimate for the day',
    'Operating until 18:00',
    'Pay £18 by midnight tonight, or £21 by midnight on Fri 15 Jan',
    '£180 penalty if unpaid',
    'Driving along the Inner Ring Road costs nothing.',
    'Blue Badge holders',
    'Prices as of 19 November 2026.',
    'Sample outline',
  ]) {
    await expect(sheet).toContainText(fact);
  }
  await expect(sheet.getByLabel('Today: 07:00–18:00')).toBeVisible();
  await expect(sheet.getByLabel('Sat 16 Jan: 12:00–18:00')).toBeVisible();
  await inspectScreen(page, 'zone-charged');

  await bringToTop(sheet.getByRole('heading', { name: 'Paying' }));
  await inspectScreen(page, 'zone-paying');
  await sheet.getByRole('link', { name: 'Pay at tfl.gov.uk' }).click();
  await expect
    .poll(async () => JSON.stringify(await phone.state()))
    .toContain('https://tfl.gov.uk/modes/driving/pay-to-drive-in-london');
  await bringToTop(sheet.getByRole('heading', { name: 'The area' }));
  await inspectScreen(page, 'zone-area');
  await bringToTop(sheet.getByText('Prices as of'));
  await inspectScreen(page, 'zone-small-print');
});

test('the directory regroups for another vehicle, and a ban offers no payment', async ({
  page,
  phone,
  driver,
}) => {
  await openDirectory({ page, phone, driver }, EURO_5_DIESEL, CLEAN_PETROL);
  await expect(row(page, 'London ULEZ')).toContainText('£12.50');
  await expect(row(page, 'Glasgow')).toContainText('No entry');
  await inspectScreen(page, 'zone-directory');

  const glasgow = await openZone(page, 'Glasgow Low Emission Zone');
  await expect(glasgow).toContainText('Do not enter£60 penalty');
  await expect(glasgow).toContainText('below the Euro 6 standard');
  await expect(glasgow.getByRole('link', { name: 'Pay at' })).toHaveCount(0);
  await inspectScreen(page, 'zone-ban');
  await button(glasgow, 'Close').click();

  await row(page, 'Change').click();
  await page.getByRole('radio', { name: 'Fiesta' }).click();
  await expect(
    page.getByRole('heading', { name: 'Do not enter' }),
  ).toBeHidden();
  const ulez = await openZone(page, 'London ULEZ');
  await expect(ulez).toContainText('Nothing to pay');
  await expect(ulez).toContainText('First used in 2019');
  await inspectScreen(page, 'zone-free');
});

test('each type of zone explains itself to an unconfirmed van', async ({
  page,
  phone,
  driver,
}) => {
  await openDirectory({ page, phone, driver }, OLD_VAN);
  const tour = [
    ['Dundee', 'Do not enter', 'Check it at vehicleemissionscheck'],
    ['Bath', '£9Estimate', 'It may not meet Euro 6', 'Mon 18 Jan', 'Class C'],
    ['Oxford', '£10Estimate', 'Operating until 19:00', '£4 or £10'],
    ['Durham', '£5Estimate', 'Operating until 02:00 tomorrow'],
    ['London LEZ', 'Nothing to pay', 'should meet Euro 3', '£100 or £300'],
  ];
  for (const [name, ...facts] of tour) {
    const sheet = await openZone(page, name);
    for (const fact of facts) await expect(sheet).toContainText(fact);
    await inspectScreen(page, `zone-van-${name.replace(' ', '-')}`);
    await button(sheet, 'Close').click();
    await expect(sheet).toBeHidden();
  }
});

test('a bank holiday morning is free until noon, from the cache when offline', async ({
  page,
  phone,
  driver,
}) => {
  await openDirectory({ page, phone, driver });
  await expect(row(page, 'London ULEZ')).toContainText('unconfirmed');
  await phone.setOnline(false);
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await phone.setClock(Date.parse('2027-05-03T09:00:00+01:00'));
  await phone.openLink('zoneahead://zones');

  await expect(row(page, 'London Congestion')).toContainText(
    'Free nowthen £18',
  );
  await inspectScreen(page, 'zone-directory-no-vehicle');
  const sheet = await openZone(page, 'London Congestion Charge');
  await expect(sheet).toContainText('Not operating until 12:00');
  await expect(
    sheet.getByLabel('Today, bank holiday: 12:00–18:00'),
  ).toBeVisible();
  await inspectScreen(page, 'zone-bank-holiday');
});

test("the editor's new zone reaches the phone, as not covered until it has a boundary", async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await openDirectory({ page, phone, driver }, CLEAN_PETROL);
  await expect(row(page, 'London Congestion')).toBeVisible();
  const admin = createAdminClient({
    publicUrl: backend.url,
    adminToken: backend.env.ADMIN_TOKEN,
  });
  const { version } = await admin.upload({
    version: (await admin.fetchTable()).version,
    zones: [
      {
        id: 'night-zone',
        name: 'Harbour Night Zone',
        type: 'LOCAL',
        isWithdrawn: false,
        centre: { lat: 53.4, lng: -3 },
        schedule: [{ days: [5, 6], start: '20:00', end: '04:00' }],
        charges: [
          { vehicleCategory: 'car', noncompliantOnly: false, amountPence: 300 },
        ],
      },
    ],
  });
  try {
    await phone.setActive(false);
    await phone.setActive(true);
    await expect(row(page, 'Harbour')).toContainText('Not covered');
    const sheet = await openZone(page, 'Harbour Night Zone');
    await expect(sheet).toContainText("we can't warn you about it");
    await inspectScreen(page, 'zone-not-covered');

    await page.reload();
    await openTab(page, 'Plan');
    await priceTrip(page, 'Warrington', 'Liverpool');
    await expect(
      page.getByText('Watch for signs: Harbour Night Zone'),
    ).toBeVisible();
    await inspectScreen(page, 'trip-uncovered');
  } finally {
    await admin.upload({
      version,
      zones: [{ id: 'night-zone', isWithdrawn: true }],
    });
  }
});

test('with no zones downloaded, the directory says so and recovers', async ({
  page,
  phone,
  driver,
}) => {
  await page.route('**/zones', route => route.abort());
  await openDirectory({ page, phone, driver });
  await expect(page.getByText('Connect once to download')).toBeVisible();
  await phone.setOnline(false);
  await inspectScreen(page, 'zone-directory-offline');
  await page.unroute('**/zones');
  await phone.setOnline(true);
  await expect(row(page, 'London ULEZ')).toBeVisible();
});
