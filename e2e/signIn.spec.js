import { DAY_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { TUESDAY_10AM } from '../dev/shiftableClock.js';
import {
  expectTab,
  letterTo,
  signOut,
  storedOnPhone,
} from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import {
  button,
  field,
  heading,
  newAddress,
  signIn,
  submitSignIn,
} from './support/steps.js';

const NEW_PASSWORD = 'three random words';

async function askForEmail(page, entry, email) {
  await page.goto('/');
  await field(page, 'Email').fill(email);
  await button(page, entry).click();
  await button(page, 'Send email').click();
}

test.describe('on a first launch', () => {
  test.use({
    phoneSetup: {
      permissions: { location: 'undecided', notifications: 'undecided' },
    },
  });

  test('a new driver signs up, is asked for each permission and reaches the empty Garage', async ({
    page,
    phone,
    driver: friend,
  }) => {
    await page.goto('/');
    await button(page, 'Sign in').waitFor();
    await inspectScreen(page, 'sign-in');
    await button(page, 'Create an account').click();
    await field(page, 'Name').fill('New Driver');
    await field(page, 'Email').fill(newAddress());
    await field(page, 'Password').fill(NEW_PASSWORD);
    await field(page, 'Referral code (optional)').fill('AAAAAAAA');
    await button(page, 'Create account').click();
    await expect(page.getByText("We don't know this code")).toBeVisible();
    await inspectScreen(page, 'create-account');
    await field(page, 'Referral code (optional)').fill(
      friend.user.referralCode.toLowerCase(),
    );
    await button(page, 'Create account').click();

    await expect(heading(page, 'See zones coming')).toBeVisible();
    expect((await phone.state()).permissions.location).toBe('undecided');
    await inspectScreen(page, 'ask-location');
    await button(page, 'Continue').dblclick();
    await expect(heading(page, 'Hear in good time')).toBeVisible();
    await inspectScreen(page, 'ask-notifications');
    await button(page, 'Continue').click();

    await expectTab(page, 'Garage');
    await expect(heading(page, 'Add your first vehicle')).toBeVisible();
    expect((await phone.state()).permissions).toEqual({
      location: 'granted',
      notifications: 'granted',
    });
    expect((await friend.api.get('/referrals')).data.pendingCount).toBe(1);
  });

  test('a decided permission is passed over, and a skipped one stays skipped', async ({
    page,
    phone,
    driver,
  }) => {
    await page.goto('/');
    await phone.setPermission('location', 'blocked');
    await submitSignIn(page, driver);
    await expect(heading(page, 'Hear in good time')).toBeVisible();
    await button(page, 'Not now').click();
    await expectTab(page, 'Home');
    await expect
      .poll(() => storedOnPhone(page, 'phone/onboarding'))
      .toMatch('"notifications":true');
    await page.reload();
    await expectTab(page, 'Home');
    expect((await phone.state()).permissions.notifications).toBe('undecided');
  });
});

test('a failed sign-in says why, and Retry finishes it', async ({
  page,
  phone,
  driver,
}) => {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await inspectScreen(page, 'sign-in-errors');
  await submitSignIn(page, { ...driver, password: 'not my password' });
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await phone.setOnline(false);
  await submitSignIn(page, driver);
  await button(page, 'Retry').waitFor();
  await phone.setOnline(true);
  await button(page, 'Retry').click();
  await expectTab(page, 'Home');
});

test('signing up with a known address leads to signing in', async ({
  page,
  driver,
}) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Email').focus();
  await field(page, 'Name').fill('Test Driver');
  await field(page, 'Password').fill(NEW_PASSWORD);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Email').fill(driver.email);
  await button(page, 'Create account').click();
  await button(page, 'Sign in with this email').waitFor();
  await inspectScreen(page, 'email-taken');
  await button(page, 'Sign in with this email').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(driver.email);
});

test('Return pressed twice sends one email, whose code works after a restart', async ({
  page,
  backend,
  driver,
}) => {
  const held = [];
  await page.route('**/api/auth/**', route => held.push(route));
  await askForEmail(page, 'Forgot password?', driver.email);
  await expect.poll(() => held).toHaveLength(1);
  await field(page, 'Email').press('Enter');
  await held[0].continue();
  const { code } = await letterTo(backend, driver.email, 'Reset');
  expect(held).toHaveLength(1);
  await page.unrouteAll();

  await page.reload();
  await field(page, 'Email').fill(` ${driver.email.toUpperCase()}`);
  await button(page, 'Forgot password?').click();
  await button(page, 'I already have a code').click();
  await field(page, '6-digit code').fill(code.replace(/^.../, '$& '));
  await expect(heading(page, 'Choose a new password')).toBeVisible();
});

test("a friend's link and a typed code make an account with no password", async ({
  page,
  phone,
  backend,
  driver: friend,
}) => {
  const email = newAddress();
  const { data: referral } = await friend.api.get('/referrals');
  await page.goto('/');
  await button(page, 'Sign in').waitFor();
  await phone.openLink(referral.link);
  await expect(field(page, 'Referral code (optional)')).toHaveValue(
    referral.code,
  );
  await field(page, 'Email').fill(email);
  await button(page, 'Use an email link instead').click();
  await button(page, 'Send email').click();

  const first = await letterTo(backend, email, 'Sign in');
  await field(page, '6-digit code').fill(
    first.code === '123456' ? '654321' : '123456',
  );
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await inspectScreen(page, 'email-code');
  await phone.setClock(TUESDAY_10AM + 5 * MINUTE_MS);
  await button(page, 'Send a new email').click();
  await expect(field(page, '6-digit code')).toBeEmpty();
  await field(page, '6-digit code').fill(
    (await letterTo(backend, email, 'Sign in')).code,
  );

  await expect(heading(page, 'Finish your account')).toBeVisible();
  await field(page, 'Name').fill('New Driver');
  await inspectScreen(page, 'finish-account');
  await button(page, 'Create account').click();
  await expectTab(page, 'Garage');
  expect((await friend.api.get('/referrals')).data.pendingCount).toBe(1);
});

test('an email link signs in once, and explains why an unconfirmed password has gone', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  await askForEmail(page, 'Email me a link', driver.email);
  const { link } = await letterTo(backend, driver.email, 'Sign in');
  await phone.openLink(link);
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await inspectScreen(page, 'email-link');
  await button(page, 'Continue').click();
  await expect(heading(page, 'Set your password again')).toBeVisible();
  await inspectScreen(page, 'reclaimed');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expectTab(page, 'Home');

  await phone.openLink(link);
  await button(page, 'Stay signed in').click();
  await signOut(page);
  await phone.openLink(link);
  await expect(heading(page, 'This link no longer works')).toBeVisible();
  await inspectScreen(page, 'stale-link');
  await button(page, 'Get a new link').click();
  await expect(heading(page, 'No password needed')).toBeVisible();
  await inspectScreen(page, 'email-request');
});

test('a forgotten password is reset, after a spell of no mail', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  await letterTo(backend, driver.email, 'Confirm');
  await backend.control.put('/mail/mood', { mood: 'down' });
  try {
    await askForEmail(page, 'Forgot password?', driver.email);
    await expect(
      page.getByText("We couldn't send the email").first(),
    ).toBeVisible();
  } finally {
    await backend.control.put('/mail/mood', { mood: 'normal' });
  }
  await button(page, 'Send email').click();
  await heading(page, 'Check your email').waitFor();
  // Counted at once, since the toast would also time out by itself.
  expect(await button(page, 'Retry').count()).toBe(0);
  await phone.openLink((await letterTo(backend, driver.email, 'Reset')).link);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Show password').click();
  await inspectScreen(page, 'new-password');
  await button(page, 'Save password').click();
  await expectTab(page, 'Home');

  await signOut(page);
  await submitSignIn(page, { ...driver, password: NEW_PASSWORD });
  await expectTab(page, 'Home');
});

test('an expired sign-in asks for the password again', async ({
  page,
  phone,
  driver,
}) => {
  await signIn(page, driver);
  await phone.setClock(TUESDAY_10AM + 401 * DAY_MS);
  await phone.setActive(true);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(driver.email);
  await inspectScreen(page, 'sign-in-expired');
  await field(page, 'Password').fill(driver.password);
  await page.keyboard.press('Enter');
  await expectTab(page, 'Home');
});

test('the mail and its link page read well in a browser', async ({
  page,
  backend,
  driver,
}) => {
  const { html, link } = await letterTo(backend, driver.email, 'Confirm');
  await page.goto(link.replace(new URL(link).origin, backend.url));
  await expect(page.getByRole('link')).toHaveAttribute(
    'href',
    /^zoneahead:\/\/confirm-email\?token=/,
  );
  await inspectScreen(page, 'link-page');
  await page.setContent(html);
  await expect(page.getByRole('link')).toHaveAttribute('href', link);
  await inspectScreen(page, 'mail');
});
