import { roadInto } from '../dev/phone/straightRoad.js';
import { OLD_VAN } from '../dev/samples/vehicles.js';
import { banner, startDriving, travel } from './support/driving.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';

const centre = roadInto('london-ccz');

test('on a small phone the car stays in view under three zones at once', async ({
  page,
  phone,
  driver,
}) => {
  await startDriving(
    { page, phone, driver },
    { vehicle: { ...OLD_VAN, firstUsedDate: '2000-03-01' }, from: centre.at(-400) },
  );
  await travel(page, centre.drive(-400, -450));
  await expect(banner(page)).toContainText(/£100.*£18.*£12.50/s);
  await inspectScreen(page, 'drive-three-zones');
});
