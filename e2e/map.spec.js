import { roadInto } from '../dev/phone/straightRoad.js';
import { CLEAN_PETROL, OLD_DIESEL } from '../dev/samples/vehicles.js';
import { banner, openMap, untilDriving, zonesHere } from './support/driving.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab, signIn } from './support/steps.js';
import { addVehicle } from './support/vehicles.js';

const IN_CENTRE = {
  vehicle: OLD_DIESEL,
  from: roadInto('london-ccz').at(-600),
};

test('on arrival the map gives the zones, their hours and their prices', async ({
  page,
  phone,
  driver,
}) => {
  await openMap({ page, phone, driver }, IN_CENTRE);
  await expect(zonesHere(page)).toContainText('£30.50 a day');
  await inspectScreen(page, 'map');
  await zonesHere(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Inside 3 zones.*until 18:00.*£18.*Mon–Fri 07:00–18:00.*Every fuel pays/s,
  );
  await inspectScreen(page, 'zones-here');
  await page.getByRole('button', { name: 'London Congestion Charge' }).click();
  await expect(page.getByRole('dialog')).toContainText('£180');
});

test('prices follow the vehicle that is picked', async ({
  page,
  phone,
  driver,
}) => {
  await addVehicle(driver, {
    ...CLEAN_PETROL,
    make: OLD_DIESEL.make,
    model: 'Polo',
  });
  await openMap({ page, phone, driver }, IN_CENTRE);
  for (const [name, price] of [
    ['Passat', '£30.50'],
    ['Polo', '£18'],
  ]) {
    await page.getByRole('button', { name: 'Vehicle:' }).click();
    await page.getByRole('radio', { name }).click();
    await expect(zonesHere(page)).toContainText(`${price} a day`);
  }
});

test('a tapped zone explains itself, and zones cluster when zoomed out', async ({
  page,
  phone,
  driver,
}) => {
  await openMap(
    { page, phone, driver },
    { vehicle: OLD_DIESEL, from: roadInto('birmingham-caz').at(-1200) },
  );
  await page.mouse.click(170, 380);
  await expect(
    page.getByRole('dialog', { name: 'Birmingham Clean Air Zone' }),
  ).toContainText('£8');
  await button(page, 'Close').click();

  const london = page.getByRole('button', { name: /Congestion Charge.*ULEZ/ });
  await expect(async () => {
    await button(page, 'Zoom out').click();
    await expect(london).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await inspectScreen(page, 'map-clusters');
  await london.press('Enter');
  await button(page, 'Recentre').click();
  await expect(london).toHaveCount(0);
});

test('Acceptance 8: without location, the Map explains and offers Settings', async ({
  page,
  phone,
  driver,
}) => {
  await signIn(page, driver);
  await phone.setPermission('location', 'blocked');
  await openTab(page, 'Map');
  await expect(page.getByText('Warnings need your location')).toBeVisible();
  await inspectScreen(page, 'map-no-location');
  await button(page, 'Open Settings').click();
  expect((await phone.state()).handoffs).toMatchObject([{ kind: 'settings' }]);
  await phone.setPermission('location', 'granted');
  await expect(button(page, 'Start drive')).toBeVisible();
});

test('starting a drive checks what warnings need, and offers each fix', async ({
  page,
  phone,
  driver,
}) => {
  await page.route('**/api/zones', route => route.abort());
  await signIn(page, driver);
  await phone.setPermission('location', 'approximate');
  await phone.setPermission('notifications', 'blocked');
  await button(page, 'Start drive mode').click();

  const sheet = page.getByRole('dialog', { name: 'Before you set off' });
  const check = name => sheet.getByRole('group', { name });
  await expect(button(sheet, 'Start without notifications')).toBeDisabled();
  await inspectScreen(page, 'drive-readiness');
  await button(check('Precise location'), 'Allow').click();
  await button(check('Notifications'), 'Settings').click();
  await expect.poll(async () => (await phone.state()).handoffs).toHaveLength(2);
  await button(check('Zone map'), 'Download').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/api/zones');
  await phone.setPermission('location', 'granted');
  await expect(check('Zone map')).toContainText('Ready');
  await button(sheet, 'Start without notifications').click();
  await untilDriving(page);
});

test('alert settings are saved, and a test alert uses every channel', async ({
  page,
  phone,
  driver,
}) => {
  await signIn(page, driver);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: /alert/i }).click();
  await button(page, 'Increase alert distance').click();
  await button(page, 'Play a test alert').click();
  await expect(banner(page)).toContainText('600 m');
  await inspectScreen(page, 'alert-settings');
  expect(await phone.state()).toMatchObject({
    spoken: [{ text: 'This is a test. Charging zone in 600 metres.' }],
    haptics: [{ severity: 'charge' }],
    shown: [{ isUrgent: true }],
  });
  await page.getByRole('switch', { name: 'Spoken alerts' }).click();
  await expect
    .poll(async () => (await driver.api.get('/me')).data)
    .toMatchObject({ alertDistanceM: 600, voiceAlerts: false });
});
