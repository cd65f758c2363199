import { OLD_DIESEL } from '../dev/samples/vehicles.js';
import { expect, test } from './support/fixtures.js';
import { shown } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab } from './support/steps.js';
import {
  endField,
  leaveAt,
  matches,
  openPlan,
  pickPlace,
  priceTrip,
  searchBox,
  total,
} from './support/tripSteps.js';

test.describe('without location permission', () => {
  test.use({
    phoneSetup: {
      permissions: { location: 'blocked', notifications: 'granted' },
    },
  });

  test('Acceptance 8: Plan still works', async ({ page, driver }) => {
    await openPlan({ page, driver }, OLD_DIESEL);
    await openTab(page, 'Map');
    await button(page, 'Plan a trip without it').click();
    await priceTrip(page);
    await expect(shown(page, 'Choose where you start')).toBeVisible();
    await expect(shown(page, 'Choose a destination')).toBeVisible();
    await inspectScreen(page, 'plan-incomplete');

    await priceTrip(page, 'Reading', 'Soho');
    await expect(total(page)).toHaveText('£30.50');
  });
});

test('places come from a search, the recent list, a swap or the map', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver });
  await expect(endField(page, 'From')).toContainText('Current location');
  await inspectScreen(page, 'plan-empty');

  await endField(page, 'To').click();
  await searchBox(page).fill('qqqqzzzz');
  await expect(shown(page, 'No UK place matches')).toBeVisible();
  await inspectScreen(page, 'places-none');
  await searchBox(page).fill('newprot');
  await expect(
    matches(page)
      .filter({ hasText: /Newport.*Wales/ })
      .first(),
  ).toBeVisible();
  await expect(shown(page, 'No exact match')).toBeVisible();
  await inspectScreen(page, 'places-matches');
  await searchBox(page).fill('kingscross');
  await matches(page).filter({ hasText: "King's Cross station" }).click();

  await button(page, 'Swap start and destination').click();
  await expect(endField(page, 'From')).toContainText("King's Cross station");
  await expect(endField(page, 'To')).toContainText('Current location');

  await endField(page, 'To').click();
  const finder = page.getByRole('dialog', { name: 'Where to?' });
  await expect(finder).toContainText(/Recent.*King's Cross station/);
  await inspectScreen(page, 'places-recent');
  await finder.getByRole('button', { name: 'Choose on the map' }).click();
  await expect(async () => {
    await finder.getByLabel('Map for choosing a point').first().click();
    await expect(button(finder, 'Use this point')).toBeEnabled({
      timeout: 1000,
    });
  }).toPass();
  await expect(finder).toContainText('Zones here: ULEZ');
  await inspectScreen(page, 'places-map');
  await button(finder, 'Use this point').click();
  await expect(endField(page, 'To')).toContainText(' area');

  await pickPlace(page, 'From', 'Chippenham');
  await endField(page, 'To').click();
  await searchBox(page).fill('Clifton');
  await expect(matches(page).first()).toContainText('Bristol');
  await searchBox(page).fill('Heathrow Airport');
  await expect(matches(page)).toHaveCount(1);
  await searchBox(page).press('Enter');

  await priceTrip(page);
  await expect(total(page)).toHaveText('£12.50');
  await inspectScreen(page, 'trip-no-vehicle');
});

test('a slow plan does not pull the driver away from another tab', async ({
  page,
  driver,
}) => {
  await openPlan({ page, driver });
  const held = new Promise(hold => page.route('**/trips/plan', hold));
  await priceTrip(page, null, 'Brixton');
  await openTab(page, 'Garage');
  await (await held).continue();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await expect(button(page, 'Add a vehicle')).toBeVisible();
});

test('each failure has its own message, and the form keeps its values', async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await openPlan({ page, driver }, OLD_DIESEL);
  await leaveAt(page, '2027-01-12', '08:00');
  await priceTrip(page, null, 'Brixton');
  await expect(shown(page, 'That time has passed')).toBeVisible();
  await leaveAt(page, '2027-01-14', '11:30');

  for (const [position, message] of [
    [{ lat: 53.35, lng: -6.26 }, 'This place is outside the UK'],
    [null, 'Search for the place instead'],
    [{ lat: 57.07, lng: -3.669 }, 'There is no road near this point'],
  ]) {
    await phone.update({ position });
    await priceTrip(page);
    await expect(shown(page, message)).toBeVisible();
  }
  await inspectScreen(page, 'plan-off-road');
  await phone.update({ position: { lat: 51.539, lng: -0.1426 } });

  await backend.control.put('/valhalla/mood', { mood: 'down' });
  try {
    await priceTrip(page);
    await expect(shown(page, "Routes aren't available")).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();
    await inspectScreen(page, 'plan-down');
  } finally {
    await backend.control.put('/valhalla/mood', { mood: 'normal' });
  }

  await phone.setOnline(false);
  await expect(shown(page, 'Planning needs a connection')).toBeVisible();
  await button(page, 'Try again').click();
  await inspectScreen(page, 'plan-offline');
  await phone.setOnline(true);
  await button(page, 'Try again').click();
  await expect(shown(page, /Thu 14 Jan.*11:30/)).toBeVisible();
  await expect(total(page)).toHaveText('£30.50');
});
