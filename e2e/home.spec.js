import { roadInto } from '../dev/phone/straightRoad.js';
import { endDrive, travel, untilDriving } from './support/driving.js';
import { expect, test } from './support/fixtures.js';
import { cardFor, shown } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab, signIn } from './support/steps.js';
import { leaveAt, priceTrip } from './support/tripSteps.js';
import { addKnownVehicle } from './support/vehicles.js';

const centre = roadInto('london-ccz');

test('with charges to pay and a trip ahead, three vehicles still fit the first screen', async ({
  page,
  phone,
  driver,
}) => {
  await addKnownVehicle(driver, 'LM63XKD', {
    insuranceExpiry: '2027-10-02',
    euroStandard: 5,
  });
  await addKnownVehicle(driver, 'YR19HWT', { insuranceExpiry: '2027-09-09' });
  await addKnownVehicle(driver, 'BD15PXN', {
    category: 'van',
    nickname: 'Work van',
    insuranceExpiry: '2027-01-17',
  });
  await signIn(page, driver);
  await cardFor(page, 'Going somewhere?').click();
  await leaveAt(page, '2027-01-13', '09:30');
  await priceTrip(page, null, 'Brixton');
  await button(page, 'Save').click();
  await button(page, 'Cancel trip').waitFor();
  await button(page, 'Back').click();

  await phone.update({ position: centre.at(600) });
  await openTab(page, 'Home');
  await button(page, 'Start drive mode').click();
  await untilDriving(page);
  await travel(page, centre.drive(600, -200));
  await button(await endDrive(page), 'Close').click();
  await openTab(page, 'Home');

  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(cardFor(page, 'Congestion Charge')).toContainText(
    /LM63 XKD£18Today · Pay by midnight tonight/,
  );
  for (const name of ['Next trip', /Work van.*MOT/, /Golf.*MOT/]) {
    await expect(cardFor(page, name)).toBeInViewport({ ratio: 1 });
  }
  const lastFigure = await shown(page, '263 days left').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(lastFigure.y + lastFigure.height).toBeLessThan(tabBar.y);
  await inspectScreen(page, 'home-household');
});
