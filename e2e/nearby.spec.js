import { CLEAN_PETROL, OLD_DIESEL } from '../dev/samples/vehicles.js';
import { expect, test } from './support/fixtures.js';
import { cardFor } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, signIn } from './support/steps.js';
import { addVehicle } from './support/vehicles.js';

const SOHO = { lat: 51.5136, lng: -0.1365 };
const EDINBURGH = { lat: 55.9502, lng: -3.1901 };
const RANNOCH_MOOR = { lat: 56.63, lng: -4.77 };

const FAILING_DIESEL = { ...OLD_DIESEL, zoneCompliant: false };

const cards = page => page.getByTestId('nearby-place');
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const ascending = numbers => [...numbers].sort((a, b) => a - b);

/** The list recycles its rows, so their order is read from the screen. */
const cardTexts = page =>
  cards(page).evaluateAll(nodes =>
    nodes
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(node => node.innerText),
  );

function metresIn(text) {
  const [, amount, unit] = /([\d.]+) (k?m) (north|south|east|west)/.exec(text);
  return amount * (unit === 'km' ? 1000 : 1);
}

async function open(page, driver, screen, ...vehicles) {
  for (const vehicle of vehicles) await addVehicle(driver, vehicle);
  await signIn(page, driver);
  await button(page, screen).click();
}

test('Acceptance 9: diesel by price ascends, and the first is the cheapest', async ({
  page,
  phone,
  driver,
}) => {
  await open(page, driver, 'Fuel', CLEAN_PETROL);
  await expect(choice(page, 'Petrol (E10)')).toBeChecked();
  await choice(page, 'Distance').click();
  await expect(cards(page).nth(2)).toBeVisible();
  const distances = (await cardTexts(page)).map(metresIn);
  expect(distances).toEqual(ascending(distances));

  await choice(page, 'Diesel (B7)').click();
  await choice(page, 'Price').click();
  const { position } = await phone.state();
  const { places } = (await driver.api.post('/fuel/search', position)).data;
  const texts = await cardTexts(page);
  expect(texts.map(text => Math.round(/([\d.]+)p/.exec(text)[1] * 10))).toEqual(
    ascending(places.map(station => station.prices.B7)).slice(0, texts.length),
  );
  expect(texts.filter(text => text.includes('Cheapest'))).toEqual([texts[0]]);
  await inspectScreen(page, 'fuel');
});

test('old prices are marked, and the source takes error reports', async ({
  page,
  phone,
  driver,
  backend,
}) => {
  await backend.database.query(
    `INSERT INTO fuel_stations
       (site_id, brand, address, postcode, lat, lng, is_motorway, e10, e10_at)
     VALUES
       ('old', 'Moorland and Glen Community Filling Station', 'A82', '', 56.7, -4.77, true, 1489, '2027-01-10T09:00Z'),
       ('new', 'Costco', 'A82', '', 56.7, -4.78, false, 1499, '2027-01-10T11:00Z')
     ON CONFLICT DO NOTHING`,
  );
  await signIn(page, driver);
  await phone.update({ position: RANNOCH_MOOR });
  await phone.openLink('zoneahead://fuel');
  await expect(page.getByText('No fuel stations within 5 km')).toBeVisible();
  await button(page, 'Widen search').click();

  await expect(cards(page)).toHaveText([
    /148\.9p.*Updated Sun 10 Jan at 09:00\(may be out of date\)$/,
    /149\.9p.*Members only.*Updated Sun 10 Jan at 11:00$/,
  ]);
  await expect(page.getByText('Average 149.4p')).toBeVisible();
  await inspectScreen(page, 'fuel-old-price');
  await page.getByRole('link', { name: 'Report an error at gov.uk' }).click();
  expect((await phone.state()).handoffs).toMatchObject([
    { url: expect.stringContaining('gov.uk/guidance/report-an-error') },
  ]);
});

test('parking is nearest first, keeps its radius and hands off to maps', async ({
  page,
  phone,
  driver,
}) => {
  await open(page, driver, 'Parking');
  await expect(page.getByText(/car parks within 2\skm/)).toBeVisible();
  await expect(cards(page).nth(2)).toBeVisible();
  const distances = (await cardTexts(page)).map(metresIn);
  expect(distances).toEqual(ascending(distances));
  await inspectScreen(page, 'parking');

  const { position } = await phone.state();
  const [nearest] = (await driver.api.post('/parking/search', position)).data
    .places;
  await cards(page).first().click();
  expect((await phone.state()).handoffs).toMatchObject([
    {
      kind: 'directions',
      lat: nearest.lat,
      lng: nearest.lng,
      label: nearest.name,
    },
  ]);

  await choice(page, '5 km').click();
  await expect(page.getByText(/car parks within 5\skm/)).toBeVisible();
  await button(page, 'Back').click();
  await phone.openLink('zoneahead://parking');
  await expect(choice(page, '5 km')).toBeChecked();
});

test('Acceptance 10: offline, Home keeps its vehicles and Parking says so', async ({
  page,
  phone,
  driver,
}) => {
  await addVehicle(driver, CLEAN_PETROL);
  await signIn(page, driver);
  await expect(cardFor(page, 'LP19 PET')).toBeVisible();
  await phone.setOnline(false);
  await page.reload();
  await expect(cardFor(page, 'LP19 PET')).toBeVisible();

  await button(page, 'Parking').click();
  await expect(
    page.getByRole('heading', { name: "You're offline" }),
  ).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await inspectScreen(page, 'parking-offline');

  await phone.setOnline(true);
  await expect(cards(page).first()).toBeVisible();
});

test('a slow search shows skeletons, and a failed one can be retried', async ({
  page,
  driver,
}) => {
  const held = new Promise(hold =>
    page.route('**/parking/search', hold, { times: 1 }),
  );
  await open(page, driver, 'Parking');
  await expect(
    page.getByRole('progressbar', { name: 'Finding car parks' }),
  ).toBeVisible();
  await inspectScreen(page, 'parking-loading');
  await (await held).fulfill({ status: 502 });
  await expect(button(page, 'Retry')).toBeVisible();
  await inspectScreen(page, 'parking-failed');
  await button(page, 'Try again').click();
  await expect(cards(page).first()).toBeVisible();
});

test.describe('far from any town', () => {
  test.use({ phoneSetup: { position: RANNOCH_MOOR } });

  test('Widen search reaches further each time', async ({ page, driver }) => {
    await open(page, driver, 'Parking');
    for (const radius of ['2 km', '5 km', '10 km']) {
      await expect(
        page.getByText(`No car parks within ${radius}`),
      ).toBeVisible();
      if (radius === '2 km') await inspectScreen(page, 'parking-empty');
      await button(page, 'Widen search').click();
    }
    await expect(page.getByText(/within 25\skm/)).toBeVisible();
    await choice(page, '2 km').click();
    await expect(page.getByText('No car parks within 2 km')).toBeVisible();
  });
});

test.describe('in the Congestion Charge zone', () => {
  test.use({ phoneSetup: { position: SOHO } });

  test('a station shows the charge for the chosen vehicle, now', async ({
    page,
    phone,
    driver,
  }) => {
    await open(page, driver, 'Fuel', FAILING_DIESEL, CLEAN_PETROL);
    await expect(choice(page, 'Diesel (B7)')).toBeChecked();
    await choice(page, 'Distance').click();
    const nearest = async () => (await cardTexts(page))[0];
    await expect.poll(nearest).toContain('£30.50 estimate');
    await inspectScreen(page, 'fuel-in-zone');

    await page.getByRole('button', { name: /Zone charges for/ }).click();
    await page.getByRole('dialog').getByText('Ford Fiesta').click();
    await expect(choice(page, 'Petrol (E10)')).toBeChecked();
    await expect.poll(nearest).toContain('£18 estimate');

    await phone.setClock(Date.parse('2027-01-12T18:30:00Z'));
    await expect.poll(nearest).not.toContain('estimate');
  });

  test('a map dragged away offers to search there', async ({
    page,
    driver,
  }) => {
    await open(page, driver, 'Parking');
    await choice(page, '500 m').click();
    await button(page, 'Map').click();
    await page
      .getByRole('region', { name: 'Map of car parks' })
      .hover({ position: { x: 380, y: 10 } });
    await page.mouse.down();
    await page.mouse.move(20, 560, { steps: 4 });
    await page.mouse.up();
    await button(page, 'Search this area').click();
    await expect(
      page.getByRole('button', { name: /^Near: .* area/ }),
    ).toBeVisible();
  });

  for (const screen of ['Parking', 'Fuel']) {
    test(`a pin on the ${screen} map brings up its card`, async ({
      page,
      driver,
    }) => {
      await open(page, driver, screen, CLEAN_PETROL);
      await expect(cards(page).nth(1)).toBeVisible();
      const [first, second] = await cardTexts(page);
      await button(page, 'Map').click();
      await expect.poll(() => cardTexts(page)).toEqual([first]);

      const [where] = /[\d.]+ k?m [a-z-]+/.exec(second);
      await page
        .getByLabel(new RegExp(`, ${where}$`))
        .first()
        .click();
      await expect.poll(() => cardTexts(page)).toEqual([second]);
      await inspectScreen(page, `${screen.toLowerCase()}-map`);
    });
  }
});

test.describe("in Edinburgh's Low Emission Zone", () => {
  test.use({ phoneSetup: { position: EDINBURGH } });

  test('a car park warns a banned vehicle off', async ({ page, driver }) => {
    await open(page, driver, 'Parking', FAILING_DIESEL);
    await expect(
      cards(page).filter({ hasText: 'Do not enter' }).first(),
    ).toBeVisible();
    await inspectScreen(page, 'parking-banned');
  });
});

test.describe('with location refused', () => {
  test.use({
    phoneSetup: {
      permissions: { location: 'blocked', notifications: 'granted' },
    },
  });

  test('a searched place still finds parking', async ({
    page,
    phone,
    driver,
  }) => {
    await open(page, driver, 'Parking');
    const refusal = page.getByRole('heading', { name: 'Location is off' });
    await expect(refusal).toBeVisible();
    await inspectScreen(page, 'parking-no-location');

    await button(page, 'Search for a place').click();
    await page.getByLabel('Town, street, station or postcode').fill('Leeds');
    await page
      .getByRole('group', { name: 'Matching places' })
      .getByRole('button')
      .first()
      .click();
    await expect(
      page.getByRole('button', { name: 'Near: Leeds' }),
    ).toBeVisible();
    await expect(cards(page).first()).toBeVisible();

    await button(page, 'Near: Leeds').click();
    await button(page, 'Current location').click();
    await expect(refusal).toBeVisible();
    await phone.setPermission('location', 'granted');
    await expect(cards(page).first()).toBeVisible();
  });
});
