import { roadInto } from '../dev/phone/straightRoad.js';
import { banner } from './support/driving.js';
import { expect, test } from './support/fixtures.js';
import { button, choose } from './support/steps.js';

test.use({
  viewport: { width: 1280, height: 900 },
  phoneSetup: {
    permissions: { location: 'undecided', notifications: 'undecided' },
  },
});

const chooseGpx = (page, text) =>
  page.getByLabel('GPX file').setInputFiles({
    name: 'drive.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  });

test('one click takes a newcomer to a warning, which also reaches the lock screen', async ({
  page,
}) => {
  await page.goto('/');
  await choose(page, '16×');
  await page.getByRole('button', { name: 'Into central London' }).click();
  await expect(banner(page)).toContainText(/£18.*Congestion Charge/s, {
    timeout: 60_000,
  });
  await expect(page.getByRole('region', { name: 'Spoken' })).toContainText(
    'Eighteen pounds today',
  );

  await choose(page, 'in background');
  await page.getByRole('button', { name: 'Into Glasgow' }).click();
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });
  await expect(lockScreen).toContainText('Glasgow LEZ', { timeout: 60_000 });
  await button(lockScreen, 'Stop').click();
  await button(lockScreen, 'Unlock').click();
  await expect(
    page.getByRole('dialog', { name: 'Drive summary' }),
  ).toBeVisible();
});

test('a GPX route is driven, and a file without one is explained', async ({
  page,
}) => {
  await page.goto('/');
  await chooseGpx(page, 'not GPX');
  await expect(page.getByText('drive.gpx holds no GPX track')).toBeVisible();

  const points = [600, -300]
    .map(roadInto('bristol-caz').at)
    .map(({ lat, lng }) => `<rtept lat="${lat}" lon="${lng}"/>`);
  await chooseGpx(page, `<gpx><rte>${points.join('')}</rte></gpx>`);
  await expect(banner(page)).toContainText(/£9.*Bristol CAZ/s);
});

test('the panel places the car and sets the clock', async ({ page, phone }) => {
  await page.goto('/');
  await page.getByLabel('Car', { exact: true }).fill('55.86, -4.25');
  await button(page, 'Place').click();
  expect((await phone.state()).position).toMatchObject({ lat: 55.86 });
  await page.getByLabel('London time').fill('2027-07-03T17:55');
  await button(page, 'Set').click();
  await expect(page.getByText('Sat 17:55')).toBeVisible();
});
