import { DAY_MS } from '@zoneahead/core/time/units';
import { roadInto } from '../dev/phone/straightRoad.js';
import { CLEAN_PETROL, OLD_VAN } from '../dev/samples/vehicles.js';
import {
  banner,
  endDrive,
  startDriving,
  travel,
  tuesdayAt,
  zonesHere,
} from './support/driving.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button } from './support/steps.js';
import { addVehicle } from './support/vehicles.js';

const centre = roadInto('london-ccz');

test('on a small phone the car stays in view under three zones, and the summary can change vehicle', async ({
  page,
  phone,
  driver,
}) => {
  await startDriving(
    { page, phone, driver },
    {
      vehicle: { ...OLD_VAN, firstUsedDate: '2000-03-01' },
      from: centre.at(-400),
    },
  );
  await travel(page, centre.drive(-400, -450));
  await expect(banner(page)).toContainText(/£100.*£18.*£12.50/s);
  await inspectScreen(page, 'drive-three-zones');

  await page.setViewportSize({ width: 320, height: 568 });
  const car = page.getByRole('img', { name: 'Your position' });
  await expect(async () => {
    const [above, puck, below] = await Promise.all(
      [banner(page), car, button(page, 'End drive')].map(each =>
        each.boundingBox(),
      ),
    );
    expect(puck.y).toBeGreaterThan(above.y + above.height);
    expect(puck.y + puck.height).toBeLessThan(below.y);
  }).toPass();

  await addVehicle(driver, CLEAN_PETROL);
  await phone.setPermission('location', 'approximate');
  await button(page, 'Dismiss alert').click();
  await inspectScreen(page, 'drive-imprecise');
  await button(page, 'Settings').click();
  expect((await phone.state()).handoffs).toMatchObject([{ kind: 'settings' }]);

  const summary = await endDrive(page);
  await expect(summary).toContainText('Up to £130.50 to pay');
  await summary.getByRole('button', { name: 'Vehicle:' }).click();
  await page.getByRole('radio', { name: 'Fiesta' }).click();
  await expect(summary.getByText('£18 to pay', { exact: true })).toBeVisible();
});

test('a sheet makes room for a warning', async ({ page, phone, driver }) => {
  await startDriving(
    { page, phone, driver },
    { vehicle: CLEAN_PETROL, from: centre.at(1200) },
  );
  await button(page, 'Dismiss alert').click();
  await zonesHere(page).click();
  await travel(page, centre.drive(1200, 400));
  await expect(banner(page)).toContainText('£18');
  const lastRow = button(page, 'All UK zones');
  await page.mouse.move(200, 700);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await inspectScreen(page, 'drive-over-sheet');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(banner(page)).toBeVisible();
});

test('with its sign-in expired a drive still warns, and can be ended', async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await startDriving(
    { page, phone, driver },
    { vehicle: CLEAN_PETROL, from: centre.at(1200) },
  );
  await backend.control.put('/clock', {
    now: tuesdayAt('10:00') + 401 * DAY_MS,
  });
  await phone.setActive(true);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await travel(page, centre.drive(1200, 400));
  await expect(banner(page)).toContainText('£18');
  await inspectScreen(page, 'drive-expired');
  await button(page, 'End drive').click();
  await expect.poll(async () => (await phone.state()).watches).toEqual([]);
});
