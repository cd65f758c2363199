import { CLEAN_PETROL } from '../dev/samples/vehicles.js';
import { TEST_LOGIN } from '../dev/testLogin.js';
import { expect, test } from './support/fixtures.js';
import { backToHome, cardFor, shown } from './support/garageSteps.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab, pickDate, signIn } from './support/steps.js';
import { addKnownVehicle, addVehicle, garageOf } from './support/vehicles.js';

const SEVEN_DAYS_BEFORE = '2027-01-15T09:00:00.000Z';

const cards = page => page.getByRole('button', { name: /MOT.*Insurance/ });

const CARD_COLOURS = {
  red: 'rgb(255, 218, 214)',
  amber: 'rgb(255, 239, 213)',
  green: 'rgb(232, 245, 216)',
};

const expectColour = (card, colour) =>
  expect(card).toHaveCSS('background-color', CARD_COLOURS[colour]);

const titlesOf = (phone, list) => async () =>
  (await phone.state())[list].map(notice => notice.title);

test('Acceptance 4: insurance due in 10 days is amber, with a reminder 7 days before at 09:00', async ({
  page,
  phone,
  driver,
}) => {
  const { id } = await addKnownVehicle(driver, 'AB12CDE');
  await signIn(page, driver);
  await expectColour(cards(page), 'green');
  await cards(page).click();
  await pickDate(page, 'Insurance expiry', '2027-01-22');
  await expect(shown(page, 'Next: Fri 15 Jan at 09:00')).toBeVisible();
  await backToHome(page);
  await expect(cards(page)).toContainText('Insurance10 days left');
  await expectColour(cards(page), 'amber');

  expect((await phone.state()).scheduled).toContainEqual(
    expect.objectContaining({
      title: 'Insurance ends in 7 days',
      fireAt: Date.parse(SEVEN_DAYS_BEFORE),
    }),
  );
  await expect
    .poll(
      async () =>
        (await driver.api.get(`/vehicles/${id}/reminders`)).data.reminders[0],
    )
    .toMatchObject({
      kind: 'insurance',
      leadDays: 7,
      fireAt: SEVEN_DAYS_BEFORE,
      state: 'scheduled',
    });
});

test('a reminder opens its vehicle, where one tap records the renewal', async ({
  page,
  phone,
  driver,
}) => {
  await addKnownVehicle(driver, 'AB12CDE');
  await addVehicle(driver, { ...CLEAN_PETROL, insuranceExpiry: '2027-01-22' });
  await signIn(page, driver);
  await expect
    .poll(titlesOf(phone, 'scheduled'))
    .toContain('Insurance ends in 7 days');
  await phone.setClock(Date.parse(SEVEN_DAYS_BEFORE));
  await expect
    .poll(titlesOf(phone, 'shown'))
    .toEqual(['Insurance ends in 7 days']);
  await expectColour(cardFor(page, 'LP19 PET'), 'red');

  await phone.openLink((await phone.state()).shown[0].link);
  await expect(
    page.getByRole('heading', { name: 'Ford Fiesta' }),
  ).toBeVisible();
  await inspectScreen(page, 'vehicle-renewal');
  await button(page, "I've renewed to 22 Jan 2028").click();
  await expect(shown(page, '372 days left')).toBeVisible();
  await expect
    .poll(async () =>
      (await phone.state()).scheduled.find(
        ({ title }) => title === 'Insurance ends tomorrow',
      ),
    )
    .toMatchObject({ fireAt: Date.parse('2028-01-21T09:00Z') });
});

test('Acceptance 10: Home shows the saved vehicles offline, and takes an edit', async ({
  page,
  phone,
  driver,
}) => {
  await addKnownVehicle(driver, 'AB12CDE');
  await signIn(page, driver);
  await expect(cards(page)).toBeVisible();
  await phone.setOnline(false);
  await page.reload();
  await expect(shown(page, 'Offline. Showing what is saved')).toBeVisible();
  await expect(cards(page)).toContainText('143 days left');

  await cards(page).click();
  await expect(page.getByRole('list', { name: 'MOT tests' })).toBeVisible();
  await pickDate(page, 'Insurance expiry', '2027-01-14');
  await expect
    .poll(titlesOf(phone, 'scheduled'))
    .toContain('Insurance ends tomorrow');
  await phone.setOnline(true);
  await expect
    .poll(() => garageOf(driver))
    .toMatchObject([{ insuranceExpiry: '2027-01-14' }]);
});

test('the sample garage is red, amber and green, most urgent first', async ({
  page,
}) => {
  await signIn(page, TEST_LOGIN);
  for (const [position, colour] of ['red', 'amber', 'green'].entries()) {
    await expectColour(cards(page).nth(position), colour);
  }
  await expect(shown(page, 'Work van: insurance ends in 5 days')).toBeVisible();
  await expect(shown(page, 'Banned from 4')).toBeVisible();
  await inspectScreen(page, 'home');
  await cardFor(page, 'Zone warnings for').click();
  await page.getByRole('radio', { name: 'Toyota Yaris' }).click();
  await expect(shown(page, 'Banned from')).toHaveCount(0);

  await openTab(page, 'Garage');
  await inspectScreen(page, 'garage');
  await button(page, 'Warnings and prices are for: Toyota Yaris').click();
  await inspectScreen(page, 'vehicle-picker');
  await page.getByRole('radio', { name: 'Work van' }).click();
  await expect(
    button(page, 'Warnings and prices are for: Work van'),
  ).toBeVisible();
});

test('expired, new, recalled and historic vehicles each say so', async ({
  page,
  driver,
}) => {
  await addKnownVehicle(driver, 'HJB742K');
  await addKnownVehicle(driver, 'NEW1', {
    insuranceExpiry: '2027-01-12',
    nickname: 'The one we take to the allotment in June',
  });
  await addKnownVehicle(driver, 'EX09PRD');
  await addKnownVehicle(driver, 'RC17ALL');
  await signIn(page, driver);
  await expect(cards(page)).toHaveText([
    /MOTExpired31 Dec 2026/,
    /First MOT895 days left25 Jun 2029InsuranceLast day/,
    /Safety recallMOT64 days left/,
    /MOTExempt/,
  ]);
  await expect(shown(page, 'Vauxhall Corsa: MOT has run out')).toBeVisible();
  await cards(page).last().scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-unusual');
});

test('of 50 vehicles, only the cards near the screen are drawn', async ({
  page,
  driver,
}) => {
  await Promise.all(
    Array.from({ length: 50 }, (_, n) =>
      addVehicle(driver, { ...CLEAN_PETROL, registration: `FLT${n}` }),
    ),
  );
  await signIn(page, driver);
  await expect(cards(page).first()).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(25);

  await openTab(page, 'Garage');
  await cardFor(page, 'Petrol').first().click();
  await expect(button(page, 'Book MOT')).toBeVisible();
  expect(await page.getByText(/^FLT/).count()).toBeLessThan(45);
  await backToHome(page);
  await expect(cards(page).first()).toBeInViewport();
  await inspectScreen(page, 'home-fleet');
  await cardFor(page, 'Zone warnings for').click();
  await button(page, 'Show all 50 vehicles').click();
  await expect(page.getByRole('radio')).toHaveCount(50);
});

// Otherwise the fifty would queue for DVSA ahead of the next test's vehicles.
test.afterEach(({ backend }) =>
  backend.database.query("DELETE FROM vehicles WHERE registration LIKE 'FLT%'"),
);
