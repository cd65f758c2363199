import { OLD_DIESEL } from '../dev/samples/vehicles.js';
import { openMap } from './support/driving.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen, untilMapsDrawn } from './support/inspectScreen.js';
import { button } from './support/steps.js';

const SOHO = { lat: 51.5136, lng: -0.134 };

test('the preview map follows, takes taps and drags, and frames its pins, all on loopback', async ({
  page,
  phone,
  driver,
  baseURL,
}) => {
  const origins = new Set();
  page.context().on('request', sent => origins.add(new URL(sent.url()).origin));
  const streetTile = page.waitForResponse(/mapTiles\/13\//, { timeout: 0 });
  await openMap({ page, phone, driver }, { vehicle: OLD_DIESEL, from: SOHO });
  expect((await streetTile).status()).toBe(200);
  const car = page.getByRole('img', { name: 'Your position' });
  await expect(car).toBeInViewport();
  await untilMapsDrawn(page);
  await inspectScreen(page, 'preview-map');

  const { x, y } = await car.boundingBox();
  await page.mouse.click(x, y);
  const zones = page.getByRole('dialog', { name: 'Zones at this spot' });
  await expect(zones).toContainText('Congestion Charge');
  await button(zones, 'Close').click();
  await expect(zones).toBeHidden();

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await car.boundingBox()).x).toBeGreaterThan(x);
  await button(page, 'Recentre').click();
  await expect.poll(async () => (await car.boundingBox()).x).toBe(x);

  await phone.openLink('zoneahead://parking');
  await button(page, 'Map').click();
  const pins = page.locator('button.sample-map-pin');
  await expect(pins.nth(10)).toBeInViewport();
  await inspectScreen(page, 'preview-map-pins');

  expect([...origins]).toEqual([new URL(baseURL).origin]);
});
