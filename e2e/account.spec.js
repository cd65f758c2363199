import { OLD_DIESEL } from '../dev/samples/vehicles.js';
import {
  expectTab,
  letterTo,
  openFromAccount,
  signOut,
  storedOnPhone,
} from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import {
  button,
  createDriver,
  field,
  heading,
  newAddress,
  openTab,
  signIn,
  submitSignIn,
} from './support/steps.js';
import { addVehicle } from './support/vehicles.js';

const INSURED_CAR = {
  ...OLD_DIESEL,
  nickname: 'Old Faithful',
  insuranceExpiry: '2027-06-01',
};

const profileOf = async driver => (await driver.api.get('/me')).data;
const scheduledOn = async phone => (await phone.state()).scheduled;

test('the profile takes a postcode as typed, and asks before losing an edit', async ({
  page,
  driver,
}) => {
  await signIn(page, driver);
  await openTab(page, 'Account');
  await inspectScreen(page, 'account');
  await openFromAccount(page, 'Profile');
  await field(page, 'Name').fill(
    'A Driver With A Remarkably Long Double-Barrelled Name',
  );
  await field(page, 'Postcode (optional)').fill('sw1a');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a full UK postcode')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Postcode (optional)').fill('sw1a1aa');
  await button(page, 'Save').click();
  await expect(field(page, 'Postcode (optional)')).toHaveValue('SW1A 1AA');
  expect((await profileOf(driver)).postcode).toBe('SW1A 1AA');
  await inspectScreen(page, 'profile');
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'SW1A 1AA' })).toBeVisible();
  await inspectScreen(page, 'account-long-name');
});

test('an email is confirmed by its link, and changed with a code', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  await signIn(page, driver);
  await openFromAccount(page, 'Confirm your email');
  await expect(field(page, 'Email')).toHaveValue(driver.email);
  await inspectScreen(page, 'confirm-email');
  const { link } = await letterTo(backend, driver.email, 'Confirm');
  await phone.openLink(link);
  await expect(heading(page, 'Email confirmed')).toBeVisible();
  await inspectScreen(page, 'email-confirmed');
  await button(page, 'Done').click();
  await expect(page.getByText('Confirm your email')).toHaveCount(0);
  await phone.openLink(link);
  await expect(page.getByText('which is already confirmed')).toBeVisible();
  await button(page, 'Done').click();

  const email = newAddress();
  await openFromAccount(page, 'Profile');
  await page.getByRole('button', { name: driver.email }).click();
  await field(page, 'New email').fill(email);
  await button(page, 'Send email').click();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await field(page, 'Current password').fill(driver.password);
  await inspectScreen(page, 'change-email');
  await button(page, 'Send email').click();
  await field(page, '6-digit code').fill(
    (await letterTo(backend, email, 'Confirm')).code,
  );
  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a changed password is the one that signs in', async ({
  page,
  driver,
}) => {
  await signIn(page, driver);
  await openFromAccount(page, 'Profile');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('three random words');
  await button(page, 'Save password').click();
  await expect(
    page.getByText("That isn't your current password."),
  ).toBeVisible();
  await inspectScreen(page, 'change-password');
  await field(page, 'Current password').fill(driver.password);
  await button(page, 'Save password').click();
  await heading(page, 'Profile').waitFor();
  await button(page, 'Back').click();
  await signOut(page);
  await submitSignIn(page, { ...driver, password: 'three random words' });
  await expectTab(page, 'Home');
});

test('a new lead time is scheduled on the phone and on the server', async ({
  page,
  phone,
  driver,
}) => {
  const { id } = await addVehicle(driver, INSURED_CAR);
  await signIn(page, driver);
  await openFromAccount(page, 'Reminders');
  await page
    .getByRole('group', { name: 'Insurance reminders' })
    .getByRole('checkbox', { name: '14 days' })
    .click();
  await inspectScreen(page, 'reminder-settings');

  const fireAt = '2027-05-18T08:00:00.000Z';
  await expect
    .poll(() => scheduledOn(phone))
    .toContainEqual(expect.objectContaining({ fireAt: Date.parse(fireAt) }));
  await expect
    .poll(
      async () =>
        (await driver.api.get(`/vehicles/${id}/reminders`)).data.reminders,
    )
    .toContainEqual(expect.objectContaining({ fireAt, state: 'scheduled' }));
});

test('Referral counts friends who added a vehicle, and shares the code even offline', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  const { referralCode } = driver.user;
  await addVehicle(await createDriver(backend, { referralCode }), OLD_DIESEL);
  await signIn(page, driver);
  await openFromAccount(page, 'Refer a friend');
  await expect(page.getByLabel('Successful referrals: 1')).toBeVisible();
  await inspectScreen(page, 'referral');
  await button(page, 'Share my code').click();

  await button(page, 'Back').click();
  await phone.setOnline(false);
  await openFromAccount(page, 'Refer a friend');
  await expect(page.getByText('You can still share your code.')).toBeVisible();
  await inspectScreen(page, 'referral-offline');
  await button(page, 'Share my code').click();
  expect((await phone.state()).handoffs).toMatchObject([
    {
      kind: 'share',
      message: expect.stringContaining(
        `/open/join?referralCode=${referralCode}`,
      ),
    },
    { kind: 'share', message: expect.stringContaining(referralCode) },
  ]);
});

test('About gives the version, what is stored and the data credits', async ({
  page,
  driver,
}) => {
  await signIn(page, driver);
  await openFromAccount(page, 'About and privacy');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('Only on this phone')).toBeVisible();
  await inspectScreen(page, 'about');
  await page.getByRole('link', { name: 'openstreetmap.org' }).click();
  await inspectScreen(page, 'about-credits');
});

test('a second driver on the phone sees nothing of the first, whose unsent change waits', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  await addVehicle(driver, INSURED_CAR);
  const second = await createDriver(backend, { name: 'Second Driver' });
  await signIn(page, driver);
  await expect.poll(() => scheduledOn(phone)).not.toEqual([]);
  await phone.setOnline(false);
  await openFromAccount(page, 'Profile');
  await field(page, 'Postcode (optional)').fill('e16an');
  await button(page, 'Save').click();
  await expect(field(page, 'Postcode (optional)')).toHaveValue('E1 6AN');
  await button(page, 'Back').click();
  await openFromAccount(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    '1 change will be sent when you next sign in',
  );
  await inspectScreen(page, 'sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeEmpty();

  await phone.setOnline(true);
  await submitSignIn(page, second);
  for (const tab of ['Home', 'Plan', 'Garage', 'Account'])
    await openTab(page, tab);
  await expect(page.getByText(second.email)).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(
    /Old Faithful|E1 6AN|Test Driver/,
  );
  expect(await scheduledOn(phone)).toEqual([]);

  await signOut(page);
  await submitSignIn(page, driver);
  await expect
    .poll(() => profileOf(driver))
    .toMatchObject({ postcode: 'E1 6AN' });
  expect((await profileOf(second)).postcode).toBeNull();
});

test('deleting the account ends its sign-in and its reminders', async ({
  page,
  phone,
  driver,
}) => {
  await addVehicle(driver, INSURED_CAR);
  await signIn(page, driver);
  await expect.poll(() => scheduledOn(phone)).not.toEqual([]);
  async function confirmDeletion() {
    await field(page, 'Current password').fill(driver.password);
    await button(page, 'Delete my account').click();
    await button(page, 'Delete').click();
  }

  await phone.setOnline(false);
  await openFromAccount(page, 'Delete account');
  await inspectScreen(page, 'delete-account');
  await confirmDeletion();
  await button(page, 'Retry').waitFor();
  await button(page, 'Back').click();
  await openFromAccount(page, 'Delete account');
  // Counted at once, since the toast would also time out by itself.
  expect(await button(page, 'Retry').count()).toBe(0);
  await phone.setOnline(true);
  await confirmDeletion();

  await submitSignIn(page, driver);
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  expect(await scheduledOn(phone)).toEqual([]);
  expect(await storedOnPhone(page, `${driver.user.id}/garage`)).toBeNull();
});
