// `npm run screenshots` takes the README's pictures, with the test login.
import { join } from 'node:path';
import sharp from 'sharp';
import { playTrack } from '../../dev/phone/tracks.js';
import { SAMPLE_DRIVES } from '../../dev/samples/drives.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { banner, travel, untilDriving, zonesHere } from '../support/driving.js';
import { expect, test } from '../support/fixtures.js';
import { untilMapsDrawn } from '../support/inspectScreen.js';
import { button, openTab, signIn } from '../support/steps.js';
import { priceTrip, total } from '../support/tripSteps.js';

const FOLDER = join(import.meta.dirname, '../../docs/screenshots');
const FRAME_ALONE = `html, body, .studio { background: none !important }
  .phone { box-shadow: none !important }`;

async function photograph(page, name) {
  await untilMapsDrawn(page);
  const picture = await page
    .getByRole('main')
    .screenshot({ omitBackground: true, style: FRAME_ALONE });
  await sharp(picture)
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}

test.beforeEach(({ page }) => signIn(page, TEST_LOGIN));

test('home', async ({ page }) => {
  await page.getByText('Work van').first().waitFor();
  await photograph(page, 'home');
});

test('a warning, and the zones on arrival', async ({ page, phone }) => {
  const fixes = [...playTrack(SAMPLE_DRIVES[0].track)];
  await phone.update({ position: fixes[0] });
  await button(page, 'Start drive mode').click();
  await untilDriving(page);
  await travel(page, fixes.slice(0, 62));
  await expect(banner(page)).toContainText('£18');
  await photograph(page, 'warning');

  await travel(page, fixes.slice(62));
  await page.emulateMedia({ colorScheme: 'dark' });
  await zonesHere(page).click();
  await expect(button(page, 'Close')).toBeInViewport();
  await photograph(page, 'arrival');
});

test('a trip', async ({ page }) => {
  await openTab(page, 'Plan');
  await priceTrip(page, 'Camden Town', 'Brixton');
  await expect(total(page)).toHaveText('£30.50');
  await photograph(page, 'trip');
});

test('fuel', async ({ page }) => {
  await button(page, 'Fuel').click();
  await page.getByTestId('nearby-place').first().waitFor();
  await photograph(page, 'fuel');
});
